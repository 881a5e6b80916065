import { expectDownloadedTitles, openShowSignedIn, pressAirplaneKey } from '../support/downloads'
import { expect } from '../support/fixtures'
import { expectAudioToAdvance } from '../support/player'
import {
  EPISODE_TITLES,
  chooseEpisodeAction,
  expectPlayingTitle,
  playEpisode,
  test
} from '../support/podcasts'
import { pressKey } from '../support/radio'

test('only the two downloaded episodes are listed, and they play', async ({ openApp }) => {
  const titles = [EPISODE_TITLES[0], EPISODE_TITLES[2]]
  const page = await openShowSignedIn(openApp)
  for (const title of titles) await chooseEpisodeAction(page, title, 'Download')
  await expectDownloadedTitles(page, titles)

  await pressAirplaneKey(page)
  await page.context().setOffline(true)

  const rows = page.getByRole('button', { name: /^Options for / })
  await expect(rows).toHaveCount(2)
  await pressKey(page, 'Podcasts')
  await expect(rows).toHaveCount(2)
  for (const title of titles) {
    await playEpisode(page, title)
    await expectPlayingTitle(page, title)
    await expectAudioToAdvance(page)
  }
})
