import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsFollowing, toggleFollow } from '../../../store/follows'
import { KcArtwork, KcButton, KcPageHeader, KcText } from '../../../ui'
import { usePane } from '../../components'
import { ShowDownloadButton } from '../../components/downloads'

import { ShowDescription } from './ShowDescription'

const MIN_WIDE_WIDTH = 560

function useHeaderLayout() {
  const { width, isNarrow, isShort } = usePane()
  const isWide = width >= MIN_WIDE_WIDTH

  if (isWide && !isShort) return { isWide, artworkSize: 184 }
  return { isWide, artworkSize: isNarrow ? 96 : 118 }
}

export function ShowHeader({ show }) {
  const { t } = useTranslation()
  const { isWide, artworkSize } = useHeaderLayout()
  const episodeCountText = t('podcasts.show.episodeCount', { count: show.episodeCount })

  const details = (
    <>
      <ShowDescription show={show} />
      <View className={`flex-row flex-wrap gap-2.5 ${isWide ? 'max-w-[400px]' : ''}`}>
        <FollowButton showId={show.id} />
        <ShowDownloadButton show={show} className="grow basis-[130px]" />
      </View>
    </>
  )

  return (
    <KcPageHeader className="gap-3 p-4">
      <View className={`flex-row gap-4 ${isWide ? 'items-start' : 'items-center'}`}>
        <KcArtwork id={show.id} title={show.title} uri={show.artworkUrl} size={artworkSize} />
        <View className="flex-1 gap-3">
          <View className="gap-0.5">
            <KcText variant="overline" tone="overline">
              {show.category}
            </KcText>
            <KcText role="heading" variant="title" numberOfLines={4} className="text-left">
              {show.title}
            </KcText>
            <KcText variant="caption" tone="secondary" numberOfLines={3} className="text-left">
              {[show.publisher, episodeCountText].filter(Boolean).join(' · ')}
            </KcText>
          </View>
          {isWide ? details : null}
        </View>
      </View>
      {isWide ? null : details}
    </KcPageHeader>
  )
}

function FollowButton({ showId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isFollowing = useSelector((state) => selectIsFollowing(state, showId))

  return (
    <KcButton
      variant={isFollowing ? 'secondary' : 'primary'}
      icon={isFollowing ? 'check' : 'plus'}
      title={t(isFollowing ? 'podcasts.follow.following' : 'podcasts.follow.follow')}
      aria-selected={isFollowing}
      className="grow basis-[130px]"
      onPress={() => dispatch(toggleFollow(showId))}
    />
  )
}

export function ShowHeaderSkeleton() {
  const { artworkSize } = useHeaderLayout()

  return (
    <KcPageHeader className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        <View
          className="rounded-xl bg-raised"
          style={{ width: artworkSize, height: artworkSize }}
        />
        <View className="flex-1 gap-3">
          <View className="h-5 w-3/4 rounded bg-raised" />
          <View className="h-3 w-1/2 rounded bg-raised" />
        </View>
      </View>
    </KcPageHeader>
  )
}
