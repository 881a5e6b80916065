import { createSelector } from '@reduxjs/toolkit'

import { i18n } from '../../i18n'
import {
  createStationMedia,
  getArtworkOwner,
  selectIsPlaybackIntended,
  selectNowPlaying,
  selectPlayerErrorKey,
  selectPlayerStatus
} from '../../store/player'
import { selectPresetStations } from '../../store/presets'
import { selectIsNetworkAllowed } from '../../store/runtime'
import { selectKnownStation, selectLastStationId } from '../../store/stations'
import { describeArtwork } from '../artwork'

const MAX_PRESET_COUNT = 4

function selectLastStation(state) {
  const stationId = selectLastStationId(state)
  return stationId ? selectKnownStation(state, stationId) : undefined
}

function selectStatusKey(state) {
  const status = selectPlayerStatus(state)
  // The error has no key once the tuning wheel has moved on.
  if (status === 'error') return selectPlayerErrorKey(state) ?? 'integrations.widgets.loading'
  if (status === 'playing' && selectNowPlaying(state).station) return 'integrations.widgets.live'
  return `integrations.widgets.${status}`
}

/** The WidgetSnapshot. It has no position or song title, so it changes only with the playback state. */
export const selectWidgetSnapshot = createSelector(
  [
    selectNowPlaying,
    selectIsPlaybackIntended,
    selectStatusKey,
    selectPresetStations,
    selectLastStation,
    selectIsNetworkAllowed
  ],
  (nowPlaying, isPlaybackIntended, statusKey, presets, lastStation, isNetworkAllowed) => {
    function describeMedia(media) {
      const { item, title, subtitle, artworkUrl, showId } = media
      const style = showId ? 'cover' : 'plate'
      const artwork = { ...getArtworkOwner(media), style, imageUrl: artworkUrl }
      return {
        id: item.id,
        title,
        subtitle,
        artwork: describeArtwork(artwork, isNetworkAllowed),
        isPlaying: isPlaybackIntended && nowPlaying?.item.id === item.id
      }
    }
    const describeStation = (station) => describeMedia(createStationMedia(station))

    return {
      nowPlaying: nowPlaying && describeMedia(nowPlaying),
      statusText: i18n.t(statusKey),
      presets: presets.slice(0, MAX_PRESET_COUNT).map(describeStation),
      lastStation: lastStation ? describeStation(lastStation) : null,
      noticeText: isNetworkAllowed ? null : i18n.t('general.airplaneModeOn')
    }
  }
)
