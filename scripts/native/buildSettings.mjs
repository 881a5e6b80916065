import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parseEnv } from 'node:util'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

const HTTPS_SETTING_NAMES = ['API_URL', 'PUBLIC_URL']

/** Reads the file that react-native-config reads: ENVFILE, or .env. A missing file is empty. */
export function readBuildSettings() {
  const filePath = path.resolve(ROOT_DIRECTORY, process.env.ENVFILE ?? '.env')
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {}
}

/** Both platforms allow http for streams, so nothing else keeps the session token on https. */
export function findReleaseProblems(settings) {
  return HTTPS_SETTING_NAMES.filter((name) => URL.parse(settings[name])?.protocol !== 'https:').map(
    (name) => `${name}=${settings[name] ?? ''} must be an https URL in a release build`
  )
}

/** Returns the xcconfig text of the values that the plists, entitlements and signing refer to. */
export function formatXcodeSettings(settings, appVersion) {
  // Google redirects to the client id with its components reversed.
  const googleUrlScheme = settings.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.')

  const values = {
    CURRENT_PROJECT_VERSION: settings.BUILD_NUMBER || '1',
    DEVELOPMENT_TEAM: settings.APPLE_TEAM_ID ?? '',
    GOOGLE_URL_SCHEME: googleUrlScheme || 'app.kilocycle.google',
    MARKETING_VERSION: appVersion,
    PUBLIC_HOST: new URL(settings.PUBLIC_URL || 'http://localhost').hostname
  }
  return Object.entries(values)
    .map(([name, value]) => `${name} = ${value}\n`)
    .join('')
}
