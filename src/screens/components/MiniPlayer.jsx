import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectDurationSec, selectNowPlaying, selectPositionSec } from '../../store/player'
import { KcArtwork, KcGlass, KcText } from '../../ui'

import { NowPlayingPlate } from './NowPlayingPlate'
import { PlayPauseButton } from './PlayPauseButton'
import { usePlaybackNote } from './usePlaybackNote'
import { useOpenSection } from './useSections'

const selectRemainingMin = (state) =>
  Math.ceil((selectDurationSec(state) - selectPositionSec(state)) / 60)

/** The current item below a list. A tap opens the episode player, or returns to the receiver. */
export function MiniPlayer({ className = '' }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openSection = useOpenSection()
  const nowPlaying = useSelector(selectNowPlaying)
  if (!nowPlaying) return null

  const isEpisode = nowPlaying.item.type === 'episode'

  return (
    <View className={`flex-row items-center gap-2.5 ${className}`}>
      <Pressable
        role="button"
        aria-label={t('receiver.nowPlaying-a11y', { title: nowPlaying.title })}
        className="flex-1 active:opacity-80"
        onPress={() => (isEpisode ? navigation.navigate('EpisodePlayer') : openSection())}
      >
        <KcGlass radius={12}>
          <View className="min-h-[46px] flex-row items-center gap-2.5 px-2.5">
            {isEpisode ? (
              <KcArtwork id={nowPlaying.showId} uri={nowPlaying.artworkUrl} size={36} />
            ) : (
              <NowPlayingPlate size={36} />
            )}
            <View className="flex-1">
              <KcText
                variant="label"
                tone="glow"
                isOnHardware
                numberOfLines={1}
                className="text-left"
              >
                {nowPlaying.title}
              </KcText>
              <MiniPlayerSubtitle subtitle={nowPlaying.subtitle} isEpisode={isEpisode} />
            </View>
          </View>
        </KcGlass>
      </Pressable>
      <PlayPauseButton size={50} />
    </View>
  )
}

function MiniPlayerSubtitle({ subtitle, isEpisode }) {
  const { t } = useTranslation()
  const note = usePlaybackNote()
  const remainingMin = useSelector((state) => (isEpisode ? selectRemainingMin(state) : 0))
  const remainingText = remainingMin > 0 && t('receiver.minutesLeft', { count: remainingMin })

  return (
    <KcText
      variant="caption"
      tone="glow"
      isOnHardware
      numberOfLines={1}
      className="text-left"
      style={{ fontSize: 13, lineHeight: 17 }}
    >
      {note?.isError
        ? note.text
        : [note?.text ?? subtitle, remainingText].filter(Boolean).join(' · ')}
    </KcText>
  )
}
