import { isAnyOf } from '@reduxjs/toolkit'

import { delay } from '../../tools/delay'
import { selectHasValidSession } from '../account/accountSlice'
import { deleteRecord, saveRecords, selectPendingCount } from '../records'
import { appBackgrounded, appForegrounded } from '../runtime'

import { requestSync } from './syncActions'
import { syncNow } from './syncNow'
import { selectCanSync, selectSyncFailureCount, syncFailed, syncStarted } from './syncSlice'

export const CHANGE_DELAY_MS = 300
export const POSITION_INTERVAL_MS = 60_000
export const FIRST_RETRY_DELAY_MS = 2000
export const MAX_RETRY_DELAY_MS = 300_000

const isRecordChange = isAnyOf(saveRecords, deleteRecord)

/** Between half and all of the exponential delay, so that devices do not retry in step. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS)
  return delayMs * (0.5 + Math.random() / 2)
}

// The listener API's own `delay` leaves its timer running after a cancellation, here for minutes.
const delayListener = ({ pause, signal }, delayMs) => pause(delay(delayMs, signal))

async function pushPendingRecords(action, { dispatch, getState }) {
  if (selectCanSync(getState()) && selectPendingCount(getState()) > 0) await dispatch(syncNow())
}

/** Pushes `delayMs` after a change of a matching type, together with those made meanwhile. */
const createThrottledPush = (delayMs, isMatchingType) => ({
  predicate: (action, state) =>
    isRecordChange(action) && isMatchingType(action.payload.type) && selectHasValidSession(state),
  async effect(action, listenerApi) {
    listenerApi.unsubscribe()
    await delayListener(listenerApi, delayMs)
    listenerApi.subscribe()
    await pushPendingRecords(action, listenerApi)
  }
})

export function startSyncListeners(startListening) {
  // Sync becomes possible at launch and sign-in, and when the network or the airplane switch allows.
  startListening({
    predicate: (action, state, previousState) =>
      selectCanSync(state) && (appForegrounded.match(action) || !selectCanSync(previousState)),
    effect: (action, { dispatch }) => dispatch(syncNow())
  })

  startListening({ matcher: isAnyOf(requestSync, appBackgrounded), effect: pushPendingRecords })
  startListening(createThrottledPush(CHANGE_DELAY_MS, (type) => type !== 'positions'))
  startListening(createThrottledPush(POSITION_INTERVAL_MS, (type) => type === 'positions'))

  startListening({
    matcher: isAnyOf(syncStarted, syncFailed),
    async effect(action, listenerApi) {
      const { cancelActiveListeners, dispatch, getState } = listenerApi
      cancelActiveListeners()
      if (syncStarted.match(action)) return
      await delayListener(listenerApi, getRetryDelayMs(selectSyncFailureCount(getState())))
      await dispatch(syncNow())
    }
  })
}
