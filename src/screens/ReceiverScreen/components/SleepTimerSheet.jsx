import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSleepTimer } from '../../../store/player'
import { formatTimeOfDay } from '../../../tools/formatTime'
import { KcFaceplate, KcSheet } from '../../../ui'
import { SleepTimerKeys } from '../../components'

export function SleepTimerSheet({ onDismiss }) {
  const { t } = useTranslation()
  const sleepTimer = useSelector(selectSleepTimer)

  function getSubtitle() {
    if (!sleepTimer) return t('receiver.sleep.hint')
    if (sleepTimer.endOfEpisode) return t('receiver.sleep.stopsAtEnd')
    return t('receiver.sleep.stopsAt', { time: formatTimeOfDay(sleepTimer.endsAt) })
  }

  return (
    <KcSheet title={t('receiver.sleep.title')} subtitle={getSubtitle()} onDismiss={onDismiss}>
      <KcFaceplate className="mx-4 mb-2 mt-1 overflow-hidden rounded-xl p-2.5">
        <SleepTimerKeys />
      </KcFaceplate>
    </KcSheet>
  )
}
