export const MAX_STREAM_PLAYLIST_LENGTH = 64 * 1024

const PLAYLIST_EXTENSION_PATTERN = /^[^?#]*\.(pls|m3u8?)($|[?#])/i
const PLAYLIST_CONTENT_TYPE_PATTERN = /mpegurl|scpls/i
const PLS_FIELD_PATTERN = /^(file|title)(\d+)\s*=(.*)$/i
// The title follows the first comma outside the quoted attribute values.
const EXTINF_PATTERN = /^#EXTINF:(?:[^,"]|"[^"]*")*,(.*)$/is
// RadioDroid's extension. The catalog uses the same station ids.
const STATION_ID_PREFIX = '#RADIOBROWSERUUID:'
const LOGO_URL_PREFIX = '#EXTIMG:'

export function hasPlaylistExtension(url) {
  return PLAYLIST_EXTENSION_PATTERN.test(url)
}

export function isHttpUrl(text) {
  return /^https?:\/\/[^\s/?#]\S*$/i.test(text)
}

/**
 * Identifies a response from its first characters, then its content type, then its extension.
 *
 * @returns {'hls' | 'playlist' | 'html' | 'audio'}
 */
export function detectStreamFormat({ text, contentType, url }) {
  // trimStart also removes a byte order mark.
  const body = text.trimStart()

  if (body.includes('\0')) return 'audio'
  if (/^#EXT-X-/m.test(body)) return 'hls'
  if (/^(#EXTM3U|#EXTINF|\[playlist\]|https?:\/\/)/i.test(body)) return 'playlist'
  if (/^<(!doctype html|html|head|body)/i.test(body) || /html/i.test(contentType)) return 'html'
  if (PLAYLIST_CONTENT_TYPE_PATTERN.test(contentType)) return 'playlist'
  if (/^audio\//i.test(contentType)) return 'audio'
  return hasPlaylistExtension(url) ? 'playlist' : 'audio'
}

/**
 * Parses M3U or PLS text. `location` is as written: it may be relative, or not a URL at all.
 *
 * @returns {{ location: string, title?: string, stationId?: string, logoUrl?: string }[]}
 */
export function parsePlaylist(text) {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)

  return lines.some((line) => /^\[playlist\]$/i.test(line)) ? parsePls(lines) : parseM3u(lines)
}

/** Returns the absolute http and https URLs of a playlist's entries, in order. */
export function listStreamUrls({ text, url: baseUrl }) {
  return parsePlaylist(text)
    .map(({ location }) => resolveUrl(location, baseUrl))
    .filter(isHttpUrl)
}

/** @param {ReturnType<typeof parsePlaylist>} entries */
export function formatM3u(entries) {
  const lines = entries.flatMap(({ location, title, stationId, logoUrl }) => [
    stationId && `${STATION_ID_PREFIX}${stationId}`,
    `#EXTINF:-1,${title}`,
    logoUrl && `${LOGO_URL_PREFIX}${logoUrl}`,
    location
  ])

  return ['#EXTM3U', ...lines.filter(Boolean)]
    .map((line) => `${line.replace(/[\r\n]+/g, ' ')}\n`)
    .join('')
}

function parsePls(lines) {
  const entriesByNumber = new Map()

  for (const line of lines) {
    const [, field, number, value] = PLS_FIELD_PATTERN.exec(line) ?? []
    if (!field) continue

    const key = field.toLowerCase() === 'file' ? 'location' : 'title'
    const entry = { ...entriesByNumber.get(Number(number)), [key]: value.trim() }
    entriesByNumber.set(Number(number), entry)
  }

  return [...entriesByNumber]
    .sort(([firstNumber], [secondNumber]) => firstNumber - secondNumber)
    .map(([, entry]) => entry)
    .filter((entry) => entry.location)
}

function parseM3u(lines) {
  const entries = []
  let attributes = {}

  for (const line of lines) {
    if (line.startsWith('#')) {
      Object.assign(attributes, parseM3uDirective(line))
    } else {
      entries.push({ location: line, ...attributes })
      attributes = {}
    }
  }
  return entries
}

function parseM3uDirective(line) {
  if (line.startsWith(STATION_ID_PREFIX)) {
    return { stationId: line.slice(STATION_ID_PREFIX.length).trim() }
  }
  if (line.startsWith(LOGO_URL_PREFIX)) {
    return { logoUrl: line.slice(LOGO_URL_PREFIX.length).trim() }
  }

  const title = EXTINF_PATTERN.exec(line)?.[1].trim()
  const logoUrl = /\btvg-logo="([^"]+)"/.exec(line)?.[1]
  return { ...(title && { title }), ...(logoUrl && { logoUrl }) }
}

function resolveUrl(location, baseUrl) {
  try {
    return new URL(location, baseUrl).href
  } catch {
    return ''
  }
}
