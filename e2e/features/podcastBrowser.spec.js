import { foregroundApp } from '../support/account'
import { expect, restartApp } from '../support/fixtures'
import {
  EPISODE_TITLES,
  followShow,
  getListItem,
  openShow,
  openTab,
  searchShows,
  SHOW_TITLE,
  test
} from '../support/podcasts'
import { getButton, pressKey } from '../support/radio'

test('categories and regions list only their own shows', async ({ openApp }) => {
  const page = await openApp()
  await pressKey(page, 'Podcasts')

  await getListItem(await openTab(page, 'Categories'), 'Music').click()
  await expect(getListItem(page, 'B-Sides')).toBeVisible()
  await expect(getListItem(page, 'Cold Trail')).toBeHidden()
  await getButton(page, 'Back').click()

  await getListItem(await openTab(page, 'Regions'), 'Oceania').click()
  await expect(getListItem(page, 'Cold Trail')).toBeVisible()
  await expect(getListItem(page, 'B-Sides')).toBeHidden()
})

test('search ignores accents and does not wait for the external directory', async ({ openApp }) => {
  const page = await openApp()
  await page.route('**/directory/search*', () => {})
  await pressKey(page, 'Podcasts')

  await searchShows(page, 'cafe hist')

  await expect(getListItem(page, 'Café con Historia')).toHaveCount(1)
  await expect(page.getByTestId('search-results')).toContainText('Café con Historia')
})

test('a result of the external directory opens as a show', async ({ openApp }) => {
  const page = await openApp()

  await openShow(page, 'Paper Boats')

  await expect(page.getByRole('button', { name: /^Play / }).first()).toBeVisible()
})

test('scrolling a show loads its oldest episode', async ({ openApp }) => {
  const page = await openApp()
  await openShow(page)
  await getListItem(page, EPISODE_TITLES[0]).hover()

  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.getByText('From the archive, no. 1:')).toHaveCount(1)
  }).toPass({ intervals: [100] })
})

test('a new episode of a followed show appears on foreground', async ({
  openApp,
  podcastServer
}) => {
  const page = await openApp()
  await followShow(page)
  const followingTab = await openTab(page, 'Following')
  await expect(getListItem(followingTab, EPISODE_TITLES[0])).toBeVisible()

  podcastServer.publishEpisode('slow-tides', { title: 'Fresh off the boat' })

  await expect(async () => {
    await page.evaluate(() => window.kilocycle.device.appState.simulateBackground())
    await foregroundApp(page)
    await expect(getListItem(followingTab, 'Fresh off the boat')).toBeVisible({ timeout: 1000 })
  }).toPass()
})

test('the stored lists show when the server cannot be reached', async ({ openApp }) => {
  const page = await openApp()
  await followShow(page)
  await expect(getListItem(await openTab(page, 'Following'), EPISODE_TITLES[0])).toBeVisible()
  await page.route(/\/(shows|episodes|directory)\b/, (route) => route.abort())

  await restartApp(page)
  await pressKey(page, 'Podcasts')
  await expect(getListItem(page, EPISODE_TITLES[0])).toBeVisible()
  await getListItem(page, SHOW_TITLE).click()

  await expect(getListItem(page, EPISODE_TITLES[3])).toBeVisible()
  await expect(page.getByRole('status').filter({ hasText: "Couldn't refresh." })).toBeVisible()
})

test('a list that failed offline loads when the connection returns', async ({ openApp }) => {
  const page = await openApp()
  await page.context().setOffline(true)
  await pressKey(page, 'Podcasts')
  await expect(page.getByText('Connect to the internet, then try again.')).toBeVisible()

  await page.context().setOffline(false)

  await expect(getListItem(page, SHOW_TITLE)).toBeVisible()
})
