import fc from 'fast-check'

import { stationSchema } from '../../../src/catalog/stationSchema.js'
import {
  buildRadioBrowserRow as buildRow,
  buildRadioBrowserRows as buildRows
} from '../../../test/factories/radioBrowserRows.js'

import { createGazetteer } from './gazetteer.mjs'
import { importStations } from './importStations.mjs'

const paris = {
  name: 'Paris',
  alternateNames: '',
  countryCode: 'FR',
  lat: 48.853,
  lon: 2.349,
  population: 2_100_000,
  isCapital: true
}
const gazetteer = createGazetteer([paris])

function importIds(rows, options) {
  return importStations(rows, { gazetteer, ...options }).stations.map(({ id }) => id)
}

it('converts a row to a Station', () => {
  const row = buildRow({
    name: 'Lantern (MP3)',
    tags: 'jazz',
    favicon: 'https://example.com/logo.png',
    geo_lat: 48.8612345,
    geo_long: 2.3312345
  })

  expect(importStations([row], { gazetteer }).stations).toEqual([
    {
      id: row.stationuuid,
      name: 'Lantern',
      city: 'Paris',
      countryCode: 'FR',
      region: 'Europe',
      capital: true,
      genres: ['jazz'],
      streamUrl: row.url,
      logoUrl: 'https://example.com/logo.png',
      lat: 48.861,
      lon: 2.331,
      geoRestricted: false,
      popularity: 100
    }
  ])
})

it.each([
  ['broken stream', { lastcheckok: 0 }],
  ['video', { codec: 'AAC,H.264' }],
  ['video', { codec: 'UNKNOWN', name: 'Lantern TV' }],
  ['unsupported codec', { codec: 'OGG' }],
  ['no country', { countrycode: 'ZZ' }],
  ['unreadable name', { name: '  ' }],
  ['private or token URL', { url: 'http://192.168.1.20/live' }],
  ['invalid votes', { votes: 'many' }]
])('counts a row as %j for %j', (skipReason, overrides) => {
  expect(importStations([buildRow(overrides)], { gazetteer })).toEqual({
    stations: [],
    skipCounts: { [skipReason]: 1 }
  })
})

it('marks a station whose name says that it is geo-restricted', () => {
  const { stations } = importStations([buildRow({ name: 'Lantern (geo-blocked)' })], { gazetteer })

  expect(stations).toMatchObject([{ name: 'Lantern', geoRestricted: true }])
})

it('drops a logo that many unrelated stations share', () => {
  const rows = buildRows(6, () => ({ favicon: 'https://hosting.example.com/logo.png' }))

  expect(importStations(rows, { gazetteer }).stations.filter(({ logoUrl }) => logoUrl)).toEqual([])
})

describe('duplicates', () => {
  const homepage = 'https://lantern.example.com/'

  it.each([
    ['stream URL', { url: 'http://example.com:8000/;' }, { url: 'https://example.com:8000' }],
    [
      'resolved URL',
      { url_resolved: 'https://example.com/live' },
      { url: 'https://example.com/live' }
    ],
    ['cleaned name', { name: 'Lantern FM (128k)' }, { name: 'LanternFM' }],
    ['site and core name', { name: 'Radio Lantern', homepage }, { name: 'Lantern FM', homepage }],
    [
      'site and call sign',
      { name: 'KLTN', homepage },
      { name: 'KLTN 90.3 FM Tacoma, WA', homepage }
    ]
  ])('keeps the row with more votes of two with the same %s', (_, first, second) => {
    const rows = [
      buildRow({ ...first, clickcount: 50 }),
      buildRow({ ...second, stationuuid: 'voted', votes: 5 })
    ]

    expect(importIds(rows)).toEqual(['voted'])
  })

  it('keeps stations of the same name in different countries', () => {
    const rows = buildRows(2, (index) => ({ name: 'Lantern', countrycode: ['FR', 'DE'][index] }))

    expect(importIds(rows)).toHaveLength(2)
  })

  it("keeps a network's channels apart", () => {
    const rows = buildRows(4, (index) => ({
      name: `Lantern - The very best of 198${index}`,
      homepage
    }))

    expect(importIds(rows)).toHaveLength(4)
  })

  it('completes a station from its other listing', () => {
    const rows = buildRows(2, (index) => ({ name: 'Lantern', homepage, tags: ['', 'jazz'][index] }))

    expect(importStations(rows, { gazetteer }).stations).toMatchObject([
      { id: 'row-1', genres: ['jazz'] }
    ])
  })

  it('takes nothing from an unrelated station of the same name', () => {
    const rows = buildRows(2, (index) => ({ name: 'Lantern', tags: ['', 'jazz'][index] }))

    expect(importStations(rows, { gazetteer }).stations).toMatchObject([
      { id: 'row-1', genres: [] }
    ])
  })
})

describe('selection', () => {
  const popularRows = buildRows(150, () => ({ clickcount: 500 }))

  it('orders stations by clicks', () => {
    expect(importIds(buildRows(3, (index) => ({ clickcount: [5, 500, 50][index] })))).toEqual([
      'row-2',
      'row-3',
      'row-1'
    ])
  })

  it('ranks a name that was written to sort first below an equal station', () => {
    expect(importIds(buildRows(2, (index) => ({ name: ['__Club__', 'Lantern'][index] })))).toEqual([
      'row-2',
      'row-1'
    ])
  })

  it('keeps no more than maxCount stations', () => {
    expect(importIds(popularRows, { maxCount: 120 })).toHaveLength(120)
  })

  it.each([
    ['a small country', { countrycode: 'TV' }],
    ['a capital', { name: 'Lantern Paris' }]
  ])('reserves a slot for an unknown station of %s', (_, overrides) => {
    const row = buildRow({ stationuuid: 'unknown', clickcount: 0, ...overrides })

    expect(importIds([...popularRows, row], { maxCount: 120 })).toContain('unknown')
  })
})

describe('properties', () => {
  const options = { seed: 1974 }
  const rowsArbitrary = fc
    .array(
      fc.record({
        name: fc.oneof(
          fc.constantFrom('Lantern', 'lantern (MP3)', 'Radio Lantern', 'Jazz Paris'),
          fc.string({ unit: 'grapheme' })
        ),
        url: fc.oneof(
          fc.constantFrom('http://example.com/a', 'https://example.com/a/'),
          fc.webUrl(),
          fc.string()
        ),
        homepage: fc.constantFrom('', 'https://a.example.com', 'https://b.example.com'),
        countrycode: fc.constantFrom('FR', 'de', ''),
        tags: fc.constantFrom('', 'jazz,soul', null),
        votes: fc.nat(3),
        geo_lat: fc.constantFrom(null, 48.8612345, 100.5),
        geo_long: fc.constantFrom(null, 2.3312345)
      })
    )
    .map((overrides) => buildRows(overrides.length, (index) => overrides[index]))

  it('does not depend on the order of the rows', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        expect(importStations(rows.toReversed(), { gazetteer })).toEqual(
          importStations(rows, { gazetteer })
        )
      }),
      options
    )
  })

  it("returns only stations that the app's schema accepts", () => {
    fc.assert(
      fc.property(rowsArbitrary, fc.array(fc.jsonValue()), (rows, otherValues) => {
        const { stations } = importStations([...rows, ...otherValues], { gazetteer })
        expect(stations.filter((station) => !stationSchema.safeParse(station).success)).toEqual([])
      }),
      options
    )
  })

  it('never repeats a stream URL', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const streamUrls = importStations(rows, { gazetteer }).stations.map(
          ({ streamUrl }) => streamUrl
        )
        expect(streamUrls).toEqual([...new Set(streamUrls)])
      }),
      options
    )
  })
})
