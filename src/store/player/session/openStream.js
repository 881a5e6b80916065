import {
  MAX_STREAM_PLAYLIST_LENGTH,
  detectStreamFormat,
  hasPlaylistExtension,
  isHttpUrl,
  listStreamUrls
} from '../../../tools/playlists'

const MAX_PLAYLIST_DEPTH = 3
const MIRROR_TIMEOUT_MS = 5000

const FAILURE = { reason: 'failed', hasPlayed: false, isStable: false }

/**
 * Plays `url`, or the first working entry of the playlist at `url`, until that stream stops.
 * Resolves the result of `playUrl`, with `httpStatus` when a server refused.
 *
 * @param {object} options
 * @param {(url: string, options: { isHls: boolean, startTimeoutMs?: number }) => Promise<object>}
 *   options.playUrl Resolves the result of monitorSource.
 */
export function openStream(url, { playUrl, isLive, streamProbe, userAgent, signal }) {
  const visitedUrls = new Set()
  // A file that is loaded at its last second ends without having played.
  const isFinal = ({ hasPlayed, reason }) =>
    hasPlayed || (reason === 'ended' && !isLive) || signal.aborted

  async function openUrl(url, { depth, startTimeoutMs }) {
    visitedUrls.add(url)
    if (!isHttpUrl(url)) return playUrl(url, { isHls: false })

    const isProbedFirst = hasPlaylistExtension(url)
    if (!isProbedFirst) {
      const result = await playUrl(url, { isHls: false, startTimeoutMs })
      if (isFinal(result) || result.reason === 'timeout') return result
    }

    // The native players report neither the HTTP status nor that they were given a playlist.
    const maxLength = MAX_STREAM_PLAYLIST_LENGTH
    const response = await streamProbe.probeUrl(url, { maxLength, userAgent, signal })
    if (!response || signal.aborted) return FAILURE
    if (response.status >= 400) return { ...FAILURE, httpStatus: response.status }

    const format = detectStreamFormat(response)
    if (format === 'hls' || (format === 'audio' && isProbedFirst)) {
      return playUrl(url, { isHls: format === 'hls', startTimeoutMs })
    }
    if (format === 'playlist' && response.isComplete && depth < MAX_PLAYLIST_DEPTH) {
      return openEntries(listStreamUrls(response), { depth: depth + 1, startTimeoutMs })
    }
    return FAILURE
  }

  async function openEntries(urls, { depth, startTimeoutMs }) {
    let httpStatus

    for (const [index, url] of urls.entries()) {
      if (visitedUrls.has(url)) continue

      const isLastEntry = index === urls.length - 1
      const entryTimeoutMs = isLastEntry ? startTimeoutMs : MIRROR_TIMEOUT_MS
      const result = await openUrl(url, { depth, startTimeoutMs: entryTimeoutMs })
      if (isFinal(result)) return result
      httpStatus ??= result.httpStatus
    }
    return { ...FAILURE, httpStatus }
  }

  return openUrl(url, { depth: 0 })
}
