import { createCoalescingQueue } from '../../tools/coalescingQueue'

import { isCacheKey } from './storageKeys'

// At most 1.5 MB in UTF-8. Android cannot read back a row above 2 MB.
export const MAX_VALUE_LENGTH = 500_000
export const WRITE_RETRY_DELAY_MS = 30_000

async function applyChanges(storage, changes) {
  const removedKeys = changes.filter(([, value]) => value === null).map(([key]) => key)
  const entries = changes.filter(([, value]) => value !== null)
  if (removedKeys.length > 0) await storage.removeMany(removedKeys)
  if (entries.length > 0) await storage.setMany(Object.fromEntries(entries))
}

/**
 * The only writer of device storage. Changes are coalesced by key and written in order, user data
 * in one transaction and before caches. A failed write stays queued.
 *
 * @param {object} options
 * @param {import('../../device/storage').Storage} options.storage
 * @param {() => void} options.onWriteFailed Called once until a write succeeds again.
 */
export function createStorageWriter({ storage, onWriteFailed }) {
  const queuedValues = new Map()
  const oversizedKeys = new Set()
  const enqueue = createCoalescingQueue()
  let isCacheEnabled = true
  let hasFailed = false
  let retryTimer

  async function evictCaches() {
    isCacheEnabled = false
    const cacheKeys = (await storage.getAllKeys()).filter(isCacheKey)
    if (cacheKeys.length > 0) await storage.removeMany(cacheKeys)
  }

  async function writeUserData(changes) {
    try {
      await applyChanges(storage, changes)
    } catch {
      await evictCaches()
      await applyChanges(storage, changes)
    }
  }

  function requeueChanges(changes) {
    for (const [key, value] of changes) {
      if (!queuedValues.has(key)) queuedValues.set(key, value)
    }
    retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS)
  }

  async function writeQueuedValues() {
    clearTimeout(retryTimer)
    const changes = [...queuedValues]
    queuedValues.clear()
    const userChanges = changes.filter(([key]) => !isCacheKey(key))
    const cacheChanges = changes.filter(([key]) => isCacheKey(key))

    let isSaved = oversizedKeys.size === 0
    try {
      await writeUserData(userChanges)
    } catch {
      isSaved = false
      requeueChanges(userChanges)
    }
    if (!isSaved && !hasFailed) onWriteFailed()
    hasFailed = !isSaved

    // A cache entry that fails to save is fetched again, so the failure needs no handling.
    if (isCacheEnabled) await applyChanges(storage, cacheChanges).catch(() => {})
    return isSaved
  }

  /** Resolves to whether all user data queued so far is on disk. */
  function flush() {
    return enqueue(writeQueuedValues)
  }

  /** Queues `value` for `key`; null removes the key. */
  function write(key, value) {
    const isOversized = value !== null && value.length > MAX_VALUE_LENGTH
    if (isOversized && !isCacheKey(key)) {
      oversizedKeys.add(key)
    } else {
      oversizedKeys.delete(key)
      queuedValues.set(key, isOversized ? null : value)
    }
    flush()
  }

  return { write, flush, cancelRetry: () => clearTimeout(retryTimer) }
}
