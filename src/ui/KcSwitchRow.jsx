import { View } from 'react-native'
import { Switch } from 'react-native-paper'

import { colors } from '../styles'

import { KcText } from './KcText'

export function KcSwitchRow({ title, description, value, onValueChange }) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-4">
      <View className="flex-1">
        <KcText variant="emphasis">{title}</KcText>
        {description ? (
          <KcText variant="caption" tone="secondary">
            {description}
          </KcText>
        ) : null}
      </View>
      <Switch aria-label={title} color={colors.amber} value={value} onValueChange={onValueChange} />
    </View>
  )
}
