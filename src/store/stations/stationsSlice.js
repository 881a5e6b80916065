import { createSelector, createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { stationSchema } from '../../catalog'
import { mediaSelected } from '../player/playerActions'

import { selectCustomStation, selectCustomStations } from './customStations'

const stationsSlice = createSlice({
  name: 'stations',
  initialState: {
    /** @type {'loading' | 'ready' | 'failed'} */
    catalogStatus: 'loading',
    lastStationId: null,
    /**
     * `{ station, isInCatalog }` by id, for the presets, the history and the last station. The
     * copies let those play before the catalog has loaded.
     */
    copies: {}
  },
  reducers: {
    catalogStatusChanged(state, { payload: catalogStatus }) {
      state.catalogStatus = catalogStatus
    },
    stationCopiesReplaced(state, { payload: copies }) {
      state.copies = copies
    }
  },
  extraReducers: (builder) =>
    builder.addCase(mediaSelected, (state, { payload: { media } }) => {
      if (media.item.type === 'station') state.lastStationId = media.item.id
    })
})

export const { catalogStatusChanged, stationCopiesReplaced } = stationsSlice.actions

export const stationsPersistence = {
  fields: { lastStationId: z.string().nullable() },
  collections: {
    copies: { schema: z.object({ station: stationSchema, isInCatalog: z.boolean() }) }
  }
}

export const selectCatalogStatus = (state) => state.stations.catalogStatus
export const selectLastStationId = (state) => state.stations.lastStationId
export const selectStationCopies = (state) => state.stations.copies

/**
 * A custom station, or the copy of a preset, a history entry or the last station. Undefined when
 * the station is unavailable, and for the rest of the catalog.
 */
export function selectKnownStation(state, stationId) {
  const copy = selectStationCopies(state)[stationId]
  return selectCustomStation(state, stationId) ?? (copy?.isInCatalog ? copy.station : undefined)
}

/** A Map of every station that selectKnownStation returns. */
export const selectKnownStationsById = createSelector(
  [selectCustomStations, selectStationCopies],
  (customStations, copies) => {
    const catalogStations = Object.values(copies)
      .filter((copy) => copy.isInCatalog)
      .map((copy) => copy.station)
    return new Map([...catalogStations, ...customStations].map((station) => [station.id, station]))
  }
)

/** The last copy of a station that has left the catalog, which still names its preset. */
export function selectRemovedStation(state, stationId) {
  const copy = selectStationCopies(state)[stationId]
  return copy?.isInCatalog === false ? copy.station : undefined
}

export default stationsSlice.reducer
