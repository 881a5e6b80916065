import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import {
  refreshFollowedShows,
  selectFollowedShowIds,
  selectLatestEpisodes
} from '../../../store/follows'
import { LATEST_EPISODES_KEY, selectRequest, selectShow } from '../../../store/podcasts'
import {
  KcButton,
  KcEmptyState,
  KcList,
  KcSectionHeader,
  KcSkeletonRows,
  KcText
} from '../../../ui'
import { usePane } from '../../components'
import {
  EpisodeRow,
  ShowTile,
  StaleBanner,
  useCachedResource,
  useFollowedShows
} from '../../components/podcasts'

const MAX_CAROUSEL_SHOW_COUNT = 12
const MIN_TALL_PANE_HEIGHT = 700

const refreshAction = refreshFollowedShows()

export function FollowingTab() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasFollows = useSelector((state) => selectFollowedShowIds(state).length > 0)
  if (hasFollows) return <LatestEpisodeList />

  return (
    <KcEmptyState
      icon="podcast"
      title={t('podcasts.following.empty')}
      action={{
        title: t('podcasts.following.discover'),
        icon: 'compass-outline',
        onPress: () => navigation.navigate('discover')
      }}
      secondaryAction={{
        title: t('podcasts.following.import'),
        onPress: () => navigation.navigate('AddFeed')
      }}
    />
  )
}

function LatestEpisodeList() {
  const episodes = useSelector(selectLatestEpisodes)
  // The carousel of followed shows is usable before any episode has loaded.
  const resource = useCachedResource({ key: LATEST_EPISODES_KEY, refreshAction, isCached: true })

  return (
    <>
      <StaleBanner hasFailed={Boolean(resource.errorCode)} onRetry={resource.refresh} />
      <KcList
        data={episodes}
        keyExtractor={(episode) => episode.id}
        renderItem={({ item }) => <LatestEpisodeRow episode={item} />}
        refreshControl={resource.refreshControl}
        ListHeaderComponent={FollowedShowCarousel}
        ListEmptyComponent={NoLatestEpisodes}
      />
    </>
  )
}

function LatestEpisodeRow({ episode }) {
  const show = useSelector((state) => selectShow(state, episode.showId))
  return <EpisodeRow episode={episode} show={show} />
}

function FollowedShowCarousel() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { height, isShort } = usePane()
  const tileSize = height >= MIN_TALL_PANE_HEIGHT ? 96 : 56
  const shows = useFollowedShows()

  return (
    <>
      <KcSectionHeader title={t('podcasts.following.showCount', { count: shows.length })}>
        <KcButton
          variant="text"
          title={t('podcasts.following.seeAll')}
          className="-mr-4"
          onPress={() => navigation.navigate('ShowList', { isFollowing: true })}
        />
      </KcSectionHeader>
      {isShort ? null : (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="px-2.5"
          >
            {shows.slice(0, MAX_CAROUSEL_SHOW_COUNT).map((show) => (
              <ShowTile key={show.id} show={show} size={tileSize} hasCaption={false} />
            ))}
          </ScrollView>
          <KcSectionHeader title={t('podcasts.following.latest')} />
        </>
      )}
    </>
  )
}

function NoLatestEpisodes() {
  const { t } = useTranslation()
  const status = useSelector((state) => selectRequest(state, LATEST_EPISODES_KEY)?.status)
  if (status === 'loading') return <KcSkeletonRows rowCount={4} leadingShape="square" />

  return (
    <KcText tone="secondary" className="px-4 py-2">
      {t('podcasts.following.noEpisodes')}
    </KcText>
  )
}
