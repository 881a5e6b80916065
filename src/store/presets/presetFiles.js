import { detectStreamFormat, formatM3u, isHttpUrl, parsePlaylist } from '../../tools/playlists'
import { saveRecords } from '../records'
import {
  MAX_STATION_NAME_LENGTH,
  createCustomStationId,
  customStationFormSchema,
  loadCatalog,
  selectCustomStations,
  selectKnownStation,
  selectRemovedStation
} from '../stations'
import { showNotice } from '../ui'

import { addPresets, selectPresetStationIds } from './presets'

const MAX_IMPORT_BYTES = 2 * 1024 * 1024
const MAX_IMPORT_ENTRY_COUNT = 2000

const showFileNotice = (name, values) =>
  showNotice({ messageKey: `player.presets.${name}`, values })

/** Saves the presets as an M3U file, and reports the result in a notice. */
export const exportPresets =
  () =>
  async (dispatch, getState, { device }) => {
    await dispatch(loadCatalog())
    const state = getState()
    const entries = selectPresetStationIds(state)
      .map((id) => selectKnownStation(state, id) ?? selectRemovedStation(state, id))
      .filter(Boolean)
      .map((station) => ({
        location: station.streamUrl,
        title: station.name,
        stationId: station.isCustom ? undefined : station.id,
        logoUrl: station.logoUrl
      }))
    if (entries.length === 0) return dispatch(showFileNotice('nothingToExport'))

    const file = { name: 'Kilocycle presets.m3u', mimeType: 'audio/x-mpegurl' }
    try {
      const isSaved = await device.documents.exportTextFile({ ...file, text: formatM3u(entries) })
      if (isSaved) dispatch(showFileNotice('exported', { count: entries.length }))
    } catch {
      dispatch(showFileNotice('exportFailed'))
    }
  }

/** Appends the stations of an M3U or PLS file that the user picks, and reports in a notice. */
export const importPresets =
  () =>
  async (dispatch, getState, { device }) => {
    let file
    try {
      file = await device.documents.pickTextFile({ maxBytes: MAX_IMPORT_BYTES })
    } catch (error) {
      return dispatch(showFileNotice(error.code === 'file_too_large' ? 'tooLarge' : 'unreadable'))
    }
    if (!file) return

    const entries = parsePlaylist(file.text)
    const errorName = findFileError(file.text, entries)
    if (errorName) return dispatch(showFileNotice(errorName))
    // Without the catalog, every entry would become a custom station.
    if (!(await dispatch(loadCatalog()))) return dispatch(showFileNotice('catalogUnavailable'))

    const stationIds = dispatch(importStations(entries))
    const count = dispatch(addPresets(stationIds))
    const skippedCount = entries.length - stationIds.length

    if (skippedCount > 0) dispatch(showFileNotice('importedPartly', { count, skippedCount }))
    else dispatch(showFileNotice(count > 0 ? 'imported' : 'alreadyImported', { count }))
  }

function findFileError(text, entries) {
  // UTF-16 read as UTF-8 has null characters, and a legacy code page has replacement characters.
  if (text.includes('\0') || text.includes('\uFFFD')) return 'notUtf8'
  if (detectStreamFormat({ text, contentType: '', url: '' }) === 'hls') return 'isHls'
  if (!entries.some(({ location }) => isHttpUrl(location))) return 'noStations'
  return entries.length > MAX_IMPORT_ENTRY_COUNT ? 'tooManyStations' : null
}

/** Returns the station id of each valid entry, creating a custom station for an unknown URL. */
const importStations =
  (entries) =>
  (dispatch, getState, { catalog }) => {
    const stationIdsByUrl = new Map(
      [...catalog.listStations(), ...selectCustomStations(getState())].map((station) => [
        station.streamUrl,
        station.id
      ])
    )
    const newStations = []

    function getStationId(entry) {
      const existingId =
        catalog.getStation(entry.stationId)?.id ?? stationIdsByUrl.get(entry.location)
      if (existingId) return existingId

      const { success, data } = customStationFormSchema.safeParse(toFormFields(entry))
      if (!success) return null

      const id = createCustomStationId()
      newStations.push({ id, ...data })
      stationIdsByUrl.set(entry.location, id)
      return id
    }

    const stationIds = entries.map(getStationId).filter(Boolean)
    if (newStations.length > 0) dispatch(saveRecords('customStations', newStations))
    return stationIds
  }

function toFormFields({ location, title, logoUrl = '' }) {
  const hostName = /\/\/(?:[^/@]*@)?([^/?#]+)/.exec(location)?.[1] ?? ''
  return {
    name: (title || hostName).slice(0, MAX_STATION_NAME_LENGTH),
    streamUrl: location,
    logoUrl: isHttpUrl(logoUrl) ? logoUrl : null
  }
}
