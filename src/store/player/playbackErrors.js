/** The i18n keys of the messages that the player reports. */
export const ERROR_KEYS = {
  airplaneMode: 'player.errors.airplaneMode',
  episodeUnavailable: 'player.errors.episodeUnavailable',
  itemMissing: 'player.errors.itemMissing',
  noConnection: 'player.errors.noConnection',
  notInCountry: 'player.errors.notInCountry',
  stationUnavailable: 'player.errors.stationUnavailable',
  storyUnavailable: 'player.errors.storyUnavailable'
}

export const UNAVAILABLE_KEY_BY_ITEM_TYPE = {
  station: ERROR_KEYS.stationUnavailable,
  episode: ERROR_KEYS.episodeUnavailable,
  brief: ERROR_KEYS.storyUnavailable,
  briefStory: ERROR_KEYS.storyUnavailable
}
