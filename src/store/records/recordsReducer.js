import { z } from 'zod'

import { deleteRecord, profileCleared, saveRecords } from './recordActions'
import { createTable, getEntry, setEntries } from './recordTable'
import { RECORD_TYPES, getRecordId } from './recordTypes'

const initialState = Object.fromEntries(RECORD_TYPES.map((type) => [type, createTable()]))

function createPendingEntry({ record, replacedEntry, nowMs }) {
  const replacedTimeMs = replacedEntry ? Date.parse(replacedEntry.record.updatedAt) : 0
  const updatedAt = new Date(Math.max(nowMs, replacedTimeMs + 1)).toISOString()
  return { record: { ...record, updatedAt }, isPending: true }
}

function writeLocalRecords(state, { type, records, deviceTimeMs }, deleted) {
  const changes = records.map((fields) => {
    const id = getRecordId(type, fields)
    const record = type === 'positions' ? fields : { ...fields, deleted }
    const replacedEntry = getEntry(state[type], id)
    return [id, createPendingEntry({ record, replacedEntry, nowMs: deviceTimeMs })]
  })
  return { ...state, [type]: setEntries(state[type], changes) }
}

// Written without Immer, which would visit every bucket of a table on each write.
export function recordsReducer(state = initialState, { type: actionType, payload }) {
  switch (actionType) {
    case saveRecords.type:
      return writeLocalRecords(state, payload, false)
    case deleteRecord.type: {
      const record = getEntry(state[payload.type], payload.id)?.record
      if (!record || record.deleted) return state
      return writeLocalRecords(state, { ...payload, records: [record] }, true)
    }
    case profileCleared.type:
      return initialState
    default:
      return state
  }
}

// Full schemas would add about half a second to the start of an app with 50,000 records.
const bucketSchema = z.custom((bucket) =>
  Object.values(bucket).every((entry) => typeof entry.record.updatedAt === 'string')
)

export const recordsPersistence = {
  collections: Object.fromEntries(RECORD_TYPES.map((type) => [type, { schema: bucketSchema }]))
}
