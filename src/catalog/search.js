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
    let matches = query.startsWith(previous.query) ? previous.matches : entries
    const words = query.split(' ')
    for (const word of new Set(words)) {
      matches = matches.filter((entry) => entry.compactText.includes(word))
    }

    previous = { query, matches }
    return rankMatches(matches, words)
  }
}

// Exact names, then name prefixes, then word prefixes, then the rest. Each rank keeps the order of
// `matches`, so no sort is needed. The loops are indexed because iterators are slow without a JIT.
function rankMatches(matches, words) {
  const namePrefix = words.join('')
  const wordPrefixes = words.map((word) => ` ${word}`)

  // "Radio 47" is no better a match for "radio 4" than "BBC Radio 4" is.
  const endsWithDigit = DIGITS.has(namePrefix.at(-1))

  const exactMatches = []
  const namePrefixMatches = []
  const wordPrefixMatches = []
  const substringMatches = []

  for (let index = 0; index < matches.length; index += 1) {
    const { station, compactText, wordText } = matches[index]

    if (
      compactText.startsWith(namePrefix) &&
      !(endsWithDigit && DIGITS.has(compactText[namePrefix.length]))
    ) {
      if (compactText[namePrefix.length] === '|') exactMatches.push(station)
      else namePrefixMatches.push(station)
    } else if (includesAll(wordText, wordPrefixes)) {
      wordPrefixMatches.push(station)
    } else {
      substringMatches.push(station)
    }
  }

  return exactMatches.concat(namePrefixMatches, wordPrefixMatches, substringMatches)
}

function includesAll(text, substrings) {
  for (let index = 0; index < substrings.length; index += 1) {
    if (!text.includes(substrings[index])) return false
  }
  return true
}
