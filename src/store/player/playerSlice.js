import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { appStarted } from '../runtime'
import { toggleAirplaneMode } from '../settings'

import { ERROR_KEYS } from './playbackErrors'
import * as actions from './playerActions'

const ACTIVE_STATUSES = ['loading', 'playing', 'reconnecting']

const initialState = {
  /** @type {'idle' | 'loading' | 'playing' | 'paused' | 'reconnecting' | 'error'} */
  status: 'idle',
  errorKey: null,
  media: null,
  source: null,
  positionSec: 0,
  durationSec: 0,
  hasEnded: false,
  songTitle: null,
  plateUri: null,
  pendingRequestId: null,
  tuningStationId: null,
  sleepTimer: null,
  /** The audio player is paused with the source loaded, and can continue from its buffer. */
  isBuffered: false,
  /** An interruption paused playback, and nothing has cancelled the resume since. */
  isResumePending: false
}

export const isSameItem = (first, second) =>
  first?.type === second?.type && first?.id === second?.id

function dropRequest(state) {
  state.pendingRequestId = null
  state.tuningStationId = null
}

function setStatus(state, status, errorKey = null) {
  state.status = status
  state.errorKey = errorKey
  if (status !== 'playing') state.songTitle = null
  if (status !== 'paused') state.isBuffered = false
}

function replaceMedia(state, { payload: { media, source, positionSec, durationSec } }) {
  if (!isSameItem(state.media?.item, media.item)) state.plateUri = null
  if (media.item.type === 'station' && state.sleepTimer?.endOfEpisode) state.sleepTimer = null

  Object.assign(state, { media, source, positionSec, durationSec, hasEnded: false })
  dropRequest(state)
  setStatus(state, 'loading')
}

function applyPause(state, { payload: { reason } }) {
  const wasIntended = isPlaybackIntended(state) || state.isResumePending
  state.isResumePending = reason === 'interruption' && wasIntended

  if (state.status === 'playing') state.isBuffered = state.media.item.type !== 'station'
  if (reason === 'airplaneMode') state.isBuffered = false

  dropRequest(state)
  if (ACTIVE_STATUSES.includes(state.status)) setStatus(state, 'paused')
}

function setPosition(state, { payload: positionSec }) {
  state.positionSec = positionSec
  if (positionSec > 0) state.hasEnded = false
}

const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(appStarted, (state) => {
        if (state.media && !state.hasEnded) state.status = 'paused'
      })
      .addCase(toggleAirplaneMode, (state) => {
        if (state.errorKey === ERROR_KEYS.airplaneMode) setStatus(state, 'paused')
      })
      .addCase(actions.playbackRequested, (state, { payload: { requestId, item } }) => {
        state.pendingRequestId = requestId
        state.isResumePending = false
        if (state.tuningStationId !== item?.id) state.tuningStationId = null
      })
      .addCase(actions.playbackRequestDropped, dropRequest)
      .addCase(actions.mediaSelected, replaceMedia)
      .addCase(actions.downloadedArtworkRestored, (state, { payload: { artworkUri } }) => {
        state.source ??= { url: null, isDownload: true, artworkUri }
      })
      .addCase(actions.playerCleared, () => initialState)
      .addCase(actions.audioStarted, (state) => setStatus(state, 'playing'))
      .addCase(actions.connectionLost, (state) => setStatus(state, 'reconnecting'))
      .addCase(actions.playbackFailed, (state, { payload: { errorKey } }) =>
        setStatus(state, 'error', errorKey)
      )
      .addCase(actions.playbackPaused, applyPause)
      .addCase(actions.playbackEnded, (state) => {
        setStatus(state, 'idle')
        state.hasEnded = true
        state.positionSec = 0
      })
      .addCase(actions.interruptionEnded, (state, { payload: { shouldResume } }) => {
        state.isResumePending &&= shouldResume
      })
      .addCase(actions.playbackProgressed, (state, { payload: { positionSec, durationSec } }) => {
        state.positionSec = positionSec
        if (durationSec > 0) state.durationSec = durationSec
      })
      .addCase(actions.seekRequested, setPosition)
      .addCase(actions.positionRestored, setPosition)
      .addCase(actions.songTitleChanged, (state, { payload: { songTitle } }) => {
        state.songTitle = songTitle
      })
      .addCase(actions.plateRendered, (state, { payload: plateUri }) => {
        state.plateUri = plateUri
      })
      .addCase(actions.tuningMoved, (state, { payload: stationId }) => {
        state.tuningStationId = stationId
        state.pendingRequestId = null
      })
      .addCase(actions.sleepTimerChanged, (state, { payload: sleepTimer }) => {
        state.sleepTimer = sleepTimer
      })
})

const mediaSchema = z.object({
  item: z.object({ type: z.enum(['station', 'episode', 'brief', 'briefStory']), id: z.string() }),
  title: z.string(),
  subtitle: z.string(),
  artworkUrl: z.string().nullable()
})

export const playerPersistence = {
  fields: { media: mediaSchema.nullable(), durationSec: z.number(), hasEnded: z.boolean() }
}

function isPlaybackIntended({ pendingRequestId, tuningStationId, status }) {
  return Boolean(pendingRequestId || tuningStationId) || ACTIVE_STATUSES.includes(status)
}

export const selectPlayer = (state) => state.player
export const selectMedia = (state) => state.player.media
export const selectCurrentItem = (state) => state.player.media?.item ?? null
export const selectPositionSec = (state) => state.player.positionSec
export const selectDurationSec = (state) => state.player.durationSec
export const selectSleepTimer = (state) => state.player.sleepTimer
export const selectTuningStationId = (state) => state.player.tuningStationId
export const selectIsPlaybackIntended = (state) => isPlaybackIntended(state.player)

/** True while the current item is loading, playing or reconnecting, whatever else is requested. */
export const selectIsMediaActive = (state) => ACTIVE_STATUSES.includes(state.player.status)

export function selectCurrentEpisodeId(state) {
  const item = selectCurrentItem(state)
  return item?.type === 'episode' ? item.id : null
}

export function selectPlayerStatus({ player }) {
  return player.pendingRequestId ? 'loading' : player.status
}

export function selectPlayerErrorKey({ player }) {
  return player.pendingRequestId || player.tuningStationId ? null : player.errorKey
}

export function selectSongTitle({ player }) {
  const isOtherStationTuned =
    player.tuningStationId && player.tuningStationId !== player.media?.item.id
  return isOtherStationTuned ? null : player.songTitle
}

export default playerSlice.reducer
