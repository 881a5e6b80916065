import { classifyGenres } from './genres.mjs'

const COORDINATE_DECIMALS = 3

/** Merges the listings of one station into a Station record that has no popularity yet. */
export function mergeListings(listings, location) {
  const [primary] = listings

  return {
    id: primary.id,
    name: primary.name,
    city: location?.city.name ?? null,
    countryCode: primary.countryCode,
    region: primary.region,
    capital: location?.city.isCapital ?? false,
    genres: classifyGenres(
      primary.name,
      listings.flatMap(({ tags }) => tags)
    ),
    streamUrl: primary.streamUrl,
    logoUrl: listings.find(({ logoUrl }) => logoUrl)?.logoUrl ?? null,
    lat: location ? roundCoordinate(location.lat) : null,
    lon: location ? roundCoordinate(location.lon) : null,
    geoRestricted: primary.geoRestricted
  }
}

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS))
}
