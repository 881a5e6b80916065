import { selectIsSignedIn } from '../account'

import { selectDownloadedEpisode } from './downloadSelectors'
import { downloadsQueued, filesChecked, freeSpaceMeasured } from './downloadsSlice'

/** Queues one episode, which no rule will remove. It does nothing for a guest. */
export const downloadEpisode =
  ({ episode, show }) =>
  (dispatch, getState) => {
    if (selectIsSignedIn(getState())) dispatch(downloadsQueued({ episodes: [episode], show }))
  }

export const measureFreeSpace =
  () =>
  async (dispatch, getState, { device: { fileSystem } }) => {
    dispatch(freeSpaceMeasured(await fileSystem.getFreeBytes().catch(() => null)))
  }

/** Resolves `{ audioUri, artworkUri }`, or null when the episode has no intact file. */
export const getDownloadedFiles =
  (episodeId) =>
  async (dispatch, getState, { device: { fileSystem } }) => {
    const download = selectDownloadedEpisode(getState(), episodeId)
    if (!download) return null

    if ((await fileSystem.getSize(download.localPath)) !== download.bytes) {
      dispatch(filesChecked({ lostAudioIds: [episodeId] }))
      return null
    }
    return {
      audioUri: fileSystem.getUri(download.localPath),
      artworkUri: download.artworkPath && fileSystem.getUri(download.artworkPath)
    }
  }
