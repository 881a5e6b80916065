// Writes the app icons, the launch logo and the widget picker's pictures into both projects.
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

import {
  drawDial,
  drawFaceplate,
  drawLaunchLogo,
  drawSilhouette,
  ICON_SIZE,
  LAUNCH_LOGO_SIZE
} from './images/icon.mjs'
import { renderPng } from './images/svg.mjs'
import { drawPlate, listWidgetPreviews, PREVIEW_STATIONS } from './images/widgetPreviews.mjs'

const IOS_APP_CATALOG = 'ios/Kilocycle/Images.xcassets'
const IOS_WIDGET_CATALOG = 'ios/KilocycleWidgets/Images.xcassets'
const ANDROID_APP_DRAWABLES = 'android/app/src/main/res/drawable-xxxhdpi'
const ANDROID_WIDGET_DRAWABLES =
  'modules/kilocycle-integrations/android/src/main/res/drawable-nodpi'
const XXXHDPI_SCALE = 4

function writeFile(filePath, content) {
  const absolutePath = path.join(ROOT_DIRECTORY, filePath)
  mkdirSync(path.dirname(absolutePath), { recursive: true })
  writeFileSync(absolutePath, content)
}

/** @param {{ filename: string, png: Buffer }[]} images Other fields go to Contents.json. */
function writeImageSet(directory, images) {
  const entries = images.map(({ png, ...entry }) => {
    writeFile(`${directory}/${entry.filename}`, png)
    return { idiom: 'universal', ...entry }
  })
  const contents = { images: entries, info: { author: 'xcode', version: 1 } }
  writeFile(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`)
}

function writeScaledImageSet(directory, elements, size) {
  const images = [2, 3].map((scale) => ({
    filename: `image@${scale}x.png`,
    scale: `${scale}x`,
    png: renderPng(elements, { ...size, scale })
  }))
  writeImageSet(directory, images)
}

function writeIosImages() {
  const dial = drawDial({ radius: 424 })
  const blackBackground = `<rect width="${ICON_SIZE}" height="${ICON_SIZE}"/>`
  const variants = [
    { name: 'light', elements: drawFaceplate() + dial, isOpaque: true },
    { name: 'dark', elements: dial },
    { name: 'tinted', elements: blackBackground + drawSilhouette({ radius: 390 }), isOpaque: true }
  ]

  writeImageSet(
    `${IOS_APP_CATALOG}/AppIcon.appiconset`,
    variants.map(({ name, elements, isOpaque }) => ({
      filename: `${name}.png`,
      platform: 'ios',
      size: `${ICON_SIZE}x${ICON_SIZE}`,
      appearances: name === 'light' ? undefined : [{ appearance: 'luminosity', value: name }],
      png: renderPng(elements, { width: ICON_SIZE, isOpaque })
    }))
  )
  writeScaledImageSet(`${IOS_APP_CATALOG}/LaunchLogo.imageset`, drawLaunchLogo(), LAUNCH_LOGO_SIZE)

  PREVIEW_STATIONS.forEach((station, index) => {
    const plate = drawPlate(station, { x: 0, y: 0, size: 88 })
    writeScaledImageSet(`${IOS_WIDGET_CATALOG}/Preview${index + 1}.imageset`, plate, { width: 88 })
  })
}

function writeAndroidImages() {
  // A launcher shows the middle 72 dp of an adaptive icon's 108 dp, under a mask of its choice.
  const icons = [
    { name: 'icon_background', sizeDp: 108, elements: drawFaceplate() },
    { name: 'icon_foreground', sizeDp: 108, elements: drawDial({ radius: 286 }) },
    { name: 'icon_monochrome', sizeDp: 108, elements: drawSilhouette({ radius: 240 }) },
    // Media3 takes the notification's icon from the drawable of this name.
    {
      name: 'media3_notification_small_icon',
      sizeDp: 24,
      elements: drawSilhouette({ radius: 470 })
    }
  ]
  for (const { name, sizeDp, elements } of icons) {
    const scale = (sizeDp * XXXHDPI_SCALE) / ICON_SIZE
    writeFile(
      `${ANDROID_APP_DRAWABLES}/${name}.png`,
      renderPng(elements, { width: ICON_SIZE, scale })
    )
  }

  writeFile(
    `${ANDROID_APP_DRAWABLES}/launch_logo.png`,
    renderPng(drawLaunchLogo(), { ...LAUNCH_LOGO_SIZE, scale: XXXHDPI_SCALE })
  )

  for (const { name, size, elements } of listWidgetPreviews()) {
    const png = renderPng(elements, { ...size, scale: 3 })
    writeFile(`${ANDROID_WIDGET_DRAWABLES}/widget_preview_${name}.png`, png)
  }
}

writeIosImages()
writeAndroidImages()
