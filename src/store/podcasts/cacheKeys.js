/** The keys of the cached lists, and of the requests that load lists and other cache entries. */

export const FACETS_KEY = 'facets'
export const LATEST_EPISODES_KEY = 'latestEpisodes'

/** @param {{ category?: string, region?: string }} filter */
export const getShowListKey = ({ category = '', region = '' }) => `shows/${category}/${region}`

export const getEpisodeListKey = (showId) => `episodes/${showId}`

export const getEpisodeDetailsKey = (episodeId) => `details/${episodeId}`

export const getNextPageKey = (listKey) => `${listKey}/next`
