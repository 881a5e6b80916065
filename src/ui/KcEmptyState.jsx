import { ScrollView, View } from 'react-native'

import { colors, shadows } from '../styles'

import { KcButton } from './KcButton'
import { KcIcon } from './KcIcon'
import { KcText } from './KcText'

/**
 * Fills a screen that has nothing to list, and says what to do next. `action` and
 * `secondaryAction` are `{ title, icon?, onPress }`.
 */
export function KcEmptyState({ icon, title, message, action, secondaryAction }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-6"
    >
      <View
        className="h-[84px] w-[84px] items-center justify-center rounded-full border border-unlit bg-field"
        style={{ boxShadow: shadows.amberGlow }}
      >
        <KcIcon name={icon} size={38} color={colors.amber} />
      </View>
      <KcText variant="heading" className="mt-5 max-w-[340px] text-center">
        {title}
      </KcText>
      {message ? (
        <KcText tone="secondary" className="mt-1.5 max-w-[340px] text-center">
          {message}
        </KcText>
      ) : null}
      <View className="mt-5 min-w-[190px] gap-2">
        {action ? <KcButton {...action} /> : null}
        {secondaryAction ? <KcButton variant="text" {...secondaryAction} /> : null}
      </View>
    </ScrollView>
  )
}
