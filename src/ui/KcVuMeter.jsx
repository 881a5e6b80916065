import { useState } from 'react'
import { View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import Svg, { Ellipse, Path, Text as SvgText } from 'react-native-svg'

import { colors, fonts, gradients } from '../styles'

import { KcBezel } from './KcGlass'
import { KcGradient } from './KcGradient'

// The face is drawn in a box of 160 x 90 units, with the needle's pivot below its lower edge.
const FACE = { width: 160, height: 90, pivotX: 80, pivotY: 132, arcRadius: 94, needleLength: 101 }
const FACE_GRADIENT_RADII = { x: 0.8, y: 1.15 }
const SWEEP_DEGREES = 76
const LABELED_DECIBELS = [-20, -10, -7, -5, -3, 0, 3]
const MINOR_DECIBELS = [-15, -6, -4, -2, -1, 1, 2]

// 0 VU is -14 dBFS, which is about the loudness of a broadcast stream.
const REFERENCE_RMS = 0.2
const FULL_SCALE_RMS = REFERENCE_RMS * 10 ** (3 / 20)
const BALLISTICS = { duration: 300, easing: Easing.out(Easing.cubic) }

// The scale of a VU meter is linear in amplitude.
function getNeedleDegrees(rms) {
  'worklet'
  return (Math.min(1, rms / FULL_SCALE_RMS) - 0.5) * SWEEP_DEGREES
}

const getScaleDegrees = (decibels) => getNeedleDegrees(REFERENCE_RMS * 10 ** (decibels / 20))

function formatPoint(degrees, radius) {
  const radians = (degrees * Math.PI) / 180
  return `${FACE.pivotX + radius * Math.sin(radians)} ${FACE.pivotY - radius * Math.cos(radians)}`
}

const buildArcPath = (fromDecibels, toDecibels, radius) =>
  `M${formatPoint(getScaleDegrees(fromDecibels), radius)}A${radius} ${radius} 0 0 1 ${formatPoint(getScaleDegrees(toDecibels), radius)}`

const buildTickPath = (degrees, length) =>
  `M${formatPoint(degrees, FACE.arcRadius)}L${formatPoint(degrees, FACE.arcRadius + length)}`

const getInkColor = (decibels) => (decibels >= 0 ? colors.redZone : colors.ink)

/** A decorative level meter. `level` is a shared value that holds the linear RMS, from 0 to 1. */
export function KcVuMeter({ level, channelName }) {
  const [scale, setScale] = useState(0)

  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${getNeedleDegrees(level.get())}deg`, BALLISTICS) }]
  }))

  function handleLayout({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / FACE.width, layout.height / (FACE.height - 14)))
  }

  const faceSize = { width: FACE.width * scale, height: FACE.height * scale }
  const viewBox = `0 0 ${FACE.width} ${FACE.height}`
  // The needle's box is centered on the pivot, and its upper half is the visible needle.
  const needleBox = {
    position: 'absolute',
    left: FACE.pivotX * scale - 0.75,
    top: (FACE.pivotY - FACE.needleLength) * scale,
    width: 1.5,
    height: FACE.needleLength * 2 * scale
  }

  return (
    <KcBezel radius={11} className="flex-1">
      <KcGradient stops={gradients.meterFace} direction="radial" radii={FACE_GRADIENT_RADII} />
      <View
        aria-hidden
        className="absolute inset-0 items-center justify-end"
        onLayout={handleLayout}
      >
        <View style={faceSize}>
          <Svg {...faceSize} viewBox={viewBox}>
            <MeterScale channelName={channelName} />
          </Svg>
          <Animated.View testID="vu-needle" style={[needleBox, needleStyle]}>
            <View
              className="h-1/2 bg-ink"
              style={{ boxShadow: '2px 2px 2px rgba(70, 35, 0, 0.35)' }}
            />
          </Animated.View>
          <View className="absolute inset-0">
            <Svg {...faceSize} viewBox={viewBox}>
              <Ellipse cx={FACE.pivotX} cy={FACE.height + 6} rx={29} ry={16} fill={colors.slot} />
            </Svg>
          </View>
        </View>
      </View>
    </KcBezel>
  )
}

function MeterScale({ channelName }) {
  return (
    <>
      <Path
        d={buildArcPath(-20, 0, FACE.arcRadius)}
        stroke={colors.ink}
        strokeWidth={1.1}
        fill="none"
      />
      <Path
        d={buildArcPath(0, 3, FACE.arcRadius + 1.2)}
        stroke={colors.redZone}
        strokeWidth={3.6}
        fill="none"
      />
      {[...LABELED_DECIBELS, ...MINOR_DECIBELS].map((decibels) => (
        <Path
          key={decibels}
          d={buildTickPath(getScaleDegrees(decibels), LABELED_DECIBELS.includes(decibels) ? 8 : 5)}
          stroke={getInkColor(decibels)}
        />
      ))}
      {LABELED_DECIBELS.map((decibels) => (
        <SvgText
          key={decibels}
          x={FACE.pivotX}
          y={FACE.pivotY - FACE.arcRadius - 11}
          transform={`rotate(${getScaleDegrees(decibels)} ${FACE.pivotX} ${FACE.pivotY})`}
          textAnchor="middle"
          fontFamily={fonts.title}
          fontSize={9.5}
          fill={getInkColor(decibels)}
        >
          {decibels > 0 ? `+${decibels}` : `${Math.abs(decibels)}`}
        </SvgText>
      ))}
      <SvgText
        x={FACE.pivotX}
        y={66}
        textAnchor="middle"
        fontFamily={fonts.display}
        fontSize={11}
        fill={colors.ink}
      >
        VU
      </SvgText>
      <SvgText
        x={9}
        y={83}
        fontFamily={fonts.title}
        fontSize={8.5}
        letterSpacing={0.8}
        fill={colors.ink}
      >
        {channelName.toUpperCase()}
      </SvgText>
    </>
  )
}
