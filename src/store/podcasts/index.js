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
  selectIsShowShareable,
  selectList,
  selectRequest,
  selectShow,
  selectShows,
  showsReceived
} from './podcastsSlice'
export { PAGE_SIZE } from './planEviction'
export { startPodcastsListeners } from './podcastsListeners'
export { searchCachedShows } from './searchCachedShows'
