import { getEpisodeDetailsKey } from '../cacheKeys'
import { episodeDetailsLoaded, selectEpisode, selectShow } from '../podcastsSlice'

import { sendQuery, trackRequest } from './requests'

/** Caches and resolves the server's EpisodeDetails, or rejects with an ApiError. */
export const fetchEpisodeDetails = (episodeId) => async (dispatch) => {
  const details = await dispatch(sendQuery('getEpisode', { id: episodeId }))
  dispatch(episodeDetailsLoaded(details))
  return details
}

/** Never rejects: a failure is recorded under the key of the episode's details. */
export const refreshEpisodeDetails = (episodeId) => (dispatch) =>
  dispatch(
    trackRequest(getEpisodeDetailsKey(episodeId), () => dispatch(fetchEpisodeDetails(episodeId)))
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
