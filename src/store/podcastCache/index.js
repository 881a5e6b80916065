export { startPodcastCacheListeners } from './podcastCacheListeners'
