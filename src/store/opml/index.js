export { exportOpmlFile } from './exportActions'
export { importOpmlFile, retryFailedFeeds } from './importActions'
export {
  default,
  dismissOpmlImport,
  selectOpmlFileErrorCode,
  selectOpmlImport,
  stopOpmlImport
} from './opmlSlice'
