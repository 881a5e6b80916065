import { formatOpml } from '../../src/tools/opml'
import { expect } from '../support/fixtures'
import {
  chooseEpisodeAction,
  EPISODE_TITLES,
  followShow,
  getListItem,
  getScrubber,
  importOpml,
  openEpisodePlayer,
  openShow,
  openTab,
  playEpisode,
  searchShows,
  test
} from '../support/podcasts'
import { dispatchAction, getButton, pressKey } from '../support/radio'
import { saveScreenshot } from '../support/screenshots'
import { SCREEN_SIZES } from '../support/screenSizes'

// The page keeps the last size.
const MAIN_SIZES = ['smallPhone', 'phoneLandscape', 'tabletLandscape', 'phone']
const PLAYER_SIZES = Object.keys(SCREEN_SIZES).filter((name) => name !== 'phoneKeyboard')
const API_ROUTES = (url) =>
  /^\/(shows|episodes|directory)/.test(url.pathname) && !url.pathname.includes('.')

async function playToMiddle(page) {
  await openShow(page)
  await playEpisode(page)
  await dispatchAction(page, 'player', 'seekTo', 750)
}

test('podcast browser', async ({ openApp }) => {
  const page = await openApp()
  await pressKey(page, 'Podcasts')
  await expect(getListItem(page, 'Slow Tides')).toBeVisible()
  await saveScreenshot(page, 'podcasts/discover', { sizes: MAIN_SIZES })
  await openTab(page, 'Following')
  await saveScreenshot(page, 'podcasts/following-empty')
  await openTab(page, 'Regions')
  await saveScreenshot(page, 'podcasts/regions')
  await openTab(page, 'Categories')
  await saveScreenshot(page, 'podcasts/categories')
  await getListItem(page, 'History').click()
  await saveScreenshot(page, 'podcasts/category')
  await getButton(page, 'Back').click()

  await searchShows(page, 'ap')
  await expect(getListItem(page, 'Paper Boats')).toBeVisible()
  await saveScreenshot(page, 'podcasts/search', { sizes: ['phoneKeyboard', 'phone'] })
  await searchShows(page, 'xylophone')
  await expect(page.getByText('Check the spelling')).toBeVisible()
  await saveScreenshot(page, 'podcasts/search-empty')
})

test('following', async ({ openApp }) => {
  const page = await openApp()
  for (const title of ['Slow Tides', 'Night Shift', 'B-Sides', 'Low Orbit']) {
    await followShow(page, title)
  }
  await openTab(page, 'Following')
  await playEpisode(page)
  await saveScreenshot(page, 'podcasts/following', { sizes: MAIN_SIZES })
  await page.context().setOffline(true)
  await saveScreenshot(page, 'podcasts/following-offline')
  await page.context().setOffline(false)
  await page.getByRole('switch', { name: 'Airplane' }).click()
  await saveScreenshot(page, 'podcasts/airplane')
})

test('show and episode pages', async ({ openApp }) => {
  const page = await openApp()
  await playToMiddle(page)
  await chooseEpisodeAction(page, EPISODE_TITLES[2], 'Mark as played')
  await saveScreenshot(page, 'podcasts/show', { sizes: MAIN_SIZES })
  await page.getByText('More', { exact: true }).click()
  await saveScreenshot(page, 'podcasts/show-description')
  await getButton(page, `Options for ${EPISODE_TITLES[1]}`).click()
  await saveScreenshot(page, 'podcasts/episode-options')
  await getButton(page, 'Close').click()
  await getListItem(page, EPISODE_TITLES[0]).click()
  await saveScreenshot(page, 'podcasts/episode', { sizes: ['tabletLandscape', 'phone'] })
  await page.getByTestId('episode-page').getByRole('link').last().scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'podcasts/episode-notes')
})

test('episode player', async ({ openApp }) => {
  const page = await openApp()
  await playToMiddle(page)
  const player = await openEpisodePlayer(page)
  await page.getByRole('radio', { name: '1.25×' }).click()
  await saveScreenshot(page, 'podcasts/player', { sizes: [...PLAYER_SIZES, 'phone'] })
  await page.getByRole('radio', { name: '30 minutes' }).click()
  await saveScreenshot(page, 'podcasts/player-sleep-timer')
  await player.getByRole('button', { name: /, Chapters$/ }).click()
  await saveScreenshot(page, 'podcasts/player-chapters')
})

test('up next', async ({ openApp }) => {
  const page = await openApp()
  await pressKey(page, 'Podcasts')
  await getButton(page, 'Up Next').click()
  await saveScreenshot(page, 'podcasts/up-next-empty')
  await playToMiddle(page)
  for (const title of EPISODE_TITLES.slice(1)) {
    await chooseEpisodeAction(page, title, 'Add to Up Next')
  }
  await getButton(await openEpisodePlayer(page), 'Up Next').click()
  await saveScreenshot(page, 'podcasts/up-next', { sizes: ['smallPhone', 'phone'] })
})

test('adding shows', async ({ openApp, podcastServer }) => {
  const page = await openApp()
  await followShow(page)
  await getButton(page, 'Add shows').click()
  await saveScreenshot(page, 'podcasts/add', { sizes: MAIN_SIZES })
  await page.getByRole('textbox', { name: 'Feed address' }).fill(podcastServer.webPageUrl)
  await getButton(page, 'Follow show').click()
  await importOpml(page, '<html></html>')
  await expect(page.getByRole('alert')).toHaveCount(2)
  await saveScreenshot(page, 'podcasts/add-errors', { sizes: ['phoneKeyboard', 'phone'] })

  const feeds = [
    ...podcastServer.createFeeds(8),
    { title: 'The Daily Commute', feedUrl: podcastServer.getDeadFeedUrl() },
    { title: 'Notes on Gardening', feedUrl: podcastServer.noAudioFeedUrl },
    { title: '', feedUrl: podcastServer.webPageUrl }
  ]
  await importOpml(page, formatOpml({ title: 'Shows', feeds }))
  await expect(getButton(page, 'Retry failed')).toBeVisible()
  await saveScreenshot(page, 'podcasts/import')
})

test('loading and failure', async ({ openApp }) => {
  const page = await openApp()
  const pendingRoutes = []
  await page.route(API_ROUTES, (route) => pendingRoutes.push(route))
  await pressKey(page, 'Podcasts')
  await saveScreenshot(page, 'podcasts/discover-loading')
  await Promise.all(pendingRoutes.splice(0).map((route) => route.abort()))
  await saveScreenshot(page, 'podcasts/discover-error')

  await getButton(page, 'Retry').click()
  await expect.poll(() => pendingRoutes.length).toBe(1)
  await pendingRoutes.pop().continue()
  await getListItem(page, 'Slow Tides').click()
  await saveScreenshot(page, 'podcasts/show-loading')
  await Promise.all(pendingRoutes.splice(0).map((route) => route.abort()))
  await saveScreenshot(page, 'podcasts/show-error')
})

test('long and non-Latin text without artwork', async ({ openApp, podcastServer }) => {
  const { feedUrl } = podcastServer.createFeed({
    title: 'حكايات من البحر الأحمر وأهله: رحلة أسبوعية طويلة بين الموانئ والجزر',
    publisher: 'The Greater Llanfairpwllgwyngyll and District Community Wireless Service',
    description: '海辺の暮らしを訪ねる週刊ポッドキャスト。'.repeat(6),
    episodeTitles: [
      'Donaudampfschifffahrtsgesellschaftskapitän: everything we got wrong about the river, and several things that we still do',
      '第二回：灯台守の最後の夜と、翌朝に届いた一通の長い手紙について',
      'الحلقة الأولى: صيادو اللؤلؤ'
    ]
  })
  const page = await openApp({
    beforeLoad: (newPage) => newPage.route('**/cover.png', (route) => route.abort())
  })
  await pressKey(page, 'Podcasts')
  await saveScreenshot(page, 'podcasts/discover-no-artwork')
  await getButton(page, 'Add shows').click()
  await page.getByRole('textbox', { name: 'Feed address' }).fill(feedUrl)
  await getButton(page, 'Follow show').click()
  await page.getByRole('button', { name: /^Play Donau/ }).click()
  await saveScreenshot(page, 'podcasts/show-long-text')
  await openEpisodePlayer(page)
  await saveScreenshot(page, 'podcasts/player-long-text', { sizes: ['smallPhone', 'phone'] })
})

test('large text', async ({ openApp }) => {
  const page = await openApp({ fontScale: 2 })
  await followShow(page)
  await saveScreenshot(page, 'podcasts/discover-large-text')
  await openTab(page, 'Following')
  await saveScreenshot(page, 'podcasts/following-large-text')
  await playToMiddle(page)
  await saveScreenshot(page, 'podcasts/show-large-text')
  await openEpisodePlayer(page)
  await expect(getScrubber(page)).toBeVisible()
  await saveScreenshot(page, 'podcasts/player-large-text')
})
