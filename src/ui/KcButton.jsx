import { ActivityIndicator, Pressable, View } from 'react-native'

import { colors, gradients, shadows } from '../styles'

import { KcGradient } from './KcGradient'
import { KcIcon } from './KcIcon'
import { KcText } from './KcText'

const VARIANTS = {
  primary: { tone: 'ink', stops: gradients.primaryButton, boxShadow: shadows.amberGlow },
  secondary: { tone: 'primary', stops: gradients.secondaryButton },
  danger: { tone: 'danger', stops: gradients.secondaryButton },
  text: { tone: 'amber' }
}

/** A button for the dark panel. `variant` is 'primary', 'secondary', 'danger' or 'text'. */
export function KcButton({
  title,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  className = '',
  ...pressableProps
}) {
  const { tone, stops, boxShadow } = VARIANTS[variant]

  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={`min-h-[46px] flex-row items-center justify-center gap-2 rounded-[10px] px-4 py-2 active:opacity-70 ${disabled ? 'opacity-40' : ''} ${className}`}
      style={boxShadow && !disabled ? { boxShadow } : undefined}
      {...pressableProps}
    >
      {stops ? (
        <View className="absolute inset-0 overflow-hidden rounded-[10px]">
          <KcGradient stops={stops} />
        </View>
      ) : null}
      {isLoading ? <ActivityIndicator aria-hidden size={20} color={colors[tone]} /> : null}
      {icon && !isLoading ? <KcIcon name={icon} size={20} color={colors[tone]} /> : null}
      <KcText variant="rowTitle" tone={tone} className="shrink text-center">
        {title}
      </KcText>
    </Pressable>
  )
}
