import { Text } from 'react-native'

import { MAX_HARDWARE_FONT_SCALE } from '../styles'

const VARIANT_CLASSES = {
  display: 'font-title text-[30px] leading-[36px]',
  title: 'font-title text-[24px] leading-[29px]',
  heading: 'font-title text-[20px] leading-[25px]',
  label: 'font-title text-[16px] leading-[21px]',
  rowTitle: 'font-strong text-[16px] leading-[21px]',
  body: 'font-body text-[16px] leading-[22px]',
  emphasis: 'font-emphasis text-[16px] leading-[22px]',
  caption: 'font-body text-[14px] leading-[19px]',
  overline: 'font-title text-[12px] leading-[16px] uppercase tracking-[1.4px]',
  legend: 'font-title text-[11px] leading-[14px] uppercase tracking-[1.4px]',
  nameplate: 'font-display text-[16px] leading-[24px] uppercase tracking-[2px]',
  numeral: 'font-display text-[14px] leading-[20px]'
}

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  overline: 'text-overline',
  amber: 'text-amber',
  danger: 'text-danger',
  success: 'text-success',
  ink: 'text-ink',
  // On the glass:
  glow: 'text-glow shadow-text-lit',
  dial: 'text-dial',
  unlit: 'text-unlit',
  live: 'text-heart',
  // On the metal:
  wordmark: 'text-wordmark shadow-text-engraved',
  engraved: 'text-engraved shadow-text-engraved'
}

/**
 * Text in one of the app's type styles. `className` is for layout; `style` overrides the variant.
 * `isOnHardware` limits the system text scaling, for text printed on a part of fixed size.
 */
export function KcText({
  variant = 'body',
  tone = 'primary',
  isOnHardware = false,
  className = '',
  ...textProps
}) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={isOnHardware ? MAX_HARDWARE_FONT_SCALE : 2}
      {...textProps}
    />
  )
}
