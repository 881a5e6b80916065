import { signIn } from '../support/account'
import {
  DOWNLOAD_TIMEOUT,
  chooseOption,
  confirmDownloadSheet,
  expectDownloadedTitles,
  openDownloads,
  openShowSignedIn,
  pressAirplaneKey,
  simulateConnectionType,
  simulateFreeBytes,
  swipeLeft
} from '../support/downloads'
import { expect } from '../support/fixtures'
import {
  EPISODE_TITLES,
  SHOW_TITLE,
  chooseEpisodeAction,
  getListItem,
  openShow,
  playEpisode,
  test
} from '../support/podcasts'
import { dispatchAction, getButton, pressKey } from '../support/radio'
import { saveScreenshot } from '../support/screenshots'

const SIZES = ['smallPhone', 'phoneLandscape', 'tabletLandscape', 'phone']

const save = (page, name, options) => saveScreenshot(page, `downloads/${name}`, options)

const waitForEmptyQueue = (page) =>
  page.waitForFunction(() => {
    const { store, domains } = window.kilocycle
    return domains.downloads.selectUnfinishedDownloads(store.getState()).length === 0
  })

test('no downloads', async ({ openApp }) => {
  const page = await openApp()
  await getButton(page, 'Downloads').click()
  await save(page, 'empty')
  await pressAirplaneKey(page)
  await save(page, 'empty-airplane')
})

test('the sheet and the queue', async ({ openApp, podcastServer }) => {
  test.slow()
  const page = await openShowSignedIn(openApp)
  await chooseEpisodeAction(page, EPISODE_TITLES[1], 'Download')
  await expectDownloadedTitles(page, [EPISODE_TITLES[1]])
  await getButton(page, 'Download').click()
  await chooseOption(page, '5 episodes')
  await chooseOption(page, 'Keep up to date')
  await save(page, 'sheet', { sizes: SIZES })

  podcastServer.setAudioBehavior({ mode: 'stall' })
  await getButton(page, 'Confirm').click()
  await expect(page.getByText('50%')).toHaveCount(2, DOWNLOAD_TIMEOUT)
  await save(page, 'show', { sizes: ['smallPhone', 'phone'] })
  await getListItem(page, EPISODE_TITLES[0]).click()
  await save(page, 'episode')
  await openDownloads(page)
  await save(page, 'in-progress', { sizes: ['smallPhone', 'phone'] })
  await page.context().setOffline(true)
  await save(page, 'offline')

  await simulateFreeBytes(page, 50_000_000)
  await page.context().setOffline(false)
  await expect(page.getByRole('heading', { name: 'In progress' })).toBeHidden()
  await save(page, 'no-space')
  await getListItem(page, EPISODE_TITLES[0]).click()
  await save(page, 'failed-options')
  await getButton(page, 'Close').click()
  await openShow(page)
  await getButton(page, 'Keeping 5').click()
  await save(page, 'sheet-change-no-space')
})

test('a library', async ({ openApp }) => {
  test.slow()
  const page = await openShowSignedIn(openApp)
  await confirmDownloadSheet(page, { count: 3, mode: 'Keep up to date' })
  for (const title of ['Night Shift', 'Paper Boats', 'Minute Almanac', 'Monsoon Diaries']) {
    await openShow(page, title)
    await confirmDownloadSheet(page, { count: 1 })
  }
  await waitForEmptyQueue(page)
  await openDownloads(page)
  await playEpisode(page)
  await save(page, 'list', { sizes: SIZES })
  await swipeLeft(page, getListItem(page, EPISODE_TITLES[0]))
  await save(page, 'swipe')
  await getListItem(page, SHOW_TITLE).click()
  await save(page, 'rule-options')
  await getButton(page, 'Close').click()
  await getButton(page, 'Delete all downloads').click()
  await save(page, 'delete-all')
  await getButton(page, 'Cancel').click()

  await pressAirplaneKey(page)
  await save(page, 'airplane')
  await pressKey(page, 'Podcasts')
  await save(page, 'airplane-podcasts')
  await getListItem(page, EPISODE_TITLES[0]).click()
  await save(page, 'airplane-episode')

  const otherPage = await openApp()
  await signIn(otherPage)
  await dispatchAction(otherPage, 'ui', 'requestNavigation', { name: 'Downloads' })
  await expect(getListItem(otherPage, SHOW_TITLE)).toBeVisible()
  await save(otherPage, 'rule-from-another-device')
})

test('large text', async ({ openApp }) => {
  const page = await openShowSignedIn(openApp, { fontScale: 2 })
  await getButton(page, 'Download').click()
  await save(page, 'sheet-large-text')
  await chooseOption(page, '1 episode')
  await getButton(page, 'Confirm').click()
  await waitForEmptyQueue(page)
  await simulateConnectionType(page, 'cellular')
  await confirmDownloadSheet(page, { count: 3, isWifiOnly: true })
  await openDownloads(page)
  await save(page, 'waiting-for-wifi-large-text')
  await pressAirplaneKey(page)
  await save(page, 'airplane-large-text')
})
