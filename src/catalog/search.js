import { normalizeSearchText } from './searchText'

const DIGITS = new Set('0123456789')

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
 * Returns a function that finds the stations whose name or city contains every word of a query.
 *
 * @param {SearchEntry[]} entries In descending order of popularity.
 */
export function createStationSearch(entries) {
  let previous = { query: '', matches: entries }

  return function searchStations(text) {
    const query = normalizeSearchText(text)
    if (query === '') return []

    // Typing extends the query, and an extended query matches a subset of the previous matches.
    const candidates = query.startsWith(previous.query) ? previous.matches : entries
    const { matches, rankedStations } = scanEntries(candidates, query.split(' '))

    previous = { query, matches }
    return rankedStations
  }
}

// Ranks exact names, then name prefixes, then word prefixes, then the rest. Each rank keeps the
// order of `entries`, so no sort is needed. Without a JIT, iterators and calls are most of the
// cost, so this is one indexed loop in which a query of one word takes two string searches.
function scanEntries(entries, words) {
  const namePrefix = words.join('')
  const [firstWord, ...otherWords] = words
  const [firstWordPrefix, ...otherWordPrefixes] = words.map((word) => ` ${word}`)
  const isSingleWord = otherWords.length === 0

  // "Radio 47" is no better a match for "radio 4" than "BBC Radio 4" is.
  const endsWithDigit = DIGITS.has(namePrefix.at(-1))

  const matches = []
  const exactMatches = []
  const namePrefixMatches = []
  const wordPrefixMatches = []
  const substringMatches = []

  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index]
    const { compactText } = entry
    const offset = compactText.indexOf(firstWord)
    if (offset < 0 || !(isSingleWord || includesAll(compactText, otherWords))) continue
    matches.push(entry)

    if (
      offset === 0 &&
      (isSingleWord || compactText.startsWith(namePrefix)) &&
      !(endsWithDigit && DIGITS.has(compactText[namePrefix.length]))
    ) {
      if (compactText[namePrefix.length] === '|') exactMatches.push(entry.station)
      else namePrefixMatches.push(entry.station)
    } else if (
      entry.wordText.includes(firstWordPrefix) &&
      (isSingleWord || includesAll(entry.wordText, otherWordPrefixes))
    ) {
      wordPrefixMatches.push(entry.station)
    } else {
      substringMatches.push(entry.station)
    }
  }

  const rankedStations = exactMatches.concat(namePrefixMatches, wordPrefixMatches, substringMatches)
  return { matches, rankedStations }
}

function includesAll(text, substrings) {
  for (let index = 0; index < substrings.length; index += 1) {
    if (!text.includes(substrings[index])) return false
  }
  return true
}
