import { countries } from 'countries-list'

import { normalizeSearchText } from '../../../src/catalog/searchText.js'

import { groupBy } from './grouping.mjs'
import { findPhrases } from './phrases.mjs'

const MAX_CITY_WORD_COUNT = 5
const MIN_POPULATION = 20_000
const LARGE_CITY_POPULATION = 200_000
// Shorter names collide with abbreviations.
const MIN_NAME_LENGTH = 4
const HAN_PREFIX = /^\p{Script=Han}{2,4}/u
// GeoNames writes machine transliterations in lowercase, and airport codes in uppercase.
const PROPER_NAME = /^\p{Lu}\p{Ll}|^\p{Lo}/u
const CITY_STATE_CODES = new Set(['GI', 'HK', 'LU', 'MC', 'MO', 'SG', 'SM', 'VA'])

export function isLargeCity(city) {
  return city.isCapital || city.population >= LARGE_CITY_POPULATION
}

/**
 * Returns a function that lists the city names of a country that occur in a text, in their order
 * there, as `{ phrase, homonyms }` with the capital or the largest city first.
 */
export function createCityNameIndex(cities) {
  const citiesByCountry = groupBy(
    cities.filter((city) => city.isCapital || city.population >= MIN_POPULATION),
    (city) => city.countryCode
  )
  const nameIndexes = new Map(
    [...citiesByCountry].map(([code, group]) => [code, indexByName(group)])
  )

  return function findCityNames(text, countryCode) {
    const citiesByName = nameIndexes.get(countryCode) ?? new Map()
    const words = separateHanCityName(normalizeSearchText(text), citiesByName)
    return findPhrases(words, citiesByName, MAX_CITY_WORD_COUNT).map(({ phrase, value }) => ({
      phrase,
      homonyms: value
    }))
  }
}

function indexByName(cities) {
  const entries = cities
    .toSorted(
      (left, right) => right.isCapital - left.isCapital || right.population - left.population
    )
    .flatMap((city) => listNames(city).map((name) => ({ name, city })))

  return groupBy(
    entries,
    ({ name }) => name,
    ({ city }) => city
  )
}

function listNames(city) {
  const alternateNames = city.alternateNames
    .split(',')
    .filter((name) => HAN_PREFIX.test(name) || (isLargeCity(city) && PROPER_NAME.test(name)))
  const names = [city.name, ...alternateNames].map((name) =>
    normalizeSearchText(name).replace(/市$/, '')
  )

  // In "Radio México" the word means the country, although it also names the capital.
  const country = CITY_STATE_CODES.has(city.countryCode) ? null : countries[city.countryCode]
  const countryNames = country ? [country.name, country.native].map(normalizeSearchText) : []

  return [...new Set(names)].filter(
    (name) =>
      !countryNames.includes(name) && (name.length >= MIN_NAME_LENGTH || HAN_PREFIX.test(name))
  )
}

// Chinese and Japanese names start with the city, with no space after it.
function separateHanCityName(text, citiesByName) {
  const prefix = text.match(HAN_PREFIX)?.[0] ?? ''
  const cityName = [4, 3, 2]
    .map((length) => prefix.slice(0, length))
    .find((name) => citiesByName.has(name))
  return cityName ? `${cityName} ${text.slice(cityName.length)}` : text
}
