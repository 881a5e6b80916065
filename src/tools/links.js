const APP_LINK_PREFIX = 'kilocycle://'
const MAX_LINK_LENGTH = 4096
const MAX_TOKEN_LENGTH = 128
const ITEM_TYPES = ['station', 'episode']

const trimTrailingSlashes = (text) => text.replace(/\/+$/, '')

/** The path and query after the app's scheme or `publicUrl`; null for any other URL. */
function getRelativeLink(url, publicUrl) {
  const prefix = [APP_LINK_PREFIX, `${trimTrailingSlashes(publicUrl)}/`].find(
    (candidate) => url.slice(0, candidate.length).toLowerCase() === candidate.toLowerCase()
  )
  return prefix ? url.slice(prefix.length) : null
}

function decodeSegment(segment) {
  try {
    return decodeURIComponent(segment)
  } catch {
    return null
  }
}

/**
 * Parses a link with the app's scheme or under `publicUrl`. Returns null for any other text,
 * such as the URL with which the playback notification opens the app.
 *
 * @returns {{ type: 'station' | 'episode', id: string }
 *   | { type: 'emailSignIn', token: string, requestId: string | null }
 *   | null}
 */
export function parseLink(url, publicUrl) {
  if (url.length > MAX_LINK_LENGTH) return null
  const relativeLink = getRelativeLink(url.trim(), publicUrl)
  if (relativeLink === null) return null

  const [, path, query = ''] = relativeLink.match(/^([^?#]*)(?:\?([^#]*))?/)
  const segments = path.split('/').filter(Boolean)
  if (segments.length !== 2) return null
  const type = segments[0].toLowerCase()

  if (ITEM_TYPES.includes(type)) {
    const id = decodeSegment(segments[1])
    return id && { type, id }
  }
  if (type === 'auth' && segments[1] === 'email') {
    const parameters = new URLSearchParams(query)
    const token = parameters.get('token')
    if (!token || token.length > MAX_TOKEN_LENGTH) return null
    return { type: 'emailSignIn', token, requestId: parameters.get('request') }
  }
  return null
}

/** The link to a station or an episode that Share sends. */
export const buildItemLink = ({ type, id }, publicUrl) =>
  `${trimTrailingSlashes(publicUrl)}/${type}/${encodeURIComponent(id)}`
