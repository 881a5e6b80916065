export { followShow, refreshFollowedShows, toggleFollow } from './followActions'
export { selectFollowedShowIds, selectIsFollowing, selectLatestEpisodes } from './followSelectors'
export { startFollowsListeners } from './followsListeners'
