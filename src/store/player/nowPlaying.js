import { createSelector } from '@reduxjs/toolkit'

import { getCountryName } from '../../catalog'
import { i18n } from '../../i18n'
import { selectKnownStation } from '../stations'

import { selectMedia, selectPlayer, selectTuningStationId } from './playerSlice'

/** @returns {import('./playerActions').Media} */
export function createStationMedia(station) {
  const subtitle = station.isCustom
    ? i18n.t('player.customStation')
    : [station.city, getCountryName(station.countryCode)].filter(Boolean).join(' · ')

  return {
    item: { type: 'station', id: station.id },
    title: station.name,
    subtitle,
    artworkUrl: station.logoUrl ?? null
  }
}

/** `{ id, title }`, from which the color and the initials of the media's artwork are derived. */
export function getArtworkOwner({ item, title, showId, storyId }) {
  return storyId
    ? { id: 'brief', title: i18n.t('player.briefTitle') }
    : { id: showId ?? item.id, title }
}

/** The station that the player holds, or undefined for another type of item. */
export function selectCurrentStation(state) {
  const item = selectMedia(state)?.item
  return item?.type === 'station' ? selectKnownStation(state, item.id) : undefined
}

function selectDisplayedStation(state) {
  const tuningStationId = selectTuningStationId(state)
  return tuningStationId ? selectKnownStation(state, tuningStationId) : selectCurrentStation(state)
}

/**
 * `{ item, title, subtitle, artworkUrl, station, showId, storyId, storyOrder }`, or null before the
 * first playback. While the tuning wheel settles, it describes the preset that the wheel is on.
 */
export const selectNowPlaying = createSelector(
  [selectMedia, selectDisplayedStation, (state) => selectPlayer(state).source?.artworkUri],
  (media, station, downloadedArtworkUri) => {
    if (station) return { ...createStationMedia(station), station }
    if (!media) return null
    return { ...media, artworkUrl: downloadedArtworkUri ?? media.artworkUrl, station: null }
  }
)
