import { loadGazetteer } from '../../scripts/catalog/importer/gazetteer.mjs'
import { importStations } from '../../scripts/catalog/importer/importStations.mjs'

import { generateSampleRows } from './sampleRows.mjs'

const DEFAULT_SEED = 1974

/** Returns about 500 fictional stations in real cities. The same `seed` gives the same stations. */
export async function createSampleCatalog({ seed = DEFAULT_SEED } = {}) {
  const gazetteer = await loadGazetteer()
  return importStations(generateSampleRows(gazetteer.cities, seed), { gazetteer }).stations
}
