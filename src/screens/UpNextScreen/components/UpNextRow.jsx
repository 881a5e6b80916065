import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { refreshEpisodeDetails } from '../../../store/podcasts'
import { selectEpisodePosition } from '../../../store/positions'
import { selectIsOnline } from '../../../store/runtime'
import { describeProgress } from '../../../tools/formatEpisode'
import { KcArtwork, KcIconButton, KcListRow } from '../../../ui'
import { useEpisodeArtworkUri } from '../../components/downloads'
import { EpisodeActionSheet, useEpisode, useEpisodePlayback } from '../../components/podcasts'

/** A tap plays the episode. Every row has two lines, because the list needs one row height. */
export function UpNextRow({ episodeId, handle }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { episode, show } = useEpisode(episodeId)
  const { isCurrent, togglePlayback } = useEpisodePlayback(episodeId)
  const artworkUri = useEpisodeArtworkUri({ episode, show })
  const position = useSelector((state) => selectEpisodePosition(state, episodeId))
  const needsLoad = useSelector(selectIsOnline) && !episode

  // Full storage evicts the whole cache, including queued episodes.
  useEffect(() => {
    if (needsLoad) dispatch(refreshEpisodeDetails(episodeId))
  }, [dispatch, episodeId, needsLoad])

  const title = episode?.title ?? t('podcasts.episode.unknown')
  const status = describeProgress(episode?.durationSec ?? 0, position).text

  return (
    <>
      <KcListRow
        title={title}
        subtitle={[status, show?.title].filter(Boolean).join(' · ') || ' '}
        isActive={isCurrent}
        leading={<KcArtwork id={show?.id ?? episodeId} uri={artworkUri} />}
        trailing={
          <>
            <KcIconButton
              icon="dots-vertical"
              size={20}
              label={t('podcasts.episode.options-a11y', { title })}
              onPress={() => setIsMenuOpen(true)}
            />
            {handle}
          </>
        }
        onPress={togglePlayback}
      />
      {isMenuOpen ? (
        <EpisodeActionSheet episodeId={episodeId} onDismiss={() => setIsMenuOpen(false)} />
      ) : null}
    </>
  )
}
