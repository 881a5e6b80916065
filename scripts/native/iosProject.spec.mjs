import { existsSync } from 'node:fs'
import path from 'node:path'

import plist from 'plist'
import xcode from 'xcode'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

import { formatXcodeSettings } from './buildSettings.mjs'
import { listFiles, readText } from './nativeFiles.mjs'

const PROJECT_PATH = 'ios/Kilocycle.xcodeproj/project.pbxproj'
const TARGET_NAMES = ['Kilocycle', 'KilocycleWidgets']
// The pod of @react-native-vector-icons copies this font.
const ICON_FONT_NAME = 'MaterialDesignIcons.ttf'

const sections = xcode.project(path.join(ROOT_DIRECTORY, PROJECT_PATH)).parseSync().hash
  .project.objects
const objectsById = Object.assign({}, ...Object.values(sections))
const appInfo = readPlist('Kilocycle/Info.plist')

function readPlist(filePath) {
  return plist.parse(readText(`ios/${filePath}`))
}

function resolveReferences(references) {
  return references.map(({ value }) => objectsById[value])
}

function findTarget(name) {
  return Object.values(sections.PBXNativeTarget).find((target) => target.name === name)
}

/** Lists the paths of a build phase, relative to the repository. */
function listPhaseFiles(targetName, phaseType) {
  const phases = resolveReferences(findTarget(targetName).buildPhases)

  return resolveReferences(phases.find(({ isa }) => isa === phaseType).files).map(({ fileRef }) =>
    path.posix.join('ios', objectsById[fileRef].path.replaceAll('"', ''))
  )
}

function listBuildSettings(targetName) {
  const { buildConfigurations } = objectsById[findTarget(targetName).buildConfigurationList]
  return resolveReferences(buildConfigurations).map(({ buildSettings }) => buildSettings)
}

function listMissingFiles(filePaths) {
  return filePaths.filter((filePath) => !existsSync(path.join(ROOT_DIRECTORY, filePath)))
}

describe.each(TARGET_NAMES)('target %s', (targetName) => {
  const sourcePaths = listPhaseFiles(targetName, 'PBXSourcesBuildPhase')
  const resourcePaths = listPhaseFiles(targetName, 'PBXResourcesBuildPhase')

  it('refers to sources and resources that exist', () => {
    expect(listMissingFiles([...sourcePaths, ...resourcePaths])).toEqual([])
  })

  it('compiles every Swift file of its directory', () => {
    expect(sourcePaths).toEqual(expect.arrayContaining(listFiles(`ios/${targetName}`, '.swift')))
  })

  it('uses its own Info.plist and entitlements in both configurations', () => {
    const expected = expect.objectContaining({
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`
    })

    expect(listBuildSettings(targetName)).toEqual([expected, expected])
  })

  it('declares exactly the fonts that it bundles', () => {
    const declaredNames = readPlist(`${targetName}/Info.plist`).UIAppFonts
    const bundledNames = resourcePaths.map((filePath) => path.basename(filePath))

    expect(declaredNames.filter((name) => name !== ICON_FONT_NAME)).toEqual(
      bundledNames.filter((name) => name.endsWith('.ttf'))
    )
  })

  it('belongs to the App Group that holds the widget snapshot', () => {
    const entitlements = readPlist(`${targetName}/${targetName}.entitlements`)
    const [groupId] = entitlements['com.apple.security.application-groups']

    expect(readText('modules/kilocycle-integrations/ios/WidgetSnapshot.swift')).toContain(
      `"${groupId}"`
    )
  })

  it('compiles the intent of the widget buttons', () => {
    expect(sourcePaths).toContain('ios/KilocycleWidgets/TogglePlaybackIntent.swift')
  })
})

describe('the Xcode project', () => {
  it('defines every object that it or its scheme refers to', () => {
    const text = readText(PROJECT_PATH) + listFiles('ios', '.xcscheme').map(readText).join()

    expect(text.match(/\b[0-9A-F]{24}\b/g).filter((id) => !objectsById[id])).toEqual([])
  })

  it('builds and embeds the widget extension', () => {
    const [dependency] = resolveReferences(findTarget('Kilocycle').dependencies)

    expect(objectsById[dependency.target].name).toBe('KilocycleWidgets')
    expect(listPhaseFiles('Kilocycle', 'PBXCopyFilesBuildPhase')).toEqual([
      'ios/KilocycleWidgets.appex'
    ])
  })

  it('bundles every font of assets/fonts and the privacy manifest', () => {
    expect(listPhaseFiles('Kilocycle', 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...listFiles('assets/fonts', '.ttf'),
        'ios/Kilocycle/PrivacyInfo.xcprivacy'
      ])
    )
  })

  it('has every image that the asset catalogs list', () => {
    const imagePaths = listFiles('ios', 'Contents.json').flatMap((filePath) => {
      const { images = [] } = JSON.parse(readText(filePath))
      return images.map(({ filename }) => path.join(path.dirname(filePath), filename))
    })

    expect(imagePaths).not.toEqual([])
    expect(listMissingFiles(imagePaths)).toEqual([])
  })

  it('checks the settings of a release build', () => {
    expect(readText(PROJECT_PATH)).toContain('scripts/native/checkReleaseSettings.mjs')
  })
})

describe('the app', () => {
  it('names scene delegates that exist', () => {
    const scenes = Object.values(appInfo.UIApplicationSceneManifest.UISceneConfigurations).flat()

    expect(scenes).toHaveLength(2)
    for (const { UISceneDelegateClassName } of scenes) {
      const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')
      expect(readText(`ios/Kilocycle/${className}.swift`)).toContain(`class ${className}:`)
    }
  })

  // Any other key, such as NSAllowsLocalNetworking, makes iOS ignore NSAllowsArbitraryLoads.
  it('allows http streams in a release build', () => {
    expect(appInfo.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true })
  })

  it('plays audio in the background', () => {
    expect(appInfo.UIBackgroundModes).toEqual(['audio'])
  })

  it('supports multiple scenes, which handling Siri in the app requires', () => {
    expect(appInfo.UIApplicationSceneManifest.UIApplicationSupportsMultipleScenes).toBe(true)
  })

  // App Store Connect rejects an upload without the photo text, as react-native-share links Photos.
  it('has usage texts for location, Siri and the unused photo library only', () => {
    expect(Object.keys(appInfo).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSiriUsageDescription'
    ])
  })

  it('supports the four iPad orientations that multitasking requires', () => {
    expect(appInfo['UISupportedInterfaceOrientations~ipad']).toHaveLength(4)
  })

  it('opens kilocycle:// links', () => {
    expect(appInfo.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'kilocycle'
    )
  })

  it.each([
    ['PUBLIC_HOST', 'Kilocycle.entitlements'],
    ['GOOGLE_URL_SCHEME', 'Info.plist']
  ])('takes %s in %s from the generated settings', (name, fileName) => {
    expect(readText(`ios/Kilocycle/${fileName}`)).toContain(`$(${name})`)
    expect(formatXcodeSettings({}, '1.0.0')).toContain(`${name} = `)
  })

  it('declares no tracking, and no crash data that is linked to the listener', () => {
    const manifest = readPlist('Kilocycle/PrivacyInfo.xcprivacy')

    expect(manifest.NSPrivacyTracking).toBe(false)
    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
        NSPrivacyCollectedDataTypeLinked: false
      })
    )
  })
})
