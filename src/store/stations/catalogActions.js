import { catalogStatusChanged, selectCatalogStatus, selectKnownStation } from './stationsSlice'

/** Loads the catalog once, or again after a failure. Resolves whether it is loaded. */
export const loadCatalog =
  () =>
  async (dispatch, getState, { catalog }) => {
    function setStatus(status) {
      if (selectCatalogStatus(getState()) !== status) dispatch(catalogStatusChanged(status))
    }

    if (!catalog.isLoaded) setStatus('loading')
    const isLoaded = await catalog.load().then(
      () => true,
      () => false
    )
    setStatus(isLoaded ? 'ready' : 'failed')
    return isLoaded
  }

/** Resolves the station, or undefined for a definite miss. Rejects when the catalog fails to load. */
export const loadStation =
  (stationId) =>
  async (dispatch, getState, { catalog }) => {
    const knownStation = selectKnownStation(getState(), stationId)
    if (knownStation) return knownStation

    const isLoaded = await dispatch(loadCatalog())
    if (!isLoaded) throw new Error(`The catalog failed to load for stationId=${stationId}`)
    return catalog.getStation(stationId)
  }
