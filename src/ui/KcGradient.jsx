import { useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg'

/**
 * Fills its parent with a gradient from `gradients`. The parent clips it to a border radius.
 * `direction` is 'vertical', 'horizontal', or 'radial' (from the center of the bottom edge, with
 * `radii` as fractions of the width and the height).
 */
export function KcGradient({ stops, direction = 'vertical', radii = { x: 1, y: 1 } }) {
  const id = useId()
  const isHorizontal = direction === 'horizontal'

  const stopElements = stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ))

  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {direction === 'radial' ? (
            <RadialGradient
              id={id}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              r={100}
              gradientTransform={`translate(50 100) scale(${radii.x} ${radii.y})`}
            >
              {stopElements}
            </RadialGradient>
          ) : (
            <LinearGradient
              id={id}
              x1={0}
              y1={0}
              x2={isHorizontal ? 1 : 0}
              y2={isHorizontal ? 0 : 1}
            >
              {stopElements}
            </LinearGradient>
          )}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  )
}
