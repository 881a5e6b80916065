/**
 * An immutable hash table. A write copies and stores one bucket: about 25 entries in a table of
 * 50,000 records.
 *
 * @typedef {{ record: object, isPending?: true }} RecordEntry `isPending` until the server has it.
 * @typedef {Array<Record<string, RecordEntry> | null>} RecordTable
 */

// The bucket count and the hash function are part of the stored format.
const BUCKET_COUNT = 2048
const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

function getBucketIndex(id) {
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), FNV_PRIME)
  }
  return (hash >>> 0) % BUCKET_COUNT
}

/** @returns {RecordTable} */
export const createTable = () => new Array(BUCKET_COUNT).fill(null)

/** @returns {RecordEntry | undefined} */
export function getEntry(table, id) {
  const bucket = table[getBucketIndex(id)]
  return bucket && Object.hasOwn(bucket, id) ? bucket[id] : undefined
}

/** Applies `changes`, an iterable of `[id, entry]`, in which a null entry removes the id. */
export function setEntries(table, changes) {
  let nextTable = table
  for (const [id, entry] of changes) {
    if (nextTable === table) nextTable = table.slice()
    const index = getBucketIndex(id)
    const bucket = { ...nextTable[index], [id]: entry }
    if (entry === null) delete bucket[id]
    nextTable[index] = entry === null && Object.keys(bucket).length === 0 ? null : bucket
  }
  return nextTable
}

/** @returns {RecordEntry[]} In no meaningful order. */
export function listEntries(table) {
  const entries = []
  for (const bucket of table) {
    if (bucket) entries.push(...Object.values(bucket))
  }
  return entries
}
