import path from 'node:path'

import { expect } from '@playwright/test'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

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

// Runs in the page. Returns the HTML of each visible control that lacks a role or a label.
function findInaccessibleControls() {
  const CONTROL_SELECTOR =
    '[tabindex="0"], a[href], button, input, textarea, [role=button], [role=checkbox], ' +
    '[role=link], [role=menuitem], [role=radio], [role=slider], [role=switch], [role=tab]'

  const isExposed = (control) =>
    control.offsetWidth > 0 && control.offsetHeight > 0 && !control.closest('[aria-hidden=true]')
  const hasRole = (control) => control.matches('[role], a, button, input, textarea')
  // Icons are private-use characters, which are neither letters nor digits.
  const hasLabel = (control) =>
    control.matches('[aria-labelledby]') ||
    /[\p{L}\p{N}]/u.test(control.getAttribute('aria-label') ?? control.innerText)

  return [...document.querySelectorAll(CONTROL_SELECTOR)]
    .filter((control) => isExposed(control) && !(hasRole(control) && hasLabel(control)))
    .map((control) => control.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200))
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
  expect
    .soft(
      await page.evaluate(findInaccessibleControls),
      `controls without a role or label in ${name}`
    )
    .toEqual([])
}
