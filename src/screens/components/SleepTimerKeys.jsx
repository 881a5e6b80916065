import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  SLEEP_TIMER_DURATIONS_MIN,
  selectCurrentItem,
  selectSleepTimer,
  setSleepTimer
} from '../../store/player'
import { KcPianoKey, KcPianoKeyRow } from '../../ui'

export function SleepTimerKeys() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const sleepTimer = useSelector(selectSleepTimer)
  const isStation = useSelector((state) => selectCurrentItem(state)?.type === 'station')

  const renderKey = ({ title, label = title, isLatched, setting }) => (
    <KcPianoKey
      key={title}
      role="radio"
      variant="label"
      title={title}
      aria-label={label}
      isLatched={isLatched}
      onPress={() => dispatch(setSleepTimer(setting))}
    />
  )

  return (
    <KcPianoKeyRow role="radiogroup" aria-label={t('receiver.sleep.title')}>
      {renderKey({ title: t('receiver.sleep.off'), isLatched: !sleepTimer, setting: null })}
      {SLEEP_TIMER_DURATIONS_MIN.map((durationMin) =>
        renderKey({
          title: `${durationMin}`,
          label: t('receiver.sleep.duration-a11y', { count: durationMin }),
          isLatched: sleepTimer?.durationMin === durationMin,
          setting: { durationMin }
        })
      )}
      {isStation
        ? null
        : renderKey({
            title: t('receiver.sleep.end'),
            label: t('receiver.sleep.end-a11y'),
            isLatched: Boolean(sleepTimer?.endOfEpisode),
            setting: { endOfEpisode: true }
          })}
    </KcPianoKeyRow>
  )
}
