import { getEntry, listEntries, setEntries } from './recordTable'
import { RECORD_TYPES, getRecordId } from './recordTypes'

function shouldKeepLocalVersion({ entry, receivedRecord, acceptedRecord }) {
  if (!entry?.isPending) return false
  // The reply holds the winner of what was sent, unless the record changed during the request.
  if (entry.record.updatedAt === acceptedRecord?.updatedAt) return false
  // On a tie the record stays queued, and the server decides.
  return Date.parse(entry.record.updatedAt) >= Date.parse(receivedRecord.updatedAt)
}

function mergeTable(state, type, { acceptedRecords, receivedRecords }) {
  const acceptedRecordsById = new Map(
    (acceptedRecords[type] ?? []).map((record) => [getRecordId(type, record), record])
  )
  const changes = []
  for (const receivedRecord of receivedRecords[type]) {
    const id = getRecordId(type, receivedRecord)
    const entry = getEntry(state[type], id)
    // A station that both the guest and the account saved keeps its position in the account.
    const isSharedPreset =
      state.replica.isMergingGuest &&
      type === 'presets' &&
      !receivedRecord.deleted &&
      !entry?.record.deleted
    const acceptedRecord = acceptedRecordsById.get(id)
    if (isSharedPreset || !shouldKeepLocalVersion({ entry, receivedRecord, acceptedRecord })) {
      changes.push([id, { record: receivedRecord }])
    }
  }
  return setEntries(state[type], changes)
}

function moveGuestPresetsLast(presetTable) {
  const liveEntries = listEntries(presetTable).filter(({ record }) => !record.deleted)
  const accountEntries = liveEntries.filter((entry) => !entry.isPending)
  const guestEntries = liveEntries.filter((entry) => entry.isPending)
  if (accountEntries.length === 0) return presetTable

  const listPositions = (entries) => entries.map(({ record }) => record.position)
  const offset =
    Math.max(...listPositions(accountEntries)) + 1 - Math.min(...listPositions(guestEntries))
  const changes = guestEntries.map(({ record }) => [
    record.stationId,
    { record: { ...record, position: record.position + offset }, isPending: true }
  ])
  return setEntries(presetTable, changes)
}

export function mergeSyncReply(state, reply) {
  const nextState = { ...state, replica: { ...state.replica, cursor: reply.cursor } }
  for (const type of RECORD_TYPES) nextState[type] = mergeTable(state, type, reply)

  if (state.replica.isMergingGuest && !reply.hasMore) {
    nextState.presets = moveGuestPresetsLast(nextState.presets)
    nextState.replica.isMergingGuest = false
  }
  return nextState
}
