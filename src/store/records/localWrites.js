import { getEntry, listEntries, setEntries } from './recordTable'
import { RECORD_TYPES, getRecordId } from './recordTypes'

const createPendingEntry = (record, updatedAtMs) => ({
  record: { ...record, updatedAt: new Date(updatedAtMs).toISOString() },
  isPending: true
})

/** Stamps `record` with the server's time, and later than the version that it replaces. */
function stampRecord(state, { type, deviceTimeMs }, record) {
  const id = getRecordId(type, record)
  const replacedRecord = getEntry(state[type], id)?.record
  const earliestTimeMs = replacedRecord ? Date.parse(replacedRecord.updatedAt) + 1 : 0
  const serverTimeMs = deviceTimeMs + state.replica.clockOffsetMs
  return [id, createPendingEntry(record, Math.max(serverTimeMs, earliestTimeMs))]
}

export function saveLocalRecords(state, payload) {
  const { type, records } = payload
  const changes = records.map((record) =>
    stampRecord(state, payload, type === 'positions' ? record : { ...record, deleted: false })
  )
  return { ...state, [type]: setEntries(state[type], changes) }
}

export function deleteLocalRecord(state, payload) {
  const { type, id } = payload
  const record = getEntry(state[type], id)?.record
  if (!record || record.deleted) return state

  // A guest's tombstone would delete the record from the account that the guest later signs in to.
  const isGuest = state.replica.ownerId === null
  const change = isGuest ? [id, null] : stampRecord(state, payload, { ...record, deleted: true })
  return { ...state, [type]: setEntries(state[type], [change]) }
}

/**
 * The server read its clock between the request's departure and the reply's arrival, which bounds
 * the offset. The offset moves only as far as needed to lie within those bounds, so a slow reply
 * does not disturb a correct clock.
 */
export function correctClock(state, { serverTime, sentAtMs, receivedAtMs }) {
  const { clockOffsetMs: previousOffsetMs, ownerId } = state.replica
  const serverTimeMs = Date.parse(serverTime)
  const minOffsetMs = serverTimeMs - receivedAtMs
  const maxOffsetMs = serverTimeMs - sentAtMs
  const clockOffsetMs = Math.min(Math.max(previousOffsetMs, minOffsetMs), maxOffsetMs)
  if (clockOffsetMs === previousOffsetMs) return state

  const nextState = { ...state, replica: { ...state.replica, clockOffsetMs } }
  if (ownerId !== null) return nextState

  // A guest's records were stamped by the uncorrected clock.
  for (const type of RECORD_TYPES) {
    const changes = listEntries(state[type]).map(({ record }) => [
      getRecordId(type, record),
      createPendingEntry(record, Date.parse(record.updatedAt) + clockOffsetMs - previousOffsetMs)
    ])
    nextState[type] = setEntries(state[type], changes)
  }
  return nextState
}
