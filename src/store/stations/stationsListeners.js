import { shallowEqual } from 'react-redux'

import { selectRecentItems } from '../history'
import { selectRecords } from '../records'
import { appStarted } from '../runtime'

import { loadCatalog } from './catalogActions'
import {
  catalogStatusChanged,
  selectCatalogStatus,
  selectLastStationId,
  selectStationCopies,
  stationCopiesReplaced
} from './stationsSlice'

const selectPresetRecords = (state) => selectRecords(state, 'presets')

const COPY_INPUT_SELECTORS = [
  selectCatalogStatus,
  selectLastStationId,
  selectPresetRecords,
  selectRecentItems
]

export function startStationsListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect: (action, { dispatch }) => dispatch(loadCatalog())
  })

  startListening({
    predicate: (action, state, previousState) =>
      selectCatalogStatus(state) === 'ready' &&
      COPY_INPUT_SELECTORS.some((selectInput) => selectInput(state) !== selectInput(previousState)),
    effect: (action, { dispatch, getState, extra: { catalog } }) => {
      // A stored copy can differ from the catalog only once a launch, after an update of the app.
      const shouldRefreshCopies = catalogStatusChanged.match(action)
      const previousCopies = selectStationCopies(getState())
      const copies = {}

      for (const stationId of listReferencedStationIds(getState())) {
        const previousCopy = previousCopies[stationId]
        const copy =
          previousCopy && !shouldRefreshCopies
            ? previousCopy
            : updateCopy(previousCopy, catalog.getStation(stationId))
        if (copy) copies[stationId] = copy
      }
      if (!shallowEqual(copies, previousCopies)) dispatch(stationCopiesReplaced(copies))
    }
  })
}

function listReferencedStationIds(state) {
  const recentStations = selectRecentItems(state).filter(({ type }) => type === 'station')
  return [
    selectLastStationId(state),
    ...selectPresetRecords(state).map(({ stationId }) => stationId),
    ...recentStations.map(({ id }) => id)
  ]
}

/** Returns `previousCopy` itself when nothing changed, so that it is not written again. */
function updateCopy(previousCopy, catalogStation) {
  const station = catalogStation ?? previousCopy?.station
  if (!station) return undefined

  const copy = { station, isInCatalog: Boolean(catalogStation) }
  return JSON.stringify(copy) === JSON.stringify(previousCopy) ? previousCopy : copy
}
