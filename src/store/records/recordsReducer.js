import { z } from 'zod'

import { storageLoaded } from '../persistence/persistenceActions'

import { correctClock, deleteLocalRecord, saveLocalRecords } from './localWrites'
import {
  deleteRecord,
  profileCleared,
  recordsClaimed,
  saveRecords,
  serverTimeReceived,
  syncReplyReceived
} from './recordActions'
import { createTable } from './recordTable'
import { RECORD_TYPES } from './recordTypes'
import { mergeSyncReply } from './remoteMerge'

const initialState = {
  ...Object.fromEntries(RECORD_TYPES.map((type) => [type, createTable()])),
  // Stored in the same transaction as the tables, so the cursor is never ahead of the records.
  replica: {
    ownerId: null,
    cursor: null,
    clockOffsetMs: 0,
    // From the first sign-in until the account's records have been pulled. Nothing is pushed.
    isMergingGuest: false
  }
}

const updateReplica = (state, fields) => ({ ...state, replica: { ...state.replica, ...fields } })

const clearRecords = (state) =>
  updateReplica(initialState, { clockOffsetMs: state.replica.clockOffsetMs })

function claimRecords(state, { userId }) {
  const { ownerId } = state.replica
  if (ownerId === userId) return state
  const claimedState = ownerId === null ? state : clearRecords(state)
  return updateReplica(claimedState, { ownerId: userId, cursor: null, isMergingGuest: true })
}

// Written without Immer, which would visit every bucket of a table on each write.
export function recordsReducer(state = initialState, { type, payload }) {
  switch (type) {
    case saveRecords.type:
      return saveLocalRecords(state, payload)
    case deleteRecord.type:
      return deleteLocalRecord(state, payload)
    case serverTimeReceived.type:
      return correctClock(state, payload)
    case syncReplyReceived.type:
      return mergeSyncReply(state, payload)
    case recordsClaimed.type:
      return claimRecords(state, payload)
    case profileCleared.type:
      return clearRecords(state)
    case storageLoaded.type:
      // A pull from the beginning restores what was lost.
      return payload.damagedDomains.includes('records')
        ? updateReplica(state, { cursor: null })
        : state
    default:
      return state
  }
}

// Only the structure is checked, because the start would otherwise run a schema on every record.
const bucketSchema = z.custom((bucket) =>
  Object.values(bucket).every((entry) => typeof entry.record.updatedAt === 'string')
)

export const recordsPersistence = {
  collections: {
    ...Object.fromEntries(RECORD_TYPES.map((type) => [type, { schema: bucketSchema }])),
    replica: { schema: z.union([z.string(), z.number(), z.boolean()]) }
  }
}
