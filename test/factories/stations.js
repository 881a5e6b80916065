/** Returns a valid Station. Its stream URL is derived from its id. */
export function buildStation({ id = 'test-station', ...overrides } = {}) {
  return {
    id,
    name: 'Test Radio',
    city: null,
    countryCode: 'GB',
    region: 'Europe',
    capital: false,
    genres: [],
    streamUrl: `https://streams.example.com/${id}.mp3`,
    logoUrl: null,
    lat: null,
    lon: null,
    geoRestricted: false,
    popularity: 50,
    ...overrides
  }
}

/** Returns `count` stations, `station-1` onwards, in the catalog's order. */
export function buildStations(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildStation({ id: `station-${index + 1}`, name: `Station ${index + 1}`, ...overrides })
  )
}

export const jazzStation = buildStation({
  id: 'blue-hour-jazz',
  name: 'Blue Hour Jazz',
  city: 'Paris',
  countryCode: 'FR',
  capital: true,
  genres: ['jazz', 'soul'],
  logoUrl: 'https://logos.example.com/blue-hour-jazz.png',
  lat: 48.853,
  lon: 2.349,
  popularity: 90
})

export const newsStation = buildStation({
  id: 'meridian-news',
  name: 'Meridian News',
  city: 'London',
  capital: true,
  genres: ['news', 'talk'],
  lat: 51.509,
  lon: -0.126,
  popularity: 80
})

export const rockStation = buildStation({
  id: 'cascade-rock',
  name: 'Cascade Rock',
  city: 'Seattle',
  countryCode: 'US',
  region: 'North America',
  genres: ['rock'],
  lat: 47.606,
  lon: -122.332,
  popularity: 70
})

/** Has no city, coordinates or logo. */
export const ambientStation = buildStation({
  id: 'driftwave',
  name: 'Driftwave',
  countryCode: 'JP',
  region: 'Asia',
  genres: ['ambient'],
  popularity: 60
})

export const testStations = [jazzStation, newsStation, rockStation, ambientStation]
