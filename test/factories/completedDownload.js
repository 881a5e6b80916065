import { downloadCompleted, downloadsQueued } from '../../src/store/downloads'
import { artworkSaved } from '../../src/store/downloads/downloadsSlice'

import { scienceShow } from './podcasts'

const FILE_CONTENT = Buffer.from('content')

/** Gives a guest's app `<id>.mp3` and `<id>.jpg`. A guest's queue never starts a transfer. */
export const addCompletedDownload =
  (episode) =>
  (dispatch, getState, { device: { fileSystem } }) => {
    const episodeId = episode.id
    const localPath = `${episodeId}.mp3`
    const artworkPath = `${episodeId}.jpg`
    fileSystem.files.set(localPath, FILE_CONTENT).set(artworkPath, FILE_CONTENT)

    dispatch(downloadsQueued({ episodes: [episode], show: scienceShow }))
    dispatch(artworkSaved({ episodeId, artworkPath }))
    dispatch(downloadCompleted({ episodeId, localPath, bytes: FILE_CONTENT.length }))
  }
