const MAX_INITIAL_COUNT = 2
const EMOJI = /[0-9]\ufe0f?\u20e3|.\ufe0f|\p{So}/gu

// Hermes has no Intl.Segmenter. A grapheme here is a letter or digit with its combining marks, and
// any consonants that an Indic virama joins to it.
const GRAPHEME = /[\p{L}\p{N}](?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]\p{L}|\p{M})*/u

/** Returns the first grapheme of each of the first two words, skipping punctuation and emoji. */
export function getInitials(name) {
  return name
    .replace(EMOJI, '')
    .normalize('NFKC')
    .toUpperCase()
    .split(/\s+/)
    .flatMap((word) => word.match(GRAPHEME) ?? [])
    .slice(0, MAX_INITIAL_COUNT)
    .join('')
}
