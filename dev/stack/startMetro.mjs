import { execa } from 'execa'

import { ROOT_DIRECTORY } from '../paths.mjs'

const METRO_PORT = 8081

/** Starts the bundler that a debug build on a phone or simulator loads its JavaScript from. */
export function startMetro({ host }) {
  const subprocess = execa(
    'react-native',
    ['start', '--no-interactive', '--host', host, '--port', String(METRO_PORT)],
    {
      cwd: ROOT_DIRECTORY,
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      reject: false
    }
  )
  return {
    url: `http://${host}:${METRO_PORT}`,
    async close() {
      subprocess.kill()
      await subprocess
    }
  }
}
