import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

import { formatXcodeSettings, readBuildSettings } from './buildSettings.mjs'

const { version } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'))

writeFileSync(
  path.join(ROOT_DIRECTORY, 'ios/Settings.xcconfig'),
  formatXcodeSettings(readBuildSettings(), version)
)
