import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { execa } from 'execa'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'
import packageManifest from '../../package.json' with { type: 'json' }

const HAS_NATIVE_CODE = {
  ios: (directory) => readdirSync(directory).some((fileName) => fileName.endsWith('.podspec')),
  android: (directory) => existsSync(path.join(directory, 'android/src'))
}

const { stdout } = await execa('react-native', ['config'], {
  cwd: ROOT_DIRECTORY,
  preferLocal: true
})
const { dependencies } = JSON.parse(stdout)
const libraryNames = Object.keys(packageManifest.dependencies).filter(
  (name) => name !== 'react-native'
)

for (const [platform, hasNativeCode] of Object.entries(HAS_NATIVE_CODE)) {
  const nativePackageNames = libraryNames.filter((name) =>
    hasNativeCode(path.join(ROOT_DIRECTORY, 'node_modules', name))
  )
  const unlinkedNames = nativePackageNames.filter(
    (name) => !dependencies[name]?.platforms[platform]
  )
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking misses packages on ${platform}: ${unlinkedNames.join(', ')}`)
  }
  console.log(`${platform}: ${nativePackageNames.length} native packages linked`)
}
