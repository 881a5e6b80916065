import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'

import knobFaceImage from '../../assets/images/knob-face.png'
import knobRimImage from '../../assets/images/knob-rim.png'
import { colors, gradients, shadows } from '../styles'

import { getAdjustableProps } from './accessibility'
import { KcGradient } from './KcGradient'
import { KcTexture } from './KcTexture'

const DETENT_DEGREES = 30
const DETENT_SPRING = { damping: 26, stiffness: 420, mass: 0.6 }
const KNOB_RATIO = 0.87
const DIMPLE_START_DEGREES = 45
const MAX_TAP_DISTANCE = 6
// Close to the axis, a small movement is a large angle.
const DEAD_ZONE_RATIO = 0.08

function buildTickPath({ tickCount, length }) {
  return Array.from({ length: tickCount }, (_, index) => {
    const angle = (index / tickCount) * 2 * Math.PI
    const formatPoint = (radius) =>
      `${50 + radius * Math.sin(angle)} ${50 - radius * Math.cos(angle)}`
    return `M${formatPoint(46)}L${formatPoint(46 + length)}`
  }).join('')
}

const MINOR_TICK_PATH = buildTickPath({ tickCount: 60, length: 2 })
const MAJOR_TICK_PATH = buildTickPath({ tickCount: 360 / DETENT_DEGREES, length: 4 })

/** The clockwise angle that a touch swept around the center with its last movement. */
function getSweptDegrees({ x, y, changeX, changeY }, size) {
  'worklet'
  const offsetX = x - size / 2
  const offsetY = y - size / 2
  if (Math.hypot(offsetX, offsetY) < size * DEAD_ZONE_RATIO) return 0

  const radians = Math.atan2(offsetY, offsetX) - Math.atan2(offsetY - changeY, offsetX - changeX)
  return (((radians * 180) / Math.PI + 540) % 360) - 180
}

/**
 * A knob with detents. `onStep` receives the number of detents passed, negative when
 * counterclockwise. A tap on the right or left half turns it by one detent.
 */
export function KcTuningWheel({ size, label, valueText, onStep }) {
  const rotationDegrees = useSharedValue(0)
  const detentIndex = useSharedValue(0)

  function snapToDetent(index) {
    'worklet'
    detentIndex.set(index)
    rotationDegrees.set(withSpring(index * DETENT_DEGREES, DETENT_SPRING))
  }

  function turnByDetent(direction) {
    snapToDetent(detentIndex.get() + direction)
    onStep(direction)
  }

  const panGesture = usePanGesture({
    minDistance: 0,
    onUpdate: (event) => {
      const degrees = rotationDegrees.get() + getSweptDegrees(event, size)
      rotationDegrees.set(degrees)

      const stepCount = Math.round(degrees / DETENT_DEGREES) - detentIndex.get()
      if (stepCount === 0) return
      detentIndex.set(detentIndex.get() + stepCount)
      scheduleOnRN(onStep, stepCount)
    },
    onDeactivate: () => {
      snapToDetent(detentIndex.get())
    }
  })
  const tapGesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (event) => {
      scheduleOnRN(turnByDetent, event.x < size / 2 ? -1 : 1)
    }
  })
  const gesture = useSimultaneousGestures(panGesture, tapGesture)

  const knobSize = size * KNOB_RATIO
  const dimpleSize = knobSize * 0.18

  const rimStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get()}deg` }]
  }))
  // The dimple orbits without rotating, so that its lighting stays still.
  const dimpleStyle = useAnimatedStyle(() => {
    const radians = ((rotationDegrees.get() + DIMPLE_START_DEGREES) * Math.PI) / 180
    const orbitRadius = knobSize * 0.29
    return {
      transform: [
        { translateX: orbitRadius * Math.sin(radians) },
        { translateY: -orbitRadius * Math.cos(radians) }
      ]
    }
  })

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(turnByDetent)}
        aria-label={label}
        aria-valuetext={valueText}
        className="items-center justify-center"
        style={{ width: size, height: size }}
      >
        <View className="absolute inset-0">
          <Svg width={size} height={size} viewBox="0 0 100 100">
            <Path d={MINOR_TICK_PATH} stroke={colors.engraved} strokeWidth={0.4} opacity={0.7} />
            <Path d={MAJOR_TICK_PATH} stroke={colors.engraved} strokeWidth={0.9} />
          </Svg>
        </View>
        <View
          className="items-center justify-center rounded-full bg-metal"
          style={{ width: knobSize, height: knobSize, boxShadow: shadows.knob }}
        >
          <Animated.View style={[StyleSheet.absoluteFill, rimStyle]}>
            <KcTexture source={knobRimImage} />
          </Animated.View>
          <KcTexture source={knobFaceImage} />
          <Animated.View style={dimpleStyle}>
            <View
              className="overflow-hidden rounded-full"
              style={{ width: dimpleSize, height: dimpleSize, boxShadow: shadows.lowerHighlight }}
            >
              <KcGradient stops={gradients.dimple} />
            </View>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  )
}
