const MAX_NAME_LENGTH = 48
const MIN_SLOGAN_WORD_COUNT = 5

const DAMAGED_ENCODING = /\ufffd|[ÃÂÐÑ][\u0080-\u00bf]|â€|\?{3}/
const ORNAMENTS =
  /[\p{So}\p{Sk}\p{Co}\p{Cc}\p{Me}_*~=^¤†\u200b\u200e\u200f\u202a-\u202e\ufe0e\ufe0f]/gu
const SORT_PREFIX = /^[\s-]*[01] [A-Z] - /
const URL_PREFIX = /https?:\/\/(?:www\.)?|\bwww\./gi
const BRACKETED_TEXT = /\s*[([{【]([^()[\]{}【】]*)[)\]}】]/g
const SEGMENT_SEPARATOR = /\s*(?:\|+|-+>+|>{2,}|[•·]\s|\s\/\/+)\s*|\s[-–—]+\s|\s?:+\s/
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}¡¿"“«(]+|[^\p{L}\p{N}\p{M}!?+%"”»'’)]+$/gu

const CODEC = String.raw`(?:he-?)?aac(?:\+|p|plus|[ -]?lc|[ -]?v2)?|mp3|ogg|flac|hls|m3u8?`
const BITRATE = String.raw`\d{2,4} ?(?:kbps|kbits?(?:/s)?|kb/s|kbs|kb)|(?:24|32|40|48|56|64|96|112|128|160|192|256|320) ?k`
const BARE_BITRATE = '(?:32|48|64|96|128|192|256|320)'
const FORMAT_TERMS = new RegExp(
  String.raw`(?<![\p{L}\p{N}.])(?:(?:${BARE_BITRATE} ?)?(?:${CODEC})(?: ?${BARE_BITRATE}(?![\d.]| ?k))?(?: stream)?|${BITRATE})(?![\p{L}\p{N}])`,
  'giu'
)
// These can be part of a name, so they mark a technical note only when they stand in brackets or alone.
const NOTE_TERMS = new RegExp(
  String.raw`\b(?:https?|ssl|stream(?:ing)?|link|hifi|[hl]q|hd|opus|high|mid|low|quality|bitrate|mobile|mirror|backup|official|online|new|neu|nieuw|metadata|geo-?\w+|${BARE_BITRATE})\b`,
  'gi'
)
const TRAILING_QUALITY = /\s(?:HQ|LQ|hq)$/
const BROADCAST_LICENSE =
  /^(?:(?:[AF]M )?\d{2,4}(?:[.,]\d+)? ?(?:[AF]M|[MK]Hz)?|X[EH][A-Z]+-[AF]M|(?:ZY|LR)[A-Z] ?\d+)$/i

/**
 * Returns a station's display name without ornaments, sort prefixes, stream formats, slogans and
 * keyword lists, or null when no readable name is left.
 */
export function cleanStationName(rawName) {
  if (DAMAGED_ENCODING.test(rawName)) return null

  const text = rawName
    .replace(/[`´]/g, "'")
    .replace(ORNAMENTS, ' ')
    .normalize('NFKC')
    .replace(/&amp;/gi, '&')
    .replace(SORT_PREFIX, '')
    .replace(URL_PREFIX, '')
    .replace(/\({2,}([^()]*)\){2,}/g, '$1')
    .replace(BRACKETED_TEXT, (_, content) => (isNote(content) ? ' ' : ` (${content.trim()})`))
    .replace(FORMAT_TERMS, ' ')
    .replace(/\s+/g, ' ')

  const name = shortenName(joinSegments(text.split(SEGMENT_SEPARATOR).map(trimPunctuation)))
  return /[\p{L}\p{N}]/u.test(name) ? fixLetterCase(name) : null
}

/** Detects names that were written to sort first or to match many searches. */
export function isSpamName(rawName) {
  return /^[-#_.*!+]|^ {2}|^ [-#_]|^0 ?[A-Z] - /.test(rawName) || isKeywordList(rawName)
}

function isKeywordList(text) {
  return text.split(/[,،]\s/).length > 3
}

function isNote(text) {
  const hasTechnicalTerm = text.search(FORMAT_TERMS) >= 0 || text.search(NOTE_TERMS) >= 0
  return hasTechnicalTerm || isKeywordList(text) || /^\s*\d?\s*$/.test(text)
}

function trimPunctuation(text) {
  return text.replace(EDGE_PUNCTUATION, '').replace(TRAILING_QUALITY, '')
}

// The first segment is the brand. One more is kept if it is short, since it names the channel or city.
function joinSegments(segments) {
  const [brand = '', ...details] = segments.filter((segment) => segment !== '')
  const detail = details.find((segment) => !isRedundantDetail(segment, brand))
  if (!detail || detail.split(' ').length >= MIN_SLOGAN_WORD_COUNT) return brand

  const name = `${brand} - ${detail}`
  return name.length <= MAX_NAME_LENGTH ? name : brand
}

function isRedundantDetail(segment, brand) {
  return (
    !/[\p{L}\p{N}]/u.test(segment.replace(NOTE_TERMS, '')) ||
    BROADCAST_LICENSE.test(segment) ||
    brand.toLowerCase().includes(segment.toLowerCase())
  )
}

function shortenName(text) {
  let name = isKeywordList(text) ? text.split(/[,،]/)[0] : text
  if (name.length > MAX_NAME_LENGTH) name = name.replace(BRACKETED_TEXT, '')
  if (name.length > MAX_NAME_LENGTH) name = name.split(/[,.!] /)[0]
  if (name.length > MAX_NAME_LENGTH) {
    name = [...name]
      .slice(0, MAX_NAME_LENGTH + 1)
      .join('')
      .replace(/ \S*$|.$/u, '')
  }

  const withoutOpenBracket = name.replace(/\s*[([{][^)\]}]*$/, '')
  const withoutOuterMarks = withoutOpenBracket.replace(
    /^[("“]([^()"“”]*)[)"”]$|^([^(]*)\)$/,
    '$1$2'
  )
  return trimPunctuation(withoutOuterMarks)
}

function fixLetterCase(name) {
  const isSlug = /^[a-z0-9]+(?:-[a-z0-9]+){2,}$/.test(name)
  const words = isSlug ? name.replaceAll('-', ' ') : name
  const isLowercasePhrase = words.includes(' ') && words === words.toLowerCase()
  const capitalized = isLowercasePhrase
    ? words.replace(/(?<=^| )[\p{Script=Latin}\p{Script=Cyrillic}]/gu, (letter) =>
        letter.toUpperCase()
      )
    : words

  return capitalized.replace(/(?<=[ -]|^)[Ff]m(?= |$)/g, 'FM')
}
