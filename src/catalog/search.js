import { normalizeSearchText } from './searchText'

/**
 * @typedef {object} SearchEntry
 * @property {import('./stationSchema').Station} station
 * @property {string} compactText Name and city without spaces, as `bbcradio4|london`, so that
 *   `radio4` and `soma fm` match however the broadcaster spaces the name.
 * @property {string} wordText Name and city with a space before each word.
 */

/** @returns {SearchEntry} */
export function createSearchEntry(station) {
  const name = normalizeSearchText(station.name)
  const city = station.city ? normalizeSearchText(station.city) : ''

  return {
    station,
    compactText: `${name}|${city}`.replaceAll(' ', ''),
    wordText: ['', name, city].join(' ')
  }
}

/**
 * Returns the stations whose name or city contains every word of `query`: exact names, then names
 * that start with the query, then word-prefix matches, then the rest. Each rank keeps the order of
 * `entries`, so no sort is needed.
 *
 * @param {SearchEntry[]} entries
 * @param {string} query
 */
export function searchEntries(entries, query) {
  const normalizedQuery = normalizeSearchText(query)
  if (normalizedQuery === '') return []

  const words = normalizedQuery.split(' ')
  const namePrefix = words.join('')
  const exactName = `${namePrefix}|`
  const wordPrefixes = words.map((word) => ` ${word}`)

  const exactMatches = []
  const namePrefixMatches = []
  const wordPrefixMatches = []
  const substringMatches = []

  for (const { station, compactText, wordText } of filterEntries(entries, words)) {
    if (compactText.startsWith(namePrefix)) {
      if (compactText.startsWith(exactName)) exactMatches.push(station)
      else namePrefixMatches.push(station)
    } else if (includesAll(wordText, wordPrefixes)) {
      wordPrefixMatches.push(station)
    } else {
      substringMatches.push(station)
    }
  }

  return exactMatches.concat(namePrefixMatches, wordPrefixMatches, substringMatches)
}

function filterEntries(entries, words) {
  let matches = entries
  for (const word of new Set(words)) {
    matches = matches.filter((entry) => entry.compactText.includes(word))
  }
  return matches
}

function includesAll(text, substrings) {
  for (const substring of substrings) {
    if (!text.includes(substring)) return false
  }
  return true
}
