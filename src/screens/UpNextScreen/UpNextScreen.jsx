import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectDownloadedEpisode } from '../../store/downloads'
import { selectEpisodes } from '../../store/podcasts'
import { selectIsAirplaneModeOn } from '../../store/settings'
import { moveInUpNext, selectUpNextEpisodeIds } from '../../store/upNext'
import { formatDuration } from '../../tools/formatEpisode'
import { KcEmptyState, KcReorderList, KcSectionHeader } from '../../ui'
import { AirplaneNotice, ListScreen, OfflineBanner, useOpenSection } from '../components'
import { AirplaneBanner } from '../components/downloads'

import { UpNextRow } from './components/UpNextRow'

// In airplane mode, episodes without a download stay queued but are not listed.
const selectListedEpisodeIds = (state) =>
  selectUpNextEpisodeIds(state).filter(
    (episodeId) => !selectIsAirplaneModeOn(state) || selectDownloadedEpisode(state, episodeId)
  )

export default function UpNextScreen() {
  const { t } = useTranslation()
  const openSection = useOpenSection()
  const queuedIds = useSelector(selectUpNextEpisodeIds)

  return (
    <ListScreen title={t('podcasts.upNext.title')}>
      {queuedIds.length > 0 ? (
        <UpNextList queuedIds={queuedIds} />
      ) : (
        <KcEmptyState
          icon="playlist-play"
          title={t('podcasts.upNext.empty.title')}
          message={t('podcasts.upNext.empty.message')}
          action={{
            title: t('podcasts.upNext.empty.action'),
            icon: 'podcast',
            onPress: () => openSection('Podcasts')
          }}
        />
      )}
    </ListScreen>
  )
}

function UpNextList({ queuedIds }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const episodesById = useSelector(selectEpisodes)
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)
  const episodeIds = useSelector(selectListedEpisodeIds, shallowEqual)
  if (episodeIds.length === 0) return <AirplaneNotice />
  const totalSec = episodeIds.reduce((sum, id) => sum + (episodesById[id]?.durationSec ?? 0), 0)
  const summary = [
    t('podcasts.show.episodeCount', { count: episodeIds.length }),
    totalSec > 0 && formatDuration(totalSec)
  ]

  return (
    <>
      {isAirplaneModeOn ? <AirplaneBanner /> : <OfflineBanner />}
      <KcSectionHeader title={summary.filter(Boolean).join(' · ')} />
      <KcReorderList
        ids={episodeIds}
        getTitle={(id) => episodesById[id]?.title ?? t('podcasts.episode.unknown')}
        renderRow={(id, handle) => <UpNextRow episodeId={id} handle={handle} />}
        onMove={({ id, toIndex }) =>
          dispatch(moveInUpNext({ episodeId: id, toIndex: queuedIds.indexOf(episodeIds[toIndex]) }))
        }
      />
    </>
  )
}
