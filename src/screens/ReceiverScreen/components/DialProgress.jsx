import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectDurationSec, selectPositionSec } from '../../../store/player'
import { formatClockTime } from '../../../tools/formatTime'
import { KcText, KcTickScale } from '../../../ui'

const SIDE_MARGIN = 16

/** Replaces the preset scale during an episode or the brief. */
export function DialProgress({ dialWidth }) {
  const positionSec = useSelector(selectPositionSec)
  const durationSec = useSelector(selectDurationSec)
  const hasDuration = durationSec > 0

  return (
    <View className="h-[68px] justify-end" style={{ marginHorizontal: SIDE_MARGIN }}>
      <View className="absolute top-1">
        <KcTickScale
          width={Math.max(0, dialWidth - 2 * SIDE_MARGIN)}
          ratio={hasDuration ? positionSec / durationSec : 0}
        />
      </View>
      <View className="flex-row justify-between">
        <KcText variant="label" tone="glow" isOnHardware>
          {formatClockTime(positionSec)}
        </KcText>
        {hasDuration ? (
          <KcText variant="label" tone="glow" isOnHardware>
            {`−${formatClockTime(durationSec - positionSec)}`}
          </KcText>
        ) : null}
      </View>
    </View>
  )
}
