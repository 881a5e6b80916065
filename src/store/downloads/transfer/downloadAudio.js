import { selectDownload } from '../downloadSelectors'
import { downloadProgressed, partialFileChanged } from '../downloadsSlice'
import { createTemporaryName, getAudioName } from '../fileNames'

import { DownloadError } from './DownloadError'
import { continuesPartialFile, parseAudioResponse } from './responses'
import { transferFile } from './transferFile'

/** Left free for the system and for the app's own state. */
export const RESERVED_BYTES = 100_000_000
// One second at 32 kbit/s. Anything smaller is an error message.
const MIN_AUDIO_BYTES = 4000

/**
 * @typedef {object} Job
 * @property {string} episodeId
 * @property {import('../../../device/fileSystem').FileSystem} fileSystem
 * @property {string} userAgent
 * @property {AbortSignal} signal
 * @property {<T>(promise: Promise<T>) => Promise<T>} pause Rejects once the job is cancelled.
 * @property {Function} dispatch
 * @property {Function} getState
 */

const getDownload = ({ getState, episodeId }) => selectDownload(getState(), episodeId)

const setPartialFile = ({ dispatch, episodeId }, partial) =>
  dispatch(partialFileChanged({ episodeId, partial }))

export async function assertFreeSpace({ fileSystem, pause }, neededBytes) {
  const freeBytes = await pause(fileSystem.getFreeBytes())
  if (freeBytes - neededBytes < RESERVED_BYTES) {
    throw new DownloadError('no_space', `Cannot fit bytes=${neededBytes} in free=${freeBytes}`)
  }
}

/** One attempt, which continues the partial file if it can. Resolves `{ localPath, bytes }`. */
export async function downloadAudio(job) {
  const offset = await findResumeOffset(job)
  if (offset !== getDownload(job).partial?.totalBytes) await downloadSegment(job, offset)
  return assembleFile(job)
}

/** The size of the partial file, or null when a segment is missing. */
async function measurePartialFile(job) {
  const { segmentNames } = getDownload(job).partial
  const sizes = await job.pause(
    Promise.all(segmentNames.map((name) => job.fileSystem.getSize(name)))
  )
  return sizes.includes(null) ? null : sizes.reduce((sum, size) => sum + size, 0)
}

async function findResumeOffset(job) {
  const { partial } = getDownload(job)
  const offset = partial?.validator ? await measurePartialFile(job) : null
  if (offset > 0 && offset <= partial.totalBytes) return offset

  setPartialFile(job, null)
  return 0
}

// Each response gets its own file, so that an error page can never be appended to good audio.
async function downloadSegment(job, resumeOffset) {
  const { episode, partial } = getDownload(job)
  const fileName = createTemporaryName(episode.id)
  let offset = resumeOffset

  function checkResponse(response) {
    const { status } = response
    if (status === 416) setPartialFile(job, null)
    const fileInfo = parseAudioResponse(response)

    if (status === 200) {
      offset = 0
      setPartialFile(job, { ...fileInfo, segmentNames: [fileName] })
    } else if (continuesPartialFile(response, partial, offset)) {
      setPartialFile(job, { ...partial, segmentNames: [...partial.segmentNames, fileName] })
    } else {
      setPartialFile(job, null)
      throw new DownloadError('incomplete', `Response does not continue at offset=${offset}`)
    }
    return checkProgress(0)
  }

  function checkProgress(segmentBytes) {
    const receivedBytes = offset + segmentBytes
    const totalBytes = getDownload(job).partial?.totalBytes ?? null
    job.dispatch(downloadProgressed({ episodeId: episode.id, receivedBytes, totalBytes }))
    return assertFreeSpace(job, totalBytes === null ? 0 : totalBytes - receivedBytes)
  }

  const headers = partial ? { Range: `bytes=${offset}-`, 'If-Range': partial.validator } : {}
  const request = { url: episode.audioUrl, fileName, headers, checkResponse, checkProgress }
  await job.pause(transferFile(job, request))
}

async function assembleFile(job) {
  const { fileSystem, pause } = job
  const { episode, partial } = getDownload(job)
  const [firstName, ...laterNames] = partial.segmentNames

  const bytes = await measurePartialFile(job)
  assertSize(bytes, partial.totalBytes ?? bytes)
  if (bytes < MIN_AUDIO_BYTES) {
    setPartialFile(job, null)
    throw new DownloadError('not_audio', `Size bytes=${bytes} is below min=${MIN_AUDIO_BYTES}`)
  }

  // If the app ends here, the segments add up to more than totalBytes and are discarded.
  for (const name of laterNames) await pause(fileSystem.appendFile(name, firstName))
  assertSize(await pause(fileSystem.getSize(firstName)), bytes)

  const localPath = getAudioName(episode, partial.contentType)
  await pause(fileSystem.moveFile(firstName, localPath))
  return { localPath, bytes }
}

function assertSize(actualBytes, expectedBytes) {
  if (actualBytes === expectedBytes) return
  throw new DownloadError('incomplete', `Size bytes=${actualBytes}, expected=${expectedBytes}`)
}
