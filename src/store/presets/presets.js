import { createSelector } from '@reduxjs/toolkit'

import { deleteRecord, saveRecord, saveRecords, selectRecord, selectRecords } from '../records'
import { selectKnownStationsById } from '../stations'
import { showNotice } from '../ui'

// The gaps let a move write one record. Rewriting its neighbours would undo their removal on a
// device that has not synced yet.
const POSITION_STEP = 2 ** 20

function comparePresets(first, second) {
  return (
    first.position - second.position ||
    Date.parse(first.addedAt) - Date.parse(second.addedAt) ||
    (first.stationId < second.stationId ? -1 : 1)
  )
}

const selectPresets = createSelector(
  (state) => selectRecords(state, 'presets'),
  (presets) => [...presets].sort(comparePresets)
)

export const selectPresetStationIds = createSelector(selectPresets, (presets) =>
  presets.map(({ stationId }) => stationId)
)

/** The presets that can play, in order. */
export const selectPresetStations = createSelector(
  [selectPresetStationIds, selectKnownStationsById],
  (stationIds, stationsById) => stationIds.flatMap((stationId) => stationsById.get(stationId) ?? [])
)

export const selectIsPreset = (state, stationId) =>
  selectRecord(state, 'presets', stationId) !== undefined

/** Appends the stations that are not presets yet, and returns their number. */
export const addPresets = (stationIds) => (dispatch, getState) => {
  const lastPosition = selectPresets(getState()).at(-1)?.position ?? 0
  const addedAt = new Date().toISOString()
  const presets = [...new Set(stationIds)]
    .filter((stationId) => !selectIsPreset(getState(), stationId))
    .map((stationId, index) => ({
      stationId,
      position: lastPosition + (index + 1) * POSITION_STEP,
      addedAt
    }))

  if (presets.length > 0) dispatch(saveRecords('presets', presets))
  return presets.length
}

export const togglePreset = (stationId) => (dispatch, getState) => {
  const preset = selectRecord(getState(), 'presets', stationId)
  if (!preset) {
    dispatch(addPresets([stationId]))
    return
  }

  dispatch(deleteRecord('presets', stationId))
  const undoAction = { labelKey: 'general.undo', action: saveRecord('presets', preset) }
  dispatch(showNotice({ messageKey: 'player.presets.removed', action: undoAction }))
}

export const movePreset =
  ({ stationId, toIndex }) =>
  (dispatch, getState) => {
    const presets = [...selectPresets(getState())]
    const fromIndex = presets.findIndex((preset) => preset.stationId === stationId)
    const index = Math.min(Math.max(toIndex, 0), presets.length - 1)
    if (fromIndex === -1 || fromIndex === index) return

    const [preset] = presets.splice(fromIndex, 1)
    const position = findPositionBetween(presets[index - 1], presets[index])
    if (position !== null) {
      dispatch(saveRecord('presets', { ...preset, position }))
      return
    }

    presets.splice(index, 0, preset)
    dispatch(saveRecords('presets', renumberPresets(presets)))
  }

/** Returns null when no integer lies between the two. */
function findPositionBetween(previousPreset, nextPreset) {
  if (!previousPreset) return nextPreset.position - POSITION_STEP
  if (!nextPreset) return previousPreset.position + POSITION_STEP

  const position = Math.floor((previousPreset.position + nextPreset.position) / 2)
  return position > previousPreset.position ? position : null
}

function renumberPresets(presets) {
  return presets.map((preset, index) => ({ ...preset, position: (index + 1) * POSITION_STEP }))
}
