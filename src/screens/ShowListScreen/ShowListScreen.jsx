import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcEmptyState } from '../../ui'
import { ListScreen, OfflineBanner } from '../components'
import {
  DirectoryGrid,
  DownloadedEpisodeList,
  ShowGrid,
  useFollowedShows
} from '../components/podcasts'

/** Params: one of `{ category }`, `{ region }` and `{ isFollowing: true }`. */
export default function ShowListScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { category, region, isFollowing } = route.params
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  const grid = isFollowing ? (
    <FollowedShowGrid onDiscover={() => navigation.popTo('Podcasts', { screen: 'discover' })} />
  ) : (
    <DirectoryGrid category={category} region={region} />
  )

  return (
    <ListScreen title={category ?? region ?? t('podcasts.tabs.following')}>
      {isAirplaneModeOn ? <DownloadedEpisodeList /> : grid}
    </ListScreen>
  )
}

function FollowedShowGrid({ onDiscover }) {
  const { t } = useTranslation()
  const shows = useFollowedShows()

  if (shows.length === 0) {
    return (
      <KcEmptyState
        icon="podcast"
        title={t('podcasts.following.empty')}
        action={{ title: t('podcasts.following.discover'), onPress: onDiscover }}
      />
    )
  }

  return (
    <>
      <OfflineBanner />
      <ShowGrid testID="followed-grid" shows={shows} hasFollowBadge={false} />
    </>
  )
}
