import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'
import BlobUtil from 'react-native-blob-util'

import { assertFileSize } from '../tools/fileSizeLimit'

/**
 * @typedef {object} Documents
 * @property {(limit: { maxBytes: number }) => Promise<{ name: string, text: string } | null>} pickTextFile
 *   Reads the file that the user picks as UTF-8. Resolves null when the user cancels. Rejects with
 *   the code `file_too_large` past `maxBytes`.
 * @property {(file: { name: string, mimeType: string, text: string }) => Promise<boolean>} exportTextFile
 *   Opens the system's save dialog. Resolves false when the user cancels.
 */

const { fs } = BlobUtil

/** @returns {Documents} */
export function createDocuments() {
  return {
    pickTextFile: (limit) => resolveOnCancel(pickTextFile(limit), null),
    exportTextFile: (file) => resolveOnCancel(exportTextFile(file), false)
  }
}

async function pickTextFile({ maxBytes }) {
  // No type filter: file providers label OPML and M3U files inconsistently.
  const [{ uri, name, size }] = await pick()
  assertFileSize({ byteCount: size ?? 0, maxBytes })

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory'
  })
  if (copy.status === 'error') throw new Error(`Copying the picked file failed: ${copy.copyError}`)

  const path = decodeURIComponent(copy.localUri.replace('file://', ''))
  try {
    // Some providers report no size, so the copy is measured too.
    assertFileSize({ byteCount: Number((await fs.stat(path)).size), maxBytes })
    return { name: name ?? '', text: await fs.readFile(path, 'utf8') }
  } finally {
    await fs.unlink(path)
  }
}

async function exportTextFile({ name, mimeType, text }) {
  const path = `${fs.dirs.CacheDir}/${name}`
  await fs.writeFile(path, text, 'utf8')
  try {
    const sourceUris = [encodeURI(`file://${path}`)]
    const [{ error }] = await saveDocuments({ sourceUris, mimeType, fileName: name, copy: true })
    if (error) throw new Error(`Saving name=${name} failed: ${error}`)
    return true
  } finally {
    await fs.unlink(path)
  }
}

async function resolveOnCancel(operation, canceledResult) {
  try {
    return await operation
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return canceledResult
    throw error
  }
}
