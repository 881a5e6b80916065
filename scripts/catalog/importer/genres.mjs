import { createRequire } from 'node:module'

import { normalizeSearchText } from '../../../src/catalog/searchText.js'

import { findPhrases } from './phrases.mjs'

const MAX_GENRE_COUNT = 3
const MAX_KEYWORD_WORD_COUNT = 4
const NAME_WEIGHT = 3
const MIN_GENRE_SHARE = 0.18
const MIN_ECLECTIC_GENRE_COUNT = 8

// A pop station with an hourly bulletin is not what somebody who browses News expects.
const MAINSTREAM_GENRE_IDS = ['pop', 'hits', 'rock', 'dance']
const SPECIALIST_GENRE_IDS = ['news', 'talk', 'classical', 'jazz', 'country']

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
  'tropical', 'urban', 'urbano'
])

export function getGenreKeywords(genreId) {
  return KEYWORDS_BY_GENRE[genreId]
}

/** Returns up to three genre ids for a station's name and tags, the best supported first. */
export function classifyGenres(name, tags) {
  const weights = weighGenres(name, tags)
  const totalWeight = [...weights.values()].reduce((sum, weight) => sum + weight, 0)
  const getShare = (genreId) => weights.get(genreId) / totalWeight

  const [primaryId, ...otherIds] = GENRE_IDS.filter((genreId) => weights.has(genreId)).sort(
    (left, right) => weights.get(right) - weights.get(left)
  )
  if (!primaryId) return []
  if (weights.size >= MIN_ECLECTIC_GENRE_COUNT && getShare(primaryId) < MIN_GENRE_SHARE)
    return ['eclectic']

  const secondaryIds = otherIds.filter(
    (genreId) => getShare(genreId) >= MIN_GENRE_SHARE && !isIncidentalGenre(genreId, primaryId)
  )
  return [primaryId, ...secondaryIds].slice(0, MAX_GENRE_COUNT)
}

function weighGenres(name, tags) {
  const weights = new Map()
  const addWeight = (genreId, weight) => weights.set(genreId, (weights.get(genreId) ?? 0) + weight)

  const nameMatches = findKeywords(name).filter(({ phrase }) => !TAG_ONLY_KEYWORDS.has(phrase))
  for (const genreId of new Set(nameMatches.map(({ value }) => value)))
    addWeight(genreId, NAME_WEIGHT)
  for (const tag of tags) {
    const matches = findKeywords(tag)
    for (const { value } of matches) addWeight(value, 1 / matches.length)
  }
  return weights
}

function isIncidentalGenre(genreId, primaryId) {
  // Contributors also write "classical" for "conventional".
  if (genreId === 'classical' && primaryId === 'news') return true
  return MAINSTREAM_GENRE_IDS.includes(primaryId) && SPECIALIST_GENRE_IDS.includes(genreId)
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
