import { addListener } from '@reduxjs/toolkit'

import { appBackgrounded } from '../../runtime'
import { selectDownload } from '../downloadSelectors'
import { downloadCompleted, downloadFailed, partialFileChanged } from '../downloadsSlice'

import { assertFreeSpace, downloadAudio } from './downloadAudio'
import { DownloadError } from './DownloadError'
import { downloadArtwork, downloadDetails } from './downloadExtras'

export const RETRY_DELAYS_MS = [2000, 5000, 15_000]

/** @returns {import('./downloadAudio').Job} */
export function createJob(episodeId, { dispatch, extra, getState, pause, signal }) {
  const { fileSystem } = extra.device
  const userAgent = `Kilocycle/${extra.config.appVersion}`
  return { episodeId, fileSystem, userAgent, dispatch, getState, pause, signal }
}

/** Calls `effect` within the dispatch of each matching action, until the listener ends. */
export function listenWhileRunning({ dispatch, signal }, predicate, effect) {
  const removeListener = dispatch(addListener({ predicate, effect }))
  signal.addEventListener('abort', () => removeListener())
}

/** A listener effect. It ends when the download leaves the state 'downloading' for any reason. */
export async function runDownload(episodeId, listenerApi) {
  const { cancel, delay, dispatch, pause } = listenerApi
  const job = createJob(episodeId, listenerApi)
  let failureCount = 0

  const hasStopped = (action, state) => selectDownload(state, episodeId)?.state !== 'downloading'
  listenWhileRunning(listenerApi, hasStopped, () => cancel())
  // iOS closes the connections of a suspended app, which is no fault of the download.
  listenWhileRunning(listenerApi, appBackgrounded.match, () => (failureCount = 0))

  await downloadDetails(job)
  for (;;) {
    const { file, error } = await pause(attemptDownload(job))
    if (file) return dispatch(downloadCompleted({ episodeId, ...file }))

    if (error === 'no_space') dispatch(partialFileChanged({ episodeId, partial: null }))
    if (error === 'no_space' || failureCount === RETRY_DELAYS_MS.length) {
      return dispatch(downloadFailed({ episodeId, error }))
    }
    await delay(RETRY_DELAYS_MS[failureCount++])
  }
}

/** Resolves `{ file }`, or `{ error }` with the code of a DownloadError. */
async function attemptDownload(job) {
  try {
    await assertFreeSpace(job, 0)
    await downloadArtwork(job)
    return { file: await downloadAudio(job) }
  } catch (error) {
    // The platforms report a full disk as a cut transfer, a short file or a failed file operation.
    const spaceError = await assertFreeSpace(job, 0).catch((cause) => cause)
    const cause = [spaceError, error].find((candidate) => candidate instanceof DownloadError)
    return { error: cause?.code ?? 'incomplete' }
  }
}
