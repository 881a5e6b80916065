import { expect, test } from '../support/fixtures'
import {
  demoStations,
  dispatchAction,
  getButton,
  getStationRow,
  openRadioTab,
  playStation,
  pressKey,
  savePresets,
  searchStations
} from '../support/radio'
import { saveScreenshot } from '../support/screenshots'

test('every tab of the catalog', async ({ openApp, catalogStations }) => {
  test.slow()
  const page = await openApp({ coordinates: { lat: 48.86, lon: 2.35 } })
  await pressKey(page, 'Radio')
  await savePresets(page, catalogStations.slice(0, 2))
  await playStation(page, catalogStations[1])

  for (const tabName of [
    'Popular',
    'Collections',
    'Near me',
    'Countries',
    'Regions',
    'Capitals',
    'Genres'
  ]) {
    await openRadioTab(page, tabName)
    await saveScreenshot(page, `radio/${tabName.toLowerCase().replace(' ', '-')}`)
  }
  await openRadioTab(page, 'Collections')
  await saveScreenshot(page, 'radio/collections', { sizes: ['tabletLandscape', 'phone'] })
  await page.getByRole('button', { name: 'After Hours' }).click()
  await saveScreenshot(page, 'radio/collection-stations')
})

test('search', async ({ openApp }) => {
  const page = await openApp({ size: 'phoneKeyboard' })
  await pressKey(page, 'Radio')

  await searchStations(page, 'jazz')
  await expect(page.getByTestId('search-results').getByRole('switch').first()).toBeVisible()
  await saveScreenshot(page, 'radio/search')
  await searchStations(page, 'zzqxv')
  await saveScreenshot(page, 'radio/search-empty')
})

test('presets', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await pressKey(page, 'Radio')
  await openRadioTab(page, 'Presets')
  await saveScreenshot(page, 'radio/presets-empty')

  await savePresets(page, demoStations.slice(4))
  await dispatchAction(page, 'records', 'saveRecord', 'presets', {
    stationId: 'removed',
    position: 99,
    addedAt: new Date().toISOString()
  })
  await playStation(page, demoStations[5])
  await saveScreenshot(page, 'radio/presets')
  await getStationRow(page.getByTestId('preset-list'), 'Nordlys Klassisk').click({ delay: 800 })
  await saveScreenshot(page, 'radio/station-actions')
  await getButton(page, 'Remove from presets').click()
  await saveScreenshot(page, 'radio/presets-undo')
  await getButton(page, 'Reorder').click()
  await saveScreenshot(page, 'radio/presets-reorder')
  const handle = page.getByRole('slider', { name: /^Reorder / }).first()
  const { x, y } = await handle.boundingBox()
  await handle.hover()
  await page.mouse.down()
  await page.mouse.move(x + 22, y + 24 + 90, { steps: 10 })
  await saveScreenshot(page, 'radio/presets-drag')
})

test('location denied, offline and airplane mode', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await pressKey(page, 'Radio')

  await openRadioTab(page, 'Near me')
  await saveScreenshot(page, 'radio/near-me-denied', { sizes: ['smallPhone', 'phone'] })
  await openRadioTab(page, 'Popular')
  await page.context().setOffline(true)
  await saveScreenshot(page, 'radio/offline')
  await page.getByRole('switch', { name: 'Airplane' }).click()
  await saveScreenshot(page, 'radio/airplane')
})

test('catalog loading and failed', async ({ openApp }) => {
  let catalogRoute
  const page = await openApp({
    beforeLoad: (page) => page.route('**/stations.json', (route) => (catalogRoute = route))
  })
  await pressKey(page, 'Radio')

  await saveScreenshot(page, 'radio/loading')
  await catalogRoute.fulfill({ json: null })
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'radio/catalog-failed')
})

test('station editor', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await pressKey(page, 'Radio')

  await getButton(page, 'Add stations').click()
  await saveScreenshot(page, 'radio/add-menu')
  await getButton(page, 'Add a station by URL').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden Shed Radio')
  await page.getByRole('textbox', { name: 'Stream address' }).fill('shed radio')
  await getButton(page, 'Save').click()
  await saveScreenshot(page, 'radio/editor-invalid', { sizes: ['phoneKeyboard', 'phone'] })
  await getButton(page, 'Back').click()
  await saveScreenshot(page, 'radio/editor-discard')
})

test('history', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await getButton(page, 'History').click()
  await saveScreenshot(page, 'radio/history-empty')

  for (const station of demoStations.slice(0, 4)) {
    await playStation(page, station)
    await page.waitForFunction(() =>
      window.kilocycle.domains.player.selectSongTitle(window.kilocycle.store.getState())
    )
  }
  await saveScreenshot(page, 'radio/history')
  await page.getByRole('tab', { name: 'Songs' }).click()
  await saveScreenshot(page, 'radio/history-songs')
})

test('200% text', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations, fontScale: 2 })
  await playStation(page, demoStations[2])
  await pressKey(page, 'Radio')

  await saveScreenshot(page, 'radio/large-text')
  await openRadioTab(page, 'Collections')
  await saveScreenshot(page, 'radio/large-text-collections')
})
