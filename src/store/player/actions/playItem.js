import { addListener, isAnyOf, nanoid } from '@reduxjs/toolkit'

import { selectResumePositionSec } from '../../positions'
import { selectIsOnline } from '../../runtime'
import { showNotice } from '../../ui'
import { ERROR_KEYS, UNAVAILABLE_KEY_BY_ITEM_TYPE } from '../playbackErrors'
import {
  audioStarted,
  mediaSelected,
  playbackEnded,
  playbackFailed,
  playbackPaused,
  playbackRequestDropped,
  playbackRequested,
  playerCleared
} from '../playerActions'
import { isSameItem, selectCurrentItem, selectPlayer } from '../playerSlice'

import { resolveItem } from './resolveItem'
import { seekTo } from './seekActions'

/**
 * @typedef {object} PlaybackOutcome
 * @property {'playing' | 'error' | 'cancelled'} status `cancelled` after a pause or a newer request.
 * @property {string | null} errorKey One of ERROR_KEYS when `status` is `error`.
 */

const PLAYING = { status: 'playing', errorKey: null }
const CANCELLED = { status: 'cancelled', errorKey: null }

/**
 * Plays an item from any surface. An item that cannot be resolved gets a notice and leaves the
 * current one playing. The thunk resolves a PlaybackOutcome and never rejects.
 *
 * @param {import('../playerActions').Item} item
 * @param {{ startSec?: number }} [options] Replaces the saved position of an episode.
 */
export const playItem =
  ({ type, id }, { startSec } = {}) =>
  async (dispatch, getState) => {
    const item = { type, id }
    if (!isSameItem(selectCurrentItem(getState()), item)) {
      return dispatch(requestPlayback(item, { startSec }))
    }

    if (startSec !== undefined) dispatch(seekTo(startSec))
    const { status } = selectPlayer(getState())
    if (status !== 'playing' && status !== 'loading') return dispatch(requestPlayback(item))

    dispatch(playbackRequestDropped())
    return status === 'playing' ? PLAYING : dispatch(waitForOutcome())
  }

/**
 * Plays the item that the thunk `lookUpItem` resolves as `{ item }`, or fails with its `{ errorKey }`.
 * The lookup counts as a request: the player shows it as loading, and a pause or a newer request
 * cancels it.
 */
export const playAfterLookup = (lookUpItem) => async (dispatch, getState) => {
  const requestId = nanoid()
  dispatch(playbackRequested({ requestId, item: null }))

  const { item, errorKey } = await dispatch(lookUpItem)
  if (selectPlayer(getState()).pendingRequestId !== requestId) return CANCELLED
  if (item) return dispatch(playItem(item))

  dispatch(playbackRequestDropped())
  return { status: 'error', errorKey }
}

/** Resolves `item` and opens it, also when it is already playing. `storyId` applies to a brief. */
export const requestPlayback =
  (item, options = {}) =>
  async (dispatch, getState) => {
    const requestId = nanoid()
    const isSuperseded = () => selectPlayer(getState()).pendingRequestId !== requestId
    dispatch(playbackRequested({ requestId, item }))

    let resolvedItem
    try {
      resolvedItem = await dispatch(resolveItem(item, options))
    } catch (error) {
      return isSuperseded() ? CANCELLED : dispatch(refuseRequest(item, error))
    }
    if (isSuperseded()) return CANCELLED

    dispatch(mediaSelected({ ...resolvedItem, ...getStart(getState(), resolvedItem, options) }))
    return dispatch(waitForOutcome())
  }

/** Reads the position after the item is resolved, since playback or a sync may have moved it. */
function getStart(state, { media, source, durationSec }, { startSec }) {
  const player = selectPlayer(state)

  if (isSameItem(player.media?.item, media.item) && player.media.storyId === media.storyId) {
    return {
      positionSec: player.positionSec,
      durationSec: player.durationSec,
      isResuming: player.isBuffered && player.source.url === source.url
    }
  }

  const { type, id } = media.item
  const savedPositionSec = type === 'episode' ? selectResumePositionSec(state, id) : 0
  return { positionSec: startSec ?? savedPositionSec, durationSec, isResuming: false }
}

const refuseRequest = (item, error) => (dispatch, getState) => {
  const errorKey = getRefusalKey(getState(), item, error)

  if (isSameItem(selectCurrentItem(getState()), item)) {
    dispatch(playbackPaused({ reason: 'refusal' }))
    dispatch(playbackFailed({ errorKey }))
  } else {
    dispatch(playbackRequestDropped())
    dispatch(showNotice({ messageKey: errorKey }))
  }
  return { status: 'error', errorKey }
}

function getRefusalKey(state, item, error) {
  if (error.code === 'not_found') return ERROR_KEYS.itemMissing
  if (error.code === 'airplane_mode') return ERROR_KEYS.airplaneMode
  if (!selectIsOnline(state)) return ERROR_KEYS.noConnection
  return UNAVAILABLE_KEY_BY_ITEM_TYPE[item.type] ?? ERROR_KEYS.itemMissing
}

const isOutcomeAction = isAnyOf(
  audioStarted,
  playbackFailed,
  playbackPaused,
  playbackEnded,
  mediaSelected,
  playerCleared
)

const waitForOutcome = () => (dispatch) =>
  new Promise((resolve) => {
    function resolveOutcome(action, { unsubscribe }) {
      unsubscribe()
      if (playbackFailed.match(action)) resolve({ status: 'error', ...action.payload })
      else resolve(audioStarted.match(action) ? PLAYING : CANCELLED)
    }
    dispatch(addListener({ matcher: isOutcomeAction, effect: resolveOutcome }))
  })
