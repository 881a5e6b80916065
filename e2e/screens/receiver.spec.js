import { expect, test } from '../support/fixtures'
import {
  demoStations,
  dispatchAction,
  getButton,
  getDial,
  playStation,
  pressKey,
  savePresets,
  turnWheel
} from '../support/radio'
import { saveScreenshot } from '../support/screenshots'
import { SCREEN_SIZES } from '../support/screenSizes'

const LAYOUT_SIZES = Object.keys(SCREEN_SIZES).filter((name) => name !== 'phoneKeyboard')
const jazzStation = demoStations[2]

async function openPlayingReceiver({ openApp, streamServer }, options) {
  streamServer.setTitle(jazzStation.id, 'Night Ferry Trio - Waltz for a Lighthouse')
  const page = await openApp({ stations: demoStations, ...options })
  await savePresets(page, demoStations.slice(0, 5))
  await playStation(page, jazzStation)
  await expect(getDial(page)).toContainText('Waltz for a Lighthouse')
  return page
}

test('first launch', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await saveScreenshot(page, 'receiver/first-launch', { sizes: ['smallPhone', 'phone'] })

  await playStation(page, jazzStation)
  await saveScreenshot(page, 'receiver/no-presets')
})

test('playing, in every layout', async ({ openApp, streamServer }) => {
  test.slow()
  const page = await openPlayingReceiver({ openApp, streamServer })

  await saveScreenshot(page, 'receiver/playing', {
    sizes: ['phone', 'smallPhone', 'phoneLandscape', 'narrowWindow', 'foldClosed', 'foldHalfFolded']
  })
  await pressKey(page, 'Radio')
  await saveScreenshot(page, 'layouts/radio', { sizes: LAYOUT_SIZES })
})

test('paused, sleep timer, casting and sharing', async ({ openApp, streamServer }) => {
  const page = await openPlayingReceiver({ openApp, streamServer })

  await getButton(page, 'Sleep timer').click()
  await page.getByRole('radio', { name: '30 minutes' }).click()
  await saveScreenshot(page, 'receiver/sleep-sheet')
  await getButton(page, 'Close').click()
  await pressKey(page, 'Cast')
  await saveScreenshot(page, 'receiver/sleep-and-cast')
  await getButton(page, 'Pause').click()
  await saveScreenshot(page, 'receiver/paused')
  await getButton(page, 'Share').click()
  await saveScreenshot(page, 'receiver/share-sheet')
})

test('tuning, reconnecting and errors', async ({ openApp, streamServer }) => {
  const page = await openPlayingReceiver({ openApp, streamServer })

  streamServer.setBehavior('*', { mode: 'drop' })
  await expect(getDial(page)).toContainText('Reconnecting…')
  await saveScreenshot(page, 'receiver/reconnecting')

  streamServer.setBehavior('*', { mode: 'stall' })
  await turnWheel(page, 1)
  await expect(getDial(page)).toContainText('Tuning in…')
  await saveScreenshot(page, 'receiver/loading')

  streamServer.setBehavior('*', { mode: 'refuse', status: 451 })
  await playStation(page, demoStations[0])
  await saveScreenshot(page, 'receiver/not-in-country')

  streamServer.setBehavior('*', { mode: 'refuse', status: 404 })
  await playStation(page, demoStations[1])
  await saveScreenshot(page, 'receiver/unavailable', { sizes: ['phone', 'smallPhone'] })
})

test('long and non-Latin names on a scrolling scale', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await savePresets(page, demoStations)

  await playStation(page, demoStations[7])
  await saveScreenshot(page, 'receiver/arabic-name')
  await playStation(page, demoStations[9])
  await saveScreenshot(page, 'receiver/long-name')
  await dispatchAction(page, 'settings', 'toggleAirplaneMode')
  await saveScreenshot(page, 'receiver/airplane')
})

test('200% text', async ({ openApp, streamServer }) => {
  const page = await openPlayingReceiver({ openApp, streamServer }, { fontScale: 2 })

  await saveScreenshot(page, 'receiver/large-text', { sizes: ['smallPhone', 'phone'] })
})

test('the choice after an ambiguous voice request', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })

  await page.evaluate(() =>
    window.kilocycle.device.voiceAssistant.simulateRequest({ query: 'Tokyo', canAsk: false })
  )

  await expect(page.getByRole('dialog', { name: 'Which one did you mean?' })).toBeVisible()
  await saveScreenshot(page, 'receiver/voice-choice')
})

test('the recovery screen after a render error', async ({ openApp, pageProblems }) => {
  const page = await openApp({ stations: demoStations })
  await expect(getDial(page)).toBeVisible()
  await page.evaluate(() => {
    window.kilocycle.device.audioRoute.getRoute = () => {
      throw new Error('simulated render error')
    }
  })

  await dispatchAction(page, 'settings', 'toggleAirplaneMode')

  await expect(getButton(page, 'Back to the receiver')).toBeVisible()
  await saveScreenshot(page, 'receiver/recovery')
  expect(pageProblems.splice(0)).toEqual([expect.stringContaining('simulated render error')])
})
