import { fillAudioCache } from '../mocks/audio/index.mjs'

import { buildApiServer } from './apiServer.mjs'
import { requirePostgres } from './database.mjs'
import { prepareCatalog } from './prepareCatalog.mjs'
import { requireGo } from './programs.mjs'

/** Checks the prerequisites and builds what `startStack` needs. Returns `{ catalogPath }`. */
export async function prepareStack({ isOffline }) {
  requireGo()
  await requirePostgres()

  console.log('Building the server and the mock audio...')
  await Promise.all([buildApiServer(), fillAudioCache()])
  return { catalogPath: await prepareCatalog({ isOffline }) }
}
