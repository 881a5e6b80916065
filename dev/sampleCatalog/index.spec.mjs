import { GENRE_IDS } from '../../scripts/catalog/importer/genres.mjs'

import { createSampleCatalog } from './index.mjs'

let stations

beforeAll(async () => {
  stations = await createSampleCatalog()
})

it('has about 500 stations', () => {
  expect(stations.length / 1000).toBeCloseTo(0.5, 1)
})

it('places every station in a city', () => {
  expect(stations.filter(({ city, lat }) => city === null || lat === null)).toEqual([])
})

it('covers every genre', () => {
  expect(new Set(stations.flatMap(({ genres }) => genres))).toEqual(new Set(GENRE_IDS))
})

it('is the same on every run', async () => {
  await expect(createSampleCatalog()).resolves.toEqual(stations)
})
