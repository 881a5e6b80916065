import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { scienceEpisodes } from '../../../test/factories/podcasts'
import { jazzStation, newsStation } from '../../../test/factories/stations'
import { addToUpNext, selectUpNextEpisodeIds } from '../upNext'

import { pausePlayback, resumePlayback, selectSleepTimer, setSleepTimer } from '.'

const DURATION_MS = 15 * 60_000
const [episode, nextEpisode] = scienceEpisodes

beforeEach(() => jest.useFakeTimers())

describe('a 15 min sleep timer', () => {
  async function createAppWithTimer() {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    await app.dispatch(setSleepTimer({ durationMin: 15 }))
    return app
  }

  it('pauses at 15 min', async () => {
    const app = await createAppWithTimer()

    await advanceTime(DURATION_MS - 1)
    expect(app.getStatus()).toBe('playing')

    await advanceTime(1)
    expect(app.getStatus()).toBe('paused')
  })

  it('fades over the last 5 s', async () => {
    const app = await createAppWithTimer()

    await advanceTime(DURATION_MS - 5000)
    expect(app.audioPlayer.volume).toBe(1)

    await advanceTime(4000)
    expect(app.audioPlayer.volume).toBeCloseTo(0.2)
  })

  it('restores the volume and turns itself off', async () => {
    const app = await createAppWithTimer()

    await advanceTime(DURATION_MS)

    expect(app.audioPlayer.volume).toBe(1)
    expect(app.select(selectSleepTimer)).toBeNull()
  })

  it('restores the volume when it is turned off during the fade', async () => {
    const app = await createAppWithTimer()
    await advanceTime(DURATION_MS - 1000)

    await app.dispatch(setSleepTimer(null))
    await advanceTime(60_000)

    expect(app.audioPlayer.volume).toBe(1)
    expect(app.getStatus()).toBe('playing')
  })

  it('keeps running when the station changes', async () => {
    const app = await createAppWithTimer()
    await app.playStation(newsStation)

    await advanceTime(DURATION_MS)

    expect(app.getStatus()).toBe('paused')
  })

  it('cancels a reconnect', async () => {
    const app = await createAppWithTimer()
    await advanceTime(DURATION_MS - 1000)

    app.audioPlayer.simulateFailure()
    await advanceTime(60_000)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('pauses on a progress event when the system has delayed the timers', async () => {
    const app = await createAppWithTimer()

    jest.setSystemTime(Date.now() + DURATION_MS)
    app.audioPlayer.simulateProgress(900)

    expect(app.getStatus()).toBe('paused')
  })

  it('prevents the resume after a call that outlasts it', async () => {
    const app = await createAppWithTimer()
    app.audioPlayer.simulateCallStart()

    jest.setSystemTime(Date.now() + DURATION_MS)
    app.audioPlayer.simulateCallEnd()
    await advanceTime(0)

    expect(app.getStatus()).toBe('paused')
  })

  it('does not pause a play request that follows its expiry in a suspended app', async () => {
    const app = await createAppWithTimer()
    await app.dispatch(pausePlayback())
    jest.setSystemTime(Date.now() + 8 * 3_600_000)

    await app.dispatch(resumePlayback())
    await advanceTime(DURATION_MS)

    expect(app.getStatus()).toBe('playing')
  })
})

describe('an end-of-episode sleep timer', () => {
  async function createAppWithTimer() {
    const app = await createPlayerTestApp()
    await app.playEpisode(episode)
    await app.dispatch(addToUpNext(nextEpisode.id))
    await app.dispatch(setSleepTimer({ endOfEpisode: true }))
    return app
  }

  it('stops at the end and keeps Up Next', async () => {
    const app = await createAppWithTimer()

    app.audioPlayer.simulateEnd()
    await advanceTime(0)

    expect(app.getStatus()).toBe('idle')
    expect(app.select(selectUpNextEpisodeIds)).toEqual([nextEpisode.id])
  })

  it('fades the last seconds, then restores the volume', async () => {
    const app = await createAppWithTimer()

    app.audioPlayer.simulateProgress(998, 1000)
    expect(app.audioPlayer.volume).toBeCloseTo(0.4)

    app.audioPlayer.simulateEnd()
    await advanceTime(0)
    expect(app.audioPlayer.volume).toBe(1)
  })

  it('is turned off by a station, which has no end', async () => {
    const app = await createAppWithTimer()

    await app.playStation(jazzStation)

    expect(app.select(selectSleepTimer)).toBeNull()
  })
})
