import { getCollectionPrefix } from './storageKeys'

export class NewerFormatError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`Stored format version=${storedVersion} is above supported version=${supportedVersion}`)
  }
}

/** Flattens the `collections` of all declarations, adding each one's domain, name and key prefix. */
export function listCollections(declarations) {
  return Object.entries(declarations).flatMap(([domain, { collections = {} }]) =>
    Object.entries(collections).map(([name, options]) => {
      const collection = { version: 1, migrations: {}, ...options, domain, name }
      return { ...collection, keyPrefix: getCollectionPrefix(collection) }
    })
  )
}

/** Returns a stored entry in the current format. Throws when it is corrupt or from a later release. */
export function parseEntry(collection, serializedEntry) {
  const { version, value } = JSON.parse(serializedEntry)
  if (!Number.isInteger(version)) throw new Error(`Invalid stored format version=${version}`)
  if (version > collection.version) throw new NewerFormatError(version, collection.version)

  let entry = value
  for (let nextVersion = version + 1; nextVersion <= collection.version; nextVersion++) {
    entry = collection.migrations[nextVersion](entry)
  }
  collection.schema.parse(entry)
  return entry
}

/** Calls `write(key, value)` for each entry that differs by reference; value is null for a removal. */
export function writeChangedEntries({ collection, previousEntries, entries, write }) {
  function writeIfChanged(id) {
    const value = entries[id] ?? null
    if (value === (previousEntries[id] ?? null)) return
    const { keyPrefix, version } = collection
    write(keyPrefix + id, value === null ? null : JSON.stringify({ version, value }))
  }

  if (Array.isArray(entries)) {
    for (let index = 0; index < entries.length; index++) {
      if (entries[index] !== previousEntries[index]) writeIfChanged(index)
    }
    return
  }
  Object.keys(entries).forEach(writeIfChanged)
  Object.keys(previousEntries)
    .filter((id) => !(id in entries))
    .forEach(writeIfChanged)
}

/** Returns `slice` with the stored entries, `{ [collectionName]: { [id]: entry } }`, added. */
export function restoreCollections(slice, entriesByName) {
  const restoredSlice = { ...slice }
  for (const [name, entries] of Object.entries(entriesByName)) {
    restoredSlice[name] = Object.assign(Array.isArray(slice[name]) ? [] : {}, slice[name], entries)
  }
  return restoredSlice
}
