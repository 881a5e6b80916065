import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture
} from 'react-native-gesture-handler'
import { useDispatch, useSelector } from 'react-redux'

import {
  seekTo,
  selectDurationSec,
  selectPositionSec,
  SKIP_BACKWARD_SEC,
  SKIP_FORWARD_SEC,
  skipBy
} from '../../../store/player'
import { formatClockTime } from '../../../tools/formatTime'
import { KcText, KcTickScale, getAdjustableProps } from '../../../ui'

/** The only part of the player that renders on each position update. It seeks on release. */
export function Scrubber({ width }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const playerPositionSec = useSelector(selectPositionSec)
  const durationSec = useSelector(selectDurationSec)
  const [draggedPositionSec, setDraggedPositionSec] = useState(null)
  const positionSec = draggedPositionSec ?? playerPositionSec
  const hasDuration = durationSec > 0

  const getPositionSec = ({ x }) => Math.min(1, Math.max(0, x / width)) * durationSec
  const handleDrag = (event) => setDraggedPositionSec(getPositionSec(event))

  const handleRelease = (event) => dispatch(seekTo(getPositionSec(event)))
  const isEnabled = hasDuration && width > 0

  const panGesture = usePanGesture({
    enabled: isEnabled,
    minDistance: 0,
    runOnJS: true,
    onBegin: handleDrag,
    onUpdate: handleDrag,
    onFinalize: (event) => {
      if (!event.canceled) handleRelease(event)
      setDraggedPositionSec(null)
    }
  })
  // On iOS, a pan fails when the touch ends without a movement.
  const tapGesture = useTapGesture({ enabled: isEnabled, runOnJS: true, onActivate: handleRelease })
  const gesture = useCompetingGestures(panGesture, tapGesture)

  const handleAdjust = (direction) =>
    dispatch(skipBy(direction > 0 ? SKIP_FORWARD_SEC : -SKIP_BACKWARD_SEC))

  const elapsed = formatClockTime(positionSec)
  const total = formatClockTime(durationSec)

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(handleAdjust)}
        aria-label={t('podcasts.player.scrubber-a11y')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(Math.min(positionSec, durationSec))}
        aria-valuetext={
          hasDuration ? t('podcasts.player.position-a11y', { elapsed, total }) : elapsed
        }
      >
        <KcTickScale width={width} ratio={hasDuration ? positionSec / durationSec : 0} />
        <View className="select-none flex-row justify-between">
          <KcText variant="label" tone="glow" isOnHardware>
            {elapsed}
          </KcText>
          {hasDuration ? (
            <KcText variant="label" tone="glow" isOnHardware>
              {`−${formatClockTime(durationSec - Math.floor(positionSec))}`}
            </KcText>
          ) : null}
        </View>
      </View>
    </GestureDetector>
  )
}
