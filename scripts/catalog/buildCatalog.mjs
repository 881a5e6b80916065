import {
  DATA_DIRECTORY,
  getCatalogPath,
  writeCatalogFile,
  writeChunkFiles
} from './catalogFiles.mjs'
import { loadGazetteer } from './importer/gazetteer.mjs'
import { importStations } from './importer/importStations.mjs'
import { downloadRows } from './source/radioBrowserApi.mjs'
import { readSourceFile } from './source/sourceFile.mjs'

/**
 * Builds the catalog from the file at `sourcePath`, or from Radio Browser's API without one, and
 * returns its stations. Nothing is written unless the import succeeds.
 */
export async function buildCatalog({
  sourcePath = process.env.CATALOG_SOURCE_PATH,
  dataDirectory = DATA_DIRECTORY,
  directoryUrl,
  onProgress = console.log
} = {}) {
  onProgress(`Reading the station list from ${sourcePath || 'Radio Browser'}`)
  const rows = sourcePath
    ? await readSourceFile(sourcePath)
    : await downloadRows({ directoryUrl, onProgress })

  const { stations, skipCounts } = importStations(rows, {
    gazetteer: await loadGazetteer(),
    onProgress
  })
  const skipSummary =
    Object.entries(skipCounts)
      .map(([reason, count]) => `${reason} ${count}`)
      .sort()
      .join(', ') || 'none'
  if (stations.length === 0) {
    throw new Error(`no usable station in rowCount=${rows.length} rows; skipped: ${skipSummary}`)
  }

  await writeCatalogFile(stations, dataDirectory)
  await writeChunkFiles(stations, dataDirectory)

  onProgress(`Skipped rows: ${skipSummary}`)
  onProgress(`Wrote ${getCatalogPath(dataDirectory)}: ${describeCoverage(stations)}`)
  return stations
}

function describeCoverage(stations) {
  const countCountries = (subset) => new Set(subset.map(({ countryCode }) => countryCode)).size

  return [
    `${stations.length} stations`,
    `${countCountries(stations)} countries`,
    `${countCountries(stations.filter(({ capital }) => capital))} capitals`,
    `${stations.filter(({ city }) => city).length} with a city`,
    `${new Set(stations.flatMap(({ genres }) => genres)).size} genres`
  ].join(', ')
}
