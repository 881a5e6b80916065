import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { getEntry, listEntries } from './recordTable'
import { RECORD_TYPES } from './recordTypes'

const selectTable = (state, type) => state.records[type]

/** The live record, or undefined when there is none or only a tombstone. */
export function selectRecord(state, type, id) {
  const record = getEntry(selectTable(state, type), id)?.record
  return record?.deleted ? undefined : record
}

/** `selectRecords(state, type)`: all live records, unordered. Linear in the size of the table. */
export const selectRecords = createSelector(selectTable, (table) =>
  listEntries(table)
    .map((entry) => entry.record)
    .filter((record) => !record.deleted)
)

export const selectReplica = (state) => state.records.replica

// Memoized by bucket, so that after a write only the changed bucket is scanned again.
const listPendingInBucket = weakMapMemoize((bucket) =>
  Object.values(bucket)
    .filter((entry) => entry.isPending)
    .map((entry) => entry.record)
)

/** `selectPendingRecords(state, type)`: the records and tombstones that the server does not have. */
export const selectPendingRecords = createSelector(selectTable, (table) => {
  const records = []
  for (const bucket of table) {
    if (bucket) records.push(...listPendingInBucket(bucket))
  }
  return records
})

export const selectPendingCount = (state) =>
  RECORD_TYPES.reduce((count, type) => count + selectPendingRecords(state, type).length, 0)
