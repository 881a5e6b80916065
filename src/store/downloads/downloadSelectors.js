import { createSelector } from '@reduxjs/toolkit'

import { selectEpisodeDetails } from '../podcasts'
import { selectIsNetworkAllowed, selectIsOnline, selectNetworkType } from '../runtime'
import { SHALLOW_EQUAL_RESULT } from '../selectorOptions'

const UNMETERED_NETWORK_TYPES = ['wifi', 'ethernet']
const UNFINISHED_STATE_ORDER = ['downloading', 'queued', 'failed']

export const selectDownloadsById = (state) => state.downloads.byEpisodeId

/** @returns {import('./downloadsSlice').Download | undefined} */
export const selectDownload = (state, episodeId) => selectDownloadsById(state)[episodeId]

/** The Download, with its `episode` and `show`, once it is done. */
export function selectDownloadedEpisode(state, episodeId) {
  const download = selectDownload(state, episodeId)
  return download?.state === 'done' ? download : undefined
}

export const selectDownloads = createSelector(selectDownloadsById, (byId) => Object.values(byId))

const selectDoneDownloads = createSelector(
  selectDownloads,
  (downloads) => downloads.filter((download) => download.state === 'done'),
  SHALLOW_EQUAL_RESULT
)

/** The Downloads that are done, the newest episode first. */
export const selectDownloadedEpisodes = createSelector(selectDoneDownloads, (downloads) =>
  downloads
    .map((download) => ({ download, timeMs: Date.parse(download.episode.publishedAt) }))
    .sort((a, b) => b.timeMs - a.timeMs || a.download.queueIndex - b.download.queueIndex)
    .map(({ download }) => download)
)

const getStateRank = (download) => UNFINISHED_STATE_ORDER.indexOf(download.state)

/** Running, then queued, then failed Downloads, each in the order of the queue. */
export const selectUnfinishedDownloads = createSelector(
  selectDownloads,
  (downloads) =>
    downloads
      .filter((download) => download.state !== 'done')
      .sort((a, b) => getStateRank(a) - getStateRank(b) || a.queueIndex - b.queueIndex),
  SHALLOW_EQUAL_RESULT
)

export const selectDownloadedBytes = createSelector(selectDoneDownloads, (downloads) =>
  downloads.reduce((sum, download) => sum + download.bytes, 0)
)

/** `{ receivedBytes, totalBytes }`, from the first response on. `totalBytes` can be null. */
export const selectDownloadProgress = (state, episodeId) => state.downloads.progress[episodeId]

/** `{ notes, chapters }` from the episode's download, else from the podcast cache. */
export const selectStoredEpisodeDetails = (state, episodeId) =>
  state.downloads.details[episodeId] ?? selectEpisodeDetails(state, episodeId)

export const selectFreeBytes = (state) => state.downloads.freeBytes

export const selectPlayingDownloadId = (state) => state.downloads.inUse?.episodeId

/** What keeps a download from running: 'airplaneMode', 'offline', 'wifiOnly', or null. */
export function selectWaitReason(state, { wifiOnly }) {
  if (!selectIsNetworkAllowed(state)) return 'airplaneMode'
  if (!selectIsOnline(state)) return 'offline'
  return wifiOnly && !UNMETERED_NETWORK_TYPES.includes(selectNetworkType(state)) ? 'wifiOnly' : null
}
