import { getDistanceKm } from '../../../src/catalog/distance.js'

import { createCityNameMatcher } from './cityNames.mjs'
import { countDistinctValues, findMaxBy, groupBy } from './grouping.mjs'

const MIN_SHARED_POINT_NAME_COUNT = 5
// A point with more names stands for a whole country or state, even when it lies in a city.
const MAX_CITY_POINT_NAME_COUNT = 40
const CITY_CENTER_RADIUS_KM = 6
const MAX_TOWN_POPULATION = 100_000
const MAX_SUBURB_DISTANCE_KM = 50
const MIN_NATIONAL_CLICK_COUNT = 25

/**
 * Returns a function that gives the `{ city, lat, lon }` of a station's listings, or null. The
 * position is a listing's own when that is credible, else that of the city in its name.
 */
export function createLocator(gazetteer, allListings) {
  const positionedListings = allListings.filter(({ position }) => position)
  const nameCountsByPoint = countDistinctValues(positionedListings, getPointKey, ({ name }) => name)
  const getNameCount = (listing) => nameCountsByPoint.get(getPointKey(listing))
  const findCityByName = createCityNameMatcher(
    gazetteer.cities,
    allListings,
    positionedListings.filter(
      (listing) =>
        !isGeocoded(listing.position) || getNameCount(listing) < MIN_SHARED_POINT_NAME_COUNT
    )
  )

  function locateByPosition(listing) {
    const { position, countryCode } = listing
    if (!position || getNameCount(listing) > MAX_CITY_POINT_NAME_COUNT) return null

    const city = gazetteer.findCityAt(position, countryCode)
    if (!city) return null

    // A geocoder's answer far from a city's center is the center of a country or a state.
    if (isGeocoded(position) && getDistanceKm(position, city) > CITY_CENTER_RADIUS_KM) return null
    if (getNameCount(listing) < MIN_SHARED_POINT_NAME_COUNT) return { city, ...position }
    return isTown(city) ? null : locateAtCenter(city)
  }

  function locateListing(listing) {
    const ownLocation = locateByPosition(listing)
    const namedCity = findCityByName(listing)
    if (!namedCity) return ownLocation
    if (!ownLocation) return { ...locateAtCenter(namedCity), isNamed: true }

    // "Radio Lyon" with a studio in a suburb is in Lyon.
    const isSuburb = getDistanceKm(ownLocation, namedCity) <= MAX_SUBURB_DISTANCE_KM
    return isSuburb ? { ...ownLocation, city: namedCity, isNamed: true } : ownLocation
  }

  return function locateStation(listings) {
    const [primary] = listings
    const locations = listings
      .filter(({ countryCode }) => countryCode === primary.countryCode)
      .map(locateListing)
      .filter(Boolean)
    const isNational = listings.some(({ clickCount }) => clickCount >= MIN_NATIONAL_CLICK_COUNT)

    const cityGroups = [...groupBy(locations, ({ city }) => city).values()]
      .filter((group) => !isNational || isConfirmed(group))
      .sort(([left], [right]) => right.city.population - left.city.population)
    return findMaxBy(cityGroups, (group) => group.length)?.[0] ?? null
  }
}

// Contributors mark a national station with a click anywhere in its country, which lands in a
// random town. Such a town needs the station's name or a second position to confirm it.
function isConfirmed(locations) {
  return (
    !isTown(locations[0].city) ||
    locations.some(({ isNamed }) => isNamed) ||
    new Set(locations.map(({ lat }) => lat)).size > 1
  )
}

function isTown(city) {
  return !city.isCapital && city.population < MAX_TOWN_POPULATION
}

function locateAtCenter(city) {
  return { city, lat: city.lat, lon: city.lon }
}

function getPointKey({ position }) {
  return `${position.lat.toFixed(4)},${position.lon.toFixed(4)}`
}

// A point picked on Radio Browser's map has many more decimals than one that was looked up.
function isGeocoded({ lat, lon }) {
  return lat === Number(lat.toFixed(6)) && lon === Number(lon.toFixed(6))
}
