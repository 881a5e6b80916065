export * from './catalogActions'
export * from './customStations'
export { startStationsListeners } from './stationsListeners'
export {
  default,
  selectCatalogStatus,
  selectKnownStation,
  selectKnownStationsById,
  selectLastStationId,
  selectRemovedStation,
  stationsPersistence
} from './stationsSlice'
