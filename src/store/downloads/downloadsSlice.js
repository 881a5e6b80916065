import { createSlice, isAnyOf, original } from '@reduxjs/toolkit'
import { z } from 'zod'

import { zEpisode, zEpisodeDetails, zShow } from '../apis/generated/schemas'
import { storageLoaded } from '../persistence'
import * as playerActions from '../player/playerActions'
import { episodeDetailsLoaded } from '../podcasts'
import { profileCleared } from '../records'

/**
 * @typedef {object} Download
 * @property {object} episode A copy, because the podcast cache evicts its own.
 * @property {object} show
 * @property {'queued' | 'downloading' | 'done' | 'failed'} state
 * @property {string | null} error A code of DownloadError, while `state` is 'failed'.
 * @property {string | null} localPath Relative to the downloads directory.
 * @property {string | null} artworkPath
 * @property {number} bytes 0 until the download is done.
 * @property {number} queueIndex
 * @property {boolean} isAutomatic A keepUpdated rule added it, and may remove it.
 * @property {boolean} wifiOnly
 * @property {PartialFile | null} partial
 *
 * @typedef {object} PartialFile The audio received so far.
 * @property {string[]} segmentNames Consecutive parts, one for each accepted response.
 * @property {string | null} validator The value for If-Range; null when it cannot be resumed.
 * @property {number | null} totalBytes
 * @property {string} contentType
 */

const downloadSchema = z.object({
  episode: zEpisode,
  show: zShow,
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  error: z.string().nullable(),
  localPath: z.string().nullable(),
  artworkPath: z.string().nullable(),
  bytes: z.number(),
  queueIndex: z.number(),
  isAutomatic: z.boolean(),
  wifiOnly: z.boolean(),
  partial: z
    .object({
      segmentNames: z.array(z.string()),
      validator: z.string().nullable(),
      totalBytes: z.number().nullable(),
      contentType: z.string()
    })
    .nullable()
})

export const downloadsPersistence = {
  collections: {
    byEpisodeId: { schema: downloadSchema },
    details: { schema: zEpisodeDetails.pick({ notes: true, chapters: true }) }
  }
}

const initialState = {
  byEpisodeId: {},
  details: {},
  // `{ receivedBytes, totalBytes }` by episode id. Kept apart, so that progress changes no Download.
  progress: {},
  freeBytes: null,
  isReconciled: false,
  // False when the stored records could not be read: their files would then look like orphans.
  areRecordsComplete: true,
  // `{ episodeId, fileNames }` of the download that the player has open.
  inUse: null
}

const NEW_DOWNLOAD = {
  state: 'queued',
  error: null,
  localPath: null,
  artworkPath: null,
  bytes: 0,
  partial: null
}

const getNextQueueIndex = (state) =>
  Object.values(original(state).byEpisodeId).reduce(
    (nextIndex, download) => Math.max(nextIndex, download.queueIndex + 1),
    0
  )

function updateDownload(state, episodeId, fields) {
  if (state.byEpisodeId[episodeId]) Object.assign(state.byEpisodeId[episodeId], fields)
}

function requeueFailedDownload(state, episodeId, queueIndex) {
  if (state.byEpisodeId[episodeId]?.state !== 'failed') return
  updateDownload(state, episodeId, { state: 'queued', error: null, queueIndex })
}

const hasPlaybackStopped = isAnyOf(
  playerActions.playbackPaused,
  playerActions.playbackEnded,
  playerActions.playbackFailed,
  playerActions.playerCleared
)

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    /** Takes `{ episodes, show, isAutomatic?, wifiOnly? }`. A failed download is queued again. */
    downloadsQueued(state, { payload: { episodes, show, isAutomatic = false, wifiOnly = false } }) {
      const firstQueueIndex = getNextQueueIndex(state)
      episodes.forEach((episode, index) => {
        const queueIndex = firstQueueIndex + index
        const fields = { episode, show, queueIndex, isAutomatic, wifiOnly }
        state.byEpisodeId[episode.id] ??= { ...NEW_DOWNLOAD, ...fields }
        requeueFailedDownload(state, episode.id, queueIndex)
        // The listener's own request takes an episode out of a rule's control.
        if (!isAutomatic) updateDownload(state, episode.id, { isAutomatic, wifiOnly })
      })
    },
    downloadsRetried(state, { payload: episodeIds }) {
      const firstQueueIndex = getNextQueueIndex(state)
      episodeIds.forEach((id, index) => requeueFailedDownload(state, id, firstQueueIndex + index))
    },
    wifiOnlyChanged(state, { payload: { episodeIds, wifiOnly } }) {
      for (const episodeId of episodeIds) updateDownload(state, episodeId, { wifiOnly })
    },
    /** Cancels or deletes. A listener removes the files. */
    downloadsRemoved(state, { payload: episodeIds }) {
      for (const episodeId of episodeIds) {
        delete state.byEpisodeId[episodeId]
        delete state.details[episodeId]
        delete state.progress[episodeId]
      }
    },
    downloadStarted(state, { payload: episodeId }) {
      updateDownload(state, episodeId, { state: 'downloading' })
    },
    downloadSuspended(state, { payload: episodeId }) {
      updateDownload(state, episodeId, { state: 'queued' })
    },
    partialFileChanged(state, { payload: { episodeId, partial } }) {
      updateDownload(state, episodeId, { partial })
    },
    downloadProgressed(state, { payload: { episodeId, receivedBytes, totalBytes } }) {
      state.progress[episodeId] = { receivedBytes, totalBytes }
    },
    artworkSaved(state, { payload: { episodeId, artworkPath } }) {
      updateDownload(state, episodeId, { artworkPath })
    },
    downloadCompleted(state, { payload: { episodeId, localPath, bytes } }) {
      updateDownload(state, episodeId, { state: 'done', localPath, bytes, partial: null })
      delete state.progress[episodeId]
    },
    downloadFailed(state, { payload: { episodeId, error } }) {
      updateDownload(state, episodeId, { state: 'failed', error })
      delete state.progress[episodeId]
    },
    /** Takes the episode ids whose audio file, or whose artwork file, is missing or damaged. */
    filesChecked(state, { payload: { lostAudioIds = [], lostArtworkIds = [] } }) {
      for (const episodeId of lostAudioIds) {
        const fields = { state: 'failed', error: 'file_missing', localPath: null, bytes: 0 }
        updateDownload(state, episodeId, fields)
      }
      for (const episodeId of lostArtworkIds)
        updateDownload(state, episodeId, { artworkPath: null })
    },
    freeSpaceMeasured(state, { payload: freeBytes }) {
      state.freeBytes = freeBytes
    },
    downloadsReconciled(state) {
      state.isReconciled = true
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (state, { payload: { readOnlyDomains } }) => {
        state.areRecordsComplete = !readOnlyDomains.includes('downloads')
        // No transfer survives the end of the app.
        for (const [episodeId, download] of Object.entries(original(state).byEpisodeId)) {
          if (download.state === 'downloading') state.byEpisodeId[episodeId].state = 'queued'
        }
      })
      .addCase(episodeDetailsLoaded, (state, { payload }) => {
        const { episode, notes, chapters, areChaptersPending } = payload
        const download = state.byEpisodeId[episode.id]
        if (!download) return

        // A publisher can move the audio while the download is queued.
        if (download.state !== 'done') download.episode = episode
        const storedChapters = areChaptersPending ? state.details[episode.id]?.chapters : undefined
        state.details[episode.id] = { notes, chapters: storedChapters ?? chapters }
      })
      .addCase(profileCleared, ({ isReconciled }) => ({ ...initialState, isReconciled }))
      .addCase(playerActions.mediaSelected, (state, { payload: { media, source } }) => {
        const download = source.isDownload && state.byEpisodeId[media.item.id]
        state.inUse = download
          ? { episodeId: media.item.id, fileNames: [download.localPath, download.artworkPath] }
          : null
      })
      .addMatcher(hasPlaybackStopped, (state, { payload }) => {
        // Playback continues by itself after a call.
        if (payload?.reason !== 'interruption') state.inUse = null
      })
})

export const {
  artworkSaved,
  downloadCompleted,
  downloadFailed,
  downloadProgressed,
  downloadStarted,
  downloadSuspended,
  downloadsQueued,
  downloadsReconciled,
  downloadsRemoved,
  downloadsRetried,
  filesChecked,
  freeSpaceMeasured,
  partialFileChanged,
  wifiOnlyChanged
} = downloadsSlice.actions

export default downloadsSlice.reducer
