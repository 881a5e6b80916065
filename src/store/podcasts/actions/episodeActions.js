import { sendQuery } from '../../apis'
import { getEpisodeDetailsKey } from '../cacheKeys'
import { episodeDetailsLoaded, selectEpisode, selectShow } from '../podcastsSlice'

import { trackRequest } from './requests'

/** Caches and resolves the server's EpisodeDetails, or rejects with an ApiError. */
const fetchEpisodeDetails =
  (episodeId, retryCount = 0) =>
  async (dispatch) => {
    const details = await dispatch(sendQuery('getEpisode', { id: episodeId }))
    dispatch(episodeDetailsLoaded({ ...details, retryCount }))
    return details
  }

/**
 * Loads notes and chapters. Never rejects: a failure is recorded under the key of the details.
 * `retryCount` counts the earlier replies in which the chapters were pending.
 */
export const refreshEpisodeDetails = (episodeId, retryCount) => (dispatch) =>
  dispatch(
    trackRequest(getEpisodeDetailsKey(episodeId), () =>
      dispatch(fetchEpisodeDetails(episodeId, retryCount))
    )
  )

/**
 * Resolves `{ episode, show }` from the cache, else from the server. Rejects with an ApiError,
 * whose code is 'not_found' only when the server says that the episode does not exist.
 */
export const loadEpisode = (episodeId) => async (dispatch, getState) => {
  const cachedEpisode = selectEpisode(getState(), episodeId)
  const cachedShow = cachedEpisode && selectShow(getState(), cachedEpisode.showId)
  if (cachedShow) return { episode: cachedEpisode, show: cachedShow }

  const { episode, show } = await dispatch(fetchEpisodeDetails(episodeId))
  return { episode, show }
}
