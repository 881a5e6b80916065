import { parseArgs } from 'node:util'

import { MOCK_SERVERS } from './mocks/index.mjs'
import { SAMPLE_CATALOG_PATH } from './paths.mjs'
import { getDatabaseName, getDatabaseUrl } from './stack/database.mjs'
import { prepareStack } from './stack/prepareStack.mjs'
import { runMain } from './stack/runMain.mjs'
import { startMetro } from './stack/startMetro.mjs'
import { startStack } from './stack/startStack.mjs'

const OPTIONS = {
  offline: { type: 'boolean', default: false },
  host: { type: 'string', default: '127.0.0.1' }
}

function printAddresses({ stack, metro, isOffline }) {
  const rows = [
    ['Browser preview', stack.previewUrl],
    ['With car display', `${stack.previewUrl}?car=1`],
    ['API and website', stack.publicUrl],
    ['Metro', metro?.url ?? 'not started offline; run `npm start` for a phone'],
    ...MOCK_SERVERS.map(({ name, label }) => [label, stack.mockServers[name]?.url])
  ]
  console.log(`\nKilocycle is running${isOffline ? ' offline' : ''}. Ctrl-C stops it.\n`)
  for (const [label, address] of rows) {
    if (address) console.log(`  ${label.padEnd(18)}${address}`)
  }
}

await runMain(async () => {
  const { offline, host } = parseArgs({ options: OPTIONS }).values
  const { catalogPath } = await prepareStack({ isOffline: offline })
  const isOffline = offline || catalogPath === SAMPLE_CATALOG_PATH

  let requestExit
  const exitCodePromise = new Promise((resolve) => {
    requestExit = resolve
  })

  const stack = await startStack({
    host,
    // An online database holds real feed URLs, which the server would refresh.
    databaseName: getDatabaseName(getDatabaseUrl()) + (isOffline ? '_offline' : ''),
    catalogPath,
    isOffline,
    serverEnvironment: isOffline ? {} : process.env,
    handleServerLog: (text) => process.stderr.write(text),
    // Ctrl-C also reaches the server, which then exits with 0.
    handleServerExit: (exitCode) => requestExit(exitCode ?? 1)
  })
  // Metro downloads React Native DevTools when it starts.
  const metro = isOffline ? null : startMetro({ host })
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => requestExit(0))
  printAddresses({ stack, metro, isOffline })

  const exitCode = await exitCodePromise
  await Promise.all([stack.close(), metro?.close()])
  process.exit(exitCode)
})
