import { isCacheKey, isStateKey } from './storageKeys'

// Below SQLite's limit of 999 variables in a statement.
const KEYS_PER_READ = 500

async function readBatch(storage, keys, snapshot) {
  try {
    const values = await storage.getMany(keys)
    for (const key of keys) {
      if (values[key] !== null) snapshot.values.set(key, values[key])
    }
  } catch {
    if (keys.length === 1) {
      snapshot.unreadableKeys.push(keys[0])
      return
    }
    // One unreadable row fails its whole batch, so each key is read on its own.
    for (const key of keys) await readBatch(storage, [key], snapshot)
  }
}

/**
 * Reads all state and cache keys. Rejects only when the keys cannot be listed.
 *
 * @returns {Promise<{ values: Map<string, string>, unreadableKeys: string[] }>}
 */
export async function readStorage(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => isStateKey(key) || isCacheKey(key))
  const snapshot = { values: new Map(), unreadableKeys: [] }
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    await readBatch(storage, keys.slice(start, start + KEYS_PER_READ), snapshot)
  }
  return snapshot
}
