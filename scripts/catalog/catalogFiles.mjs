import { mkdir, readFile } from 'node:fs/promises'
import path from 'node:path'

import writeFileAtomic from 'write-file-atomic'

export const DATA_DIRECTORY = path.join(import.meta.dirname, '../../src/data')
// src/data/index.js requires each chunk by name.
export const CHUNK_COUNT = 20

export function getCatalogPath(dataDirectory) {
  return path.join(dataDirectory, 'stations.json')
}

/** Returns the stations of the last build, or null when there is none. */
export async function readCatalogFile(dataDirectory) {
  const catalogPath = getCatalogPath(dataDirectory)
  try {
    return JSON.parse(await readFile(catalogPath, 'utf8'))
  } catch (error) {
    if (error.code === 'ENOENT') return null
    throw new Error(`cannot read ${catalogPath} (${error.message}); run npm run catalog:build`, {
      cause: error
    })
  }
}

export async function writeCatalogFile(stations, dataDirectory) {
  await mkdir(dataDirectory, { recursive: true })
  await writeFileAtomic(getCatalogPath(dataDirectory), serializeStations(stations))
}

/** Writes `stations` as the consecutive slices that the app bundles and evaluates one at a time. */
export async function writeChunkFiles(stations, dataDirectory) {
  const chunkDirectory = path.join(dataDirectory, 'chunks')
  const chunkSize = Math.ceil(stations.length / CHUNK_COUNT)
  await mkdir(chunkDirectory, { recursive: true })

  for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex += 1) {
    const chunk = stations.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize)
    await writeFileAtomic(path.join(chunkDirectory, `${chunkIndex}.json`), serializeStations(chunk))
  }
}

// One station per line, so that two builds can be compared with diff.
function serializeStations(stations) {
  return `[\n${stations.map((station) => JSON.stringify(station)).join(',\n')}\n]\n`
}
