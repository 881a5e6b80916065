import path from 'node:path'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

import { expectAccessibleControls } from './accessibility'
import { setScreenSize } from './screenSizes'

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots')

// Runs in the page. Resolves when no text has moved or faded for several frames, or after a limit.
async function waitForStableLayout() {
  const STABLE_FRAME_COUNT = 12
  const MAX_FRAME_COUNT = 120
  const describeLayout = () =>
    JSON.stringify([
      [...document.querySelectorAll('#root [dir]')].map((text) => text.getBoundingClientRect()),
      [...document.querySelectorAll('[style*=opacity]')].map((view) => view.style.opacity),
      document.images.length
    ])

  let previousLayout = null
  let unchangedFrameCount = 0
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    await new Promise(requestAnimationFrame)
    const layout = describeLayout()
    unchangedFrameCount = layout === previousLayout ? unchangedFrameCount + 1 : 0
    previousLayout = layout
    if (unchangedFrameCount === STABLE_FRAME_COUNT) return
  }
}

/**
 * Writes screenshots/<name>.png, or screenshots/<name>-<size>.png for each of `sizes` (keys of
 * SCREEN_SIZES; the page keeps the last one). Fails the test if a control lacks a role or a label.
 */
export async function saveScreenshot(page, name, { sizes } = {}) {
  if (sizes) {
    for (const sizeName of sizes) {
      await setScreenSize(page, sizeName)
      await saveScreenshot(page, `${name}-${sizeName}`)
    }
    return
  }

  await page.evaluate(waitForStableLayout)
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled'
  })
  await expectAccessibleControls(page, name)
}
