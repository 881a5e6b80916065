import { expect } from '../support/fixtures'
import { expectAudioToAdvance, expectPlayerStatus, inspectAudio } from '../support/player'
import { openEpisodePlayer, openShow, playEpisode, test } from '../support/podcasts'

const TIMER_MS = 15 * 60_000
const TOLERANCE_MS = 5000

// Headless Chromium never hides a page, so the test does what the browser would.
function hidePage() {
  Object.defineProperty(document, 'hidden', { value: true })
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
  document.dispatchEvent(new Event('visibilitychange'))
}

test('a 15-minute timer stops the audio at 15 minutes while the page is hidden', async ({
  openApp
}) => {
  const page = await openApp({ beforeLoad: (newPage) => newPage.clock.install() })
  await openShow(page)
  await playEpisode(page)
  await openEpisodePlayer(page)
  await expectAudioToAdvance(page)

  const timerKey = page.getByRole('radio', { name: '15 minutes' })
  await timerKey.hover()
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000))
  await page.mouse.down()
  await page.mouse.up()
  await page.evaluate(hidePage)

  await page.clock.fastForward(TIMER_MS - TOLERANCE_MS)
  expect(await inspectAudio(page)).toMatchObject({ isPaused: false, volume: 1 })

  await page.clock.runFor(TOLERANCE_MS / 2)
  expect((await inspectAudio(page)).volume).toBeCloseTo(0.5, 1)

  await page.clock.runFor(TOLERANCE_MS)
  await expectPlayerStatus(page, 'paused')
  expect(await inspectAudio(page)).toMatchObject({ isPaused: true, volume: 1 })
})
