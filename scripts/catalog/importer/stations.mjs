import { classifyGenres } from './genres.mjs'
import { findMaxBy, groupBy } from './grouping.mjs'

const VOTE_WEIGHT = 0.6
// Listeners submit well-known stations many times, which is harder to inflate than a click count.
const LISTING_WEIGHT = 1.2
const MAX_COUNTED_LISTINGS = 8
const COMPLETENESS_BONUS = 0.3
const SPAM_FACTOR = 0.6
const COORDINATE_DECIMALS = 3

/** Merges the listings of one station into `{ station, score }`. The station has no popularity yet. */
export function mergeListings(listings, locateListing) {
  const [primary] = listings
  const location = chooseLocation(
    listings.filter(({ countryCode }) => countryCode === primary.countryCode),
    locateListing
  )
  const tags = listings.flatMap((listing) => listing.tags)

  const station = {
    id: primary.id,
    name: primary.name,
    city: location?.city.name ?? null,
    countryCode: primary.countryCode,
    region: primary.region,
    capital: location?.city.isCapital ?? false,
    genres: classifyGenres(primary.name, tags),
    streamUrl: primary.streamUrl,
    logoUrl: listings.find(({ logoUrl }) => logoUrl)?.logoUrl ?? null,
    lat: location ? roundCoordinate(location.lat) : null,
    lon: location ? roundCoordinate(location.lon) : null,
    geoRestricted: primary.geoRestricted
  }

  return { station, score: scoreStation(station, listings) }
}

// When the listings disagree, the city that most of them give wins, and then the larger one.
function chooseLocation(listings, locateListing) {
  const locationsByCity = groupBy(listings.map(locateListing).filter(Boolean), ({ city }) => city)
  const groups = [...locationsByCity.values()].sort(
    ([left], [right]) => right.city.population - left.city.population
  )
  return findMaxBy(groups, (group) => group.length)?.[0]
}

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS))
}

function scoreStation(station, listings) {
  const sumField = (field) => listings.reduce((sum, listing) => sum + listing[field], 0)
  const clickedCount = listings.filter(({ clickCount }) => clickCount > 0).length
  const knownFieldCount = [station.city, station.logoUrl, station.genres[0]].filter(Boolean).length

  const score =
    Math.log1p(sumField('clickCount')) +
    VOTE_WEIGHT * Math.log1p(sumField('voteCount')) +
    LISTING_WEIGHT * Math.log(Math.min(Math.max(clickedCount, 1), MAX_COUNTED_LISTINGS)) +
    COMPLETENESS_BONUS * knownFieldCount

  return listings[0].isSpam ? score * SPAM_FACTOR : score
}
