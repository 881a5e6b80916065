import { expect, restartApp, test } from '../support/fixtures'
import {
  demoStations,
  expectStreamPlaying,
  getButton,
  getDial,
  playStation,
  pressKey,
  savePresets,
  searchStations,
  turnWheel
} from '../support/radio'

const presets = demoStations.slice(0, 3)

async function openReceiver(openApp, station) {
  const page = await openApp({ stations: demoStations })
  await savePresets(page, presets)
  await playStation(page, station)
  return page
}

test('the wheel wraps from the last preset to the first', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[2])

  await turnWheel(page, 1)

  await expectStreamPlaying(page, presets[0].id)
})

test('the wheel turns back through several presets', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[2])

  await turnWheel(page, -2)

  await expectStreamPlaying(page, presets[0].id)
})

test('a tap on the right half of the wheel steps forward', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[0])

  await page.getByRole('slider', { name: 'Tuning wheel' }).click({ position: { x: 140, y: 80 } })

  await expectStreamPlaying(page, presets[1].id)
})

test('the VU needles follow the audio', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[0])
  const transforms = new Set()

  await expect
    .poll(
      async () =>
        transforms.add(
          await page
            .getByTestId('vu-needle')
            .first()
            .evaluate((needle) => needle.style.transform)
        ).size
    )
    .toBeGreaterThan(3)
})

test('presets and the last station survive a restart', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[1])

  await restartApp(page)
  await getButton(page, 'Play').click()

  await expect(getDial(page)).toContainText('Preset 2')
  await expectStreamPlaying(page, presets[1].id)
})

test('the Cast key lights up and the dial names the speaker', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[0])

  await pressKey(page, 'Cast')

  await expect(getButton(page, 'Cast')).toHaveAttribute('aria-selected', 'true')
  await expect(getDial(page)).toContainText(
    await page.evaluate(() => window.kilocycle.device.audioRoute.getRoute().name)
  )
})

test('Copy link puts the public link of the station on the clipboard', async ({
  openApp,
  stack
}) => {
  const page = await openReceiver(openApp, presets[0])

  await getButton(page, 'Share').click()
  await getButton(page, 'Copy link').click()

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${stack.publicUrl}/station/${presets[0].id}`)
})

test('Space pauses and plays', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[0])

  await page.keyboard.press('Space')
  await expect(getDial(page)).toContainText('Paused')
  await page.keyboard.press('Space')

  await expectStreamPlaying(page, presets[0].id)
})

test('Space types into a text field and leaves playback alone', async ({ openApp }) => {
  const page = await openReceiver(openApp, presets[0])
  await pressKey(page, 'Radio')
  await searchStations(page, 'blue')

  await page.keyboard.press('Space')

  await expect(page.getByRole('searchbox')).toHaveValue('blue ')
  await expectStreamPlaying(page, presets[0].id)
})
