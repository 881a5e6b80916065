/**
 * How audio requests are answered.
 * `truncate` and `stall` send the first half of the body, then cut the connection or hold it open.
 * `loginPage` is the 200 HTML reply of a captive portal.
 * @typedef {{ mode: 'serve' | 'truncate' | 'stall' | 'loginPage' } | { mode: 'refuse', status: number }} AudioBehavior
 */

/** Returns the requested `{ start, end }`, null for the whole file, or -1 for a range outside it. */
function findRange(request, byteCount, etag) {
  const ifRange = request.get('If-Range')
  if (ifRange && ifRange !== etag) return null

  const ranges = request.range(byteCount)
  if (ranges === -1) return -1
  return Array.isArray(ranges) ? ranges[0] : null
}

/** Sends `audio` with support for Range and If-Range. */
export function sendAudio(request, response, { audio, etag, behavior }) {
  if (behavior.mode === 'refuse') return response.sendStatus(behavior.status)
  if (behavior.mode === 'loginPage')
    return response.send('<!doctype html><h1>Sign in to Wi-Fi</h1>')

  const range = findRange(request, audio.length, etag)
  if (range === -1) return response.set('Content-Range', `bytes */${audio.length}`).sendStatus(416)

  const body = range ? audio.subarray(range.start, range.end + 1) : audio
  if (range)
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${audio.length}`)
  response.set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    'Content-Length': body.length,
    'Content-Type': 'audio/mpeg',
    ETag: etag
  })
  if (behavior.mode === 'serve') return response.end(body)

  response.write(body.subarray(0, body.length / 2), () => {
    if (behavior.mode === 'truncate') response.destroy()
  })
}
