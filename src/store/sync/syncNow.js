import { selectSessionToken } from '../account/accountSlice'
import { handleSessionError, renewSessionIfDue } from '../account/actions/sessionActions'
import { sendMutation } from '../apis'
import {
  RECORD_TYPES,
  selectPendingRecords,
  selectReplica,
  serverTimeReceived,
  syncReplyReceived
} from '../records'

import { selectCanSync, syncAbandoned, syncFailed, syncStarted, syncSucceeded } from './syncSlice'

// The server takes 1,000 records in 2 MiB. 400 custom stations of the maximum size still fit.
export const MAX_BATCH_SIZE = 400

/** The next pending records by type, without those in the set `sentRecords`. */
function selectBatch(state, sentRecords) {
  const batch = {}
  if (selectReplica(state).isMergingGuest) return batch

  let capacity = MAX_BATCH_SIZE
  for (const type of RECORD_TYPES) {
    for (const record of selectPendingRecords(state, type)) {
      if (capacity === 0) return batch
      if (sentRecords.has(record)) continue
      batch[type] ??= []
      batch[type].push(record)
      capacity -= 1
    }
  }
  return batch
}

function omitRejectedRecords(batch, rejections) {
  const rejectedRecords = new Set(
    rejections.map(({ recordType, index }) => batch[recordType]?.[index])
  )
  const acceptedLists = Object.entries(batch).map(([type, records]) => [
    type,
    records.filter((record) => !rejectedRecords.has(record))
  ])
  return Object.fromEntries(acceptedLists)
}

/**
 * Pushes and pulls until neither side has more. A record that the server rejects stays queued for
 * the next sync. Resolves to the number of rejections, or to null when the session has changed.
 */
async function exchangeRecords(dispatch, getState, isSameSession) {
  const sentRecords = new Set()
  let rejectedCount = 0
  let batch = selectBatch(getState(), sentRecords)
  let reply

  do {
    const syncRequest = { cursor: selectReplica(getState()).cursor, ...batch }
    const sentAtMs = Date.now()
    reply = await dispatch(sendMutation('syncRecords', { syncRequest }))
    if (!isSameSession()) return null

    const { cursor, hasMore, rejected, serverTime, ...receivedRecords } = reply
    const acceptedRecords = omitRejectedRecords(batch, rejected)
    dispatch(serverTimeReceived({ serverTime, sentAtMs, receivedAtMs: Date.now() }))
    dispatch(syncReplyReceived({ acceptedRecords, receivedRecords, cursor, hasMore }))

    for (const record of Object.values(batch).flat()) sentRecords.add(record)
    rejectedCount += rejected.length
    batch = selectBatch(getState(), sentRecords)
  } while (reply.hasMore || Object.keys(batch).length > 0)

  return rejectedCount
}

async function runSync(dispatch, getState) {
  if (!selectCanSync(getState())) return
  const sessionToken = selectSessionToken(getState())
  const isSameSession = () => selectSessionToken(getState()) === sessionToken

  dispatch(syncStarted())
  try {
    const rejectedCount = await exchangeRecords(dispatch, getState, isSameSession)
    if (rejectedCount === null) {
      dispatch(syncAbandoned())
      return
    }
    dispatch(syncSucceeded({ rejectedCount, syncedAtMs: Date.now() }))
    await dispatch(renewSessionIfDue())
  } catch (error) {
    if (isSameSession()) await dispatch(handleSessionError(error))
    dispatch(isSameSession() && selectCanSync(getState()) ? syncFailed() : syncAbandoned())
  }
}

/** Resolves when a sync that began after this call has ended. The outcome is in the state. */
export const syncNow =
  () =>
  (dispatch, getState, { enqueueSync }) =>
    enqueueSync(() => runSync(dispatch, getState))
