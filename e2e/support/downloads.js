import { expect } from '@playwright/test'

import { signIn } from './account'
import { openShow } from './podcasts'
import { getButton, pressKey } from './radio'

// A sample episode is about 20 MB.
export const DOWNLOAD_TIMEOUT = { timeout: 45_000 }

/** Returns the page of a signed-in listener, on the sample show's page. */
export async function openShowSignedIn(openApp, options) {
  const page = await openApp(options)
  await signIn(page)
  await getButton(page, 'Back').click()
  await openShow(page)
  return page
}

export const getDownloadSheet = (page) => page.getByRole('dialog', { name: 'Download episodes' })

export const chooseOption = (page, name) =>
  getDownloadSheet(page).getByRole('radio', { name, exact: true }).click()

/** On a show's page. */
export async function confirmDownloadSheet(page, { count, mode = 'Once', isWifiOnly = false }) {
  await getButton(page, 'Download').click()
  await chooseOption(page, count === 1 ? '1 episode' : `${count} episodes`)
  await chooseOption(page, mode)
  if (isWifiOnly) await page.getByRole('switch', { name: 'Wi-Fi only' }).click()
  await getButton(page, 'Confirm').click()
}

/** From any screen that has the Podcasts key, on a phone. */
export async function openDownloads(page) {
  await pressKey(page, 'Podcasts')
  await getButton(page, 'Back').click()
  await getButton(page, 'Downloads').click()
}

export const pressAirplaneKey = (page) => page.getByRole('switch', { name: 'Airplane' }).click()

/** Waits until exactly these episodes are downloaded, newest first. */
export const expectDownloadedTitles = (page, expectedTitles) =>
  expect
    .poll(
      () =>
        page.evaluate(() => {
          const { store, domains } = window.kilocycle
          const downloads = domains.downloads.selectDownloadedEpisodes(store.getState())
          return downloads.map(({ episode }) => episode.title)
        }),
      DOWNLOAD_TIMEOUT
    )
    .toEqual(expectedTitles)

export const listStoredFiles = (page) =>
  page.evaluate(() => window.kilocycle.device.fileSystem.listFiles())

export const countAudioFiles = async (page) =>
  (await listStoredFiles(page)).filter((name) => name.endsWith('.mp3')).length

export const simulateFreeBytes = (page, freeBytes) =>
  page.evaluate((bytes) => window.kilocycle.device.fileSystem.simulateFreeBytes(bytes), freeBytes)

export const simulateConnectionType = (page, type) =>
  page.evaluate((name) => window.kilocycle.device.networkMonitor.simulateConnectionType(name), type)

/** Drags `row` to the left, which reveals its Delete action. */
export async function swipeLeft(page, row) {
  await row.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await row.boundingBox()
  await page.mouse.move(x + width - 10, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width - 170, y + height / 2, { steps: 12 })
  await page.mouse.up()
}

/** Resolves once the server lists the new episode. */
export async function publishEpisode({ podcastServer, stack }, title) {
  podcastServer.publishEpisode('slow-tides', { title, durationSec: 60 })
  const fetchJson = async (path) => (await fetch(stack.publicUrl + path)).json()
  const { shows } = await fetchJson('/shows?query=Slow+Tides')
  await expect
    .poll(
      async () => (await fetchJson(`/shows/${shows[0].id}/episodes?limit=1`)).episodes[0].title,
      DOWNLOAD_TIMEOUT
    )
    .toBe(title)
}
