import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsFollowing, toggleFollow } from '../../../store/follows'
import {
  getEpisodeListKey,
  loadMoreEpisodes,
  refreshEpisodeList,
  selectEpisodes,
  selectList,
  selectShow
} from '../../../store/podcasts'
import { KcEmptyState, KcList, KcSkeletonRows } from '../../../ui'
import {
  EpisodeRow,
  LoadFailure,
  NextPageFooter,
  StaleBanner,
  useCachedResource
} from '../../components/podcasts'

import { ShowHeader, ShowHeaderSkeleton } from './ShowHeader'

export function ShowPage({ showId }) {
  const dispatch = useDispatch()
  const key = getEpisodeListKey(showId)
  const show = useSelector((state) => selectShow(state, showId))
  const list = useSelector((state) => selectList(state, key))
  const episodesById = useSelector(selectEpisodes)
  const episodes = useMemo(
    () => list?.ids.flatMap((episodeId) => episodesById[episodeId] ?? []) ?? [],
    [list, episodesById]
  )
  const refreshAction = useMemo(() => refreshEpisodeList(showId), [showId])
  const resource = useCachedResource({ key, refreshAction, isCached: Boolean(show && list) })
  const { isCached, errorCode, refresh } = resource
  const loadMore = () => dispatch(loadMoreEpisodes(showId))

  if (errorCode === 'not_found') return <MissingShow showId={showId} />
  if (errorCode && !show) return <LoadFailure onRetry={refresh} />

  return (
    <>
      {isCached ? <StaleBanner hasFailed={Boolean(errorCode)} onRetry={refresh} /> : null}
      <KcList
        testID="show-page"
        data={episodes}
        keyExtractor={(episode) => episode.id}
        renderItem={({ item }) => <EpisodeRow episode={item} />}
        refreshControl={resource.refreshControl}
        ListHeaderComponent={show ? <ShowHeader show={show} /> : <ShowHeaderSkeleton />}
        ListEmptyComponent={<NoEpisodes resource={resource} />}
        ListFooterComponent={<NextPageFooter listKey={key} onLoadMore={loadMore} />}
        onEndReached={loadMore}
      />
    </>
  )
}

function NoEpisodes({ resource: { isCached, errorCode, refresh } }) {
  const { t } = useTranslation()

  if (!isCached) {
    return errorCode ? <LoadFailure onRetry={refresh} /> : <KcSkeletonRows leadingShape="none" />
  }
  return (
    <KcEmptyState
      icon="microphone-outline"
      title={t('podcasts.show.noEpisodes')}
      action={{ title: t('podcasts.load.refresh'), icon: 'refresh', onPress: refresh }}
    />
  )
}

function MissingShow({ showId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isFollowing = useSelector((state) => selectIsFollowing(state, showId))

  function unfollowAndGoBack() {
    if (isFollowing) dispatch(toggleFollow(showId))
    navigation.goBack()
  }

  return (
    <KcEmptyState
      icon="microphone-off"
      title={t('podcasts.show.missing')}
      action={{
        title: t(isFollowing ? 'podcasts.follow.unfollow' : 'podcasts.goBack'),
        onPress: unfollowAndGoBack
      }}
    />
  )
}
