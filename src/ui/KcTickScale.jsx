import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { colors, shadows } from '../styles'

const TICK_COUNT = 60
const SCALE_HEIGHT = 24

function getTickHeight(index) {
  if (index % 10 === 0) return 20
  return index % 5 === 0 ? 12 : 7
}

function buildTickPath(width) {
  const ticks = Array.from({ length: TICK_COUNT + 1 }, (_, index) => {
    const x = 0.5 + (index / TICK_COUNT) * (width - 1)
    return `M${x} ${SCALE_HEIGHT}v${-getTickHeight(index)}`
  })
  return `${ticks.join('')}M0 ${SCALE_HEIGHT - 0.5}H${width}`
}

/** A dial scale of `width` points, lit up to `ratio` (0 to 1), where the needle stands. */
export function KcTickScale({ width, ratio }) {
  const litWidth = Math.min(1, Math.max(0, ratio)) * width
  const tickPath = buildTickPath(width)

  const renderTicks = (opacity) => (
    <Svg width={width} height={SCALE_HEIGHT}>
      <Path d={tickPath} stroke={colors.amber} strokeWidth={1.2} opacity={opacity} />
    </Svg>
  )

  return (
    <View aria-hidden className="pointer-events-none h-11 pt-2.5" style={{ width }}>
      {renderTicks(0.4)}
      <View className="absolute left-0 top-2.5 overflow-hidden" style={{ width: litWidth }}>
        <View style={{ width }}>{renderTicks(1)}</View>
      </View>
      <View className="absolute bottom-0 top-0" style={{ left: litWidth - 1.5 }}>
        <KcNeedle />
      </View>
    </View>
  )
}

/** The lit pointer of a dial, 3 points wide and as tall as its parent. */
export function KcNeedle() {
  return (
    <View className="w-[3px] flex-1 rounded-full bg-needle" style={{ boxShadow: shadows.needle }} />
  )
}
