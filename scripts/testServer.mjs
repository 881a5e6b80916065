import { execa } from 'execa'

import { SERVER_DIRECTORY } from '../dev/paths.mjs'
import { getMaintenanceDatabaseUrl, requirePostgres } from '../dev/stack/database.mjs'
import { requireGo } from '../dev/stack/programs.mjs'
import { runMain } from '../dev/stack/runMain.mjs'

// Runs the Go tests on the PostgreSQL server that `npm run dev` uses.
await runMain(async () => {
  requireGo()
  if (!process.env.TEST_DATABASE_URL) await requirePostgres()

  const { exitCode } = await execa('go', ['test', '-race', './...', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { TEST_DATABASE_URL: process.env.TEST_DATABASE_URL || getMaintenanceDatabaseUrl() },
    stdio: 'inherit',
    reject: false
  })
  process.exitCode = exitCode ?? 1
})
