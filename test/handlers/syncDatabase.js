import { zSyncResult } from '../../src/store/apis/generated/schemas'
import { RECORD_TYPES, getRecordId } from '../../src/store/records'

const MAX_CLOCK_LEAD_MS = 5000

function isWinner(record, storedRecord) {
  const leadMs = Date.parse(record.updatedAt) - Date.parse(storedRecord.updatedAt)
  if (leadMs !== 0) return leadMs > 0
  if (Boolean(record.deleted) !== Boolean(storedRecord.deleted)) return Boolean(record.deleted)
  return JSON.stringify(record) > JSON.stringify(storedRecord)
}

/** One account's records, merged as the OpenAPI file describes POST /sync. */
export function createSyncDatabase({ pageSize }) {
  const rowsByKey = new Map()
  let lastRevision = 0

  function mergeRecord(type, submittedRecord, nowMs) {
    const isInFuture = Date.parse(submittedRecord.updatedAt) > nowMs + MAX_CLOCK_LEAD_MS
    const updatedAt = isInFuture ? new Date(nowMs).toISOString() : submittedRecord.updatedAt
    const record = { ...submittedRecord, updatedAt }
    const key = `${type}:${getRecordId(type, record)}`
    if (!rowsByKey.has(key) || isWinner(record, rowsByKey.get(key).record)) {
      rowsByKey.set(key, { type, record, revision: ++lastRevision })
    }
    return rowsByKey.get(key)
  }

  function sync(request, nowMs) {
    const winningRows = []
    const rejected = []
    for (const type of RECORD_TYPES) {
      for (const [index, record] of (request[type] ?? []).entries()) {
        const { data } = zSyncResult.shape[type].element.safeParse(record)
        if (data) winningRows.push(mergeRecord(type, data, nowMs))
        else rejected.push({ recordType: type, index, code: 'invalid_record', message: 'invalid' })
      }
    }

    const cursor = Number(request.cursor ?? 0)
    const changedRows = [...rowsByKey.values()]
      .filter((row) => row.revision > cursor)
      .sort((first, second) => first.revision - second.revision)
    const page = changedRows.slice(0, pageSize)
    const rows = [...new Set([...winningRows, ...page])]
    const listReplyRecords = (type) =>
      rows.filter((row) => row.type === type).map((row) => row.record)

    return {
      ...Object.fromEntries(RECORD_TYPES.map((type) => [type, listReplyRecords(type)])),
      rejected,
      cursor: String(page.at(-1)?.revision ?? cursor),
      hasMore: changedRows.length > page.length,
      serverTime: new Date(nowMs).toISOString()
    }
  }

  /** Includes tombstones. */
  const listRecords = (type) =>
    [...rowsByKey.values()].filter((row) => row.type === type).map((row) => row.record)

  return { sync, listRecords }
}
