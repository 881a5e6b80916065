export * from './catalogActions'
export * from './customStations'
export { startStationsListeners } from './stationsListeners'
export {
  default,
  selectCatalogStatus,
  selectKnownStation,
  selectKnownStationIds,
  selectLastStationId,
  selectRemovedStation,
  stationsPersistence
} from './stationsSlice'
