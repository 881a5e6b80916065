import { getDistanceKm } from '../../../src/catalog/distance.js'

import { createCityNameMatcher } from './cityNames.mjs'
import { groupBy } from './grouping.mjs'

const MIN_PLACEHOLDER_NAME_COUNT = 5
// Above this count, a point in a city stands for a whole state, as New York and Washington do.
const MAX_CITY_CENTER_NAME_COUNT = 40
const CITY_CENTER_RADIUS_KM = 6
const MIN_CITY_CENTER_POPULATION = 100_000
const MAX_AGREEMENT_DISTANCE_KM = 50

/**
 * Returns a function that gives a listing's `{ city, lat, lon }`, or null. The position is the
 * listing's own when that is credible, else the position of the city in its name.
 */
export function createLocator(gazetteer, listings) {
  const findCityByName = createCityNameMatcher(gazetteer.cities, listings)
  const listingsByPoint = groupBy(
    listings.filter(({ position }) => position),
    ({ position }) => getPointKey(position)
  )
  const nameCountsByPoint = new Map(
    [...listingsByPoint].map(([pointKey, group]) => [
      pointKey,
      new Set(group.map(({ name }) => name)).size
    ])
  )

  function locateByPosition({ position, countryCode }) {
    const nameCount = nameCountsByPoint.get(getPointKey(position))
    if (nameCount > MAX_CITY_CENTER_NAME_COUNT) return null

    const city = gazetteer.findCityAt(position, countryCode)
    if (!city) return null
    if (nameCount < MIN_PLACEHOLDER_NAME_COUNT && !isGeocoded(position))
      return { city, ...position }

    // A shared point is a geocoder's answer, which is credible only when it is a city's center.
    const isCityCenter =
      getDistanceKm(position, city) <= CITY_CENTER_RADIUS_KM &&
      (city.isCapital ||
        city.population >= MIN_CITY_CENTER_POPULATION ||
        nameCount < MIN_PLACEHOLDER_NAME_COUNT)
    return isCityCenter ? locateAtCenter(city) : null
  }

  return function locateListing(listing) {
    const ownLocation = listing.position && locateByPosition(listing)
    const namedCity = findCityByName(listing)
    if (!namedCity) return ownLocation
    if (!ownLocation) return locateAtCenter(namedCity)

    // "Radio Lyon" with a studio in a suburb is in Lyon.
    const isNearNamedCity = getDistanceKm(ownLocation, namedCity) <= MAX_AGREEMENT_DISTANCE_KM
    return isNearNamedCity ? { ...ownLocation, city: namedCity } : ownLocation
  }
}

function locateAtCenter(city) {
  return { city, lat: city.lat, lon: city.lon }
}

function getPointKey({ lat, lon }) {
  return `${lat.toFixed(4)},${lon.toFixed(4)}`
}

// A point picked on Radio Browser's map has many more decimals than one that was looked up.
function isGeocoded({ lat, lon }) {
  return lat === Number(lat.toFixed(4)) && lon === Number(lon.toFixed(4))
}
