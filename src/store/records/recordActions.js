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

/** A sync reply. Payload: `{ sentRecords, receivedRecords, cursor }`, with record lists by type. */
export const syncReplyReceived = createAction('records/syncReplyReceived')
