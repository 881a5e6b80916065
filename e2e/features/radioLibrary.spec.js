import { expect, test } from '../support/fixtures'
import {
  demoStations,
  expectStreamPlaying,
  getButton,
  getHeart,
  getStationRow,
  openRadioTab,
  playStation,
  pressKey,
  savePresets
} from '../support/radio'

const presets = demoStations.slice(0, 3)

const getPresetList = (page) => page.getByTestId('preset-list')

const listPresetIds = (page) =>
  page.evaluate(() =>
    window.kilocycle.domains.presets.selectPresetStationIds(window.kilocycle.store.getState())
  )

async function openPresets(openApp, stations = presets) {
  const page = await openApp({ stations: demoStations })
  await savePresets(page, stations)
  await pressKey(page, 'Radio')
  await openRadioTab(page, 'Presets')
  return page
}

async function chooseFromMenu(page, title) {
  await getButton(page, 'Add stations').click()
  await getButton(page, title).click()
}

async function addStation(page, { name, streamUrl }) {
  await chooseFromMenu(page, 'Add a station by URL')
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await page.getByRole('textbox', { name: 'Stream address' }).fill(streamUrl)
  await getButton(page, 'Save').click()
}

async function openEditor(page, name) {
  await getStationRow(getPresetList(page), name).click({ delay: 1000 })
  await getButton(page, 'Edit station').click()
}

test('Near me lists the nearest station first and sends no coordinates', async ({ openApp }) => {
  const page = await openApp({
    stations: demoStations,
    coordinates: { lat: 59.3293, lon: 18.0686 }
  })
  const requests = []
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`))
  await pressKey(page, 'Radio')

  await openRadioTab(page, 'Near me')

  await expect(page.getByTestId('nearby-list').getByRole('button').first()).toHaveAccessibleName(
    /^Nordlys Klassisk, 259 mi/
  )
  expect(requests.join()).not.toContain('59.3')
})

test('Undo restores a removed preset at its position', async ({ openApp }) => {
  const page = await openPresets(openApp)

  await getHeart(getPresetList(page), presets[1].name).click()
  await getButton(page, 'Undo').click()

  await expect.poll(() => listPresetIds(page)).toEqual(presets.map(({ id }) => id))
})

test('dragging a handle by one row moves the preset by one position', async ({ openApp }) => {
  const page = await openPresets(openApp)
  await getButton(page, 'Reorder').click()
  const handle = page.getByRole('slider', { name: `Reorder ${presets[0].name}` })
  const { x, y } = await handle.boundingBox()

  await handle.hover()
  await page.mouse.down()
  await page.mouse.move(x + 22, y + 24 + 68, { steps: 20 })
  await page.mouse.up()

  await expect
    .poll(() => listPresetIds(page))
    .toEqual([presets[1].id, presets[0].id, presets[2].id])
})

test('a station added by URL becomes a preset and plays', async ({ openApp, streamServer }) => {
  const page = await openPresets(openApp, [])

  await addStation(page, { name: 'Garden Shed', streamUrl: streamServer.getStreamUrl('shed') })
  await getStationRow(getPresetList(page), 'Garden Shed').click()

  await expectStreamPlaying(page, 'shed')
})

test('an added station can be renamed', async ({ openApp, streamServer }) => {
  const page = await openPresets(openApp, [])
  await addStation(page, { name: 'Garden Shed', streamUrl: streamServer.getStreamUrl('shed') })

  await openEditor(page, 'Garden Shed')
  await page.getByRole('textbox', { name: 'Name' }).fill('Attic')
  await getButton(page, 'Save').click()

  await expect(getStationRow(getPresetList(page), 'Attic')).toBeVisible()
})

test('an added station can be deleted', async ({ openApp, streamServer }) => {
  const page = await openPresets(openApp, [])
  await addStation(page, { name: 'Garden Shed', streamUrl: streamServer.getStreamUrl('shed') })

  await openEditor(page, 'Garden Shed')
  await getButton(page, 'Delete station').click()
  await getButton(page, 'Delete').click()

  await expect(getButton(page, 'Browse popular stations')).toBeVisible()
})

test('leaving the editor asks before it discards typed text', async ({ openApp }) => {
  const page = await openPresets(openApp)
  await addStation(page, { name: 'Garden Shed', streamUrl: 'not an address' })

  await getButton(page, 'Back').click()
  await getButton(page, 'Discard').click()

  await expect(getPresetList(page)).toBeVisible()
})

test('exported presets import on another device in the same order', async ({ openApp }) => {
  const firstPage = await openPresets(openApp, [presets[2], presets[0]])
  const downloadPromise = firstPage.waitForEvent('download')
  await chooseFromMenu(firstPage, 'Export presets as M3U')
  const playlistPath = await (await downloadPromise).path()

  const secondPage = await openPresets(openApp, [])
  const chooserPromise = secondPage.waitForEvent('filechooser')
  await chooseFromMenu(secondPage, 'Import an M3U playlist')
  await (await chooserPromise).setFiles(playlistPath)

  await expect.poll(() => listPresetIds(secondPage)).toEqual([presets[2].id, presets[0].id])
})

test('history lists a heard song and copies its title', async ({ openApp, streamServer }) => {
  const songTitle = 'Night Ferry Trio - Slack Water'
  streamServer.setTitle(presets[0].id, songTitle)
  const page = await openApp({ stations: demoStations })
  await playStation(page, presets[0])
  await getButton(page, 'History').click()

  await page.getByRole('tab', { name: 'Songs' }).click()
  await getButton(page, `Copy ${songTitle}`).click()

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(songTitle)
})

test('history can be cleared', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await playStation(page, presets[0])
  await getButton(page, 'History').click()
  await expect(getStationRow(page.getByTestId('history-list'), presets[0].name)).toBeVisible()

  await getButton(page, 'Clear history').click()
  await getButton(page.getByRole('dialog'), 'Clear history').click()

  await expect(page.getByText('Nothing played yet.')).toBeVisible()
})
