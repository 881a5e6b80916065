import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

import { GENRE_IDS, getGenreKeywords } from '../../scripts/catalog/importer/genres.mjs'

const STATIONS_PER_CITY = 4
const MAX_OFFSET_MICRODEGREES = 15_000

// Each country contributes its capital and this many of its other largest cities.
// prettier-ignore
const CITY_COUNTS_BY_COUNTRY = {
  AE: 1, AR: 1, AT: 0, AU: 3, BB: 0, BR: 3, CA: 3, CH: 1, CL: 0, CN: 1, CO: 1, CR: 0, CU: 0, CZ: 0,
  DE: 4, DK: 0, EG: 1, ES: 2, FI: 0, FJ: 0, FR: 3, GB: 4, GH: 0, GR: 1, ID: 0, IE: 1, IN: 2, IS: 0,
  IT: 2, JM: 0, JO: 0, JP: 2, KE: 0, KR: 1, LB: 0, MA: 1, MX: 2, NG: 1, NL: 1, NO: 1, NZ: 1, PE: 0,
  PH: 0, PL: 2, PT: 1, SE: 1, SG: 0, SN: 0, TH: 0, TR: 1, TT: 0, UA: 1, US: 18, VN: 0, ZA: 2
}

// prettier-ignore
const BRANDS = [
  'Amber', 'Atlas', 'Beacon', 'Blue Hour', 'Cascade', 'Cobalt', 'Copper', 'Daybreak', 'Driftwood',
  'Ember', 'Firefly', 'Foghorn', 'Halcyon', 'Harbor Light', 'Juniper', 'Kestrel', 'Lantern',
  'Lodestar', 'Marigold', 'Meridian', 'Moonrise', 'Night Owl', 'Paper Kite', 'Parallax', 'Redwing',
  'Rooftop', 'Saffron', 'Signal Hill', 'Skylark', 'Solstice', 'Tidewater', 'Velvet', 'Wavelength'
]
const COMMON_GENRE_IDS = [
  'pop',
  'rock',
  'news',
  'jazz',
  'classical',
  'electronic',
  'oldies',
  'soul'
]

/** Returns fictional rows in Radio Browser's format. Their URLs are on example.com. */
export function generateSampleRows(cities, seed) {
  const generator = xoroshiro128plus(seed)
  const drawInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator)
  const drawItem = (items) => items[drawInteger(0, items.length - 1)]
  const drawOffset = () => drawInteger(-MAX_OFFSET_MICRODEGREES, MAX_OFFSET_MICRODEGREES) / 1e6

  return listSampleCities(cities)
    .flatMap((city) => Array(STATIONS_PER_CITY).fill(city))
    .map((city, rowIndex) => {
      const id = `sample-${rowIndex + 1}`
      // Every other row cycles through all genres, so that none is empty.
      const genreId =
        rowIndex % 2 === 0
          ? drawItem(COMMON_GENRE_IDS)
          : GENRE_IDS[Math.floor(rowIndex / 2) % GENRE_IDS.length]
      const [tag] = getGenreKeywords(genreId)
      const brand = drawItem(BRANDS)
      const frequency = (drawInteger(876, 1079) / 10).toFixed(1)

      return {
        stationuuid: id,
        name: drawItem([
          `${brand} ${capitalizeWords(tag)}`,
          `${brand} ${capitalizeWords(tag)} ${city.name}`,
          `${brand} ${frequency} FM`,
          `Radio ${brand} ${city.name}`
        ]),
        url: `https://streams.example.com/${id}.mp3`,
        favicon: drawInteger(0, 2) === 0 ? `https://logos.example.com/${id}.png` : '',
        tags: tag,
        countrycode: city.countryCode,
        codec: 'MP3',
        lastcheckok: 1,
        clickcount: drawInteger(1, 40) ** 2,
        votes: drawInteger(0, 200),
        geo_lat: city.lat + drawOffset(),
        geo_long: city.lon + drawOffset()
      }
    })
}

function listSampleCities(cities) {
  const largestFirst = cities
    .filter((city) => city.isCapital || city.population >= 100_000)
    .sort(
      (left, right) =>
        Number(right.isCapital) - Number(left.isCapital) || right.population - left.population
    )

  return Object.entries(CITY_COUNTS_BY_COUNTRY).flatMap(([countryCode, cityCount]) =>
    largestFirst.filter((city) => city.countryCode === countryCode).slice(0, cityCount + 1)
  )
}

function capitalizeWords(text) {
  return text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
}
