import { createRequire } from 'node:module'

import { normalizeSearchText } from '../../../src/catalog/searchText.js'

import { findPhrases } from './phrases.mjs'

const MAX_GENRE_COUNT = 3
const MAX_KEYWORD_WORD_COUNT = 4
const NAME_WEIGHT = 3
const MIN_RELATIVE_WEIGHT = 0.5
const ECLECTIC_GENRE_COUNT = 8
const ECLECTIC_MAX_SHARE = 0.2

// Broad genres come first and win ties, so one niche tag does not make a pop station a jazz station.
const KEYWORDS_BY_GENRE = createRequire(import.meta.url)('./genreKeywords.json')
export const GENRE_IDS = Object.keys(KEYWORDS_BY_GENRE)

const GENRES_BY_KEYWORD = new Map(
  Object.entries(KEYWORDS_BY_GENRE).flatMap(([genreId, keywords]) =>
    keywords.map((keyword) => [keyword, genreId])
  )
)
const HAN_KEYWORD = new RegExp(
  [...GENRES_BY_KEYWORD.keys()].filter((keyword) => /\p{Script=Han}/u.test(keyword)).join('|'),
  'g'
)

// These describe a genre as a tag, but are ordinary words in a station's name.
// prettier-ignore
const TAG_ONLY_KEYWORDS = new Set([
  'alternativa', 'alternativo', 'americana', 'axe', 'banda', 'business', 'club', 'cultura', 'drone',
  'goa', 'groove', 'industrial', 'jungle', 'latina', 'mexicana', 'nature', 'noel', 'party', 'swing',
  'tropical', 'urban', 'urbano', 'variety'
])

export function getGenreKeywords(genreId) {
  return KEYWORDS_BY_GENRE[genreId]
}

/** Returns up to three genre ids for a station's name and tags, the best supported first. */
export function classifyGenres(name, tags) {
  const weights = new Map()
  const addWeight = (genreId, weight) => weights.set(genreId, (weights.get(genreId) ?? 0) + weight)

  const nameMatches = findKeywords(name).filter(({ phrase }) => !TAG_ONLY_KEYWORDS.has(phrase))
  for (const genreId of new Set(nameMatches.map(({ value }) => value)))
    addWeight(genreId, NAME_WEIGHT)
  for (const tag of tags) {
    const matches = findKeywords(tag)
    for (const { value } of matches) addWeight(value, 1 / matches.length)
  }

  const maxWeight = Math.max(...weights.values())
  const genreIds = GENRE_IDS.filter(
    (genreId) => weights.get(genreId) >= maxWeight * MIN_RELATIVE_WEIGHT
  ).sort((left, right) => weights.get(right) - weights.get(left))

  const totalWeight = [...weights.values()].reduce((sum, weight) => sum + weight, 0)
  const isEclectic =
    nameMatches.length === 0 &&
    weights.size >= ECLECTIC_GENRE_COUNT &&
    maxWeight / totalWeight < ECLECTIC_MAX_SHARE

  return [...new Set(isEclectic ? ['eclectic', ...genreIds] : genreIds)].slice(0, MAX_GENRE_COUNT)
}

function findKeywords(text) {
  const normalizedText = normalizeSearchText(text)
    // 1980s, 80er, 80's and 80-х all become 80s.
    .replace(/\b(?:19)?([3-9]0)(?:s|er| [xх]|lar|ler)(?= |$|\d)/g, ' $1s ')
    // Chinese has no spaces between words.
    .replace(HAN_KEYWORD, ' $& ')
    .replace(/ +/g, ' ')

  return findPhrases(normalizedText, GENRES_BY_KEYWORD, MAX_KEYWORD_WORD_COUNT)
}
