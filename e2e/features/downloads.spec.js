import { continueWithProvider, foregroundApp, signIn } from '../support/account'
import {
  DOWNLOAD_TIMEOUT,
  confirmDownloadSheet,
  expectDownloadedTitles,
  listStoredFiles,
  openDownloads,
  openShowSignedIn,
  simulateFreeBytes,
  swipeLeft
} from '../support/downloads'
import { expect, restartApp } from '../support/fixtures'
import {
  EPISODE_TITLES,
  chooseEpisodeAction,
  getListItem,
  openShow,
  test
} from '../support/podcasts'
import { dispatchAction, getButton } from '../support/radio'

const [TITLE] = EPISODE_TITLES

test('a guest’s episode downloads after sign-in', async ({ openApp }) => {
  const page = await openApp()
  await openShow(page)
  await chooseEpisodeAction(page, TITLE, 'Download')

  await continueWithProvider(page, 'Google')

  await expect(getButton(page, 'Downloaded')).toBeVisible(DOWNLOAD_TIMEOUT)
})

test('an interrupted download continues after a restart', async ({ openApp, podcastServer }) => {
  const page = await openShowSignedIn(openApp)
  podcastServer.setAudioBehavior({ mode: 'stall' })
  await confirmDownloadSheet(page, { count: 1 })
  await expect(page.getByText('50%')).toBeVisible(DOWNLOAD_TIMEOUT)
  podcastServer.setAudioBehavior({ mode: 'serve' })

  await restartApp(page)

  await expectDownloadedTitles(page, [TITLE])
  expect(podcastServer.listAudioRequests().at(-1).headers.range).toMatch(/^bytes=[1-9]\d+-$/)
})

test('low storage fails the download, and Retry works once there is room', async ({ openApp }) => {
  const page = await openShowSignedIn(openApp)
  await simulateFreeBytes(page, 105_000_000)
  await confirmDownloadSheet(page, { count: 1 })
  await openDownloads(page)
  await expect(getListItem(page, TITLE)).toContainText('Not enough space.')

  await simulateFreeBytes(page, 1_000_000_000)
  await getButton(page, `Retry downloading ${TITLE}`).click()

  await expectDownloadedTitles(page, [TITLE])
})

test('a swipe and the options menu both delete a download', async ({ openApp }) => {
  const page = await openShowSignedIn(openApp)
  for (const title of EPISODE_TITLES.slice(0, 2)) await chooseEpisodeAction(page, title, 'Download')
  await expectDownloadedTitles(page, EPISODE_TITLES.slice(0, 2))
  await openDownloads(page)
  await expect(page.getByTestId('storage-dial')).toContainText(/\d+ MB.*2 episodes/)

  await swipeLeft(page, getListItem(page, TITLE))
  await page.getByTestId('swipe-delete').first().click()
  await expectDownloadedTitles(page, [EPISODE_TITLES[1]])
  await chooseEpisodeAction(page, EPISODE_TITLES[1], 'Delete download')

  await expect(page.getByText('No downloads yet.')).toBeVisible()
  await expect.poll(() => listStoredFiles(page)).toEqual([])
})

test('a rule from another device runs only after confirmation', async ({
  openApp,
  podcastServer
}) => {
  const firstPage = await openShowSignedIn(openApp)
  await confirmDownloadSheet(firstPage, { count: 1, mode: 'Keep up to date' })
  await expectDownloadedTitles(firstPage, [TITLE])
  await dispatchAction(firstPage, 'sync', 'syncNow')

  const secondPage = await openApp()
  await signIn(secondPage)
  await getButton(secondPage, 'Review').click()
  await foregroundApp(secondPage)
  await expect(getListItem(secondPage, 'Slow Tides')).toBeVisible()
  expect(podcastServer.listAudioRequests()).toHaveLength(1)

  await getButton(secondPage, 'Download here').click()
  await expectDownloadedTitles(secondPage, [TITLE])
})
