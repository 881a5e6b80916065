const MIN_NAME_LENGTH = 2
const MAX_NAME_LENGTH = 48
const MIN_SLOGAN_WORD_COUNT = 5

const DAMAGED_ENCODING = /\ufffd|[ÃÂÐÑ][\u0080-\u00bf]|â€|\?{3}/
const ORNAMENTS =
  /[\p{So}\p{Sk}\p{Co}\p{Cc}\p{Me}\p{Cs}_*~=¤†\u200b\u200e\u200f\u202a-\u202e]|\p{Variation_Selector}|<3/gu
const SORT_PREFIX = /^[\s-]*[01] [A-Z] - /
const URL_PREFIX = /https?:\/\/(?:www\.)?|\bwww\./gi
const BRACKETED_TEXT = /\s*[([{【]([^()[\]{}【】]*)[)\]}】]/g
const SEGMENT_SEPARATOR = /\s*(?:\|+|-+>+|>{2,}|[•·]\s|\s\/\/+)\s*|\s[-–—]+\s|\s?:+[\s-]/
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}¡¿"“«(]+|[^\p{L}\p{N}\p{M}!?+%"”»'’)]+$/gu

const CODEC = String.raw`(?:he-?)?aac(?:\+|p|plus|[ -]?lc|[ -]?v[12])?|mp3|ogg|flac|hls|m3u8?`
const BITRATE = String.raw`\d{2,4} ?(?:kbps|kbits?(?:/s)?|kb/s|kbs|kb)|(?:24|32|40|48|56|64|96|112|128|160|192|256|320) ?k`
const BARE_BITRATE = '(?:32|48|64|96|128|192|256|320)'
const FORMAT_TERMS = new RegExp(
  String.raw`(?<![\p{L}\p{N}])(?:(?:(?<!\.)${BARE_BITRATE} ?)?(?:${CODEC})(?: ?${BARE_BITRATE}(?![\d.]| ?k))?(?: stream)?|${BITRATE})(?![\p{L}\p{N}])`,
  'giu'
)
// These can be part of a name, so they mark a technical note only in brackets or on their own.
const NOTE_TERMS = new RegExp(
  String.raw`\b(?:https?|ssl|(?:live)?stream(?:ing)?|link|hifi|[hl]q|hd|opus|high|mid|low|quality|bitrate|mobile|mirror|backup|official|online|metadata|mhz|khz|geo-?\w+|${BARE_BITRATE}(?![.,]\d))\b`,
  'gi'
)
const VERSION_NOTE = /^\s*(?:\d|new|neu|nieuw|新|EU|UK|USA?)?\s*$/i
const TRAILING_QUALITY = /\s-?(?:[HL]Q|128|192|256|320)$/
const FREQUENCY = /^(?:[AF]M )?\d{2,4}(?:[.,]\d+)? ?(?:[AF]M|[MK]Hz)?$/i
const ABBREVIATION = /^[A-Z]{2,4}$/
// Mexican listings continue with the frequency, call sign, owner and address.
const LICENSE_DETAILS = / - (?:[\d.]+ [AF]M(?: \/ [\d.]+ [AF]M)? - )?X[EH][A-Z]+-[AF]M\b.*/

/**
 * Removes ornaments, sort prefixes, stream formats, slogans and keyword lists from a station's name.
 * `channelName` also keeps what looks like a slogan, since in a network that names the channel.
 *
 * @returns {{ name: string, channelName: string } | null} null when no readable name is left.
 */
export function cleanStationName(rawName) {
  if (DAMAGED_ENCODING.test(rawName)) return null

  const [brand = '', ...segments] = removeNoise(rawName)
    .split(SEGMENT_SEPARATOR)
    .map(trimPunctuation)
    .filter(Boolean)
  const detail = segments.find((segment) => !isRedundantDetail(segment, brand))
  const fullName = detail ? `${brand} - ${detail}` : brand
  const isDetailKept = detail && !isSlogan(detail) && fullName.length <= MAX_NAME_LENGTH

  const name = formatName(isDetailKept ? fullName : brand)
  const isReadable = name.length >= MIN_NAME_LENGTH && /[\p{L}\p{N}]/u.test(name)
  return isReadable ? { name, channelName: formatName(fullName) } : null
}

/** Detects names that were written to sort first or to match many searches. */
export function isSpamName(rawName) {
  return /^[-#_.*!+]|^ {2}|^ [-#_]|^0 ?[A-Z] - /.test(rawName) || isKeywordList(rawName)
}

function removeNoise(rawName) {
  return rawName
    .replace(/[`´]/g, "'")
    .replace(ORNAMENTS, ' ')
    .normalize('NFKC')
    .replace(/&amp;/gi, '&')
    .replace(SORT_PREFIX, '')
    .replace(LICENSE_DETAILS, '')
    .replace(URL_PREFIX, '')
    .replace(/\({2,}([^()]*)\){2,}/g, '$1')
    .replace(BRACKETED_TEXT, (_, content) => (isNote(content) ? ' ' : ` (${content.trim()})`))
    .replace(FORMAT_TERMS, ' ')
    .replace(/\s+/g, ' ')
}

function isKeywordList(text) {
  return text.split(/[,،]\s/).length > 3
}

function isNote(text) {
  const hasTechnicalTerm = text.search(FORMAT_TERMS) >= 0 || text.search(NOTE_TERMS) >= 0
  return hasTechnicalTerm || isKeywordList(text) || VERSION_NOTE.test(text)
}

function isSlogan(detail) {
  return detail.split(' ').length >= MIN_SLOGAN_WORD_COUNT || ABBREVIATION.test(detail)
}

function isRedundantDetail(segment, brand) {
  return (
    !/[\p{L}\p{N}]/u.test(segment.replace(NOTE_TERMS, '')) ||
    FREQUENCY.test(segment) ||
    isKeywordList(segment) ||
    brand.toLowerCase().includes(segment.split(',')[0].toLowerCase())
  )
}

function trimPunctuation(text) {
  return text.trim().replace(TRAILING_QUALITY, '').replace(EDGE_PUNCTUATION, '')
}

function formatName(text) {
  const name = shortenName(text)
    .replace(/\s*[([{][^)\]}]*$/, '')
    .replace(/^[("“]([^()"“”]*)[)"”]$|^([^(]*)\)$/, '$1$2')

  return fixLetterCase(trimPunctuation(name))
}

function shortenName(text) {
  let name = isKeywordList(text) ? text.split(/[,،]/)[0] : text
  if (name.length > MAX_NAME_LENGTH) name = name.replace(BRACKETED_TEXT, '')
  if (name.length > MAX_NAME_LENGTH) name = name.split(/[,!] |(?<=\p{Ll}{3})\. /u)[0]
  if (name.length <= MAX_NAME_LENGTH) return name

  // The cut removes the broken word, and any short words such as "of the" left before it.
  return name.slice(0, MAX_NAME_LENGTH + 1).replace(/(?: \p{Ll}{1,3})* \S*$|.$/u, '')
}

function fixLetterCase(name) {
  const isSlug = /^[a-z0-9]+(?:-[a-z0-9]+){2,}$/.test(name)
  const words = isSlug ? name.replaceAll('-', ' ') : name
  const isLowercasePhrase = words.includes(' ') && words === words.toLowerCase()
  const capitalized = isLowercasePhrase
    ? words.replace(/(?<=^| )[a-zа-я]/g, (letter) => letter.toUpperCase())
    : words

  return capitalized.replace(/(?<=[ -]|^)[Ff]m(?= |$)/g, 'FM')
}
