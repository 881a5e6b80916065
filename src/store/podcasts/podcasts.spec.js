import { createTestApp } from '../../../test/createTestApp'
import {
  buildEpisode,
  buildEpisodes,
  historyShow,
  scienceEpisodes,
  scienceShow
} from '../../../test/factories/podcasts'
import {
  createFailingPodcastHandlers,
  createPodcastHandlers
} from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'

import {
  getEpisodeListKey,
  getShowListKey,
  loadEpisode,
  loadMoreEpisodes,
  loadShowEpisodes,
  refreshEpisodeList,
  refreshShowList,
  searchShows,
  selectEpisode,
  selectList,
  selectRequest
} from '.'

const listKey = getEpisodeListKey(scienceShow.id)

function serveEpisodes(episodes) {
  mswServer.use(...createPodcastHandlers({ shows: [scienceShow, historyShow], episodes }))
}

const failRequests = (mode) => mswServer.use(...createFailingPodcastHandlers(mode))

beforeEach(() => serveEpisodes(scienceEpisodes))

describe('show lists', () => {
  it.each([[{ category: 'History' }], [{ region: 'Asia' }]])('filters by %j', async (filter) => {
    const { store } = await createTestApp()

    await store.dispatch(refreshShowList(filter))

    expect(selectList(store.getState(), getShowListKey(filter)).ids).toEqual([historyShow.id])
  })

  it('resolves search results', async () => {
    const { store } = await createTestApp()

    expect(await store.dispatch(searchShows('tides'))).toEqual([scienceShow])
  })
})

describe('episode lists', () => {
  it('resolves a show with its episodes', async () => {
    const { store } = await createTestApp()

    expect(await store.dispatch(loadShowEpisodes(scienceShow.id))).toEqual({
      show: scienceShow,
      episodes: scienceEpisodes,
      isCached: false
    })
  })

  it.each(['unreachable', 401, 403, 500])(
    'resolves the stored list after a restart when the server is in mode %s',
    async (mode) => {
      const app = await createTestApp()
      await app.store.dispatch(loadShowEpisodes(scienceShow.id))
      failRequests(mode)
      const { store } = await app.restart()

      expect(await store.dispatch(loadShowEpisodes(scienceShow.id))).toEqual({
        show: scienceShow,
        episodes: scienceEpisodes,
        isCached: true
      })
    }
  )

  it('rejects when the request fails and nothing is cached', async () => {
    failRequests('unreachable')
    const { store } = await createTestApp()

    await expect(store.dispatch(loadShowEpisodes(scienceShow.id))).rejects.toMatchObject({
      code: 'unreachable'
    })
  })

  it('records a failure until a request succeeds', async () => {
    const { store } = await createTestApp()
    failRequests(500)
    await store.dispatch(refreshEpisodeList(scienceShow.id))
    expect(selectRequest(store.getState(), listKey)).toMatchObject({ status: 'failed' })

    serveEpisodes(scienceEpisodes)
    await store.dispatch(refreshEpisodeList(scienceShow.id))

    expect(selectRequest(store.getState(), listKey)).toBeUndefined()
  })

  it('appends each page once, however often it is requested', async () => {
    const episodes = buildEpisodes(scienceShow, 120)
    serveEpisodes(episodes)
    const { store } = await createTestApp()
    await store.dispatch(refreshEpisodeList(scienceShow.id))

    await Promise.all([1, 2].map(() => store.dispatch(loadMoreEpisodes(scienceShow.id))))

    expect(selectList(store.getState(), listKey).ids).toEqual(
      episodes.slice(0, 100).map(({ id }) => id)
    )
  })

  it('lists an episode once when a new episode shifts the pages', async () => {
    const episodes = buildEpisodes(scienceShow, 60)
    serveEpisodes(episodes)
    const { store } = await createTestApp()
    await store.dispatch(refreshEpisodeList(scienceShow.id))
    serveEpisodes([buildEpisode({ id: 'new', showId: scienceShow.id }), ...episodes])

    await store.dispatch(loadMoreEpisodes(scienceShow.id))

    expect(selectList(store.getState(), listKey).ids).toEqual(episodes.map(({ id }) => id))
  })

  it('keeps the identity of unchanged episodes across a refresh', async () => {
    const { store } = await createTestApp()
    await store.dispatch(refreshEpisodeList(scienceShow.id))
    const episode = selectEpisode(store.getState(), scienceEpisodes[0].id)

    await store.dispatch(refreshEpisodeList(scienceShow.id))

    expect(selectEpisode(store.getState(), episode.id)).toBe(episode)
  })
})

describe('loadEpisode', () => {
  const expectedResult = { episode: scienceEpisodes[1], show: scienceShow }

  it('fetches an episode that is not cached', async () => {
    const { store } = await createTestApp()

    expect(await store.dispatch(loadEpisode(scienceEpisodes[1].id))).toEqual(expectedResult)
  })

  it('needs no server for a cached episode', async () => {
    const { store } = await createTestApp()
    await store.dispatch(refreshEpisodeList(scienceShow.id))
    failRequests('slow')

    expect(await store.dispatch(loadEpisode(scienceEpisodes[1].id))).toEqual(expectedResult)
  })

  it('rejects with not_found for an id that the server does not know', async () => {
    const { store } = await createTestApp()

    await expect(store.dispatch(loadEpisode('missing'))).rejects.toMatchObject({
      code: 'not_found'
    })
  })
})
