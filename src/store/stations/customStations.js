import { createAction, createSelector, nanoid, weakMapMemoize } from '@reduxjs/toolkit'
import { z } from 'zod'

import { normalizeSearchText } from '../../catalog'
import { compareText } from '../../tools/compareText'
import { isHttpUrl } from '../../tools/playlists'
import { deleteRecord, saveRecord, selectRecord, selectRecords } from '../records'

export const MAX_STATION_NAME_LENGTH = 200
const MAX_URL_LENGTH = 2048

const urlSchema = z.string().trim().max(MAX_URL_LENGTH, 'player.stationForm.urlTooLong')

/** Each issue's message is an i18n key. `logoUrl` is optional, and null in the output when empty. */
export const customStationFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'player.stationForm.nameRequired')
    .max(MAX_STATION_NAME_LENGTH, 'player.stationForm.nameTooLong'),
  streamUrl: urlSchema.refine(isHttpUrl, 'player.stationForm.urlInvalid'),
  logoUrl: urlSchema
    .refine((url) => url === '' || isHttpUrl(url), 'player.stationForm.urlInvalid')
    .nullish()
    .transform((url) => url || null)
})

export const customStationCreated = createAction('stations/customStationCreated')
export const customStationDeleted = createAction('stations/customStationDeleted')

export const createCustomStationId = () => `custom-${nanoid()}`

/**
 * Edits the station `id`, or without an id creates one and adds it to the presets. Returns the id.
 * Throws a ZodError when the fields do not match customStationFormSchema.
 */
export const saveCustomStation =
  ({ id, ...fields }) =>
  (dispatch) => {
    const record = { id: id ?? createCustomStationId(), ...customStationFormSchema.parse(fields) }
    dispatch(saveRecord('customStations', record))
    if (!id) dispatch(customStationCreated(record.id))
    return record.id
  }

/** Also removes the station's preset. */
export const deleteCustomStation = (stationId) => (dispatch) => {
  dispatch(customStationDeleted(stationId))
  dispatch(deleteRecord('customStations', stationId))
}

// Memoized by record, so that a station keeps its identity until it is edited.
const toStation = weakMapMemoize(({ id, name, streamUrl, logoUrl }) => ({
  id,
  name,
  streamUrl,
  logoUrl: logoUrl ?? null,
  city: null,
  countryCode: null,
  genres: [],
  isCustom: true
}))

export function selectCustomStation(state, stationId) {
  const record = selectRecord(state, 'customStations', stationId)
  return record && toStation(record)
}

export const selectCustomStations = createSelector(
  (state) => selectRecords(state, 'customStations'),
  (records) =>
    records
      .map((record) => ({ record, sortKey: normalizeSearchText(record.name) }))
      .sort((first, second) => compareText(first.sortKey, second.sortKey))
      .map(({ record }) => toStation(record))
)
