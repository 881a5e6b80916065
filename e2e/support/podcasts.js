import { expect } from '@playwright/test'

import { LISTED_SHOW_COUNT } from '../../dev/mocks/podcast/index.mjs'

import { test as baseTest } from './fixtures'
import { expectPlayerStatus, inspectAudio } from './player'
import { getButton, pressKey } from './radio'

export const SHOW_TITLE = 'Slow Tides'
export const EPISODE_TITLES = [
  'The lighthouse that moved',
  'What the buoys heard',
  'A year of king tides',
  'Salt roads'
]

/** Resolves once the server has read every sample feed. */
export async function waitForDirectory(stack) {
  const countShows = async () =>
    (await (await fetch(`${stack.publicUrl}/shows`)).json()).shows.length
  await expect.poll(countShows).toBe(LISTED_SHOW_COUNT)
}

/** The shared fixtures, with an `openApp` that waits for the directory. */
export const test = baseTest.extend({
  async openApp({ openApp, stack }, use) {
    await waitForDirectory(stack)
    await use(openApp)
  }
})

/** Returns the tab's content once it has slid into place. */
export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click()
  const content = page.getByTestId(`${name.toLowerCase()}-tab`)
  await expect(content).toBeInViewport({ ratio: 0.999 })
  return content
}

export const searchShows = (page, query) =>
  page.getByRole('searchbox', { name: 'Show or publisher' }).fill(query)

/** A show's tile or an episode's row. Their labels start with the title and a comma. */
export function getListItem(scope, title) {
  const escapedTitle = title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
  return scope.getByRole('button', { name: new RegExp(`^${escapedTitle}, `) })
}

/** Opens a show of the directory, from any screen that has the Podcasts key. */
export async function openShow(page, title = SHOW_TITLE) {
  if (!(await page.getByRole('searchbox', { name: 'Show or publisher' }).isVisible())) {
    await pressKey(page, 'Podcasts')
  }
  await searchShows(page, title)
  await getListItem(page.getByTestId('search-results'), title).click()
  await expect(page.getByRole('heading', { name: title })).toBeVisible()
}

export async function followShow(page, title = SHOW_TITLE) {
  await openShow(page, title)
  await getButton(page, 'Follow').click()
  await getButton(page, 'Back').click()
  await searchShows(page, '')
}

/** Plays an episode of the open list. */
export async function playEpisode(page, title = EPISODE_TITLES[0]) {
  await getButton(page, `Play ${title}`).click()
  await expectPlayerStatus(page, 'playing')
}

export async function openEpisodePlayer(page) {
  await page.getByRole('button', { name: /^Now playing/ }).click()
  return page.getByTestId('episode-player')
}

export const getScrubber = (page) => page.getByRole('slider', { name: 'Playback position' })

export async function chooseEpisodeAction(page, title, actionName) {
  await getButton(page, `Options for ${title}`).click()
  await getButton(page.getByRole('dialog'), actionName).click()
}

/** Picks a file with `text` from the Add shows screen. */
export async function importOpml(page, text) {
  const fileChooserPromise = page.waitForEvent('filechooser')
  await getListItem(page, 'Import an OPML file').click()
  const file = { name: 'shows.opml', mimeType: 'text/x-opml', buffer: Buffer.from(text) }
  await (await fileChooserPromise).setFiles(file)
}

/** Taps the scrubber at `ratio` of its width. */
export async function tapScrubber(page, ratio) {
  const { width } = await getScrubber(page).boundingBox()
  await getScrubber(page).click({ position: { x: width * ratio, y: 20 } })
}

export const getPositionSec = async (page) => (await inspectAudio(page)).positionSec

export const expectPlayingTitle = (page, title) =>
  expect.poll(() => inspectAudio(page)).toMatchObject({ isPaused: false, nowPlaying: { title } })
