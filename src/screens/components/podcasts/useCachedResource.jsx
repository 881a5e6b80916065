import { useEffect, useState } from 'react'
import { RefreshControl } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { selectRequest } from '../../../store/podcasts'
import { selectIsOnline } from '../../../store/runtime'
import { colors } from '../../../styles'

/**
 * Keeps one entry of the podcast cache fresh: it loads on mount, after an eviction, and when the
 * connection returns after a failure. The result is the `resource` of CachedContent.
 *
 * @param {object} options
 * @param {string} options.key The key under which `refreshAction` records its request.
 * @param {Function} options.refreshAction A memoized thunk that never rejects.
 * @param {boolean} options.isCached
 */
export function useCachedResource({ key, refreshAction, isCached }) {
  const dispatch = useDispatch()
  const store = useStore()
  const isOnline = useSelector(selectIsOnline)
  const errorCode = useSelector((state) => selectRequest(state, key)?.errorCode)
  const [isRefreshing, setIsRefreshing] = useState(false)

  useEffect(() => {
    dispatch(refreshAction)
  }, [dispatch, refreshAction])

  useEffect(() => {
    const status = selectRequest(store.getState(), key)?.status
    const isStale = status === 'failed' || (!isCached && status !== 'loading')
    if (isOnline && isStale) dispatch(refreshAction)
  }, [dispatch, isCached, isOnline, key, refreshAction, store])

  async function handleRefresh() {
    setIsRefreshing(true)
    await dispatch(refreshAction)
    setIsRefreshing(false)
  }

  return {
    isCached,
    errorCode,
    refresh: () => dispatch(refreshAction),
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.amber}
        colors={[colors.amber]}
        progressBackgroundColor={colors.raised}
        onRefresh={handleRefresh}
      />
    )
  }
}
