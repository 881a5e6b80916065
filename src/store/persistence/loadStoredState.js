import { createMigrate, getStoredState } from 'redux-persist'

import { withTimeout } from '../../tools/withTimeout'

import { NewerFormatError, listCollections, parseEntry } from './collections'
import { readStorage } from './readStorage'
import { getFieldsKey, getKeyDomain, getQuarantineKey, isCacheKey } from './storageKeys'

export const READ_TIMEOUT_MS = 10_000

/** Throws unless redux-persist can restore `serializedFields` to values that match their schemas. */
async function validateFields({ version = 1, migrations = {}, fields }, serializedFields) {
  const storedState = await getStoredState({ storage: { getItem: async () => serializedFields } })
  const storedVersion = storedState._persist.version
  if (storedVersion > version) throw new NewerFormatError(storedVersion, version)

  const state = await createMigrate(migrations)(storedState, version)
  for (const [name, schema] of Object.entries(fields)) {
    if (name in state) schema.parse(state[name])
  }
}

/**
 * Reads and validates everything that `declarations` persist. Never rejects.
 *
 * A domain with a value that is unreadable, or that a later release wrote, is returned in
 * `readOnlyDomains`, because writing it would replace good data. A corrupt value moves to a
 * quarantine key. `damagedDomains` have lost a value in either way.
 */
export async function loadStoredState(storage, declarations) {
  const result = {
    serializedFieldsByKey: new Map(),
    collectionsByDomain: {},
    readOnlyDomains: new Set(),
    damagedDomains: new Set()
  }

  function markReadOnly(domain) {
    result.readOnlyDomains.add(domain)
    result.damagedDomains.add(domain)
  }

  async function handleInvalidValue(key, value, error) {
    if (isCacheKey(key)) return storage.removeItem(key).catch(() => {})
    const domain = getKeyDomain(key)
    if (error instanceof NewerFormatError) return markReadOnly(domain)
    result.damagedDomains.add(domain)
    try {
      await storage.setItem(getQuarantineKey(key), value)
      await storage.removeItem(key)
    } catch {
      markReadOnly(domain)
    }
  }

  let snapshot
  try {
    snapshot = await withTimeout(readStorage(storage), READ_TIMEOUT_MS)
  } catch {
    Object.keys(declarations).forEach(markReadOnly)
    return result
  }
  for (const key of snapshot.unreadableKeys) {
    if (!isCacheKey(key)) markReadOnly(getKeyDomain(key))
  }

  const collections = listCollections(declarations)
  for (const [key, value] of snapshot.values) {
    const domain = getKeyDomain(key)
    const collection = collections.find(({ keyPrefix }) => key.startsWith(keyPrefix))
    try {
      if (collection) {
        const entry = parseEntry(collection, value)
        const entriesByName = (result.collectionsByDomain[domain] ??= {})
        const entries = (entriesByName[collection.name] ??= {})
        entries[key.slice(collection.keyPrefix.length)] = entry
      } else if (key === getFieldsKey(domain) && declarations[domain]?.fields) {
        await validateFields(declarations[domain], value)
        result.serializedFieldsByKey.set(key, value)
      }
    } catch (error) {
      await handleInvalidValue(key, value, error)
    }
  }
  return result
}
