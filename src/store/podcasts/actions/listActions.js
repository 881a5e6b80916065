import { sendMutation, sendQuery } from '../../apis'
import { zAddShowRequest } from '../../apis/generated/schemas'
import { FACETS_KEY, getEpisodeListKey, getNextPageKey, getShowListKey } from '../cacheKeys'
import { PAGE_SIZE } from '../planEviction'
import {
  facetsLoaded,
  firstPageLoaded,
  nextPageLoaded,
  selectEpisode,
  selectList,
  selectRequest,
  selectShow,
  showsReceived
} from '../podcastsSlice'

import { trackRequest } from './requests'

/** Never rejects: a failure is recorded under FACETS_KEY. */
export const refreshFacets = () => (dispatch) =>
  dispatch(
    trackRequest(FACETS_KEY, async () => {
      dispatch(facetsLoaded(await dispatch(sendQuery('getDirectoryFacets'))))
    })
  )

/** Replaces the list with its first page. Never rejects: a failure is recorded under its key. */
export const refreshShowList = (filter) => (dispatch) => {
  const key = getShowListKey(filter)
  return dispatch(
    trackRequest(key, async () => {
      const query = sendQuery('listShows', { ...filter, limit: PAGE_SIZE })
      const { shows, nextCursor } = await dispatch(query)
      dispatch(firstPageLoaded({ key, entityType: 'shows', entities: shows, nextCursor }))
    })
  )
}

/** Loads a show and its first page. Never rejects: a failure is recorded under the list's key. */
export const refreshEpisodeList = (showId) => (dispatch) => {
  const key = getEpisodeListKey(showId)
  return dispatch(
    trackRequest(key, async () => {
      const [show, { episodes, nextCursor }] = await Promise.all([
        dispatch(sendQuery('getShow', { id: showId })),
        dispatch(sendQuery('listShowEpisodes', { id: showId, limit: PAGE_SIZE }))
      ])
      const page = { entityType: 'episodes', entities: episodes, nextCursor }
      dispatch(firstPageLoaded({ key, ...page, relatedShows: [show] }))
    })
  )
}

const loadNextPage = (key, endpointName, argument) => async (dispatch, getState) => {
  const list = selectList(getState(), key)
  const isLoading = selectRequest(getState(), getNextPageKey(key))?.status === 'loading'
  if (!list?.nextCursor || isLoading) return

  const cursor = list.nextCursor
  await dispatch(
    trackRequest(getNextPageKey(key), async () => {
      const query = sendQuery(endpointName, { ...argument, cursor, limit: PAGE_SIZE })
      const { [list.entityType]: entities, nextCursor } = await dispatch(query)
      dispatch(nextPageLoaded({ key, cursor, entities, nextCursor }))
    })
  )
}

export const loadMoreShows = (filter) => loadNextPage(getShowListKey(filter), 'listShows', filter)

export const loadMoreEpisodes = (showId) =>
  loadNextPage(getEpisodeListKey(showId), 'listShowEpisodes', { id: showId })

/**
 * Resolves `{ show, episodes, isCached }` with the newest episodes first. After a failed request it
 * resolves the cached list with `isCached` set, and rejects with the ApiError when there is none.
 */
export const loadShowEpisodes = (showId) => async (dispatch, getState) => {
  const error = await dispatch(refreshEpisodeList(showId))
  const state = getState()
  const show = selectShow(state, showId)
  const list = selectList(state, getEpisodeListKey(showId))
  if (!show || !list) throw error ?? { code: 'not_found' }

  const episodes = list.ids.flatMap((episodeId) => selectEpisode(state, episodeId) ?? [])
  return { show, episodes, isCached: error !== undefined }
}

/** Resolves the directory's matches, best first, or rejects with an ApiError. */
export const searchShows = (query) => async (dispatch) => {
  const { shows } = await dispatch(sendQuery('listShows', { query, limit: PAGE_SIZE }))
  dispatch(showsReceived(shows))
  return shows
}

/** Resolves the show of a feed, which the server fetches if it is new, or rejects with an ApiError. */
export const addShowByFeedUrl = (feedUrl) => async (dispatch) => {
  const { data: addShowRequest } = zAddShowRequest.safeParse({ feedUrl: feedUrl.trim() })
  if (!addShowRequest) throw { code: 'feed_url_invalid' }

  const show = await dispatch(sendMutation('addShow', { addShowRequest }))
  dispatch(showsReceived([show]))
  return show
}
