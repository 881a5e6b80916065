import { spawnSync } from 'node:child_process'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

// A separate process keeps the build tools away from Playwright's module loader.
export default function globalSetup() {
  const { status } = spawnSync(
    process.execPath,
    ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON', 'dev/prepareTests.mjs'],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' }
  )
  if (status !== 0) throw new Error(`dev/prepareTests.mjs failed: exitCode=${status}`)
}
