import { refreshEpisodeDetails } from '../../podcasts'
import { selectDownload } from '../downloadSelectors'
import { artworkSaved } from '../downloadsSlice'
import { createTemporaryName, getArtworkSource } from '../fileNames'

import { getContentLength, getMediaType } from './responses'
import { transferFile } from './transferFile'

const MAX_ARTWORK_BYTES = 20_000_000

/** Stores notes and chapters: the slice copies them from the reply. A failure is ignored. */
export const downloadDetails = ({ dispatch, episodeId, pause }) =>
  pause(dispatch(refreshEpisodeDetails(episodeId)))

/** Stores the artwork, unless the download has it. A failure is ignored. */
export async function downloadArtwork(job) {
  const { dispatch, episodeId, getState, pause } = job
  const download = selectDownload(getState(), episodeId)
  const source = getArtworkSource(download)
  if (download.artworkPath || !source) return

  const isSaved = await pause(saveImage(job, source).catch(() => false))
  if (isSaved) dispatch(artworkSaved({ episodeId, artworkPath: source.fileName }))
}

async function saveImage(job, { url, fileName }) {
  const { episodeId, fileSystem } = job
  const isStored = async () => (await fileSystem.getSize(fileName)) !== null
  if (await isStored()) return true

  const temporaryName = createTemporaryName(episodeId)
  let expectedBytes

  function checkSize(bytes) {
    if (bytes > MAX_ARTWORK_BYTES) throw new Error(`Artwork exceeds bytes=${MAX_ARTWORK_BYTES}`)
  }

  function checkResponse({ status, headers }) {
    const contentType = getMediaType(headers)
    if (status !== 200 || contentType.startsWith('text/')) {
      throw new Error(`Unexpected artwork status=${status} contentType=${contentType}`)
    }
    expectedBytes = getContentLength(headers)
    checkSize(expectedBytes)
  }

  await transferFile(job, { url, fileName: temporaryName, checkResponse, checkProgress: checkSize })
  const bytes = await fileSystem.getSize(temporaryName)
  if (!bytes || bytes !== (expectedBytes ?? bytes)) return false

  // Another episode of the show may have stored the same image meanwhile.
  if (!(await isStored())) await fileSystem.moveFile(temporaryName, fileName)
  return true
}
