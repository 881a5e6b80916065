import { readFile } from 'node:fs/promises'

import { formatOpml } from '../../src/tools/opml'
import { expect } from '../support/fixtures'
import {
  followShow,
  getListItem,
  importOpml,
  openTab,
  searchShows,
  test
} from '../support/podcasts'
import { getButton, pressKey } from '../support/radio'

async function openAddShows(page) {
  await pressKey(page, 'Podcasts')
  await getButton(page, 'Add shows').click()
}

async function submitFeedUrl(page, feedUrl) {
  await page.getByRole('textbox', { name: 'Feed address' }).fill(feedUrl)
  await getButton(page, 'Follow show').click()
}

const listFollowedShowIds = (page) =>
  page.evaluate(() => {
    const { store, domains } = window.kilocycle
    return domains.follows.selectFollowedShowIds(store.getState())
  })

test('a guest follows a feed by its address, and only they can find it', async ({
  openApp,
  podcastServer
}) => {
  const { title, feedUrl } = podcastServer.createFeed({ title: 'Members Only' })
  const [page, otherPage] = [await openApp(), await openApp()]
  await openAddShows(page)

  await submitFeedUrl(page, ` ${feedUrl} `)

  await expect(page.getByRole('heading', { name: title })).toBeVisible()
  await expect(getButton(page, 'Following')).toBeVisible()
  for (const device of [page, otherPage]) {
    await device.route('**/directory/search*', (route) =>
      route.fulfill({ json: { isEnabled: false, shows: [] } })
    )
    await pressKey(device, 'Podcasts')
    await searchShows(device, 'members')
  }
  await expect(getListItem(page.getByTestId('search-results'), title)).toBeVisible()
  await expect(otherPage.getByText('No shows match “members”.')).toBeVisible()
})

test('each kind of bad address gets its own message', async ({ openApp, podcastServer }) => {
  const page = await openApp()
  await openAddShows(page)

  for (const [feedUrl, expectedMessage] of [
    ['', "That isn't a web address."],
    [podcastServer.webPageUrl, "That's a web page, not a feed."],
    [podcastServer.getDeadFeedUrl(), "There's no feed at this address."],
    [podcastServer.noAudioFeedUrl, 'This feed has no audio episodes.'],
    [podcastServer.unavailableFeedUrl, "The publisher isn't answering."]
  ]) {
    await submitFeedUrl(page, feedUrl)
    await expect(page.getByRole('alert')).toContainText(expectedMessage)
  }
})

test('leaving asks before it discards a typed address', async ({ openApp }) => {
  const page = await openApp()
  await openAddShows(page)
  await page.getByRole('textbox', { name: 'Feed address' }).fill('https://example.com/feed.xml')

  await getButton(page, 'Back').click()
  await getButton(page, 'Discard').click()

  await expect(page.getByRole('heading', { name: 'Podcasts' })).toBeVisible()
})

test('export followed by import restores the same follows', async ({ openApp, podcastServer }) => {
  const [page, otherPage] = [await openApp(), await openApp()]
  await followShow(page, 'Café con Historia')
  await openAddShows(page)
  await submitFeedUrl(page, podcastServer.createFeed({ title: 'Q & "A" <live>' }).feedUrl)
  await expect(getButton(page, 'Following')).toBeVisible()
  await openAddShows(page)

  const downloadPromise = page.waitForEvent('download')
  await getListItem(page, 'Export as OPML').click()
  const text = await readFile(await (await downloadPromise).path(), 'utf8')
  await openAddShows(otherPage)
  await importOpml(otherPage, text)

  await expect(otherPage.getByRole('heading', { name: '2 of 2 shows added' })).toBeVisible()
  expect(await listFollowedShowIds(otherPage)).toEqual(await listFollowedShowIds(page))
})

test('300 feeds with 10 dead ones import 290 and name the 10', async ({
  openApp,
  podcastServer
}) => {
  test.slow()
  const deadFeeds = Array.from({ length: 10 }, (_, index) => ({
    title: `Dead show ${index}`,
    feedUrl: podcastServer.getDeadFeedUrl(index)
  }))
  const feeds = podcastServer.createFeeds(290)
  deadFeeds.forEach((feed, index) => feeds.splice(index * 30, 0, feed))
  const page = await openApp()
  // Holding back the last feed guarantees that the import is running while the test browses.
  const lastFeedRoute = new Promise((resolve) => {
    page.route('**/shows', (route) =>
      route.request().postData()?.includes(feeds.at(-1).feedUrl) ? resolve(route) : route.continue()
    )
  })
  await openAddShows(page)

  await importOpml(page, formatOpml({ title: 'Shows', feeds }))
  await getButton(page, 'Your shows').click()
  await expect(getListItem(await openTab(page, 'Categories'), 'History')).toBeVisible()
  await getButton(page, 'Add shows').click()
  await getListItem(page, 'Importing…').click()
  await (await lastFeedRoute).continue()

  await expect(page.getByRole('heading', { name: '290 of 300 shows added' })).toBeVisible()
  await expect(page.getByText("10 couldn't be added")).toBeVisible()
  for (const { title } of deadFeeds) await page.getByText(title).scrollIntoViewIfNeeded()
  expect(await listFollowedShowIds(page)).toHaveLength(290)
})
