import { getDistanceKm } from '../../../src/catalog/distance.js'
import { normalizeSearchText } from '../../../src/catalog/searchText.js'

import { findMaxBy, groupBy } from './grouping.mjs'
import { findPhrases } from './phrases.mjs'

const MAX_CITY_WORD_COUNT = 5
const MIN_POPULATION = 20_000
const LARGE_CITY_POPULATION = 200_000
const MIN_HOMONYM_POPULATION_RATIO = 5
const MAX_STATE_RADIUS_KM = 600
const MIN_STATE_SAMPLE_COUNT = 5
const MIN_DOMESTIC_SHARE = 0.6
const HAN_PREFIX = /^\p{Script=Han}{2,4}/u

/**
 * Returns a function that finds the city that a listing's name identifies in its country, or null.
 * `listings` provides the evidence for which city names are ordinary words and where states lie.
 */
export function createCityNameMatcher(cities, listings) {
  const citiesByCountry = groupBy(
    cities.filter((city) => city.isCapital || city.population >= MIN_POPULATION),
    (city) => city.countryCode
  )
  const nameIndexes = new Map(
    [...citiesByCountry].map(([code, group]) => [code, indexByName(group)])
  )
  const countryCodesByWord = indexCountryCodesByWord(listings)
  const stateCenters = estimateStateCenters(listings)

  // "Paradise" is a city in the United States, but most stations with that word are elsewhere.
  function isOrdinaryWord(phrase, countryCode) {
    const countryCodes = countryCodesByWord.get(phrase) ?? []
    const domesticCount = countryCodes.filter((code) => code === countryCode).length
    return domesticCount < countryCodes.length * MIN_DOMESTIC_SHARE
  }

  function resolveMatch({ phrase, value: homonyms }, listing) {
    const stateCenter = stateCenters.get(getStateKey(listing.countryCode, listing.state))
    const [city, runnerUp] = homonyms.filter(
      (homonym) => !stateCenter || getDistanceKm(stateCenter, homonym) <= MAX_STATE_RADIUS_KM
    )
    if (!city || city.population < (runnerUp?.population ?? 0) * MIN_HOMONYM_POPULATION_RATIO)
      return []
    if (isLargeCity(city) && normalizeSearchText(city.name) === phrase) return city

    const isStateName =
      !isLargeCity(city) && stateCenters.has(getStateKey(listing.countryCode, phrase))
    return isStateName || isOrdinaryWord(phrase, listing.countryCode) ? [] : city
  }

  return function findCityByName(listing) {
    const citiesByName = nameIndexes.get(listing.countryCode)
    if (!citiesByName) return null

    const text = separateHanCityName(normalizeSearchText(listing.rawName), citiesByName)
    const matches = findPhrases(text, citiesByName, MAX_CITY_WORD_COUNT)
    // In "Radio Sol (Santos, São Paulo)" the city comes before its state.
    return matches.flatMap((match) => resolveMatch(match, listing))[0] ?? null
  }
}

function isLargeCity(city) {
  return city.isCapital || city.population >= LARGE_CITY_POPULATION
}

function indexByName(cities) {
  const entries = [...cities]
    .sort((left, right) => right.population - left.population)
    .flatMap((city) => listNames(city).map((name) => ({ name, city })))

  return new Map(
    [...groupBy(entries, ({ name }) => name)].map(([name, group]) => [
      name,
      group.map(({ city }) => city)
    ])
  )
}

function listNames(city) {
  const alternateNames = city.alternateNames
    .split(',')
    .filter(
      (name) => HAN_PREFIX.test(name) || (isLargeCity(city) && /^\p{Lu}\p{Ll}|^\p{Lo}/u.test(name))
    )
  const names = [city.name, ...alternateNames].map((name) =>
    normalizeSearchText(name).replace(/市$/, '')
  )

  // Shorter names collide with abbreviations.
  return [...new Set(names)].filter((name) => name.length >= 4 || HAN_PREFIX.test(name))
}

// Chinese and Japanese names start with the city, with no space after it.
function separateHanCityName(text, citiesByName) {
  const prefix = text.match(HAN_PREFIX)?.[0] ?? ''
  const prefixes = [4, 3, 2].map((length) => prefix.slice(0, length))
  const cityName = findMaxBy(
    prefixes.filter((name) => citiesByName.has(name)),
    (name) => name.length
  )
  return cityName ? `${cityName} ${text.slice(cityName.length)}` : text
}

function indexCountryCodesByWord(listings) {
  const occurrences = listings.flatMap(({ name, countryCode }) =>
    normalizeSearchText(name)
      .split(' ')
      .map((word) => ({ word, countryCode }))
  )
  return new Map(
    [...groupBy(occurrences, ({ word }) => word)].map(([word, group]) => [
      word,
      group.map(({ countryCode }) => countryCode)
    ])
  )
}

function getStateKey(countryCode, state) {
  return `${countryCode}|${normalizeSearchText(state)}`
}

function estimateStateCenters(listings) {
  const listingsByState = groupBy(
    listings.filter(({ state, position }) => state && position),
    ({ countryCode, state }) => getStateKey(countryCode, state)
  )
  const stateCenters = new Map()

  for (const [stateKey, group] of listingsByState) {
    // Distinct positions, so that one placeholder does not outvote the rest.
    const lats = [...new Set(group.map(({ position }) => position.lat))]
    const lons = [...new Set(group.map(({ position }) => position.lon))]
    if (lats.length >= MIN_STATE_SAMPLE_COUNT)
      stateCenters.set(stateKey, { lat: getMedian(lats), lon: getMedian(lons) })
  }
  return stateCenters
}

function getMedian(values) {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)]
}
