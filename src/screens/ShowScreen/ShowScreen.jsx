import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { ListScreen } from '../components'
import { DownloadSheet } from '../components/downloads'
import { DownloadedEpisodeList } from '../components/podcasts'

import { ShowPage } from './components/ShowPage'

/** Params: `{ showId, isDownloadSheetOpen? }`. */
export default function ShowScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { showId, isDownloadSheetOpen } = route.params
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  return (
    <ListScreen title={t('podcasts.title')}>
      {isAirplaneModeOn ? (
        <DownloadedEpisodeList showId={showId} />
      ) : (
        <ShowPage key={showId} showId={showId} />
      )}
      {isDownloadSheetOpen ? (
        <DownloadSheet
          showId={showId}
          onDismiss={() => navigation.setParams({ isDownloadSheetOpen: false })}
        />
      ) : null}
    </ListScreen>
  )
}
