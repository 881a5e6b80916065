import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import {
  getShowListKey,
  loadMoreShows,
  refreshShowList,
  selectList,
  selectShow
} from '../../../store/podcasts'
import { KcEmptyState } from '../../../ui'

import { CachedContent } from './CachedContent'
import { NextPageFooter } from './NextPageFooter'
import { ShowGrid, ShowGridSkeleton } from './ShowGrid'
import { useCachedResource } from './useCachedResource'

/** The directory's shows: all of them, or those of `category` or `region`. */
export function DirectoryGrid({ category, region }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const key = getShowListKey({ category, region })
  const shows = useSelector(
    (state) => selectList(state, key)?.ids.flatMap((id) => selectShow(state, id) ?? []),
    shallowEqual
  )
  const refreshAction = useMemo(() => refreshShowList({ category, region }), [category, region])
  const resource = useCachedResource({ key, refreshAction, isCached: shows !== undefined })
  const loadMore = () => dispatch(loadMoreShows({ category, region }))

  return (
    <CachedContent resource={resource} skeleton={<ShowGridSkeleton />}>
      {shows?.length === 0 ? (
        <KcEmptyState
          icon="podcast"
          title={t('podcasts.directory.empty.title')}
          message={t('podcasts.directory.empty.message')}
          action={{
            title: t('podcasts.addFeed.open'),
            icon: 'plus',
            onPress: () => navigation.navigate('AddFeed')
          }}
          secondaryAction={{ title: t('podcasts.load.refresh'), onPress: resource.refresh }}
        />
      ) : (
        <ShowGrid
          shows={shows}
          refreshControl={resource.refreshControl}
          ListFooterComponent={<NextPageFooter listKey={key} onLoadMore={loadMore} />}
          onEndReached={loadMore}
        />
      )}
    </CachedContent>
  )
}
