import { expect } from '@playwright/test'

/** The audio element's `{ url, isPaused, positionSec, rate, volume, nowPlaying }`. */
export const inspectAudio = (page) =>
  page.evaluate(() => window.kilocycle.device.audioPlayer.inspect())

export const getPlayerStatus = (page) =>
  page.evaluate(() => {
    const { store, domains } = window.kilocycle
    return domains.player.selectPlayerStatus(store.getState())
  })

export const expectPlayerStatus = (page, expectedStatus, options) =>
  expect.poll(() => getPlayerStatus(page), { intervals: [100], ...options }).toBe(expectedStatus)

/** Waits until the player reports playback and the browser has output half a second of audio. */
export async function expectAudioToAdvance(page) {
  await expectPlayerStatus(page, 'playing')
  const { positionSec } = await inspectAudio(page)
  await expect
    .poll(async () => (await inspectAudio(page)).positionSec)
    .toBeGreaterThan(positionSec + 0.5)
}

/** Returns a function that lists the player's states from now on, without repeats. */
export async function recordPlayerStatuses(page) {
  const statuses = await page.evaluateHandle(() => {
    const { store, domains } = window.kilocycle
    const readStatus = () => domains.player.selectPlayerStatus(store.getState())
    const statuses = [readStatus()]
    store.subscribe(() => {
      if (readStatus() !== statuses.at(-1)) statuses.push(readStatus())
    })
    return statuses
  })
  return () => statuses.jsonValue()
}
