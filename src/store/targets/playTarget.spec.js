import { waitForResult } from '../../../test/createHeadlessApp'
import { createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { buildBrief } from '../../../test/factories/brief'
import { buildEpisodes, scienceShow } from '../../../test/factories/podcasts'
import { jazzStation } from '../../../test/factories/stations'
import { createBriefHandlers } from '../../../test/handlers/brief'
import { createPodcastHandlers } from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { ERROR_KEYS, pausePlayback, playItem, selectCurrentItem } from '../player'
import { PAGE_SIZE } from '../podcasts'

import { playTarget } from '.'

const episodes = buildEpisodes(scienceShow, PAGE_SIZE + 1)
const showTarget = { type: 'show', id: scienceShow.id }

let app

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-15T09:00:00Z') })
  mswServer.use(
    ...createPodcastHandlers({ shows: [scienceShow], episodes }),
    ...createBriefHandlers([buildBrief('2026-03-15')])
  )
  app = await createPlayerTestApp()
})
afterEach(() => jest.useRealTimers())

describe.each([showTarget, { type: 'latestBrief' }])('while a $type is looked up', (target) => {
  it('a station that is chosen meanwhile is not replaced', async () => {
    const outcomePromise = app.store.dispatch(playTarget(target))

    app.store.dispatch(playItem({ type: 'station', id: jazzStation.id }))
    await waitForResult(outcomePromise)

    expect(app.listLoadedUrls()).toEqual([jazzStation.streamUrl])
  })

  it('a pause cancels the request', async () => {
    const outcomePromise = app.store.dispatch(playTarget(target))

    app.store.dispatch(pausePlayback())
    await waitForResult(outcomePromise)

    expect(app.listLoadedUrls()).toEqual([])
  })
})

it("resumes an unfinished episode that is past the show's first page", async () => {
  const oldestItem = { type: 'episode', id: episodes.at(-1).id }
  await waitForResult(app.store.dispatch(playItem(oldestItem)))
  app.audioPlayer.simulateProgress(300, 2400)
  await app.playStation(jazzStation)

  await waitForResult(app.store.dispatch(playTarget(showTarget)))

  expect(app.select(selectCurrentItem)).toEqual(oldestItem)
})

it('leaves the current item playing when a show has no playable episode', async () => {
  await app.playStation(jazzStation)

  const outcome = await waitForResult(app.store.dispatch(playTarget({ type: 'show', id: 'gone' })))

  expect([outcome.errorKey, app.getStatus()]).toEqual([ERROR_KEYS.episodeUnavailable, 'playing'])
})
