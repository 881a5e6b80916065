import { createSelector } from '@reduxjs/toolkit'

import { getEntry, listEntries } from './recordTable'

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
