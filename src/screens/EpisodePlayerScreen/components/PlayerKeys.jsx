import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { changeSpeed, selectSleepTimer, SPEEDS } from '../../../store/player'
import { selectSpeed } from '../../../store/settings'
import { formatTimeOfDay } from '../../../tools/formatTime'
import { KcPianoKey, KcPianoKeyRow, KcText } from '../../../ui'
import { SleepTimerKeys } from '../../components'

export function PlayerKeys({ isCompact }) {
  const { t } = useTranslation()
  const sleepTimer = useSelector(selectSleepTimer)
  const stopText = sleepTimer?.endsAt
    ? t('podcasts.player.stopsAt', { time: formatTimeOfDay(sleepTimer.endsAt) })
    : t('podcasts.player.stopsAtEnd')

  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-4 pt-1'}>
      <KeyGroup title={t('podcasts.player.speed')} isCompact={isCompact}>
        <SpeedKeys />
      </KeyGroup>
      <KeyGroup
        title={t('podcasts.player.sleepTimer')}
        note={sleepTimer ? stopText : null}
        isCompact={isCompact}
      >
        <SleepTimerKeys />
      </KeyGroup>
    </View>
  )
}

function KeyGroup({ title, note, isCompact, children }) {
  return (
    <View className={isCompact ? 'gap-0.5' : 'gap-1.5'}>
      <View className="flex-row justify-between px-1">
        <KcText variant="legend" tone="engraved" isOnHardware>
          {title}
        </KcText>
        {note ? (
          <KcText variant="legend" tone="engraved" isOnHardware>
            {note}
          </KcText>
        ) : null}
      </View>
      {children}
    </View>
  )
}

function SpeedKeys() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const currentSpeed = useSelector(selectSpeed)

  return (
    <KcPianoKeyRow role="radiogroup" aria-label={t('podcasts.player.speed')}>
      {SPEEDS.map((speed) => (
        <KcPianoKey
          key={speed}
          role="radio"
          variant="label"
          title={`${speed}×`}
          isLatched={speed === currentSpeed}
          onPress={() => dispatch(changeSpeed(speed))}
        />
      ))}
    </KcPianoKeyRow>
  )
}
