import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useReducedMotion, useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectPlayerStatus } from '../../../store/player'
import { selectIsForeground } from '../../../store/runtime'
import { KcVuMeter, useLayoutSize } from '../../../ui'
import { useDevice } from '../../components'

const MAX_HEIGHT_RATIO = 0.3

/** The level goes straight to shared values, so it causes no render. */
export function VuMeters({ isVisible }) {
  const { t } = useTranslation()
  const { audioPlayer } = useDevice()
  const isPlaying = useSelector((state) => selectPlayerStatus(state) === 'playing')
  const isForeground = useSelector(selectIsForeground)
  const isMotionReduced = useReducedMotion()
  const leftLevel = useSharedValue(0)
  const rightLevel = useSharedValue(0)
  const [{ width }, handleLayout] = useLayoutSize()
  const isMeasuring = isVisible && isForeground && isPlaying && !isMotionReduced

  useEffect(() => {
    if (!isMeasuring) return

    function showLevel({ left, right }) {
      leftLevel.set(left)
      rightLevel.set(right)
    }

    const unsubscribe = audioPlayer.subscribeToLevel(showLevel)
    return () => {
      unsubscribe()
      showLevel({ left: 0, right: 0 })
    }
  }, [audioPlayer, isMeasuring, leftLevel, rightLevel])

  return (
    <View
      className="min-h-[58px] grow-[3] flex-row gap-2.5"
      style={{ maxHeight: width * MAX_HEIGHT_RATIO || undefined }}
      onLayout={handleLayout}
    >
      <KcVuMeter level={leftLevel} channelName={t('receiver.meters.left')} />
      <KcVuMeter level={rightLevel} channelName={t('receiver.meters.right')} />
    </View>
  )
}
