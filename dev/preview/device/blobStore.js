const STORE_NAME = 'blobs'

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })
}

/** Resolves `{ blobs, saveBlob }`: a Map of Blobs by name, and the function that changes it. */
export async function openBlobStore(databaseName) {
  const openRequest = indexedDB.open(databaseName)
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'name' })
  const database = await waitForResult(openRequest)
  const openStore = (mode) => database.transaction(STORE_NAME, mode).objectStore(STORE_NAME)

  const rows = await waitForResult(openStore('readonly').getAll())
  const blobs = new Map(rows.map(({ name, blob }) => [name, blob]))

  /** A null `blob` removes the entry. */
  function saveBlob(name, blob) {
    const store = openStore('readwrite')
    if (blob) {
      blobs.set(name, blob)
      store.put({ name, blob })
    } else {
      blobs.delete(name)
      store.delete(name)
    }
    return new Promise((resolve, reject) => {
      store.transaction.oncomplete = () => resolve()
      store.transaction.onabort = () => reject(store.transaction.error)
    })
  }

  return { blobs, saveBlob }
}
