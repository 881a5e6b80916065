import { buildCatalog } from './buildCatalog.mjs'
import { DATA_DIRECTORY, readCatalogFile, writeChunkFiles } from './catalogFiles.mjs'

const MIN_PHONE_STATION_COUNT = 10_000

/**
 * Builds the catalog if it is missing, makes the chunks match it, and returns its stations.
 * Other options are those of buildCatalog.
 */
export async function ensureCatalog({
  isPhoneBuild = false,
  dataDirectory = DATA_DIRECTORY,
  ...buildOptions
} = {}) {
  let stations = await readCatalogFile(dataDirectory)
  if (stations) await writeChunkFiles(stations, dataDirectory)
  else stations = await buildCatalog({ dataDirectory, ...buildOptions })

  if (isPhoneBuild && stations.length < MIN_PHONE_STATION_COUNT) {
    throw new Error(
      `stationCount=${stations.length} is below the minimum of ${MIN_PHONE_STATION_COUNT} for a phone build; run npm run catalog:build with a complete source`
    )
  }
  return stations
}
