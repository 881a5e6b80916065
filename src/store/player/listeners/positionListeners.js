import { isAnyOf } from '@reduxjs/toolkit'

import {
  isEpisodeCompleted,
  saveEpisodePosition,
  selectEpisodePosition,
  selectResumePositionSec
} from '../../positions'
import { profileCleared } from '../../records'
import { appBackgrounded, appStarted } from '../../runtime'
import { requestSync } from '../../sync/syncActions'
import {
  audioStarted,
  connectionLost,
  mediaSelected,
  playbackEnded,
  playbackFailed,
  playbackPaused,
  playbackProgressed,
  positionRestored,
  seekRequested
} from '../playerActions'
import {
  selectCurrentEpisodeId,
  selectIsMediaActive,
  selectPlayer,
  selectPositionSec
} from '../playerSlice'

const POSITION_SAVE_INTERVAL_MS = 10_000

const isPlaybackStop = isAnyOf(playbackPaused, playbackFailed, mediaSelected)

/** Keeps the current episode's position and its synced record in step, in both directions. */
export function startPositionListeners(startListening) {
  // Only a position that moved here is saved. Saving an unchanged one would stamp it as newer than
  // the progress made on another device.
  let hasUnsavedPosition = false
  // The feed's duration can be wrong, so completion waits for the player's.
  let measuredDurationSec = 0

  function savePosition(dispatch, state) {
    const episodeId = selectCurrentEpisodeId(state)
    if (!episodeId || !hasUnsavedPosition) return false

    hasUnsavedPosition = false
    const positionSec = selectPositionSec(state)
    const completed = isEpisodeCompleted({ positionSec, durationSec: measuredDurationSec })
    dispatch(saveEpisodePosition({ episodeId, positionSec, completed }))
    return true
  }

  startListening({
    matcher: isAnyOf(playbackProgressed, seekRequested),
    effect: (action, { dispatch, getState }) => {
      hasUnsavedPosition = selectCurrentEpisodeId(getState()) !== null
      if (playbackProgressed.match(action)) measuredDurationSec = action.payload.durationSec
      else if (!selectIsMediaActive(getState())) savePosition(dispatch, getState())
    }
  })

  startListening({
    actionCreator: audioStarted,
    effect: async (action, { cancelActiveListeners, condition, dispatch, getState }) => {
      cancelActiveListeners()
      if (!selectCurrentEpisodeId(getState())) return

      const timer = setInterval(() => savePosition(dispatch, getState()), POSITION_SAVE_INTERVAL_MS)
      try {
        await condition((action, state) => selectPlayer(state).status !== 'playing')
      } finally {
        clearInterval(timer)
      }
    }
  })

  startListening({
    matcher: isAnyOf(isPlaybackStop, connectionLost, appBackgrounded),
    effect: (action, { dispatch, getOriginalState, getState }) => {
      const previousState = getOriginalState()
      const episodeId = selectCurrentEpisodeId(previousState)
      const isSaved = savePosition(dispatch, previousState)

      if (episodeId !== selectCurrentEpisodeId(getState())) measuredDurationSec = 0
      const hasStopped = isPlaybackStop(action) && episodeId && selectIsMediaActive(previousState)
      if (isSaved || hasStopped) dispatch(requestSync())
    }
  })

  startListening({
    actionCreator: playbackEnded,
    effect: (action, { dispatch, getOriginalState }) => {
      const episodeId = selectCurrentEpisodeId(getOriginalState())
      if (!episodeId) return

      hasUnsavedPosition = false
      const positionSec = selectPositionSec(getOriginalState())
      dispatch(saveEpisodePosition({ episodeId, positionSec, completed: true }))
      dispatch(requestSync())
    }
  })

  startListening({
    actionCreator: profileCleared,
    effect: () => {
      hasUnsavedPosition = false
    }
  })

  // A sync moves a paused episode, and never one that is playing.
  startListening({
    predicate: (action, state, previousState) => {
      const episodeId = selectCurrentEpisodeId(state)
      if (!episodeId || selectIsMediaActive(state)) return false

      const record = selectEpisodePosition(state, episodeId)
      if (appStarted.match(action)) return true
      if (record === selectEpisodePosition(previousState, episodeId)) return false
      return record?.positionSec !== Math.floor(selectPositionSec(state))
    },
    effect: (action, { dispatch, getState }) => {
      const episodeId = selectCurrentEpisodeId(getState())
      dispatch(positionRestored(selectResumePositionSec(getState(), episodeId)))
    }
  })
}
