import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { colors, gradients, shadows } from '../styles'

import { KcGradient } from './KcGradient'
import { KcIcon } from './KcIcon'
import { KcText } from './KcText'

const TRAVEL_DISTANCE = 3
const TRAVEL_DURATION_MS = 70
const LEGEND_STYLE = { fontSize: 10.5, letterSpacing: 0.3 }

/** The slot that holds a row of piano keys. Pass `role="radiogroup"` and `aria-label` for a choice. */
export function KcPianoKeyRow({ height = 52, className = '', children, ...viewProps }) {
  return (
    <View
      className={`flex-row gap-[2px] rounded-lg bg-slot p-1 ${className}`}
      style={{ height, boxShadow: shadows.lowerHighlight }}
      {...viewProps}
    >
      {children}
    </View>
  )
}

/**
 * An ivory key that stays down and lit while `isLatched`. `role` is 'button', 'switch' or 'radio'.
 * `variant` is 'legend' for a word, or 'label' for a value such as "1.25×".
 */
export function KcPianoKey({
  title,
  icon,
  variant = 'legend',
  role = 'button',
  isLatched = false,
  ...pressableProps
}) {
  const [isPressed, setIsPressed] = useState(false)
  const isDown = isLatched || isPressed

  const travelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isDown ? TRAVEL_DISTANCE : 0, { duration: TRAVEL_DURATION_MS }) }
    ]
  }))

  return (
    <Pressable
      role={role}
      aria-label={title}
      {...{ [role === 'button' ? 'aria-selected' : 'aria-checked']: isLatched }}
      className="flex-1 overflow-hidden rounded"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
    >
      <KeyBody isDown={isDown} />
      <Animated.View style={[StyleSheet.absoluteFill, travelStyle]}>
        <View className="flex-1 items-center pb-[7px] pt-[5px]">
          <View
            className={`h-1 w-5 rounded-full ${isLatched ? 'bg-led' : 'bg-outline'}`}
            style={isLatched ? { boxShadow: shadows.led } : undefined}
          />
          <View className="flex-1 items-center justify-center gap-0.5 self-stretch">
            {icon ? <KcIcon name={icon} size={22} color={colors.wordmark} /> : null}
            <KcText
              variant={variant}
              tone="ink"
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={variant === 'legend' ? LEGEND_STYLE : undefined}
            >
              {title}
            </KcText>
          </View>
        </View>
      </Animated.View>
    </Pressable>
  )
}

function KeyBody({ isDown }) {
  if (isDown) {
    return (
      <View className="flex-1">
        <KcGradient stops={gradients.pressedKey} />
        <View className="flex-1" style={{ boxShadow: shadows.pressedKey }} />
      </View>
    )
  }

  return (
    <View className="flex-1 justify-end">
      <KcGradient stops={gradients.key} />
      <View className="h-1.5">
        <KcGradient stops={gradients.keyEdge} />
      </View>
    </View>
  )
}
