import { distance as getEditDistance } from 'fastest-levenshtein'

import { normalizeSearchText } from '../../catalog'

/**
 * @typedef {object} Candidate
 * @property {string} name
 * @property {string | null} [city] Can be part of a partial match: "Jazz FM London".
 */

const CHARACTERS_PER_EDIT = 5
const MAX_EDIT_COUNT = 3

const removeSpaces = (text) => text.replaceAll(' ', '')
const removeArticle = (text) => text.replace(/^the /, '')

/** The lengths at which a word of `words` ends, when they are written without spaces. */
function listWordEnds(words) {
  let length = 0
  return words.map((word) => (length += word.length))
}

function isExactMatch({ name }, spellings) {
  const key = removeSpaces(removeArticle(normalizeSearchText(name)))
  return spellings.some((spelling) => removeSpaces(removeArticle(spelling)) === key)
}

// Whole words only: "FIP" is a part of "FIP Jazz" but not of "Fipple Radio".
function isPartialMatch({ name, city }, spellings) {
  const words = normalizeSearchText(`${name} ${city ?? ''}`).split(' ')

  return spellings.some((spelling) => {
    const key = removeSpaces(spelling)
    const isLeadingPart = words.join('').startsWith(key) && listWordEnds(words).includes(key.length)
    return isLeadingPart || spelling.split(' ').every((word) => words.includes(word))
  })
}

/**
 * The candidates with exactly the spoken name if there are any, and otherwise the partial matches.
 *
 * @param {Candidate[]} candidates
 * @param {string[]} spellings From `listSpellings`.
 */
export function matchNames(candidates, spellings) {
  const exactMatches = candidates.filter((candidate) => isExactMatch(candidate, spellings))
  return exactMatches.length > 0
    ? exactMatches
    : candidates.filter((candidate) => isPartialMatch(candidate, spellings))
}

/** The edits between `key` and the whole name, or half an edit more for the name's first words. */
function measureMismatch(words, key, maxEditCount) {
  const nameKey = words.join('')
  let mismatch = Infinity

  for (const length of listWordEnds(words)) {
    if (Math.abs(length - key.length) > maxEditCount) continue
    const editCount = getEditDistance(nameKey.slice(0, length), key)
    if (editCount <= maxEditCount)
      mismatch = Math.min(mismatch, editCount + (length < nameKey.length ? 0.5 : 0))
  }
  return mismatch
}

/** The candidates that are the fewest letters away from a misheard name. */
export function matchMisheardNames(candidates, spellings) {
  const keys = [...new Set(spellings.map(removeSpaces))].map((key) => ({
    key,
    maxEditCount: Math.min(MAX_EDIT_COUNT, Math.floor(key.length / CHARACTERS_PER_EDIT))
  }))
  let bestMismatch = MAX_EDIT_COUNT + 1
  let matches = []

  for (const candidate of candidates) {
    const words = normalizeSearchText(candidate.name).split(' ')
    const mismatch = Math.min(
      ...keys.map(({ key, maxEditCount }) => measureMismatch(words, key, maxEditCount))
    )

    if (mismatch < bestMismatch) {
      bestMismatch = mismatch
      matches = []
    }
    if (mismatch === bestMismatch) matches.push(candidate)
  }
  return matches
}
