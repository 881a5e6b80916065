export * from './actions/episodeActions'
export * from './actions/listActions'
export { trackRequest } from './actions/requests'
export * from './cacheKeys'
export {
  cachePruned,
  default,
  episodeDetailsLoaded,
  firstPageLoaded,
  podcastsPersistence,
  selectEpisode,
  selectEpisodeDetails,
  selectEpisodes,
  selectFacets,
  selectList,
  selectRequest,
  selectShow,
  selectShows,
  showsReceived
} from './podcastsSlice'

export function startPodcastsListeners() {}
