import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { KcBanner, KcEmptyState, KcSectionHeader } from '../../../ui'
import { LoadFailure, ShowGrid, ShowGridSkeleton, StaleBanner } from '../../components/podcasts'

import { ExternalShowRow } from './ExternalShowRow'
import { useExternalSearch, useShowSearch } from './useShowSearch'

export function ShowSearchResults({ query }) {
  const { t } = useTranslation()
  const search = useShowSearch(query)
  const externalSearch = useExternalSearch(query)

  const listedFeedUrls = new Set(search.shows.map((show) => show.feedUrl))
  const externalShows = externalSearch.shows.filter((show) => !listedFeedUrls.has(show.feedUrl))
  const externalFailureBanner =
    externalSearch.hasFailed && !search.hasFailed ? (
      <KcBanner
        icon="cloud-alert"
        message={t('podcasts.search.externalFailed')}
        action={{ title: t('general.retry'), onPress: externalSearch.retry }}
      />
    ) : null

  if (search.shows.length + externalShows.length === 0) {
    if (search.hasFailed) return <LoadFailure onRetry={search.retry} />
    if (search.isPending) return <ShowGridSkeleton />
    return (
      <>
        <NoMatches query={query} isStillSearching={externalSearch.isPending} />
        {externalFailureBanner}
      </>
    )
  }

  return (
    <View className="flex-1 pt-1.5">
      <StaleBanner
        hasFailed={search.hasFailed}
        message={t('podcasts.search.cachedOnly')}
        onRetry={search.retry}
      />
      <ShowGrid
        shows={search.shows}
        ListFooterComponent={
          <View className="-mx-2.5">
            {externalShows.length > 0 ? (
              <KcSectionHeader title={t('podcasts.search.external')} />
            ) : null}
            {externalShows.map((show) => (
              <ExternalShowRow key={show.feedUrl} show={show} />
            ))}
            {externalFailureBanner}
          </View>
        }
      />
    </View>
  )
}

function NoMatches({ query, isStillSearching }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isAddress = query.includes('://')

  return (
    <KcEmptyState
      icon="magnify"
      title={t('podcasts.search.empty.title', { query })}
      message={t(`podcasts.search.empty.${isStillSearching ? 'searching' : 'message'}`)}
      action={{
        title: t('podcasts.addFeed.open'),
        icon: 'plus',
        onPress: () => navigation.navigate('AddFeed', { feedUrl: isAddress ? query : '' })
      }}
    />
  )
}
