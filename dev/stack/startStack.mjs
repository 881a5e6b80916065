import getPort, { portNumbers } from 'get-port'

import packageManifest from '../../package.json' with { type: 'json' }
import { MOCK_SERVERS } from '../mocks/index.mjs'
import { CLIENT_IDS } from '../mocks/oidc/index.mjs'

import { createApiServer } from './apiServer.mjs'
import { createDatabaseIfMissing, getDatabaseUrl } from './database.mjs'
import { PREVIEW_BASE_PATH, startPreviewServer } from './previewServer.mjs'

const PREFERRED_PUBLIC_PORT = 8080
const DEVELOPMENT_ENVIRONMENT = {
  SESSION_SIGNING_KEY: 'development-only-session-signing-key',
  LOG_LEVEL: 'warn'
}

// The kernel can give a port of its ephemeral range to another socket before our server binds it,
// so each process takes free ports from a block of its own below that range.
const PORT_BLOCK_SIZE = 200
const FIRST_PORT = 11_000 + (process.pid % 100) * PORT_BLOCK_SIZE
const listCandidatePorts = () => [...portNumbers(FIRST_PORT, FIRST_PORT + PORT_BLOCK_SIZE - 1)]

function createPreviewSettings({ publicUrl, mockServers, isOffline }) {
  return {
    config: {
      apiUrl: publicUrl,
      publicUrl,
      appVersion: packageManifest.version,
      googleWebClientId: CLIENT_IDS.google,
      googleIosClientId: CLIENT_IDS.google,
      appleServiceId: CLIENT_IDS.apple
    },
    previewOptions: {
      isOffline,
      ...Object.fromEntries(
        Object.entries(mockServers).map(([name, { url }]) => [`${name}Url`, url])
      )
    }
  }
}

/**
 * Starts the mock servers, the API server on a migrated database, and the browser preview.
 * `buildApiServer` must have run. With `isTest`, every port is an arbitrary free one and the preview is the
 * prebuilt one. `serverEnvironment` overrides the settings that the mock servers supply.
 */
export async function startStack({
  host = '127.0.0.1',
  databaseName,
  catalogPath,
  isOffline,
  isTest = false,
  serverEnvironment,
  handleServerLog,
  handleServerExit
}) {
  const selectPort = (preferredPort) =>
    getPort({ host, port: isTest ? listCandidatePorts() : preferredPort })
  const publicPort = await selectPort(PREFERRED_PUBLIC_PORT)
  const publicUrl = `http://${host}:${publicPort}`
  const previewUrl = publicUrl + PREVIEW_BASE_PATH

  const closeFunctions = []
  async function close() {
    while (closeFunctions.length > 0) await closeFunctions.pop()()
  }

  try {
    const mockServers = {}
    for (const { name, start, preferredPort, isOfflineOnly } of MOCK_SERVERS) {
      if (isOfflineOnly && !isOffline) continue
      mockServers[name] = await start({ port: await selectPort(preferredPort), previewUrl })
      closeFunctions.push(mockServers[name].close)
    }

    await createDatabaseIfMissing(databaseName)
    const databaseUrl = getDatabaseUrl(databaseName)
    const apiServer = createApiServer({
      port: await getPort({ host: '127.0.0.1', port: listCandidatePorts() }),
      environment: Object.assign(
        { ...DEVELOPMENT_ENVIRONMENT },
        ...Object.values(mockServers).map((mockServer) => mockServer.serverEnvironment),
        serverEnvironment,
        { DATABASE_URL: databaseUrl, PUBLIC_URL: publicUrl }
      ),
      handleLog: handleServerLog,
      handleExit: handleServerExit
    })
    closeFunctions.push(apiServer.stop)
    await apiServer.runCommand('migrate')
    await apiServer.start()

    const previewServer = await startPreviewServer({
      host,
      port: publicPort,
      apiServerUrl: apiServer.url,
      settings: createPreviewSettings({ publicUrl, mockServers, isOffline }),
      catalogPath,
      isPrebuilt: isTest
    })
    closeFunctions.push(() => previewServer.close())

    return { publicUrl, previewUrl, databaseUrl, apiServer, mockServers, close }
  } catch (error) {
    await close()
    throw error
  }
}
