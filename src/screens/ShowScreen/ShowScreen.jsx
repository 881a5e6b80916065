import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { ListScreen } from '../components'
import { DownloadedEpisodeList } from '../components/podcasts'

import { ShowPage } from './components/ShowPage'

/** Params: `{ showId, isDownloadSheetOpen? }`. */
export default function ShowScreen({ route }) {
  const { t } = useTranslation()
  const { showId } = route.params
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  return (
    <ListScreen title={t('podcasts.title')}>
      {isAirplaneModeOn ? (
        <DownloadedEpisodeList showId={showId} />
      ) : (
        <ShowPage key={showId} showId={showId} />
      )}
    </ListScreen>
  )
}
