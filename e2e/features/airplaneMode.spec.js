import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'
import { foregroundApp } from '../support/account'
import {
  confirmDownloadSheet,
  expectDownloadedTitles,
  openShowSignedIn,
  pressAirplaneKey
} from '../support/downloads'
import { expect, restartApp } from '../support/fixtures'
import { expectAudioToAdvance } from '../support/player'
import {
  EPISODE_TITLES,
  chooseEpisodeAction,
  getListItem,
  playEpisode,
  test
} from '../support/podcasts'
import { dispatchAction, getButton, playStation, pressKey, savePresets } from '../support/radio'

const ROUTES_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/navigation/routes')

/** Read from the source, so that a new screen is covered without a change here. */
const listRouteNames = () =>
  readdirSync(ROUTES_DIRECTORY).flatMap((fileName) => {
    const source = readFileSync(path.join(ROUTES_DIRECTORY, fileName), 'utf8')
    return [...source.matchAll(/name: '(\w+)'/g)].map((match) => match[1])
  })

/** Returns the list of requested URLs from now on, without the preview's own files. */
function recordRequests(page, previewUrl) {
  const urls = []
  page.context().on('request', (request) => {
    const url = request.url()
    if (url.startsWith('http') && !url.startsWith(previewUrl)) urls.push(url)
  })
  return urls
}

const readDownloadedEpisode = (page) =>
  page.evaluate(() => {
    const { store, domains } = window.kilocycle
    return domains.downloads.selectDownloadedEpisodes(store.getState())[0].episode
  })

async function openRoute(page, name, params) {
  await dispatchAction(page, 'ui', 'requestNavigation', { name, params })
  await page.waitForFunction(() => window.kilocycle.store.getState().ui.navigationRequest === null)
  // Lists and images start their requests in the frames after mounting.
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) await new Promise(requestAnimationFrame)
  })
  await expect(page.getByText('Something went wrong.')).toBeHidden()
}

test('a cold start with the switch on makes no request on any screen', async ({
  openApp,
  catalogStations,
  podcastServer,
  stack
}) => {
  test.slow()
  const page = await openShowSignedIn(openApp)
  const stations = catalogStations.filter(({ logoUrl }) => logoUrl).slice(0, 2)
  await savePresets(page, stations)
  await playStation(page, stations[0])
  await getButton(page, 'Follow').click()
  await confirmDownloadSheet(page, { count: 1, mode: 'Keep up to date' })
  await expectDownloadedTitles(page, [EPISODE_TITLES[0]])
  await chooseEpisodeAction(page, EPISODE_TITLES[2], 'Add to Up Next')
  podcastServer.setAudioBehavior({ mode: 'stall' })
  await chooseEpisodeAction(page, EPISODE_TITLES[1], 'Download')
  await pressAirplaneKey(page)
  await dispatchAction(page, 'persistence', 'flushStorage')
  const { id: episodeId, showId } = await readDownloadedEpisode(page)
  const requestedUrls = recordRequests(page, stack.previewUrl)

  await restartApp(page)
  await foregroundApp(page)
  await pressKey(page, 'Podcasts')
  await playEpisode(page)
  await expectAudioToAdvance(page)
  const params = { episodeId, showId, category: 'Science', kind: 'genre', id: 'jazz' }
  for (const name of listRouteNames()) await openRoute(page, name, params)
  await foregroundApp(page)
  await openRoute(page, 'Radio')

  await expect(page.getByText('Airplane mode is on.').last()).toBeVisible()
  expect(requestedUrls).toEqual([])

  // Turning the switch off shows that the recorder sees requests, and that sync and the queue resume.
  await dispatchAction(page, 'settings', 'toggleAirplaneMode')
  await expect.poll(() => requestedUrls.join()).toMatch(/\/sync/)
  await expect.poll(() => requestedUrls.join()).toMatch(/audio\.mp3/)
})

test('a download keeps its artwork, notes and chapters without the podcast cache', async ({
  openApp
}) => {
  const page = await openShowSignedIn(openApp)
  await confirmDownloadSheet(page, { count: 1 })
  await expectDownloadedTitles(page, [EPISODE_TITLES[0]])
  await pressAirplaneKey(page)
  await dispatchAction(page, 'persistence', 'flushStorage')
  await page.evaluate(async () => {
    const { storage } = window.kilocycle.device
    await storage.removeMany((await storage.getAllKeys()).filter((key) => key.startsWith('cache:')))
  })

  await restartApp(page)
  await pressKey(page, 'Podcasts')
  await getListItem(page, EPISODE_TITLES[0]).click()

  const episodePage = page.getByTestId('episode-page')
  await expect(episodePage.locator('img[src^="blob:"]')).toBeAttached()
  await expect(episodePage.getByRole('heading', { name: 'Chapters' })).toBeVisible()
  await expect(episodePage.getByRole('link').nth(1)).toBeAttached()
})

test('without downloads the podcast list says so', async ({ openApp }) => {
  const page = await openApp()
  await pressAirplaneKey(page)

  await pressKey(page, 'Podcasts')

  await expect(page.getByText('No downloads yet.')).toBeVisible()
})
