import {
  buildRadioBrowserRow as buildRow,
  buildRadioBrowserRows as buildRows
} from '../../../test/factories/radioBrowserRows.js'

import { createGazetteer } from './gazetteer.mjs'
import { importStations } from './importStations.mjs'

const NO_LOCATION = { city: null, lat: null, lon: null, capital: false }

const gazetteer = createGazetteer(
  [
    ['Paris', 'FR', 48.853, 2.349, 2_100_000, { isCapital: true }],
    ['Boulogne-Billancourt', 'FR', 48.835, 2.241, 110_000],
    ['Lyon', 'FR', 45.748, 4.847, 470_000],
    ['Amilly', 'FR', 47.973, 2.772, 12_000],
    ['Munich', 'DE', 48.137, 11.575, 1_260_000, { alternateNames: 'MUC,München' }],
    ['Beijing', 'CN', 39.907, 116.397, 11_700_000, { alternateNames: '北京市', isCapital: true }],
    [
      'Mexico City',
      'MX',
      19.428,
      -99.128,
      12_300_000,
      { alternateNames: 'México', isCapital: true }
    ],
    ['Onda', 'ES', 39.965, -0.26, 25_000],
    ['Liberty', 'US', 39.246, -94.419, 30_000],
    ['Springfield', 'US', 37.215, -93.298, 166_000],
    ['Springfield', 'US', 42.101, -72.59, 154_000]
  ].map(([name, countryCode, lat, lon, population, overrides]) => ({
    name,
    countryCode,
    lat,
    lon,
    population,
    alternateNames: '',
    isCapital: false,
    ...overrides
  }))
)

/** Imports a row with `overrides` among `otherRows`, and returns its station. */
function importStation(overrides, otherRows = []) {
  const { stations } = importStations(
    [buildRow({ stationuuid: 'subject', ...overrides }), ...otherRows],
    { gazetteer }
  )
  return stations.find(({ id }) => id === 'subject')
}

describe('by coordinates', () => {
  const amilly = { geo_lat: 47.9741234, geo_long: 2.7731234 }

  it("keeps a station's own position", () => {
    expect(importStation(amilly)).toMatchObject({ city: 'Amilly', lat: 47.974, lon: 2.773 })
  })

  it('names the large city beside a suburb', () => {
    expect(importStation({ geo_lat: 48.8412345, geo_long: 2.2612345 })).toMatchObject({
      city: 'Paris',
      capital: true
    })
  })

  it.each([
    ['out of range', { geo_lat: 100.5, geo_long: 13.76 }],
    ['at the origin', { geo_lat: 0, geo_long: 0 }],
    ['in another country', { geo_lat: 48.1371234, geo_long: 11.5751234 }],
    ["geocoded away from a city's center", { geo_lat: 45.9, geo_long: 4.9 }]
  ])('discards a position %s', (_, position) => {
    expect(importStation(position)).toMatchObject(NO_LOCATION)
  })

  it('discards a placeholder that several stations share', () => {
    expect(
      importStation(
        amilly,
        buildRows(4, () => amilly)
      )
    ).toMatchObject(NO_LOCATION)
  })

  it("discards a state's placeholder even in a large city", () => {
    const position = { geo_lat: 45.748, geo_long: 4.847 }

    expect(
      importStation(
        position,
        buildRows(40, () => position)
      )
    ).toMatchObject(NO_LOCATION)
  })

  it('discards an unconfirmed town for a widely heard station', () => {
    expect(importStation({ ...amilly, clickcount: 500 })).toMatchObject(NO_LOCATION)
  })
})

describe('by name', () => {
  it("uses the city's position", () => {
    expect(importStation({ name: 'Jazz Lyon' })).toMatchObject({
      city: 'Lyon',
      lat: 45.748,
      lon: 4.847
    })
  })

  it.each([
    ['Radio München', 'DE', 'Munich'],
    ['北京交通广播', 'CN', 'Beijing']
  ])('recognizes the local name in %j', (name, countrycode, expected) => {
    expect(importStation({ name, countrycode }).city).toBe(expected)
  })

  it.each([
    ['a city of another country', { name: 'Café de Paris', countrycode: 'DE' }],
    ["the country's name", { name: 'Radio México', countrycode: 'MX' }],
    ['a name that two cities share', { name: 'Springfield FM', countrycode: 'US' }]
  ])('ignores %s', (_, overrides) => {
    expect(importStation(overrides)).toMatchObject(NO_LOCATION)
  })

  it('chooses between cities of one name by state', () => {
    const state = { countrycode: 'US', state: 'Massachusetts' }
    const neighborRows = buildRows(3, () => ({
      ...state,
      geo_lat: 42.3612345,
      geo_long: -71.0612345
    }))

    expect(importStation({ ...state, name: 'Springfield FM' }, neighborRows).lon).toBe(-72.59)
  })

  it('ignores a word that stations use all over the country', () => {
    const distantRows = buildRows(2, (index) => ({
      name: `Onda ${index}`,
      countrycode: 'ES',
      geo_lat: 43.2612345,
      geo_long: -2.9312345
    }))

    expect(importStation({ name: 'Onda Azul', countrycode: 'ES' }, distantRows)).toMatchObject(
      NO_LOCATION
    )
  })

  it('ignores a word that stations use in other countries', () => {
    const foreignRows = buildRows(2, (index) => ({ name: `Liberty ${index}` }))

    expect(importStation({ name: 'Liberty FM', countrycode: 'US' }, foreignRows)).toMatchObject(
      NO_LOCATION
    )
  })

  it('prefers coordinates to a distant city in the name', () => {
    expect(
      importStation({ name: 'Café de Paris', geo_lat: 45.7512345, geo_long: 4.8412345 }).city
    ).toBe('Lyon')
  })
})
