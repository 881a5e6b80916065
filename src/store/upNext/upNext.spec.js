import { http, HttpResponse } from 'msw'

import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { scienceEpisodes } from '../../../test/factories/podcasts'
import { mswServer } from '../../../test/mswServer'
import { getApiUrl } from '../../../test/testConfig'
import { playItem } from '../player'
import { markEpisodePlayed } from '../positions'
import { profileCleared } from '../records'

import { addToUpNext, moveInUpNext, playNext, removeFromUpNext, selectUpNextEpisodeIds } from '.'

const [firstEpisode, secondEpisode, thirdEpisode] = scienceEpisodes

beforeEach(() => jest.useFakeTimers())

async function createAppWithQueue(episodeIds) {
  const app = await createPlayerTestApp()
  episodeIds.forEach((episodeId) => app.store.dispatch(addToUpNext(episodeId)))
  return app
}

async function playToEnd(app, episode, { nextLoadResult = 'playing' } = {}) {
  await app.playEpisode(episode)
  app.audioPlayer.getLoadResult = () => nextLoadResult
  app.audioPlayer.simulateEnd()
  await advanceTime(0)
}

describe('the queue', () => {
  it.each([
    ['appends an episode', addToUpNext('d'), ['a', 'b', 'c', 'd']],
    ['holds an episode once', addToUpNext('a'), ['a', 'b', 'c']],
    ['puts an episode first', playNext('c'), ['c', 'a', 'b']],
    ['moves an episode', moveInUpNext({ episodeId: 'a', toIndex: 1 }), ['b', 'a', 'c']],
    ['removes an episode', removeFromUpNext('b'), ['a', 'c']],
    ['removes an episode that is marked played', markEpisodePlayed('b'), ['a', 'c']],
    ['is emptied by a sign-out', profileCleared(), []]
  ])('%s', async (_, action, expectedIds) => {
    const app = await createAppWithQueue(['a', 'b', 'c'])

    await app.dispatch(action)

    expect(app.select(selectUpNextEpisodeIds)).toEqual(expectedIds)
  })

  it('survives a restart', async () => {
    const app = await (await createAppWithQueue(['a', 'b'])).restart()

    expect(app.select(selectUpNextEpisodeIds)).toEqual(['a', 'b'])
  })
})

describe('at the end of an episode', () => {
  it('plays the first queued episode and removes it', async () => {
    const app = await createAppWithQueue([secondEpisode.id, thirdEpisode.id])

    await playToEnd(app, firstEpisode)

    expect(app.audioPlayer.loadedUrl).toBe(secondEpisode.audioUrl)
    expect(app.select(selectUpNextEpisodeIds)).toEqual([thirdEpisode.id])
  })

  it('keeps an episode that fails to start', async () => {
    const app = await createAppWithQueue([secondEpisode.id])

    await playToEnd(app, firstEpisode, { nextLoadResult: 'failed' })

    expect(app.getErrorMessage()).toBe('Episode unavailable. Try again.')
    expect(app.select(selectUpNextEpisodeIds)).toEqual([secondEpisode.id])
  })

  it('drops an episode that no longer exists, and plays the following one', async () => {
    jest.useRealTimers()
    mswServer.use(
      http.get(getApiUrl('/episodes/removed'), () =>
        HttpResponse.json({ code: 'not_found', message: 'Not found' }, { status: 404 })
      )
    )
    const app = await createAppWithQueue(['removed', secondEpisode.id])
    await app.store.dispatch(playItem({ type: 'episode', id: firstEpisode.id }))

    app.audioPlayer.simulateEnd()
    await app.waitForState((state) => selectUpNextEpisodeIds(state).length === 0)

    expect(app.audioPlayer.loadedUrl).toBe(secondEpisode.audioUrl)
  })

  it('does not repeat an episode that was queued while it played', async () => {
    const app = await createPlayerTestApp()
    await app.playEpisode(firstEpisode)
    await app.dispatch(addToUpNext(firstEpisode.id))

    await playToEnd(app, firstEpisode)

    expect(app.getStatus()).toBe('idle')
  })
})
