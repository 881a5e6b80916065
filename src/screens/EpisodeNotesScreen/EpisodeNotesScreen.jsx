import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { selectStoredEpisodeDetails } from '../../store/downloads'
import { getEpisodeDetailsKey, refreshEpisodeDetails } from '../../store/podcasts'
import { KcEmptyState, KcSectionHeader, KcSkeletonRows, KcText } from '../../ui'
import { ListScreen } from '../components'
import {
  ChapterRows,
  LoadFailure,
  StaleBanner,
  useCachedResource,
  useEpisode,
  useEpisodePlayback
} from '../components/podcasts'

import { EpisodeHeader } from './components/EpisodeHeader'
import { ShowNotes } from './components/ShowNotes'

/** Params: `{ episodeId, shouldDownload? }`. */
export default function EpisodeNotesScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { episodeId } = route.params

  return (
    <ListScreen title={t('podcasts.episode.title')}>
      <EpisodePage key={episodeId} episodeId={episodeId} onClose={() => navigation.goBack()} />
    </ListScreen>
  )
}

function EpisodePage({ episodeId, onClose }) {
  const { t } = useTranslation()
  const { episode, show } = useEpisode(episodeId)
  const { playFrom } = useEpisodePlayback(episodeId)
  const details = useSelector((state) => selectStoredEpisodeDetails(state, episodeId))
  const refreshAction = useMemo(() => refreshEpisodeDetails(episodeId), [episodeId])
  const { errorCode, refresh } = useCachedResource({
    key: getEpisodeDetailsKey(episodeId),
    refreshAction,
    isCached: Boolean(details)
  })

  if (!episode && errorCode === 'not_found') {
    return (
      <KcEmptyState
        icon="microphone-off"
        title={t('podcasts.episode.missing')}
        action={{ title: t('podcasts.goBack'), onPress: onClose }}
      />
    )
  }
  if (!episode) return errorCode ? <LoadFailure onRetry={refresh} /> : <KcSkeletonRows />

  return (
    <>
      <StaleBanner
        hasFailed={Boolean(errorCode) && !details}
        message={t('podcasts.notes.failed')}
        onRetry={refresh}
      />
      <ScrollView testID="episode-page" indicatorStyle="white" contentContainerClassName="pb-6">
        <EpisodeHeader episode={episode} show={show} />
        {details?.chapters.length > 0 ? (
          <KcSectionHeader title={t('podcasts.chapters.title')} />
        ) : null}
        <ChapterRows episodeId={episodeId} onSelect={playFrom} />
        <KcSectionHeader title={t('podcasts.notes.title')} />
        {details?.notes.length > 0 ? (
          <ShowNotes blocks={details.notes} durationSec={episode.durationSec} onSeek={playFrom} />
        ) : (
          <KcText tone="secondary" className="px-4 text-left">
            {episode.summary || t('podcasts.notes.empty')}
          </KcText>
        )}
      </ScrollView>
    </>
  )
}
