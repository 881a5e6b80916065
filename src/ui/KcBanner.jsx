import { View } from 'react-native'

import { colors } from '../styles'

import { KcButton } from './KcButton'
import { KcIcon } from './KcIcon'
import { KcText } from './KcText'

/** A strip above content that is still usable, such as a cached list. `action` is `{ title, onPress }`. */
export function KcBanner({ icon, message, action }) {
  return (
    <View role="status" className="min-h-[44px] flex-row items-center gap-3 bg-raised pl-4">
      <KcIcon name={icon} size={18} color={colors.amber} />
      <KcText variant="caption" className="flex-1 py-2 pr-2">
        {message}
      </KcText>
      {action ? <KcButton variant="text" {...action} /> : null}
    </View>
  )
}
