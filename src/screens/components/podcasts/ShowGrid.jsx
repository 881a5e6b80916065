import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsFollowing } from '../../../store/follows'
import { selectShow, showsReceived } from '../../../store/podcasts'
import { colors, shadows } from '../../../styles'
import { KcArtwork, KcIcon, KcList, KcText } from '../../../ui'
import { usePane } from '../AppContext'

const GRID_PADDING = 10
const TILE_PADDING = 6
const MIN_TILE_SIZE = 104
const MIN_LARGE_TILE_SIZE = 140
const MIN_LARGE_PANE_WIDTH = 600
const SKELETON_ROW_COUNT = 4

function useGridLayout() {
  const { width, isShort } = usePane()
  const insets = useSafeAreaInsets()
  const { fontScale } = useWindowDimensions()
  const gridWidth = width - insets.left - insets.right - 2 * GRID_PADDING
  const minSize = width >= MIN_LARGE_PANE_WIDTH && !isShort ? MIN_LARGE_TILE_SIZE : MIN_TILE_SIZE
  const columnCount = Math.max(
    2,
    Math.floor(gridWidth / (minSize * Math.max(1, fontScale) + 2 * TILE_PADDING))
  )

  return { columnCount, tileSize: Math.floor(gridWidth / columnCount) - 2 * TILE_PADDING }
}

/** Artwork tiles in as many columns as fit. Other props go to the list. */
export function ShowGrid({ shows, hasFollowBadge = true, ...listProps }) {
  const { columnCount, tileSize } = useGridLayout()

  return (
    <KcList
      data={shows}
      numColumns={columnCount}
      keyExtractor={(show) => show.id}
      contentContainerStyle={{ padding: GRID_PADDING }}
      renderItem={({ item }) => (
        <ShowTile show={item} size={tileSize} hasFollowBadge={hasFollowBadge} />
      )}
      {...listProps}
    />
  )
}

/** `show.isPlaceholder` marks a followed show of which only the id is known. */
export const ShowTile = memo(function ShowTile({
  show,
  size,
  hasFollowBadge = false,
  hasCaption = true
}) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isBadgeVisible = useSelector((state) => hasFollowBadge && selectIsFollowing(state, show.id))
  const isCached = useSelector((state) => selectShow(state, show.id) !== undefined)

  function openShow() {
    // Caching a search result lets its page open with the header in place.
    if (!isCached && !show.isPlaceholder) dispatch(showsReceived([show]))
    navigation.navigate('Show', { showId: show.id })
  }

  return (
    <Pressable
      role="button"
      aria-label={[show.title, show.publisher, isBadgeVisible && t('podcasts.follow.following')]
        .filter(Boolean)
        .join(', ')}
      className="active:opacity-60"
      style={{ width: size + 2 * TILE_PADDING, padding: TILE_PADDING }}
      onPress={openShow}
    >
      <View>
        <KcArtwork id={show.id} title={show.title} uri={show.artworkUrl} size={size} />
        {isBadgeVisible ? (
          <View
            className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-amber"
            style={{ boxShadow: shadows.floating }}
          >
            <KcIcon name="check-bold" size={14} color={colors.ink} />
          </View>
        ) : null}
      </View>
      {hasCaption ? (
        <View className="py-1.5">
          <KcText variant="label" numberOfLines={2} className="text-left">
            {show.title}
          </KcText>
          <KcText variant="caption" tone="secondary" numberOfLines={1} className="text-left">
            {show.publisher}
          </KcText>
        </View>
      ) : null}
    </Pressable>
  )
})

export function ShowGridSkeleton() {
  const { t } = useTranslation()
  const { columnCount, tileSize } = useGridLayout()
  const tileCount = columnCount * SKELETON_ROW_COUNT

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('general.loading')}
      className="shrink flex-row flex-wrap overflow-hidden"
      style={{ padding: GRID_PADDING }}
    >
      {Array.from({ length: tileCount }, (_, index) => (
        <View
          key={index}
          className="mb-3 gap-2"
          style={{
            padding: TILE_PADDING,
            opacity: 1 - Math.floor(index / columnCount) / SKELETON_ROW_COUNT
          }}
        >
          <View className="rounded-xl bg-raised" style={{ width: tileSize, height: tileSize }} />
          <View className="h-3.5 w-3/4 rounded bg-raised" />
          <View className="h-2.5 w-1/2 rounded bg-divider" />
        </View>
      ))}
    </View>
  )
}
