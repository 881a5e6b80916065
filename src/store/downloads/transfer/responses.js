import { DownloadError } from './DownloadError'

// Servers label audio with all sorts of types, including text/plain, so only these are refused.
const NON_AUDIO_TYPE_PATTERN = /^image\/|html|xml|json|mpegurl/
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+)$/

export const getMediaType = (headers) =>
  (headers['content-type'] ?? '').split(';')[0].trim().toLowerCase()

export const getContentLength = (headers) =>
  /^\d+$/.test(headers['content-length']) ? Number(headers['content-length']) : null

// If-Range does not accept a weak ETag.
const getValidator = ({ etag, 'last-modified': lastModified }) =>
  etag && !etag.startsWith('W/') ? etag : (lastModified ?? null)

/** Returns `{ validator, totalBytes, contentType }`, or throws unless the response is audio. */
export function parseAudioResponse({ status, headers }) {
  if (status !== 200 && status !== 206) {
    throw new DownloadError('refused', `Unexpected status=${status}`)
  }
  const contentType = getMediaType(headers)
  const contentEncoding = headers['content-encoding']?.toLowerCase() ?? 'identity'
  if (NON_AUDIO_TYPE_PATTERN.test(contentType) || contentEncoding !== 'identity') {
    const message = `Unexpected contentType=${contentType} contentEncoding=${contentEncoding}`
    throw new DownloadError('not_audio', message)
  }

  const totalBytes = getContentLength(headers)
  return { validator: totalBytes ? getValidator(headers) : null, totalBytes, contentType }
}

/**
 * Whether a 206 response continues `partial` at `offset`. Inserted ads change a file between
 * requests, and some servers ignore If-Range, so the length and the validator are compared too.
 */
export function continuesPartialFile({ headers }, partial, offset) {
  const [, start, , totalBytes] = CONTENT_RANGE_PATTERN.exec(headers['content-range']) ?? []
  return (
    partial !== null &&
    Number(start) === offset &&
    Number(totalBytes) === partial.totalBytes &&
    (getValidator(headers) ?? partial.validator) === partial.validator
  )
}
