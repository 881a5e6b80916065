import { expect, restartApp } from '../support/fixtures'
import { expectPlayerStatus } from '../support/player'
import {
  chooseEpisodeAction,
  EPISODE_TITLES,
  expectPlayingTitle,
  getListItem,
  getScrubber,
  openEpisodePlayer,
  openShow,
  playEpisode,
  test
} from '../support/podcasts'
import { dispatchAction, getButton, pressKey } from '../support/radio'

const [lighthouse, buoys, tides, salt] = EPISODE_TITLES

async function openUpNext(page) {
  await pressKey(page, 'Podcasts')
  await getButton(page, 'Up Next').click()
}

function expectQueue(page, titles) {
  const handles = page.getByRole('slider', { name: /^Reorder / })
  return expect
    .poll(() => handles.evaluateAll((elements) => elements.map((element) => element.ariaLabel)))
    .toEqual(titles.map((title) => `Reorder ${title}`))
}

async function playWithQueuedEpisode(openApp) {
  const page = await openApp()
  await openShow(page)
  await chooseEpisodeAction(page, buoys, 'Add to Up Next')
  await playEpisode(page, lighthouse)
  await openEpisodePlayer(page)
  return page
}

async function seekToLastSecond(page) {
  const durationSec = await getScrubber(page).getAttribute('aria-valuemax')
  await dispatchAction(page, 'player', 'seekTo', durationSec - 1)
}

test('episodes are added, reordered and removed, and the queue persists', async ({ openApp }) => {
  const page = await openApp()
  await openShow(page)
  await chooseEpisodeAction(page, buoys, 'Add to Up Next')
  await chooseEpisodeAction(page, tides, 'Add to Up Next')
  await chooseEpisodeAction(page, salt, 'Play next')
  await openUpNext(page)
  await expectQueue(page, [salt, buoys, tides])

  const handle = page.getByRole('slider', { name: `Reorder ${salt}` })
  await handle.hover()
  const { x, y } = await handle.boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + 22, y + 24 + 2 * 68, { steps: 20 })
  await page.mouse.up()
  await expectQueue(page, [buoys, tides, salt])

  await chooseEpisodeAction(page, tides, 'Remove from Up Next')
  await page.route(/\/(shows|episodes)\b/, (route) => route.abort())
  await restartApp(page)
  await openUpNext(page)
  await expectQueue(page, [buoys, salt])
})

test('the next episode starts when the current one ends', async ({ openApp }) => {
  const page = await playWithQueuedEpisode(openApp)

  await seekToLastSecond(page)

  await expectPlayingTitle(page, buoys)
  await expect(page.getByRole('heading', { name: buoys })).toBeVisible()
})

test('the "end of episode" timer leaves the queue waiting', async ({ openApp }) => {
  const page = await playWithQueuedEpisode(openApp)
  await page.getByRole('radio', { name: 'End of episode' }).click()

  await seekToLastSecond(page)

  await expectPlayerStatus(page, 'idle')
  await getButton(page, 'Up Next').click()
  await expectQueue(page, [buoys])
})

test('an episode is marked as played and as unplayed', async ({ openApp }) => {
  const page = await openApp()
  await openShow(page)

  await chooseEpisodeAction(page, buoys, 'Mark as played')
  await expect(getListItem(page, buoys)).toContainText('Played')

  await chooseEpisodeAction(page, buoys, 'Mark as unplayed')
  await expect(getListItem(page, buoys)).toContainText(/\d+ min/)
})
