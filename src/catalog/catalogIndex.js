import { COLLECTIONS, filterCollectionStations } from './collections'
import { createSearchEntry } from './search'
import { forEachInSlices } from './slicing'
import { stationSchema } from './stationSchema'

/** Every list of the index is in descending order of popularity. */
export function createEmptyIndex() {
  return {
    stationsById: new Map(),
    stations: [],
    locatedStations: [],
    searchEntries: [],
    groups: {
      collection: new Map(),
      country: new Map(),
      region: new Map(),
      capital: new Map(),
      genre: new Map()
    },
    skippedCount: 0
  }
}

/** Validates and indexes `records` in slices. Invalid records and repeated ids are skipped. */
export async function buildCatalogIndex(records) {
  const index = createEmptyIndex()
  const stationsByPopularity = new Map()

  await forEachInSlices(records, (record) => {
    if (!stationSchema.safeParse(record).success || index.stationsById.has(record.id)) {
      index.skippedCount += 1
      return
    }
    // The record is kept instead of zod's copy, because the module cache retains it anyway.
    index.stationsById.set(record.id, record)
    appendToList(stationsByPopularity, record.popularity, record)
  })

  await forEachInSlices(iterateByDescendingKey(stationsByPopularity), (station) =>
    addStation(index, station)
  )

  await forEachInSlices(Object.entries(COLLECTIONS), ([collectionId, rule]) => {
    const stations = filterCollectionStations(index.stations, rule)
    if (stations.length > 0) index.groups.collection.set(collectionId, stations)
  })

  return index
}

// A bucket sort, because Array.prototype.sort over the whole catalog cannot be sliced.
function* iterateByDescendingKey(listsByKey) {
  for (const key of [...listsByKey.keys()].sort((left, right) => right - left)) {
    yield* listsByKey.get(key)
  }
}

function addStation(index, station) {
  const { country, region, capital, genre } = index.groups

  index.stations.push(station)
  index.searchEntries.push(createSearchEntry(station))
  if (Number.isFinite(station.lat) && Number.isFinite(station.lon)) {
    index.locatedStations.push(station)
  }

  appendToList(country, station.countryCode, station)
  appendToList(region, station.region, station)
  if (station.capital && station.city) appendToList(capital, station.countryCode, station)
  for (const genreId of new Set(station.genres)) appendToList(genre, genreId, station)
}

function appendToList(listsByKey, key, item) {
  const list = listsByKey.get(key)
  if (list) list.push(item)
  else listsByKey.set(key, [item])
}
