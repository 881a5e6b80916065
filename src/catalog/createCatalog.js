import { buildCatalogIndex, createEmptyIndex } from './catalogIndex'
import { sortByDistance } from './distance'
import { describeGroups } from './groups'
import { createStationSearch } from './search'

const POPULAR_STATION_COUNT = 500

/**
 * Creates the in-memory station catalog. Until `load()` resolves, every query answers as an empty
 * catalog does. Returned stations and lists are shared, and must not be mutated.
 *
 * @param {() => Iterable<unknown> | Promise<Iterable<unknown>>} loadStations Provides the records.
 */
export function createCatalog(loadStations) {
  let index = createEmptyIndex()
  let searchStations = createStationSearch(index.searchEntries)
  let isLoaded = false
  let loadPromise = null

  async function loadIndex() {
    index = await buildCatalogIndex(await loadStations())
    searchStations = createStationSearch(index.searchEntries)
    isLoaded = true
    return { stationCount: index.stations.length, skippedCount: index.skippedCount }
  }

  function getGroups(kind) {
    const stationsByGroupId = index.groups[kind]
    if (!stationsByGroupId) {
      throw new RangeError(`kind=${kind} is not one of ${Object.keys(index.groups).join(', ')}`)
    }
    return stationsByGroupId
  }

  return {
    get isLoaded() {
      return isLoaded
    },

    /** Loads once and resolves `{ stationCount, skippedCount }`. A call after a failure retries. */
    load() {
      loadPromise ??= loadIndex().catch((error) => {
        loadPromise = null
        throw error
      })
      return loadPromise
    },

    getStation: (id) => index.stationsById.get(id),
    searchStations: (query) => searchStations(query),
    listStations: () => index.stations,
    listPopularStations: () => index.stations.slice(0, POPULAR_STATION_COUNT),
    listNearbyStations: (position) => sortByDistance(index.locatedStations, position),
    listGroups: (kind) => describeGroups(kind, getGroups(kind)),
    listGroupStations: (kind, id) => getGroups(kind).get(id) ?? []
  }
}
