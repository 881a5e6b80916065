import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { colors } from '../../../styles'
import { formatPublicationDate } from '../../../tools/formatEpisode'
import { KcButton, KcIcon, KcIconButton, KcPageHeader, KcText } from '../../../ui'
import { EpisodeDownloadButton } from '../../components/downloads'
import {
  EpisodeActionSheet,
  EpisodeArtwork,
  EpisodeProgress,
  useEpisodePlayback,
  useEpisodeProgress
} from '../../components/podcasts'

export function EpisodeHeader({ episode, show }) {
  const { t } = useTranslation()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { isPlaying, togglePlayback } = useEpisodePlayback(episode.id)
  const progress = useEpisodeProgress(episode)
  const playKey = progress.ratio === null ? 'play' : 'resume'

  return (
    <KcPageHeader className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        <EpisodeArtwork episode={episode} show={show} size={80} />
        <View className="flex-1 gap-0.5">
          <KcText variant="overline" tone="overline">
            {formatPublicationDate(episode.publishedAt)}
          </KcText>
          {show ? <ShowLink show={show} /> : null}
          <EpisodeProgress progress={progress} />
        </View>
      </View>
      <KcText role="heading" variant="title" className="text-left">
        {episode.title}
      </KcText>
      <View className="max-w-[480px] flex-row flex-wrap items-center gap-2.5">
        <KcButton
          icon={isPlaying ? 'pause' : 'play'}
          title={t(`podcasts.episode.${isPlaying ? 'pause' : playKey}`)}
          className="grow"
          onPress={togglePlayback}
        />
        <EpisodeDownloadButton
          episode={episode}
          show={show}
          className="grow"
          onManage={() => setIsMenuOpen(true)}
        />
        <KcIconButton
          icon="dots-vertical"
          label={t('podcasts.episode.options')}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen ? (
        <EpisodeActionSheet episodeId={episode.id} onDismiss={() => setIsMenuOpen(false)} />
      ) : null}
    </KcPageHeader>
  )
}

function ShowLink({ show }) {
  const navigation = useNavigation()

  return (
    <Pressable
      role="link"
      aria-label={show.title}
      hitSlop={12}
      className="flex-row items-center active:opacity-60"
      onPress={() => navigation.navigate('Show', { showId: show.id }, { pop: true })}
    >
      <KcText variant="rowTitle" numberOfLines={2} className="shrink text-left">
        {show.title}
      </KcText>
      <KcIcon name="chevron-right" size={20} color={colors.amber} />
    </Pressable>
  )
}
