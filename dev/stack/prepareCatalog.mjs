import { existsSync } from 'node:fs'
import { mkdir, writeFile } from 'node:fs/promises'

import { ensureCatalog } from '../../scripts/catalog/ensureCatalog.mjs'
import { CACHE_DIRECTORY, CATALOG_PATH, SAMPLE_CATALOG_PATH } from '../paths.mjs'
import { createSampleCatalog } from '../sampleCatalog/index.mjs'

async function writeSampleCatalog(reason) {
  console.log(`Using a sample of fictional stations, offline: ${reason}`)
  await mkdir(CACHE_DIRECTORY, { recursive: true })
  await writeFile(SAMPLE_CATALOG_PATH, JSON.stringify(await createSampleCatalog()))
  return SAMPLE_CATALOG_PATH
}

/** Returns the path of the station catalog, built if missing, or else that of the sample. */
export async function prepareCatalog({ isOffline }) {
  if (existsSync(CATALOG_PATH) || process.env.CATALOG_SOURCE_PATH) {
    await ensureCatalog({ isPhoneBuild: false })
    return CATALOG_PATH
  }
  if (isOffline) return writeSampleCatalog('the station catalog has not been built.')

  try {
    await ensureCatalog({ isPhoneBuild: false })
    return CATALOG_PATH
  } catch (error) {
    return writeSampleCatalog(`the station catalog could not be downloaded (${error.message}).`)
  }
}
