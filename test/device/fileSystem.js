const CHUNK_COUNT = 4

/**
 * @typedef {object} FakeResponse
 * @property {number} status
 * @property {Record<string, string>} headers
 * @property {Buffer} body
 * @property {'truncate' | 'stall'} [fault] Fails or hangs after half of the body.
 */

/** Keeps Buffers in `files`, a Map that a test can inspect or hand to a restarted app. */
export function createFakeFileSystem(files = new Map()) {
  const countUsedBytes = () => [...files.values()].reduce((sum, file) => sum + file.length, 0)

  function writeFile(fileName, content) {
    if (content === null) files.delete(fileName)
    else files.set(fileName, content)
    fileSystem.onChange()
  }

  // As on iOS, bytes that do not fit are dropped without an error.
  function appendBytes(fileName, bytes) {
    const fittingBytes = bytes.subarray(0, Math.max(0, fileSystem.capacityBytes - countUsedBytes()))
    writeFile(fileName, Buffer.concat([files.get(fileName) ?? Buffer.alloc(0), fittingBytes]))
  }

  async function download({ url, fileName, headers, signal, onResponse, onProgress }) {
    const abortPromise = new Promise((resolve) => signal.addEventListener('abort', resolve))
    fileSystem.requests.push({ url, headers, signal })
    const response = await fileSystem.handleRequest({ url, headers })
    if (!response) throw new Error(`Connection failed: url=${url}`)

    const { body, fault } = response
    writeFile(fileName, Buffer.alloc(0))
    onResponse({ status: response.status, headers: response.headers })

    const chunkBytes = Math.ceil(body.length / CHUNK_COUNT)
    for (let index = 0; index < (fault ? CHUNK_COUNT / 2 : CHUNK_COUNT); index++) {
      await Promise.resolve()
      if (signal.aborted) break
      appendBytes(fileName, body.subarray(index * chunkBytes, (index + 1) * chunkBytes))
      onProgress(Math.min(body.length, (index + 1) * chunkBytes))
    }
    if (fault === 'stall') await abortPromise
    if (fault || signal.aborted) throw new Error(`Download interrupted: url=${url}`)
  }

  const fileSystem = {
    files,
    requests: [],
    capacityBytes: 64_000_000_000,
    /** @type {(request: { url: string, headers: object }) => FakeResponse | null} */
    handleRequest: () => null,
    /** Called after each write. */
    onChange() {},

    download,
    listFiles: async () => [...files.keys()],
    getSize: async (fileName) => files.get(fileName)?.length ?? null,
    appendFile: async (sourceName, targetName) => appendBytes(targetName, files.get(sourceName)),
    async moveFile(sourceName, targetName) {
      const content = files.get(sourceName)
      if (!content) throw new Error(`Missing file: sourceName=${sourceName}`)
      files.delete(sourceName)
      writeFile(targetName, content)
    },
    removeFile: async (fileName) => writeFile(fileName, null),
    getFreeBytes: async () => fileSystem.capacityBytes - countUsedBytes(),
    getUri: (fileName) => `file:///downloads/${fileName}`
  }
  return fileSystem
}
