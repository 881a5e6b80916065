const MAX_COLLECTION_SIZE = 60
const DEFAULT_MAX_PER_COUNTRY = 10

// prettier-ignore
const ISLAND_COUNTRY_CODES = [
  'AG', 'AW', 'BB', 'BM', 'BS', 'CK', 'CV', 'CW', 'DM', 'FJ', 'GD', 'GP', 'GU', 'JM', 'KY', 'LC',
  'MQ', 'MU', 'MV', 'NC', 'PF', 'RE', 'SC', 'TO', 'TT', 'VC', 'VU', 'WS'
]

/**
 * A collection is a rule over the catalog, so it stays valid when the catalog is rebuilt.
 *
 * @typedef {object} CollectionRule
 * @property {string} icon A Material Design Icons name.
 * @property {string[]} [genres] The station's first genre must be one of these.
 * @property {string[]} [regions]
 * @property {string[]} [countryCodes]
 * @property {boolean} [isCapitalOnly]
 * @property {number} [maxPerCountry] Keeps large countries from filling the list.
 */

/** @type {Record<string, CollectionRule>} */
export const COLLECTIONS = {
  aroundTheWorld: { icon: 'earth', maxPerCountry: 1 },
  afterHours: { icon: 'saxophone', genres: ['jazz', 'blues'] },
  concertHall: { icon: 'violin', genres: ['classical'], maxPerCountry: 5 },
  worldDesk: { icon: 'newspaper-variant-outline', genres: ['news'], maxPerCountry: 3 },
  leftOfTheDial: {
    icon: 'radio-tower',
    genres: ['college', 'eclectic', 'indie'],
    maxPerCountry: 20
  },
  deepFocus: { icon: 'headphones', genres: ['ambient', 'lofi', 'chillout'], maxPerCountry: 15 },
  goldenYears: { icon: 'record-player', genres: ['oldies', '60s', '70s'] },
  mixtape: { icon: 'cassette', genres: ['80s', '90s'] },
  clubNight: { icon: 'speaker', genres: ['house', 'techno', 'trance', 'drum-and-bass'] },
  soulKitchen: { icon: 'album', genres: ['soul', 'funk', 'disco', 'rnb'] },
  fullVolume: { icon: 'guitar-electric', genres: ['rock', 'classic-rock', 'metal', 'punk'] },
  openRoad: { icon: 'road-variant', genres: ['country'], maxPerCountry: 40 },
  ritmoLatino: {
    icon: 'dance-ballroom',
    genres: ['latin', 'salsa', 'reggaeton', 'brazilian'],
    regions: ['Caribbean', 'Central America', 'North America', 'South America']
  },
  islandTime: { icon: 'palm-tree', countryCodes: ISLAND_COUNTRY_CODES, maxPerCountry: 3 },
  acrossAfrica: { icon: 'weather-sunset', regions: ['Africa'], maxPerCountry: 3 },
  northernLights: { icon: 'pine-tree', countryCodes: ['DK', 'FI', 'FO', 'GL', 'IS', 'NO', 'SE'] },
  asianCapitals: {
    icon: 'city-variant-outline',
    regions: ['Asia'],
    isCapitalOnly: true,
    maxPerCountry: 4
  },
  storyTime: { icon: 'drama-masks', genres: ['drama', 'comedy'], maxPerCountry: 25 }
}

/** Returns the first stations that match `rule`, in the order of `stations`. */
export function filterCollectionStations(stations, rule) {
  const { maxPerCountry = DEFAULT_MAX_PER_COUNTRY } = rule
  const countsByCountry = new Map()
  const selectedStations = []

  for (const station of stations) {
    if (!matchesRule(station, rule)) continue

    const countryCount = countsByCountry.get(station.countryCode) ?? 0
    if (countryCount === maxPerCountry) continue

    countsByCountry.set(station.countryCode, countryCount + 1)
    selectedStations.push(station)
    if (selectedStations.length === MAX_COLLECTION_SIZE) break
  }

  return selectedStations
}

function matchesRule(station, { genres, regions, countryCodes, isCapitalOnly }) {
  return (
    (!genres || genres.includes(station.genres[0])) &&
    (!regions || regions.includes(station.region)) &&
    (!countryCodes || countryCodes.includes(station.countryCode)) &&
    (!isCapitalOnly || station.capital)
  )
}
