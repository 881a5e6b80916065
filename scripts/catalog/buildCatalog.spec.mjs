import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { gzipSync } from 'node:zlib'

import {
  buildRadioBrowserRow,
  buildRadioBrowserRows
} from '../../test/factories/radioBrowserRows.js'
import { buildStations } from '../../test/factories/stations.js'

import { buildCatalog } from './buildCatalog.mjs'
import { CHUNK_COUNT, DATA_DIRECTORY, readCatalogFile, writeCatalogFile } from './catalogFiles.mjs'
import { ensureCatalog } from './ensureCatalog.mjs'

const sourceJson = JSON.stringify(buildRadioBrowserRows(3))
let dataDirectory

beforeEach(async () => {
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'kilocycle-catalog-'))
})

afterEach(() => rm(dataDirectory, { recursive: true }))

/** Writes a source file and returns the options of a build from it. */
async function prepareSource(content, fileName = 'source.json') {
  const sourcePath = path.join(dataDirectory, fileName)
  await writeFile(sourcePath, content)
  return { sourcePath, dataDirectory, onProgress: () => {} }
}

async function readChunks() {
  const chunkPaths = Array.from({ length: CHUNK_COUNT }, (_, index) =>
    path.join(dataDirectory, 'chunks', `${index}.json`)
  )
  const chunkTexts = await Promise.all(chunkPaths.map((chunkPath) => readFile(chunkPath, 'utf8')))
  return chunkTexts.flatMap((text) => JSON.parse(text))
}

describe('buildCatalog', () => {
  it.each([
    ['a JSON file', sourceJson, 'source.json'],
    ['a JSON file with a byte order mark', `\ufeff${sourceJson}`, 'source.json'],
    ['a gzipped file', gzipSync(sourceJson), 'source.json.gz']
  ])('builds from %s', async (_, content, fileName) => {
    await buildCatalog(await prepareSource(content, fileName))

    await expect(readCatalogFile(dataDirectory)).resolves.toHaveLength(3)
  })

  it('finds cities in the GeoNames data', async () => {
    const row = buildRadioBrowserRow({ name: 'Radio Wien', countrycode: 'AT' })

    const stations = await buildCatalog(await prepareSource(JSON.stringify([row])))

    expect(stations).toMatchObject([{ city: 'Vienna', capital: true, lat: 48.208, lon: 16.372 }])
  })

  it.each([
    ['truncated JSON', sourceJson.slice(0, 100), 'cannot read CATALOG_SOURCE_PATH='],
    ['an object', '{}', 'not an array'],
    [
      'no usable row',
      '[{"stationuuid":"a"}]',
      'no usable station in rowCount=1 rows; skipped: invalid name 1'
    ]
  ])('leaves the previous catalog when the source is %s', async (_, content, expectedMessage) => {
    const previousStations = buildStations(2)
    await writeCatalogFile(previousStations, dataDirectory)

    await expect(buildCatalog(await prepareSource(content))).rejects.toThrow(expectedMessage)

    await expect(readCatalogFile(dataDirectory)).resolves.toEqual(previousStations)
  })
})

describe('ensureCatalog', () => {
  it('builds a missing catalog and its chunks', async () => {
    await ensureCatalog(await prepareSource(sourceJson))

    await expect(readChunks()).resolves.toHaveLength(3)
  })

  it('splits an existing catalog into chunks without rebuilding it', async () => {
    const stations = buildStations(45)
    await writeCatalogFile(stations, dataDirectory)

    await ensureCatalog(await prepareSource(sourceJson))

    await expect(readChunks()).resolves.toEqual(stations)
  })

  it('refuses a phone build with fewer than 10,000 stations', async () => {
    await writeCatalogFile(buildStations(9999), dataDirectory)

    await expect(
      ensureCatalog({ ...(await prepareSource(sourceJson)), isPhoneBuild: true })
    ).rejects.toThrow('stationCount=9999 is below the minimum of 10000')
  })
})

it('writes exactly the chunks that the app requires', async () => {
  const loaderSource = await readFile(path.join(DATA_DIRECTORY, 'index.js'), 'utf8')

  const requiredIndexes = [...loaderSource.matchAll(/chunks\/(\d+)\.json/g)].map((match) =>
    Number(match[1])
  )

  expect(requiredIndexes).toEqual([...Array(CHUNK_COUNT).keys()])
})
