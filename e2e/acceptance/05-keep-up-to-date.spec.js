import { foregroundApp } from '../support/account'
import {
  confirmDownloadSheet,
  countAudioFiles,
  expectDownloadedTitles,
  openDownloads,
  openShowSignedIn,
  publishEpisode
} from '../support/downloads'
import { expect } from '../support/fixtures'
import { EPISODE_TITLES, getListItem, test } from '../support/podcasts'

const NEW_TITLE = 'The night the harbour froze'

test('a new episode replaces the oldest of three', async ({ openApp, podcastServer, stack }) => {
  const page = await openShowSignedIn(openApp)
  await confirmDownloadSheet(page, { count: 3, mode: 'Keep up to date' })
  await expectDownloadedTitles(page, EPISODE_TITLES.slice(0, 3))
  await openDownloads(page)
  await publishEpisode({ podcastServer, stack }, NEW_TITLE)

  await foregroundApp(page)

  await expectDownloadedTitles(page, [NEW_TITLE, ...EPISODE_TITLES.slice(0, 2)])
  await expect(getListItem(page, NEW_TITLE)).toBeVisible()
  await expect(getListItem(page, EPISODE_TITLES[2])).toBeHidden()
  await expect.poll(() => countAudioFiles(page)).toBe(3)
})
