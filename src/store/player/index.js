export { playAfterLookup, playItem } from './actions/playItem'
export * from './actions/seekActions'
export * from './actions/sleepTimerActions'
export * from './actions/transportActions'
export { startPlayerListeners } from './listeners'
export { createStationMedia, getArtworkOwner, selectNowPlaying } from './nowPlaying'
export { ERROR_KEYS } from './playbackErrors'
export {
  default,
  playerPersistence,
  selectCurrentEpisodeId,
  selectCurrentItem,
  selectDurationSec,
  selectIsPlaybackIntended,
  selectPlayerErrorKey,
  selectPlayerStatus,
  selectPositionSec,
  selectSleepTimer,
  selectSongTitle
} from './playerSlice'
