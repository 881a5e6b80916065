import { selectDownloadedEpisodes, selectDownloads } from './downloadSelectors'
import { downloadsReconciled, filesChecked } from './downloadsSlice'
import { getArtworkSource, getFilePrefix } from './fileNames'

function findOrphanNames(state, fileNames) {
  const referencedNames = new Set(state.downloads.inUse?.fileNames)
  const activePrefixes = []
  for (const download of selectDownloads(state)) {
    referencedNames.add(download.localPath)
    referencedNames.add(download.artworkPath ?? getArtworkSource(download)?.fileName)
    download.partial?.segmentNames.forEach((name) => referencedNames.add(name))
    if (download.state === 'downloading') activePrefixes.push(getFilePrefix(download.episode.id))
  }
  return fileNames.filter(
    (name) =>
      !referencedNames.has(name) && !activePrefixes.some((prefix) => name.startsWith(prefix))
  )
}

/** Removes every file that no download refers to. A failed removal is repeated by the next call. */
export const removeOrphanFiles =
  () =>
  async (dispatch, getState, { device: { fileSystem } }) => {
    const fileNames = await fileSystem.listFiles()
    if (!getState().downloads.areRecordsComplete) return

    const orphanNames = findOrphanNames(getState(), fileNames)
    await Promise.allSettled(orphanNames.map((name) => fileSystem.removeFile(name)))
  }

/** Makes records and files agree at launch. The queue starts afterwards, also after a failure. */
export const reconcileDownloads =
  () =>
  async (dispatch, getState, { device: { fileSystem } }) => {
    try {
      const downloads = selectDownloadedEpisodes(getState())
      const [fileNames, sizes] = await Promise.all([
        fileSystem.listFiles().then((names) => new Set(names)),
        Promise.all(downloads.map(({ localPath }) => fileSystem.getSize(localPath)))
      ])
      const lostAudioIds = downloads
        .filter(({ bytes }, index) => sizes[index] !== bytes)
        .map(({ episode }) => episode.id)
      const lostArtworkIds = selectDownloads(getState())
        .filter(({ artworkPath }) => artworkPath && !fileNames.has(artworkPath))
        .map(({ episode }) => episode.id)

      dispatch(filesChecked({ lostAudioIds, lostArtworkIds }))
      await dispatch(removeOrphanFiles())
    } finally {
      dispatch(downloadsReconciled())
    }
  }
