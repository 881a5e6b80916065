import { isAnyOf } from '@reduxjs/toolkit'

import { createCoalescingQueue } from '../../tools/coalescingQueue'
import { selectIsSignedIn } from '../account'
import { profileCleared } from '../records'
import { appStarted, selectIsForeground, selectIsOnline, selectNetworkType } from '../runtime'
import { showNotice } from '../ui'

import { measureFreeSpace } from './downloadActions'
import {
  selectDownloadedEpisode,
  selectDownloadedEpisodes,
  selectDownloadsById,
  selectUnfinishedDownloads,
  selectWaitReason
} from './downloadSelectors'
import {
  downloadCompleted,
  downloadFailed,
  downloadStarted,
  downloadSuspended,
  downloadsRemoved
} from './downloadsSlice'
import { reconcileDownloads, removeOrphanFiles } from './fileActions'
import { downloadArtwork, downloadDetails } from './transfer/downloadExtras'
import { createJob, listenWhileRunning, runDownload } from './transfer/runDownload'

const MAX_RUNNING_COUNT = 2

const selectCanDownload = (state) =>
  state.downloads.isReconciled && selectIsSignedIn(state) && selectIsOnline(state)

const QUEUE_INPUT_SELECTORS = [selectDownloadsById, selectCanDownload, selectNetworkType]

/** The next action that brings the running downloads in line with the state, if one is needed. */
function selectQueueAction(state) {
  const downloads = selectUnfinishedDownloads(state)
  const canRun = (download) => selectCanDownload(state) && !selectWaitReason(state, download)
  const runningDownloads = downloads.filter((download) => download.state === 'downloading')

  const blockedDownload = runningDownloads.find((download) => !canRun(download))
  if (blockedDownload) return downloadSuspended(blockedDownload.episode.id)
  if (runningDownloads.length >= MAX_RUNNING_COUNT) return undefined

  const nextDownload = downloads.find((download) => download.state === 'queued' && canRun(download))
  return nextDownload && downloadStarted(nextDownload.episode.id)
}

const canFetchExtras = (state) => selectCanDownload(state) && selectIsForeground(state)

async function downloadMissingExtras(action, listenerApi) {
  const { cancel, getState } = listenerApi
  const hasStopped = (action, state) => !selectCanDownload(state)
  listenWhileRunning(listenerApi, hasStopped, () => cancel())
  listenerApi.cancelActiveListeners()

  for (const { episode } of selectDownloadedEpisodes(getState())) {
    const job = createJob(episode.id, listenerApi)
    const isEligible = () => {
      const download = selectDownloadedEpisode(getState(), episode.id)
      return download && !selectWaitReason(getState(), download)
    }
    if (isEligible() && !getState().downloads.details[episode.id]) await downloadDetails(job)
    if (isEligible()) await downloadArtwork(job)
  }
}

export function startDownloadsListeners(startListening) {
  const enqueueCleanup = createCoalescingQueue()

  startListening({
    actionCreator: appStarted,
    effect: (action, { dispatch }) => dispatch(reconcileDownloads())
  })

  // Registered before the queue, so that a download is running before the queue can suspend it.
  startListening({
    actionCreator: downloadStarted,
    effect: ({ payload: episodeId }, listenerApi) => runDownload(episodeId, listenerApi)
  })

  // Each queue action changes the downloads, which runs this listener again.
  startListening({
    predicate: (action, state, previousState) =>
      QUEUE_INPUT_SELECTORS.some(
        (selectInput) => selectInput(state) !== selectInput(previousState)
      ),
    effect(action, { dispatch, getState }) {
      const queueAction = selectQueueAction(getState())
      if (queueAction) dispatch(queueAction)
    }
  })

  const canOrphanFiles = isAnyOf(
    downloadCompleted,
    downloadFailed,
    downloadsRemoved,
    profileCleared
  )
  startListening({
    predicate(action, state, previousState) {
      const { inUse } = previousState.downloads
      const hasReleasedDeletedFile =
        inUse && inUse !== state.downloads.inUse && !selectDownloadedEpisode(state, inUse.episodeId)
      return canOrphanFiles(action) || Boolean(hasReleasedDeletedFile)
    },
    async effect(action, { dispatch }) {
      await enqueueCleanup(() => dispatch(removeOrphanFiles()))
      await dispatch(measureFreeSpace())
    }
  })

  startListening({
    predicate: (action, state, previousState) =>
      canFetchExtras(state) && !canFetchExtras(previousState),
    effect: downloadMissingExtras
  })

  startListening({
    actionCreator: downloadFailed,
    effect({ payload: { error } }, { dispatch }) {
      if (error === 'no_space') dispatch(showNotice({ messageKey: 'downloads.errors.no_space' }))
    }
  })
}
