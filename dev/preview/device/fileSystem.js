import { openBlobStore } from './blobStore'

const SIMULATED_CAPACITY_BYTES = 8_000_000_000
const SAVE_INTERVAL_MS = 500

// Opened before the app starts, because getUri is synchronous.
const { blobs, saveBlob } = await openBlobStore('downloads')

/** Keeps files in IndexedDB. Only hosts that allow cross-origin requests can be downloaded from. */
export function createPreviewFileSystem() {
  const urisByBlob = new WeakMap()
  let capacityBytes = SIMULATED_CAPACITY_BYTES

  const countUsedBytes = () => [...blobs.values()].reduce((sum, blob) => sum + blob.size, 0)

  function getUri(fileName) {
    const blob = blobs.get(fileName)
    if (!blob) return 'blob:missing'
    if (!urisByBlob.has(blob)) urisByBlob.set(blob, URL.createObjectURL(blob))
    return urisByBlob.get(blob)
  }

  return {
    download,
    listFiles: async () => [...blobs.keys()],
    getSize: async (fileName) => blobs.get(fileName)?.size ?? null,
    appendFile: (sourceName, targetName) =>
      saveBlob(targetName, new Blob([blobs.get(targetName), blobs.get(sourceName)])),
    async moveFile(sourceName, targetName) {
      await saveBlob(targetName, blobs.get(sourceName))
      await saveBlob(sourceName, null)
    },
    removeFile: (fileName) => saveBlob(fileName, null),
    getFreeBytes: async () => capacityBytes - countUsedBytes(),
    getUri,
    simulateFreeBytes(freeBytes) {
      capacityBytes = countUsedBytes() + freeBytes
    }
  }
}

async function download({ url, fileName, headers, signal, onResponse, onProgress }) {
  // A browser sets User-Agent and Accept-Encoding itself.
  const rangeHeaders = Object.entries(headers).filter(([name]) => name.endsWith('Range'))
  const response = await fetch(url, { headers: rangeHeaders, signal, cache: 'no-store' })
  let file = new Blob()
  const unsavedChunks = []

  async function saveChunks() {
    if (unsavedChunks.length === 0) return
    file = new Blob([file, ...unsavedChunks.splice(0)])
    await saveBlob(fileName, file)
    onProgress(file.size)
  }

  await saveBlob(fileName, file)
  onResponse({ status: response.status, headers: Object.fromEntries(response.headers) })
  const saveTimer = setInterval(saveChunks, SAVE_INTERVAL_MS)
  try {
    for await (const chunk of response.body) unsavedChunks.push(chunk)
  } finally {
    clearInterval(saveTimer)
    if (!signal.aborted) await saveChunks()
  }
}
