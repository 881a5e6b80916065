import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectEpisodes } from '../../store/podcasts'
import { moveInUpNext, selectUpNextEpisodeIds } from '../../store/upNext'
import { formatDuration } from '../../tools/formatEpisode'
import { KcEmptyState, KcReorderList, KcSectionHeader } from '../../ui'
import { ListScreen, OfflineBanner, useOpenSection } from '../components'

import { UpNextRow } from './components/UpNextRow'

export default function UpNextScreen() {
  const { t } = useTranslation()
  const openSection = useOpenSection()
  const episodeIds = useSelector(selectUpNextEpisodeIds)

  return (
    <ListScreen title={t('podcasts.upNext.title')}>
      {episodeIds.length > 0 ? (
        <UpNextList episodeIds={episodeIds} />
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

function UpNextList({ episodeIds }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const episodesById = useSelector(selectEpisodes)
  const totalSec = episodeIds.reduce((sum, id) => sum + (episodesById[id]?.durationSec ?? 0), 0)
  const summary = [
    t('podcasts.show.episodeCount', { count: episodeIds.length }),
    totalSec > 0 && formatDuration(totalSec)
  ]

  return (
    <>
      <OfflineBanner />
      <KcSectionHeader title={summary.filter(Boolean).join(' · ')} />
      <KcReorderList
        ids={episodeIds}
        getTitle={(id) => episodesById[id]?.title ?? t('podcasts.episode.unknown')}
        renderRow={(id, handle) => <UpNextRow episodeId={id} handle={handle} />}
        onMove={({ id, toIndex }) => dispatch(moveInUpNext({ episodeId: id, toIndex }))}
      />
    </>
  )
}
