/** Throws an error with the code `file_too_large` when `byteCount` exceeds `maxBytes`. */
export function assertFileSize({ byteCount, maxBytes }) {
  if (byteCount <= maxBytes) return

  const error = new Error(`File of byteCount=${byteCount} exceeds maxBytes=${maxBytes}`)
  throw Object.assign(error, { code: 'file_too_large' })
}
