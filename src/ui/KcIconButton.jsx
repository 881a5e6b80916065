import { Pressable } from 'react-native'

import { colors, shadows } from '../styles'

import { KcIcon } from './KcIcon'

/** An icon with a touch area of 44 points, for the dark panel. */
export function KcIconButton({
  icon,
  label,
  color = colors.secondary,
  size = 24,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-raised"
      {...pressableProps}
    >
      <KcIcon name={icon} size={size} color={color} />
    </Pressable>
  )
}

/** The outlined play button of a list row. It is filled with amber while `isActive`. */
export function KcPlayButton({ icon = 'play', label, isActive = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full border active:opacity-60 ${isActive ? 'border-amber bg-amber' : 'border-outline'}`}
      style={isActive ? { boxShadow: shadows.amberGlow } : undefined}
      {...pressableProps}
    >
      <KcIcon name={icon} size={24} color={isActive ? colors.ink : colors.amber} />
    </Pressable>
  )
}
