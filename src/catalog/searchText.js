const ASCII_TEXT = /^[ -~]*$/
const ASCII_SEPARATORS = /[^a-z0-9]+/g
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu
const SYMBOLS = /\p{So}/gu

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji modifiers. Indic
// vowel signs and kana voicing marks are not listed, because they distinguish words.
const IGNORED_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\u20e3\ufe00-\ufe0f]/g
// Apostrophes, the soft hyphen, the Arabic tatweel and zero-width joiners occur inside a word.
const IGNORED_CHARACTERS = /['`’‘ʻʼ\u00ad\u0640\u200c-\u200d]/g

// Letters that have no Unicode decomposition.
const LETTER_REPLACEMENTS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ'
}
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')

/**
 * Returns the lowercase words of `text`, without accents or punctuation, joined by single spaces.
 */
export function normalizeSearchText(text) {
  if (ASCII_TEXT.test(text)) {
    return text.toLowerCase().replace(IGNORED_CHARACTERS, '').replace(ASCII_SEPARATORS, ' ').trim()
  }

  // Symbols are removed first, because NFKD turns some into letters (™ into TM).
  return text
    .replace(SYMBOLS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATORS, ' ')
    .trim()
    .normalize('NFC')
}
