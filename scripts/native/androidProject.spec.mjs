import { existsSync } from 'node:fs'
import path from 'node:path'

import { XMLParser, XMLValidator } from 'fast-xml-parser'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

import { listFiles, listNativeFiles, readText } from './nativeFiles.mjs'

const APP_DIRECTORY = 'android/app'
const PROJECT_DIRECTORIES = listNativeFiles('AndroidManifest.xml').map((filePath) =>
  filePath.replace('/src/main/AndroidManifest.xml', '')
)

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, jPath, isLeaf, isAttribute) => !isAttribute
})
const appManifest = readManifest(APP_DIRECTORY)

function readManifest(directory) {
  return parser.parse(readText(`${directory}/src/main/AndroidManifest.xml`)).manifest[0]
}

function readFiles(directory, extension) {
  return listFiles(directory, extension).map(readText).join('\n')
}

/** Lists `type/name` for each match of a pattern that captures the two. */
function listResourceNames(text, pattern) {
  return Array.from(text.matchAll(pattern), ([, type, name]) => `${type}/${name}`)
}

function listDefinedResources(directory) {
  const xml = readFiles(directory, '.xml')
  const filePaths = listFiles(`${directory}/src`, '').join('\n')

  return [
    ...listResourceNames(filePaths, /\/res\/([a-z]+)[^/]*\/(\w+)\./g),
    ...listResourceNames(xml, /<(color|string|style) name="([\w.]+)"/g),
    ...listResourceNames(xml, /@\+(id)\/(\w+)/g)
  ]
}

function listUsedResources(directory) {
  // AppCompat defines the abc_ resources.
  return [
    ...listResourceNames(readFiles(directory, '.xml'), /[">]@(\w+)\/(?!abc_)([\w.]+)/g),
    ...listResourceNames(readFiles(directory, '.kt'), /(?<![\w.])R\.(\w+)\.(\w+)/g)
  ]
}

it.each(listNativeFiles('.xml'))('%s is well-formed', (filePath) => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true)
})

describe.each(PROJECT_DIRECTORIES)('%s', (directory) => {
  it('declares components whose classes exist', () => {
    const [application = {}] = readManifest(directory).application ?? []
    const { activity = [], provider = [], receiver = [] } = application
    const names = [application, ...activity, ...provider, ...receiver].flatMap(
      ({ name }) => name ?? []
    )
    const source = readFiles(directory, '.kt')

    expect(names.filter((name) => !source.includes(`\nclass ${name.slice(1)} `))).toEqual([])
  })

  it('defines every resource that it uses', () => {
    const definedNames = listDefinedResources(directory)

    expect(listUsedResources(directory).filter((name) => !definedNames.includes(name))).toEqual([])
  })

  it('has each Kotlin file in the directory of its package', () => {
    for (const filePath of listFiles(directory, '.kt')) {
      const packageName = path.dirname(filePath).split('/java/')[1].replaceAll('/', '.')
      expect(readText(filePath)).toContain(`package ${packageName}\n`)
    }
  })
})

describe('the app', () => {
  const [application] = appManifest.application
  const permissions = appManifest['uses-permission']

  it('requests only the permissions that it uses', () => {
    const requestedNames = permissions
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name)

    expect(requestedNames).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK'
    ])
  })

  it('requests or removes each permission that an npm package would merge in', () => {
    const libraryNames = Object.keys(JSON.parse(readText('package.json')).dependencies)
      .map((name) => `node_modules/${name}/android`)
      .filter((directory) =>
        existsSync(path.join(ROOT_DIRECTORY, directory, 'src/main/AndroidManifest.xml'))
      )
      .flatMap((directory) => readManifest(directory)['uses-permission'] ?? [])
      .map(({ name }) => name)

    expect(permissions.map(({ name }) => name)).toEqual(expect.arrayContaining(libraryNames))
  })

  it('allows http streams in a release build', () => {
    const filePath = `${APP_DIRECTORY}/src/main/res/${application.networkSecurityConfig.slice(1)}.xml`
    const [config] = parser.parse(readText(filePath))['network-security-config']

    expect(config['base-config']).toEqual([{ cleartextTrafficPermitted: 'true' }])
  })

  it('checks the settings of a release build', () => {
    expect(readText(`${APP_DIRECTORY}/build.gradle`)).toContain(
      'scripts/native/checkReleaseSettings.mjs'
    )
  })

  it('keeps its activity through a rotation or a fold', () => {
    expect(application.activity[0].configChanges.split('|')).toEqual(
      expect.arrayContaining([
        'density',
        'orientation',
        'screenLayout',
        'screenSize',
        'smallestScreenSize'
      ])
    )
  })

  it('opens kilocycle:// links and verified app links', () => {
    const filters = application.activity[0]['intent-filter']

    expect(filters.flatMap(({ data }) => data ?? [])).toContainEqual({ scheme: 'kilocycle' })
    expect(filters.find(({ autoVerify }) => autoVerify).data).toEqual(
      expect.arrayContaining([{ pathPrefix: '/station/' }, { pathPrefix: '/episode/' }])
    )
  })
})
