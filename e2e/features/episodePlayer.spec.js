import { expect } from '../support/fixtures'
import { inspectAudio } from '../support/player'
import {
  EPISODE_TITLES,
  expectPlayingTitle,
  getListItem,
  getPositionSec,
  getScrubber,
  openEpisodePlayer,
  openShow,
  playEpisode,
  tapScrubber,
  test
} from '../support/podcasts'
import { getButton } from '../support/radio'

async function openPausedPlayer(openApp, showTitle, episodeTitle) {
  const page = await openApp()
  await openShow(page, showTitle)
  await playEpisode(page, episodeTitle)
  const player = await openEpisodePlayer(page)
  await getButton(player, 'Pause').click()
  return { page, player }
}

async function getScrubberRatio(page) {
  const valueNow = await getScrubber(page).getAttribute('aria-valuenow')
  return valueNow / (await getScrubber(page).getAttribute('aria-valuemax'))
}

test('the scrubber seeks on a tap, and on release after a drag', async ({ openApp }) => {
  const { page } = await openPausedPlayer(openApp)
  const { x, y, width } = await getScrubber(page).boundingBox()
  const durationSec = Number(await getScrubber(page).getAttribute('aria-valuemax'))
  const getAudioRatio = async () => (await getPositionSec(page)) / durationSec

  await tapScrubber(page, 0.25)
  await expect.poll(getAudioRatio).toBeCloseTo(0.25, 2)

  await page.mouse.down()
  await page.mouse.move(x + width * 0.75, y + 20, { steps: 10 })
  await expect.poll(() => getScrubberRatio(page)).toBeCloseTo(0.75, 2)
  expect(await getAudioRatio()).toBeCloseTo(0.25, 2)
  await page.mouse.up()
  await expect.poll(getAudioRatio).toBeCloseTo(0.75, 2)
})

test('a chapter is chosen on the dial or from the list', async ({ openApp }) => {
  const { page, player } = await openPausedPlayer(openApp)

  await getButton(player, 'Chapter 3: In the field, at 10:00').click()
  await expect(getScrubber(page)).toContainText('10:00')

  await getButton(player, 'Slow Tides · Chapter 3: In the field, Chapters').click()
  await getButton(page.getByRole('dialog'), 'Chapter 2: Where it began, at 2:30').click()
  await expect.poll(() => getPositionSec(page)).toBe(150)
})

test('chapters from a separate file appear once the server has read it', async ({ openApp }) => {
  const { player } = await openPausedPlayer(openApp, 'B-Sides', 'Recorded in twenty minutes')

  await expect(player.getByRole('button', { name: /^Chapter 1: / })).toBeVisible()
})

test('the skip and speed keys reach the audio', async ({ openApp }) => {
  const { page, player } = await openPausedPlayer(openApp)
  await getButton(player, 'Chapter 3: In the field, at 10:00').click()

  await getButton(player, 'Skip forward 30 seconds').click()
  await getButton(player, 'Skip back 15 seconds').click()
  await page.getByRole('radio', { name: '1.5×' }).click()

  await expect.poll(() => inspectAudio(page)).toMatchObject({ positionSec: 615, rate: 1.5 })
})

test('a timestamp in the notes starts the episode there', async ({ openApp }) => {
  const page = await openApp()
  await openShow(page)
  await getListItem(page, EPISODE_TITLES[1]).click()

  await page.getByRole('link', { name: 'Play from 21:15' }).click()

  await expectPlayingTitle(page, EPISODE_TITLES[1])
  await expect.poll(() => getPositionSec(page)).toBeGreaterThanOrEqual(21 * 60 + 15)
})
