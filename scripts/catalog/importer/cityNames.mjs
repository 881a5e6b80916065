import { getDistanceKm } from '../../../src/catalog/distance.js'
import { normalizeSearchText } from '../../../src/catalog/searchText.js'

import { createCityNameIndex, isLargeCity } from './cityNameIndex.mjs'
import { getQuantile, groupBy } from './grouping.mjs'

const MIN_HOMONYM_POPULATION_RATIO = 5
const MAX_STATE_RADIUS_KM = 600
const MIN_STATE_SAMPLE_COUNT = 3
const MAX_CONFIRMING_DISTANCE_KM = 100
const MIN_POSITION_SAMPLE_COUNT = 2
const MIN_CONFIRMING_SHARE = 0.5
const MIN_DOMESTIC_SHARE = 0.6

/**
 * Returns a function that finds the city that a listing's name identifies in its country, or null.
 * The other listings show which city names are ordinary words, and where each state lies.
 *
 * @param {import('./listings.mjs').Listing[]} locatedListings Those with a credible position.
 */
export function createCityNameMatcher(cities, listings, locatedListings) {
  const findCityNames = createCityNameIndex(cities)
  const stateCenters = estimateStateCenters(locatedListings)
  const positionsByPhrase = indexPositionsByPhrase(locatedListings, findCityNames)
  const countryCodesByWord = indexCountryCodesByWord(listings)

  function isOrdinaryWord({ phrase, homonyms }, countryCode) {
    // Onda is a Spanish town, but stations with "Onda" in their name lie all over Spain.
    const positions = positionsByPhrase.get(`${countryCode}|${phrase}`) ?? []
    if (positions.length >= MIN_POSITION_SAMPLE_COUNT) {
      const isConfirming = (position) =>
        homonyms.some((city) => getDistanceKm(position, city) <= MAX_CONFIRMING_DISTANCE_KM)
      return getShare(positions, isConfirming) < MIN_CONFIRMING_SHARE
    }

    const [mainCity] = homonyms
    if (isLargeCity(mainCity) && normalizeSearchText(mainCity.name) === phrase) return false

    // Liberty is an American town, but most stations with that word are in other countries.
    const countryCodes = countryCodesByWord.get(phrase) ?? [countryCode]
    return getShare(countryCodes, (code) => code === countryCode) < MIN_DOMESTIC_SHARE
  }

  function resolveCity(match, { countryCode, state }) {
    const stateCenter = stateCenters.get(getStateKey(countryCode, state))
    const [city, homonym] = match.homonyms.filter(
      (candidate) => !stateCenter || getDistanceKm(stateCenter, candidate) <= MAX_STATE_RADIUS_KM
    )
    if (!city) return null

    const isAmbiguous =
      homonym &&
      !city.isCapital &&
      city.population < homonym.population * MIN_HOMONYM_POPULATION_RATIO
    const isStateName =
      !isLargeCity(city) && stateCenters.has(getStateKey(countryCode, match.phrase))
    return isAmbiguous || isStateName || isOrdinaryWord(match, countryCode) ? null : city
  }

  return function findCityByName(listing) {
    const matches = findCityNames(listing.rawName, listing.countryCode)
    // In "Radio Sol (Santos, São Paulo)" the city comes before its state.
    return matches.map((match) => resolveCity(match, listing)).find(Boolean) ?? null
  }
}

function getShare(items, predicate) {
  return items.filter(predicate).length / items.length
}

function indexPositionsByPhrase(locatedListings, findCityNames) {
  const occurrences = locatedListings.flatMap(({ rawName, countryCode, position }) =>
    findCityNames(rawName, countryCode).map(({ phrase }) => ({
      key: `${countryCode}|${phrase}`,
      position
    }))
  )
  return groupBy(
    occurrences,
    ({ key }) => key,
    ({ position }) => position
  )
}

function indexCountryCodesByWord(listings) {
  const occurrences = listings.flatMap(({ name, countryCode }) =>
    normalizeSearchText(name)
      .split(' ')
      .map((word) => ({ word, countryCode }))
  )
  return groupBy(
    occurrences,
    ({ word }) => word,
    ({ countryCode }) => countryCode
  )
}

function getStateKey(countryCode, state) {
  return `${countryCode}|${normalizeSearchText(state)}`
}

function estimateStateCenters(locatedListings) {
  const positionsByState = groupBy(
    locatedListings.filter(({ state }) => state),
    ({ countryCode, state }) => getStateKey(countryCode, state),
    ({ position }) => position
  )

  return new Map(
    [...positionsByState]
      .filter(([, positions]) => positions.length >= MIN_STATE_SAMPLE_COUNT)
      .map(([stateKey, positions]) => [
        stateKey,
        {
          lat: getQuantile(
            positions.map(({ lat }) => lat),
            0.5
          ),
          lon: getQuantile(
            positions.map(({ lon }) => lon),
            0.5
          )
        }
      ])
  )
}
