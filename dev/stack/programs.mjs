import which from 'which'

import { PrerequisiteError } from './PrerequisiteError.mjs'

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
]

const findProgram = (command) => which.sync(command, { nothrow: true })

export function requireGo() {
  if (!findProgram('go')) {
    throw new PrerequisiteError('Go is not on PATH. Install it from https://go.dev/dl/.')
  }
}

export function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS
  const executablePath = commands.map(findProgram).find(Boolean)
  if (!executablePath) {
    throw new PrerequisiteError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  }
  return executablePath
}
