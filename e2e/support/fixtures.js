import { randomUUID } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'

import { test as baseTest, expect } from '@playwright/test'

import { MOCK_SERVERS } from '../../dev/mocks/index.mjs'
import { CATALOG_PATH, SAMPLE_CATALOG_PATH } from '../../dev/paths.mjs'
import { dropDatabase } from '../../dev/stack/database.mjs'
import { findChromium } from '../../dev/stack/programs.mjs'
import { startStack } from '../../dev/stack/startStack.mjs'

import { expectAccessibleControls } from './accessibility'
import { recordPageProblems } from './recordPageProblems'
import { SCREEN_SIZES, setScreenSize } from './screenSizes'

export { expect }

const CHROMIUM_ARGUMENTS = [
  '--autoplay-policy=no-user-gesture-required',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--disable-gpu',
  '--disable-quic'
]

const getCatalogPath = () => (existsSync(CATALOG_PATH) ? CATALOG_PATH : SAMPLE_CATALOG_PATH)

async function loadPreview(page, url) {
  await page.goto(url.href)
  await page.waitForFunction(() => {
    const { store, domains } = window.kilocycle ?? {}
    return store && domains.runtime.selectIsStarted(store.getState())
  })
}

/** Ends the app and launches it again with its stored data, optionally through a `link`. */
export async function restartApp(page, { link } = {}) {
  const url = new URL(page.url())
  url.searchParams.delete('link')
  if (link) url.searchParams.set('link', link)
  await loadPreview(page, url)
}

const mockServerFixtures = Object.fromEntries(
  MOCK_SERVERS.map(({ name }) => [name, ({ stack }, use) => use(stack.mockServers[name])])
)

export const test = baseTest.extend({
  launchOptions: [
    ({}, use) => use({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS }),
    { scope: 'worker' }
  ],

  /** The stations that the app lists: the real catalog if it has been built, else the sample. */
  catalogStations: [
    ({}, use) => use(JSON.parse(readFileSync(getCatalogPath(), 'utf8'))),
    { scope: 'worker' }
  ],

  /** Settings for the API server: `test.use({ serverEnvironment: { NAME: 'value' } })`. */
  serverEnvironment: [{}, { option: true }],

  /** This test's own database, API server, mock servers and preview server. */
  async stack({ serverEnvironment }, use, testInfo) {
    const databaseName = `kilocycle_e2e_${randomUUID().replaceAll('-', '')}`
    let serverLog = ''
    let stack
    try {
      stack = await startStack({
        databaseName,
        catalogPath: getCatalogPath(),
        isOffline: true,
        isTest: true,
        serverEnvironment,
        handleServerLog: (text) => (serverLog += text),
        handleServerExit: (exitCode) => expect.soft(`server exit code ${exitCode}`).toBeNull()
      })
      await use(stack)
    } finally {
      await stack?.close()
      await dropDatabase(databaseName)
      if (serverLog) await testInfo.attach('server log', { body: serverLog })
    }
  },

  ...mockServerFixtures,

  /** Must be empty when the test ends. A test removes the entries that it expects. */
  async pageProblems({}, use) {
    const problems = []
    await use(problems)
    expect(problems, 'warnings, errors and non-loopback requests').toEqual([])
  },

  context({ context, pageProblems }, use) {
    recordPageProblems(context, pageProblems)
    return use(context)
  },

  /**
   * Each call is a fresh install on another device, and returns its page.
   * - `size`: a key of SCREEN_SIZES
   * - `stations`: replaces the catalog
   * - `coordinates`: `{ lat, lon }`; without it, location is denied
   * - `beforeLoad(page)`: for `page.clock` and `page.route`
   * - any other option, such as `link` or `fontScale`, becomes a preview option
   */
  async openApp({ browser, stack, pageProblems }, use) {
    const contexts = []

    await use(async ({ size = 'phone', stations, coordinates, beforeLoad, ...query } = {}) => {
      const context = await browser.newContext(
        coordinates && { geolocation: { latitude: coordinates.lat, longitude: coordinates.lon } }
      )
      contexts.push(context)
      recordPageProblems(context, pageProblems)
      // Chromium denies every permission that is not in the list.
      await context.grantPermissions(
        ['clipboard-read', 'clipboard-write'].concat(coordinates ? 'geolocation' : [])
      )

      const page = await context.newPage()
      await setScreenSize(page, size)
      if (stations)
        await page.route('**/stations.json', (route) => route.fulfill({ json: stations }))
      await beforeLoad?.(page)

      const url = new URL(stack.previewUrl)
      url.search = new URLSearchParams({
        posture: SCREEN_SIZES[size].posture ?? 'closed',
        ...query
      })
      await loadPreview(page, url)
      return page
    })

    for (const page of contexts.flatMap((context) => context.pages())) {
      await expectAccessibleControls(page, 'the last screen')
    }
    await Promise.all(contexts.map((context) => context.close()))
  }
})
