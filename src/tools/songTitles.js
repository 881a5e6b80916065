const MAX_METADATA_LENGTH = 2000
const MAX_SONG_TITLE_LENGTH = 200

const ATTRIBUTE_PATTERN = /\b(\w+)=(?:"([^"]*)"|'([^']*)')/g
const MUSIC_SPOT_TYPES = ['M', 'F']
const NON_SONG_PATTERNS = [
  /^(unknown( artist| title| track)?|untitled|undefined|null|n\/a|no (title|name|artist))$/i,
  /^(ad|ads|advert|advertisement|commercial|commercial break|spot block.*)$/i,
  /^(ad\||ad_|advert:)|\b(adbreak|adwtag|adcontext)/i,
  // Markup, JSON, a URL, and unquoted key-value lists.
  /^(<[?/a-z].*>$|[[{]\s*["{]|https?:\/\/\S+$)/i,
  /\b\w+=[^=]*[&;|]\s*\w+=/
]

/**
 * Converts a stream's metadata to "Artist - Title". Returns null for an advert marker, an automation
 * record of unknown shape, a placeholder, or the station's own name.
 */
export function formatSongTitle({ title = '', artist = '' }, stationName) {
  if (title.length + artist.length > MAX_METADATA_LENGTH) return null

  const songTitle = extractFields(cleanText(title), cleanText(artist))
    .map(cleanText)
    .filter(isSongField)
    .join(' - ')

  if (!songTitle || songTitle.length > MAX_SONG_TITLE_LENGTH) return null
  return songTitle.toLowerCase() === stationName.toLowerCase() ? null : songTitle
}

/** Returns the artist and the title, in that order, as far as `text` can be split. */
function extractFields(text, artist) {
  const attributeMatches = [...text.matchAll(ATTRIBUTE_PATTERN)]
  if (attributeMatches.length > 0) {
    const attributes = new Map(
      attributeMatches.map(([, name, first, second]) => [name.toLowerCase(), first ?? second])
    )
    const title = attributes.get('title') ?? attributes.get('text')
    const isMusic = MUSIC_SPOT_TYPES.includes(attributes.get('song_spot') ?? 'M')
    const prefix = text.slice(0, attributeMatches[0].index)

    return title && isMusic ? [attributes.get('artist') ?? (prefix || artist), title] : []
  }

  // Title~Artist~Album~Year~..., with at least five fields. Japanese titles use a pair of tildes.
  const tildeFields = text.split('~')
  if (tildeFields.length >= 5) return [tildeFields[1], tildeFields[0]]

  return artist ? [artist, text] : text.split(' - ')
}

function cleanText(text) {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^- | -$/g, '')
}

function isSongField(text) {
  return /[\p{L}\p{N}]/u.test(text) && !NON_SONG_PATTERNS.some((pattern) => pattern.test(text))
}
