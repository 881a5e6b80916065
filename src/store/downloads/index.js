export * from './downloadActions'
export * from './downloadSelectors'
export { startDownloadsListeners } from './downloadsListeners'
export {
  default,
  downloadCompleted,
  downloadsPersistence,
  downloadsQueued,
  downloadsRemoved,
  downloadsRetried,
  wifiOnlyChanged
} from './downloadsSlice'
export { RESERVED_BYTES } from './transfer/downloadAudio'
