import { createPlayerTestApp } from '../../../test/createPlayerTestApp'
import {
  buildEpisodes,
  buildShow,
  scienceEpisodes,
  scienceShow
} from '../../../test/factories/podcasts'
import { toggleFollow } from '../follows'
import { episodeDetailsLoaded, selectEpisode, selectShow, showsReceived } from '../podcasts'
import { MAX_DETAILS_COUNT } from '../podcasts/planEviction'
import { profileCleared } from '../records'
import { addToUpNext } from '../upNext'

const [firstEpisode, secondEpisode, thirdEpisode] = scienceEpisodes

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Opens enough other episodes to evict everything that is not pinned, and restarts the app. */
function fillCacheAndRestart(app) {
  const show = buildShow({ id: 'other' })
  for (const episode of buildEpisodes(show, MAX_DETAILS_COUNT)) {
    jest.advanceTimersByTime(1)
    app.store.dispatch(episodeDetailsLoaded({ episode, show, notes: [], chapters: [] }))
  }
  return app.restart()
}

const listCachedEpisodes = (app) =>
  scienceEpisodes.filter(({ id }) => app.select(selectEpisode, id))

describe('the podcast cache', () => {
  it('evicts what nothing refers to, also from storage', async () => {
    const app = await fillCacheAndRestart(await createPlayerTestApp())

    expect([...app.device.storage.values.keys()].join()).not.toContain(scienceShow.id)
  })

  it('keeps the episodes in Up Next', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(addToUpNext(thirdEpisode.id))

    expect(listCachedEpisodes(await fillCacheAndRestart(app))).toEqual([thirdEpisode])
  })

  it('keeps the current episode and those in the history', async () => {
    const app = await createPlayerTestApp()
    await app.playEpisode(firstEpisode)
    await app.playEpisode(secondEpisode)

    expect(listCachedEpisodes(await fillCacheAndRestart(app))).toEqual([
      firstEpisode,
      secondEpisode
    ])
  })

  it('keeps followed shows', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(toggleFollow(scienceShow.id))

    const restartedApp = await fillCacheAndRestart(app)

    expect(restartedApp.select(selectShow, scienceShow.id)).toEqual(scienceShow)
  })

  it('drops a private feed at sign-out, also while its episode is playing', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(showsReceived([{ ...scienceShow, isListed: false }]))
    await app.dispatch(toggleFollow(scienceShow.id))
    await app.playEpisode(firstEpisode)

    await app.dispatch(profileCleared())

    expect(app.select(selectShow, scienceShow.id)).toBeUndefined()
  })
})
