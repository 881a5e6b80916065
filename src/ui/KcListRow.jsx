import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { colors, gradients } from '../styles'

import { KcGradient } from './KcGradient'
import { KcIcon } from './KcIcon'
import { KcText } from './KcText'

/**
 * A row of the dark panel. `leading`, the texts, `children` (below the texts) and `accessory` form
 * one pressable area. `trailing` is outside it, for controls of its own. Screen readers offer
 * `onLongPress` as an action.
 */
export function KcListRow({
  overline,
  title,
  subtitle,
  titleLineCount = 1,
  subtitleLineCount = 1,
  leading,
  accessory,
  trailing,
  isActive = false,
  isDimmed = false,
  children,
  ...pressableProps
}) {
  const { t } = useTranslation()
  const { onPress, onLongPress } = pressableProps
  const inactiveTone = isDimmed ? 'secondary' : 'primary'
  const areaClassName = `min-h-[67px] flex-1 flex-row items-center gap-3.5 py-2.5 pl-4 ${trailing ? 'pr-1' : 'pr-4'}`

  const content = (
    <>
      {leading}
      <View className="flex-1">
        {overline ? (
          <KcText variant="overline" tone="overline" numberOfLines={1}>
            {overline}
          </KcText>
        ) : null}
        <KcText
          variant="rowTitle"
          tone={isActive ? 'amber' : inactiveTone}
          numberOfLines={titleLineCount}
          className="text-left"
        >
          {title}
        </KcText>
        {subtitle ? (
          <KcText
            variant="caption"
            tone="secondary"
            numberOfLines={subtitleLineCount}
            className="text-left"
          >
            {subtitle}
          </KcText>
        ) : null}
        {children}
      </View>
      {accessory}
    </>
  )

  return (
    <View className="flex-row items-center border-b border-divider bg-panel">
      {isActive ? <KcGradient stops={gradients.activeRow} direction="horizontal" /> : null}
      {onPress ? (
        <Pressable
          role="button"
          aria-label={[title, overline, subtitle].filter(Boolean).join(', ')}
          aria-selected={isActive}
          accessibilityActions={
            onLongPress && [{ name: 'longpress', label: t('general.moreActions-a11y') }]
          }
          onAccessibilityAction={onLongPress}
          className={`${areaClassName} active:opacity-60`}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={areaClassName}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
    </View>
  )
}

/** A round icon or a short text, for the `leading` position of a row. */
export function KcRowBadge({ icon, text, color = colors.amber }) {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full border border-unlit bg-field"
    >
      {icon ? (
        <KcIcon name={icon} size={22} color={color} />
      ) : (
        <KcText variant="numeral" tone="amber" maxFontSizeMultiplier={1} style={{ fontSize: 12 }}>
          {text}
        </KcText>
      )}
    </View>
  )
}

/** An overline above a group of rows, with an optional control at its end. */
export function KcSectionHeader({ title, children }) {
  return (
    <View className="min-h-[44px] flex-row items-center gap-2 bg-panel px-4 pt-1">
      <KcText role="heading" variant="overline" tone="overline" className="flex-1">
        {title}
      </KcText>
      {children}
    </View>
  )
}
