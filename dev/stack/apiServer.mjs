import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'

import { execa } from 'execa'

import { CACHE_DIRECTORY, SERVER_DIRECTORY } from '../paths.mjs'

const BINARY_PATH = path.join(CACHE_DIRECTORY, 'bin/kilocycle')
const READY_TIMEOUT_MS = 60_000
const READY_POLL_INTERVAL_MS = 25

export async function buildApiServer() {
  await execa('go', ['build', '-o', BINARY_PATH, './cmd/kilocycle'], { cwd: SERVER_DIRECTORY })
}

async function isReady(url) {
  try {
    return (await fetch(`${url}/readyz`, { signal: AbortSignal.timeout(READY_TIMEOUT_MS) })).ok
  } catch {
    return false
  }
}

/**
 * Controls the real server binary, which sees only the variables of `environment`.
 * `handleLog` receives its standard error; `handleExit` is called if it exits by itself.
 */
export function createApiServer({ port, environment, handleLog, handleExit }) {
  const url = `http://127.0.0.1:${port}`
  const options = { env: { ...environment, LISTEN_ADDRESS: `127.0.0.1:${port}` }, extendEnv: false }
  let subprocess = null

  /** Runs a subcommand, such as `runCommand('migrate')`, and returns its standard output. */
  async function runCommand(...commandArguments) {
    return (await execa(BINARY_PATH, commandArguments, options)).stdout
  }

  async function start() {
    const startedProcess = execa(BINARY_PATH, ['serve'], {
      ...options,
      stdout: 'ignore',
      buffer: false,
      reject: false
    })
    subprocess = startedProcess
    startedProcess.stderr.setEncoding('utf8').on('data', handleLog)

    const deadlineMs = Date.now() + READY_TIMEOUT_MS
    while (!(await isReady(url))) {
      if (startedProcess.exitCode !== null || Date.now() > deadlineMs) {
        throw new Error(`The server did not become ready: exitCode=${startedProcess.exitCode}`)
      }
      await delay(READY_POLL_INTERVAL_MS)
    }
    startedProcess.then(({ exitCode }) => subprocess === startedProcess && handleExit(exitCode))
  }

  async function stop() {
    const stoppedProcess = subprocess
    subprocess = null
    stoppedProcess?.kill()
    await stoppedProcess
  }

  return { url, runCommand, start, stop }
}
