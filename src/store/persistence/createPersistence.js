import { createMigrate, persistReducer, persistStore } from 'redux-persist'

import { listCollections, restoreCollections, writeChangedEntries } from './collections'
import { loadStoredState } from './loadStoredState'
import { storageLoaded, storageWriteFailed } from './persistenceActions'
import { getFieldsKey, getKeyDomain, isQuarantineKey } from './storageKeys'
import { createStorageWriter } from './storageWriter'

/**
 * What a domain keeps on the device. Schemas only validate; their output is not used.
 *
 * @typedef {object} PersistenceDeclaration
 * @property {Record<string, import('zod').ZodType>} [fields] Small properties of the slice, which
 *   redux-persist stores together under one key.
 * @property {boolean} [isDeviceScoped] Nothing in the domain belongs to an account.
 * @property {number} [version] The format of `fields`; 1 by default.
 * @property {Record<number, (fields: object) => object>} [migrations] By the version they produce.
 * @property {Record<string, CollectionDeclaration>} [collections] Properties of the slice that map
 *   ids to entries and can grow. Each entry has its own key, and only changed entries are written.
 *
 * @typedef {object} CollectionDeclaration
 * @property {import('zod').ZodType} schema Validates one entry.
 * @property {boolean} [isCache] Entries can be fetched again, so they are evicted from full storage.
 * @property {number} [version] The format of an entry; 1 by default.
 * @property {Record<number, (entry: object) => object>} [migrations] By the version they produce.
 */

/**
 * @param {import('../../device/storage').Storage} storage
 * @param {Record<string, PersistenceDeclaration>} declarations By the domain's key in the state.
 */
export function createPersistence(storage, declarations) {
  const collections = listCollections(declarations)
  let storedState
  let persistor
  let writer

  function write(key, value) {
    if (!storedState.readOnlyDomains.has(getKeyDomain(key))) writer.write(key, value)
  }

  // redux-persist replaces a value that it failed to read with the initial state, and drops a
  // failed write. It therefore reads validated values only, and writes through the writer.
  const fieldsStorage = {
    getItem: async (key) => storedState.serializedFieldsByKey.get(key),
    async setItem(key, value) {
      if (value === storedState.serializedFieldsByKey.get(key)) return
      storedState.serializedFieldsByKey.set(key, value)
      write(key, value)
    }
  }

  function wrapReducer(domain, reducer) {
    const { fields, version = 1, migrations = {} } = declarations[domain] ?? {}

    function restoringReducer(slice, action) {
      const entries = storageLoaded.match(action) && action.payload.collectionsByDomain[domain]
      return reducer(entries ? restoreCollections(slice, entries) : slice, action)
    }

    if (!fields) return restoringReducer
    const config = {
      key: getFieldsKey(domain),
      keyPrefix: '',
      storage: fieldsStorage,
      whitelist: Object.keys(fields),
      version,
      migrate: createMigrate(migrations),
      timeout: 0
    }
    return persistReducer(config, restoringReducer)
  }

  function subscribeToCollections(store) {
    const getEntries = ({ domain, name }) => store.getState()[domain][name]
    const savedEntries = collections.map((collection) => {
      // Compared with the entries on disk, so that a change made while loading is written too.
      const entries = storedState.collectionsByDomain[collection.domain]?.[collection.name]
      return entries ?? {}
    })

    function writeChanges() {
      collections.forEach((collection, index) => {
        const entries = getEntries(collection)
        if (entries === savedEntries[index]) return
        writeChangedEntries({ collection, previousEntries: savedEntries[index], entries, write })
        savedEntries[index] = entries
      })
    }

    store.subscribe(writeChanges)
  }

  /** Restores the stored state into `store`, and saves its changes from then on. Never rejects. */
  async function load(store) {
    storedState = await loadStoredState(storage, declarations)
    writer = createStorageWriter({
      storage,
      onWriteFailed: () => store.dispatch(storageWriteFailed())
    })
    await new Promise((resolve) => {
      persistor = persistStore(store, null, resolve)
    })
    subscribeToCollections(store)
    store.dispatch(
      storageLoaded({
        collectionsByDomain: storedState.collectionsByDomain,
        damagedDomains: [...storedState.damagedDomains],
        readOnlyDomains: [...storedState.readOnlyDomains]
      })
    )
  }

  /** Removes the account's values that clearing the state cannot reach, since none were loaded. */
  async function removeUnloadedValues() {
    function isUnloaded(key) {
      const domain = getKeyDomain(key)
      const isReadOnly = storedState.readOnlyDomains.has(domain)
      return isQuarantineKey(key) || (isReadOnly && !declarations[domain]?.isDeviceScoped)
    }

    const keys = (await storage.getAllKeys()).filter(isUnloaded)
    if (keys.length > 0) await storage.removeMany(keys)
  }

  async function flush() {
    if (!persistor) return false
    await persistor.flush()
    const isSaved = await writer.flush()
    return isSaved && storedState.readOnlyDomains.size === 0
  }

  async function close() {
    await flush()
    persistor?.pause()
    writer?.cancelRetry()
  }

  return { wrapReducer, load, removeUnloadedValues, flush, close }
}
