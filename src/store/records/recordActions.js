import { createAction } from '@reduxjs/toolkit'

/**
 * `saveRecords(type, records)` creates or replaces records, and queues them for sync. The reducer
 * sets `updatedAt` and `deleted`.
 */
export const saveRecords = createAction('records/saved', (type, records) => ({
  payload: { type, records, deviceTimeMs: Date.now() }
}))

export const saveRecord = (type, record) => saveRecords(type, [record])

/** `deleteRecord(type, id)` replaces a record with its tombstone. Positions have no tombstones. */
export const deleteRecord = createAction('records/deleted', (type, id) => ({
  payload: { type, id, deviceTimeMs: Date.now() }
}))

/** Sign-out or account deletion: each domain drops what belongs to the listener. */
export const profileCleared = createAction('records/profileCleared')

/** Payload: `{ userId }`. The guest's records, or the account's own, now sync with that account. */
export const recordsClaimed = createAction('records/claimed')

/** Payload: `{ serverTime, sentAtMs, receivedAtMs }`; the last two are read from the device clock. */
export const serverTimeReceived = createAction('records/serverTimeReceived')

/**
 * Payload: `{ acceptedRecords, receivedRecords, cursor, hasMore }`. Both record fields hold lists by
 * type: what the request sent and the server accepted, and what the reply contains.
 */
export const syncReplyReceived = createAction('records/syncReplyReceived')
