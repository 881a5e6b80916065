import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { api } from '../../../store/apis'
import { selectFollowedShowIds } from '../../../store/follows'
import { searchCachedShows, selectShows } from '../../../store/podcasts'

const SEARCH_DEBOUNCE_MS = 200
// The external provider allows about one request a second for the whole server.
const EXTERNAL_SEARCH_DEBOUNCE_MS = 700
const MIN_EXTERNAL_QUERY_LENGTH = 2

/** Queries an endpoint once `query` has been unchanged for `delayMs`. A null query is skipped. */
function useDebouncedQuery(endpoint, query, delayMs) {
  const [debouncedQuery, setDebouncedQuery] = useState(null)

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), delayMs)
    return () => clearTimeout(timer)
  }, [query, delayMs])

  const result = endpoint.useQuery(debouncedQuery ? { query: debouncedQuery } : skipToken)
  const isPending = debouncedQuery !== query || result.isFetching
  return { ...result, isPending, hasFailed: result.isError && !isPending }
}

/**
 * Followed matches come first and at once; they include unlisted shows, which the directory never
 * returns. When the request fails, all cached shows are searched instead.
 */
export function useShowSearch(query) {
  const showsById = useSelector(selectShows)
  const followedShowIds = useSelector(selectFollowedShowIds)
  const { data, isError, isPending, hasFailed, refetch } = useDebouncedQuery(
    api.endpoints.listShows,
    query,
    SEARCH_DEBOUNCE_MS
  )

  const shows = useMemo(() => {
    const followedShows = followedShowIds.flatMap((showId) => showsById[showId] ?? [])
    const matches = [
      ...searchCachedShows(followedShows, query),
      ...(isError ? searchCachedShows(Object.values(showsById), query) : (data?.shows ?? []))
    ]
    return [...new Map(matches.map((show) => [show.id, show])).values()]
  }, [data, followedShowIds, isError, query, showsById])

  return { shows, isPending, hasFailed, retry: refetch }
}

/** Searches the operator's external directory. `shows` stays empty when the server has none. */
export function useExternalSearch(query) {
  const { data, isPending, hasFailed, refetch } = useDebouncedQuery(
    api.endpoints.searchExternalDirectory,
    query.length >= MIN_EXTERNAL_QUERY_LENGTH ? query : null,
    EXTERNAL_SEARCH_DEBOUNCE_MS
  )
  const hasResults = data && !isPending && !hasFailed && query.length >= MIN_EXTERNAL_QUERY_LENGTH

  return {
    shows: hasResults ? data.shows : [],
    isPending: isPending && data?.isEnabled !== false,
    hasFailed,
    retry: refetch
  }
}
