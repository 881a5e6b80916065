export { exportOpmlFile } from './exportActions'
export { importOpmlFile, retryFailedFeeds } from './importActions'
export { default, selectOpmlFileErrorCode, selectOpmlImport, stopOpmlImport } from './opmlSlice'
