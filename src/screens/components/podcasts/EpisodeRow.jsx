import { useNavigation } from '@react-navigation/native'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUpNextEpisodeIds } from '../../../store/upNext'
import { colors } from '../../../styles'
import { formatPublicationDate } from '../../../tools/formatEpisode'
import { KcArtwork, KcIcon, KcIconButton, KcListRow, KcPlayButton, KcText } from '../../../ui'
import { DownloadStatus, useDownloadStatus, useEpisodeArtworkUri } from '../downloads'

import { EpisodeActionSheet } from './EpisodeActionSheet'
import { EpisodeProgress, useEpisodeProgress } from './EpisodeProgress'
import { useEpisodePlayback } from './useEpisode'

const ARTWORK_SIZE = 56

/**
 * Opens the episode's page. With `show`, as in a list of several shows, it has artwork too.
 * `sizeText` replaces the download icon, in a list where every episode is downloaded.
 */
export const EpisodeRow = memo(function EpisodeRow({ episode, show, sizeText, disabled }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // The list can recycle the row for another episode while its menu is open.
  const [menuEpisodeId, setMenuEpisodeId] = useState(null)
  const { isCurrent, isPlaying, togglePlayback } = useEpisodePlayback(episode.id)
  const progress = useEpisodeProgress(episode)
  const isQueued = useSelector((state) => selectUpNextEpisodeIds(state).includes(episode.id))
  const downloadStatus = useDownloadStatus(episode.id)

  const { title } = episode
  const overline = [formatPublicationDate(episode.publishedAt), show?.title]
    .filter(Boolean)
    .join(' · ')
  const idleIcon = progress.isPlayed ? 'check' : 'play'
  const labelParts = [
    title,
    overline,
    progress.text,
    sizeText ?? (downloadStatus && t(`downloads.status.${downloadStatus}`)),
    isQueued && t('podcasts.upNext.queued-a11y')
  ]

  return (
    <>
      <KcListRow
        overline={overline}
        title={title}
        titleLineCount={3}
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={disabled}
        isActive={isCurrent}
        isDimmed={progress.isPlayed}
        leading={show ? <EpisodeArtwork episode={episode} show={show} size={ARTWORK_SIZE} /> : null}
        trailing={
          <View className="flex-row pr-2">
            <KcIconButton
              icon="dots-vertical"
              size={20}
              label={t('podcasts.episode.options-a11y', { title })}
              onPress={() => setMenuEpisodeId(episode.id)}
            />
            <KcPlayButton
              icon={isPlaying ? 'pause' : idleIcon}
              label={t(`podcasts.episode.${isPlaying ? 'pause' : 'play'}-a11y`, { title })}
              isActive={isPlaying}
              onPress={togglePlayback}
            />
          </View>
        }
        onPress={() => navigation.navigate('EpisodeNotes', { episodeId: episode.id })}
        onLongPress={() => setMenuEpisodeId(episode.id)}
      >
        <EpisodeProgress progress={progress}>
          {sizeText ? (
            <KcText variant="caption" tone="dial">
              {sizeText}
            </KcText>
          ) : (
            <DownloadStatus episodeId={episode.id} />
          )}
          {isQueued ? <KcIcon name="playlist-play" size={18} color={colors.amber} /> : null}
        </EpisodeProgress>
      </KcListRow>
      {menuEpisodeId ? (
        <EpisodeActionSheet episodeId={menuEpisodeId} onDismiss={() => setMenuEpisodeId(null)} />
      ) : null}
    </>
  )
})

export function EpisodeArtwork({ episode, show, size }) {
  const uri = useEpisodeArtworkUri({ episode, show })

  return <KcArtwork id={episode.showId} title={show?.title} uri={uri} size={size} />
}
