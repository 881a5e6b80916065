import { useEffect } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { colors } from '../styles'

import { KcText } from './KcText'
import { KcNeedle } from './KcTickScale'

const VISIBLE_SLOT_COUNT = 5
const CENTER_SLOT_INDEX = 2
const TICKS_PER_SLOT = 10
const TICK_AREA_HEIGHT = 22
const OFF_SCALE_POSITION = -0.38
const NEEDLE_TIMING = { duration: 320 }
const NAME_STYLE = { fontSize: 10.5, letterSpacing: 0.1 }

// One slot wider than the dial, so that the ticks can scroll by up to one slot and then repeat.
function buildTickPath(slotWidth) {
  const tickCount = (VISIBLE_SLOT_COUNT + 1) * TICKS_PER_SLOT
  const ticks = Array.from({ length: tickCount }, (_, index) => {
    const height = { 0: 11, [TICKS_PER_SLOT / 2]: 18 }[index % TICKS_PER_SLOT] ?? 6
    return `M${(index * slotWidth) / TICKS_PER_SLOT} 18v${-height}`
  })
  return `${ticks.join('')}M0 18H${slotWidth * (VISIBLE_SLOT_COUNT + 1)}`
}

/** The index of the leftmost visible slot. Past five presets, the scale scrolls under the needle. */
function getScrollPosition(needlePosition, slotCount) {
  'worklet'
  return clamp(needlePosition - CENTER_SLOT_INDEX, 0, slotCount - VISIBLE_SLOT_COUNT)
}

/**
 * The numbered scale of the dial. `currentIndex` is -1 when the needle is on no preset.
 * `renderSlot(index)` returns a KcPresetSlot, and is called only for slots near the needle.
 */
export function KcPresetScale({ width, presetCount, currentIndex, renderSlot }) {
  const slotWidth = width / VISIBLE_SLOT_COUNT
  const slotCount = Math.max(VISIBLE_SLOT_COUNT, presetCount)
  const targetPosition = currentIndex < 0 ? OFF_SCALE_POSITION : currentIndex
  const needlePosition = useSharedValue(targetPosition)

  useEffect(() => {
    needlePosition.set(withTiming(targetPosition, NEEDLE_TIMING))
  }, [needlePosition, targetPosition])

  const slotsStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -getScrollPosition(needlePosition.get(), slotCount) * slotWidth }]
  }))
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(getScrollPosition(needlePosition.get(), slotCount) % 1) * slotWidth }
    ]
  }))
  const needleStyle = useAnimatedStyle(() => {
    const slotOffset = needlePosition.get() - getScrollPosition(needlePosition.get(), slotCount)
    return { transform: [{ translateX: (slotOffset + 0.5) * slotWidth - 1.5 }] }
  })

  const firstIndex = Math.max(0, getScrollPosition(targetPosition, slotCount) - 1)
  const renderedCount = Math.min(VISIBLE_SLOT_COUNT + 2, slotCount - firstIndex)

  return (
    <View className="h-[68px] overflow-hidden" style={{ width }}>
      <Animated.View style={[styles.ticks, ticksStyle]}>
        <Svg width={width + slotWidth} height={TICK_AREA_HEIGHT}>
          <Path
            d={buildTickPath(slotWidth)}
            stroke={colors.amber}
            strokeWidth={1.1}
            opacity={0.9}
          />
          <Path
            d={`M0 21.5H${width + slotWidth}`}
            stroke={colors.amber}
            strokeWidth={0.6}
            opacity={0.5}
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.slots, { width: slotCount * slotWidth }, slotsStyle]}>
        {Array.from({ length: renderedCount }, (_, offset) => firstIndex + offset).map((index) => (
          <View
            key={index}
            className="absolute bottom-0 top-0"
            style={{ left: index * slotWidth, width: slotWidth }}
          >
            {renderSlot(index)}
          </View>
        ))}
      </Animated.View>
      <Animated.View style={[styles.needle, needleStyle]}>
        <KcNeedle />
      </Animated.View>
    </View>
  )
}

/** One position of the scale. Without `onPress` it is vacant. */
export function KcPresetSlot({ number, name, label, isCurrent = false, onPress }) {
  const numeral = (
    // The needle covers the center of the current slot.
    <KcText
      variant="numeral"
      tone={isCurrent ? 'primary' : 'amber'}
      allowFontScaling={false}
      className={isCurrent ? 'self-stretch pl-[58%] text-left' : 'text-center'}
      style={{ fontSize: 11 }}
    >
      {number}
    </KcText>
  )
  if (!onPress)
    return (
      <View aria-hidden className="pt-1 opacity-40">
        {numeral}
      </View>
    )

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isCurrent}
      className="flex-1 justify-between pt-1 active:opacity-60"
      onPress={onPress}
    >
      {numeral}
      <KcText
        variant="legend"
        tone={isCurrent ? 'primary' : 'glow'}
        allowFontScaling={false}
        numberOfLines={1}
        className="px-0.5 text-center"
        style={NAME_STYLE}
      >
        {name}
      </KcText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  ticks: { position: 'absolute', left: 0, top: 25 },
  slots: { position: 'absolute', left: 0, top: 0, bottom: 0 },
  needle: { position: 'absolute', left: 0, top: 3, height: 49, pointerEvents: 'none' }
})
