import { mkdirSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'
import { filterSteps, runSteps } from '../runSteps.mjs'

const PLATFORMS = ['android', 'ios']
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build')
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js'
// hermes-compiler has no binary for Linux on Arm.
const HERMESC_PATH = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe'
}[`${process.platform}-${process.arch}`]

function createPlatformSteps(platform) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform)
  const bundlePath = path.join(platformDirectory, 'index.bundle')
  mkdirSync(platformDirectory, { recursive: true })

  // Like the native release builds, this leaves minification to hermesc.
  const bundleStep = {
    name: `${platform} bundle`,
    command: [
      ...['react-native', 'bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--assets-dest', platformDirectory]
    ]
  }
  const bytecodeStep = HERMESC_PATH && {
    name: `${platform} bytecode`,
    command: [
      path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_PATH),
      ...['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]
    ]
  }
  const codegenStep = {
    name: `${platform} codegen`,
    command: [
      ...[process.execPath, CODEGEN_SCRIPT, '--path', '.', '--targetPlatform', platform],
      ...['--outputPath', path.join(platformDirectory, 'codegen')]
    ],
    stdio: ['ignore', 'ignore', 'inherit']
  }
  return [bundleStep, bytecodeStep, codegenStep].filter(Boolean)
}

const steps = [
  { name: 'autolinking', command: [process.execPath, 'scripts/bundle/checkAutolinking.mjs'] },
  ...PLATFORMS.flatMap(createPlatformSteps)
]

if (!HERMESC_PATH) console.log(`No hermesc for ${process.platform}-${process.arch}: no bytecode.`)
await runSteps(filterSteps(steps, process.argv.slice(2)))
