import ReactNativeBlobUtil from 'react-native-blob-util'

const PROGRESS_INTERVAL_MS = 500

/**
 * @typedef {object} FileResponse
 * @property {number} status
 * @property {Record<string, string>} headers Names are in lower case.
 *
 * @typedef {object} FileRequest
 * @property {string} url
 * @property {string} fileName Receives the body, whatever the status. It is kept after a failure.
 * @property {Record<string, string>} headers
 * @property {AbortSignal} signal
 * @property {(response: FileResponse) => void} onResponse Called once, after any redirects.
 * @property {(receivedBytes: number) => void} onProgress `receivedBytes` can stay 0 for a response
 *   without a length.
 *
 * @typedef {object} FileSystem The downloads directory, which is flat and excluded from backups.
 * @property {(request: FileRequest) => Promise<void>} download Streams a response to a file. Rejects
 *   when the connection fails or `signal` aborts. It has no timeout, and a full disk can go unreported.
 * @property {() => Promise<string[]>} listFiles
 * @property {(fileName: string) => Promise<number | null>} getSize Null for a missing file.
 * @property {(sourceName: string, targetName: string) => Promise<void>} appendFile
 * @property {(sourceName: string, targetName: string) => Promise<void>} moveFile Replaces the target.
 * @property {(fileName: string) => Promise<void>} removeFile Accepts a missing file.
 * @property {() => Promise<number>} getFreeBytes
 * @property {(fileName: string) => string} getUri Valid until the app ends, so never stored.
 */

/** @returns {FileSystem} */
export function createFileSystem() {
  const { fs } = ReactNativeBlobUtil
  const directoryPath = `${fs.dirs.DocumentDir}/downloads`
  const getPath = (fileName) => `${directoryPath}/${fileName}`

  async function removeFile(fileName) {
    if (await fs.exists(getPath(fileName))) await fs.unlink(getPath(fileName))
  }

  return {
    download: ({ fileName, ...request }) => downloadToPath(getPath(fileName), request),
    // On Android the first download creates the directory.
    listFiles: async () => ((await fs.exists(directoryPath)) ? fs.ls(directoryPath) : []),
    async getSize(fileName) {
      const path = getPath(fileName)
      return (await fs.exists(path)) ? (await fs.stat(path)).size : null
    },
    async appendFile(sourceName, targetName) {
      await fs.appendFile(getPath(targetName), getPath(sourceName), 'uri')
    },
    async moveFile(sourceName, targetName) {
      // iOS refuses to move onto an existing file.
      await removeFile(targetName)
      await fs.mv(getPath(sourceName), getPath(targetName))
    },
    removeFile,
    async getFreeBytes() {
      const { free: iosFreeBytes, internal_free: androidFreeBytes } = await fs.df()
      return Number(iosFreeBytes ?? androidFreeBytes)
    },
    getUri: (fileName) => `file://${encodeURI(getPath(fileName))}`
  }
}

// IOSBackgroundTask is left off: with it, iOS reports no headers and keeps no partial file.
async function downloadToPath(path, { url, headers, signal, onResponse, onProgress }) {
  if (signal.aborted) throw new Error('Download aborted before its request')

  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', url, headers)
  const cancelTask = () => task.cancel()
  let hasReportedResponse = false

  function reportResponse({ status, headers: responseHeaders }) {
    // Android emits the response twice, and the result on iOS can lack the headers.
    if (hasReportedResponse || !responseHeaders) return
    hasReportedResponse = true
    const entries = Object.entries(responseHeaders).map(([name, value]) => [
      name.toLowerCase(),
      value
    ])
    onResponse({ status, headers: Object.fromEntries(entries) })
  }

  // The library passes the state changes of every task to each listener.
  task.stateChange((event) => event.taskId === task.taskId && reportResponse(event))
  task.progress({ interval: PROGRESS_INTERVAL_MS }, (receivedBytes) => onProgress(receivedBytes))
  signal.addEventListener('abort', cancelTask)
  try {
    reportResponse((await task).info())
  } finally {
    signal.removeEventListener('abort', cancelTask)
  }
}
