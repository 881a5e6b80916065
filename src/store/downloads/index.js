export default function downloadsReducer(state = {}) {
  return state
}

export const downloadsPersistence = {}

export function startDownloadsListeners() {}

export const selectDownload = () => undefined
export const selectDownloadedEpisode = () => undefined
export const getDownloadedFiles = () => async () => null
const NO_DOWNLOADS = []
export const selectDownloadedEpisodes = () => NO_DOWNLOADS
