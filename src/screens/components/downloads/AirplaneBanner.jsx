import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUnfinishedDownloads } from '../../../store/downloads'
import { KcBanner } from '../../../ui'

const selectQueuedCount = (state) =>
  selectUnfinishedDownloads(state).filter((download) => download.state === 'queued').length

/** Stands above a list that the airplane switch has limited to downloads. */
export function AirplaneBanner() {
  const { t } = useTranslation()
  const count = useSelector(selectQueuedCount)
  const sentences = [
    t('downloads.airplane.banner'),
    count > 0 && t('downloads.airplane.paused', { count })
  ]

  return <KcBanner icon="airplane" message={sentences.filter(Boolean).join(' ')} />
}
