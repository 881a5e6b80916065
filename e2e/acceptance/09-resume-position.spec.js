import { foregroundApp, signIn } from '../support/account'
import { expect, restartApp } from '../support/fixtures'
import { expectPlayerStatus } from '../support/player'
import {
  EPISODE_TITLES,
  getListItem,
  getScrubber,
  openEpisodePlayer,
  openShow,
  playEpisode,
  test
} from '../support/podcasts'
import { dispatchAction, getButton, getDial } from '../support/radio'

const PAUSED_AT_SEC = 12 * 60 + 30

const isFinalUpload = (response) =>
  response.url().endsWith('/sync') &&
  response.request().postDataJSON().positions?.[0]?.positionSec === PAUSED_AT_SEC

async function pauseAtTwelveThirty(page) {
  await openShow(page)
  await playEpisode(page)
  const player = await openEpisodePlayer(page)
  await getButton(player, 'Pause').click()
  await dispatchAction(page, 'player', 'seekTo', PAUSED_AT_SEC - 30)
  await getButton(player, 'Skip forward 30 seconds').click()
  await expect(getScrubber(page)).toContainText('12:30')
}

/** Returns a function that resolves the audio's position at the moment that it starts. */
async function recordStartPosition(page) {
  const recording = await page.evaluateHandle(() => {
    const { audioPlayer } = window.kilocycle.device
    const recording = {}
    audioPlayer.subscribeToSource(({ type }) => {
      if (type === 'playing') recording.positionSec ??= audioPlayer.inspect().positionSec
    })
    return recording
  })
  return async () => Math.floor((await recording.jsonValue()).positionSec)
}

test('an episode paused at 12:30 starts there after the app is reopened', async ({ openApp }) => {
  const page = await openApp()
  await pauseAtTwelveThirty(page)

  await restartApp(page)
  await expect(getDial(page)).toContainText('12:30')
  const getStartSec = await recordStartPosition(page)
  await getButton(page, 'Play').click()

  await expectPlayerStatus(page, 'playing')
  expect(await getStartSec()).toBe(PAUSED_AT_SEC)
})

test('an episode paused at 12:30 starts there on another device', async ({ openApp }) => {
  const [deviceA, deviceB] = [await openApp(), await openApp()]
  for (const device of [deviceA, deviceB]) {
    await signIn(device)
    await getButton(device, 'Back').click()
  }

  const uploadPromise = deviceA.waitForResponse(isFinalUpload)
  await pauseAtTwelveThirty(deviceA)
  await deviceA.evaluate(() => window.kilocycle.device.appState.simulateBackground())
  await uploadPromise
  await foregroundApp(deviceB)
  await openShow(deviceB)
  await expect(getListItem(deviceB, EPISODE_TITLES[0])).toContainText('min left')
  const getStartSec = await recordStartPosition(deviceB)
  await playEpisode(deviceB)

  expect(await getStartSec()).toBe(PAUSED_AT_SEC)
})
