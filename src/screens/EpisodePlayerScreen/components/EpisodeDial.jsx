import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNowPlaying } from '../../../store/player'
import { KcArtwork, KcGlass, KcText, useLayoutSize } from '../../../ui'

import { ChapterMarks } from './ChapterMarks'
import { DialSubtitle } from './DialSubtitle'
import { Scrubber } from './Scrubber'

const MIN_ARTWORK_SIZE = 48
const MAX_ARTWORK_SIZE = 420

/** The glass of the player. The artwork takes the height that the texts and the scale leave. */
export function EpisodeDial({ episodeId, isCompact }) {
  const { title, subtitle, artworkUrl, showId } = useSelector(selectNowPlaying)
  const [artworkArea, handleLayout] = useLayoutSize()
  const artworkSize = Math.floor(Math.min(artworkArea.width, artworkArea.height, MAX_ARTWORK_SIZE))

  return (
    <KcGlass className="grow">
      <View className={`grow px-4 ${isCompact ? 'pb-1.5 pt-2.5' : 'pb-3 pt-5'}`}>
        <View className={`min-h-px grow ${isCompact ? 'mb-1' : 'mb-3'}`} onLayout={handleLayout}>
          {artworkSize >= MIN_ARTWORK_SIZE ? (
            <View className="absolute inset-0 items-center justify-center">
              <KcArtwork
                id={showId ?? episodeId}
                title={subtitle}
                uri={artworkUrl}
                size={artworkSize}
              />
            </View>
          ) : null}
        </View>
        <KcText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          tone="glow"
          isOnHardware
          numberOfLines={2}
          className="text-center"
        >
          {title}
        </KcText>
        <DialSubtitle
          episodeId={episodeId}
          showId={showId}
          showTitle={subtitle}
          isCompact={isCompact}
        />
        <ChapterMarks width={artworkArea.width} />
        <View testID="scrubber">
          <Scrubber width={artworkArea.width} />
        </View>
      </View>
    </KcGlass>
  )
}
