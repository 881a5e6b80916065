import { http, HttpResponse } from 'msw'

import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { scienceEpisodes, scienceShow } from '../../../test/factories/podcasts'
import { jazzStation } from '../../../test/factories/stations'
import { mswServer } from '../../../test/mswServer'
import { getApiUrl } from '../../../test/testConfig'
import {
  markEpisodePlayed,
  markEpisodeUnplayed,
  saveEpisodePosition,
  selectEpisodePosition
} from '../positions'
import { profileCleared } from '../records'
import { toggleAirplaneMode } from '../settings'

import {
  ERROR_KEYS,
  changeSpeed,
  pausePlayback,
  playItem,
  resumePlayback,
  seekTo,
  selectCurrentItem,
  selectDurationSec,
  selectNowPlaying,
  selectPositionSec,
  skipBy
} from '.'

const [episode, otherEpisode] = scienceEpisodes
const DURATION_SEC = 2000

const getPosition = (app) => app.select(selectEpisodePosition, episode.id)
const savePosition = (positionSec, completed = false) =>
  saveEpisodePosition({ episodeId: episode.id, positionSec, completed })

async function createAppAt(positionSec) {
  const app = await createPlayerTestApp()
  await app.playEpisode(episode)
  app.audioPlayer.simulateProgress(positionSec, DURATION_SEC)
  return app
}

async function createPausedAppAt(positionSec) {
  const app = await createAppAt(positionSec)
  await app.dispatch(pausePlayback())
  return app
}

beforeEach(() => jest.useFakeTimers())

describe('playing an episode', () => {
  it('describes the episode, with the artwork of its show', async () => {
    const app = await createAppAt(0)

    expect(app.select(selectNowPlaying)).toMatchObject({
      title: episode.title,
      subtitle: scienceShow.title,
      artworkUrl: scienceShow.artworkUrl,
      showId: scienceShow.id
    })
  })

  it("prefers the file's duration to the feed's", async () => {
    const app = await createAppAt(1)

    expect(app.select(selectDurationSec)).toBe(DURATION_SEC)
  })

  it('starts at the chosen speed', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(changeSpeed(1.5))

    await app.playEpisode(episode)

    expect(app.audioPlayer.rate).toBe(1.5)
  })

  it('changes speed during playback', async () => {
    const app = await createAppAt(10)

    await app.dispatch(changeSpeed(0.8))

    expect(app.audioPlayer.rate).toBe(0.8)
  })

  it('starts at a requested second', async () => {
    const app = await createPlayerTestApp()

    await app.dispatch(playItem({ type: 'episode', id: episode.id }, { startSec: 90 }))

    expect(app.audioPlayer.loadedSources).toMatchObject([{ positionSec: 90 }])
  })

  it.each([
    [404, 'not_found', ERROR_KEYS.itemMissing],
    [500, 'internal_error', ERROR_KEYS.episodeUnavailable]
  ])('reports a server reply of %i %s as %s', async (status, code, errorKey) => {
    jest.useRealTimers()
    mswServer.use(
      http.get(getApiUrl('/episodes/unknown'), () =>
        HttpResponse.json({ code, message: code }, { status })
      )
    )
    const { store } = await createPlayerTestApp()

    const outcome = await store.dispatch(playItem({ type: 'episode', id: 'unknown' }))

    expect(outcome).toEqual({ status: 'error', errorKey })
  })
})

describe('seeking', () => {
  it.each([
    ['skipForward', 130],
    ['skipBackward', 85],
    ['next', 130],
    ['previous', 85]
  ])('moves from 100 s on the remote command %s to %i s', async (command, expectedSec) => {
    const app = await createAppAt(100)

    app.audioPlayer.simulateRemoteCommand(command)

    expect(app.audioPlayer.positionSec).toBe(expectedSec)
  })

  it('follows the lock-screen scrubber', async () => {
    const app = await createAppAt(100)

    app.audioPlayer.simulateRemoteCommand('seek', { positionSec: 640 })

    expect(app.audioPlayer.positionSec).toBe(640)
  })

  it.each([
    [5, -15, 0],
    [1990, 30, DURATION_SEC]
  ])('clamps a skip from %i s by %i s to %i s', async (positionSec, offsetSec, expectedSec) => {
    const app = await createAppAt(positionSec)

    await app.dispatch(skipBy(offsetSec))

    expect(app.select(selectPositionSec)).toBe(expectedSec)
  })

  it('does nothing to a station', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    await app.dispatch(seekTo(30))

    expect(app.audioPlayer.positionSec).toBe(0)
  })
})

describe('saving the position', () => {
  it('saves every 10 s', async () => {
    const app = await createAppAt(9)

    await advanceTime(9999)
    expect(getPosition(app)).toBeUndefined()
    await advanceTime(1)
    expect(getPosition(app).positionSec).toBe(9)

    app.audioPlayer.simulateProgress(19, DURATION_SEC)
    await advanceTime(10_000)
    expect(getPosition(app).positionSec).toBe(19)
  })

  it('saves whole seconds on pause', async () => {
    const app = await createPausedAppAt(750.6)

    expect(getPosition(app)).toMatchObject({ positionSec: 750, completed: false })
  })

  it('saves a seek made while paused', async () => {
    const app = await createPausedAppAt(750)

    await app.dispatch(seekTo(100))

    expect(getPosition(app).positionSec).toBe(100)
  })

  it('saves when another episode starts', async () => {
    const app = await createAppAt(300)

    await app.playEpisode(otherEpisode)

    expect(getPosition(app).positionSec).toBe(300)
    expect(app.select(selectEpisodePosition, otherEpisode.id)).toBeUndefined()
  })

  it('does not restamp a position that has not moved', async () => {
    const app = await createPausedAppAt(300)
    const position = getPosition(app)

    await app.playStation(jazzStation)

    expect(getPosition(app)).toBe(position)
  })

  it('ignores the progress that the player reports before its seek', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(savePosition(750))
    app.audioPlayer.getLoadResult = () => 'pending'
    await app.playEpisode(episode)

    app.audioPlayer.simulateProgress(0, DURATION_SEC)
    await app.dispatch(pausePlayback())

    expect(getPosition(app).positionSec).toBe(750)
  })

  it('writes nothing into the next profile after a sign-out', async () => {
    const app = await createAppAt(300)

    await app.dispatch(profileCleared())
    await advanceTime(20_000)

    expect(getPosition(app)).toBeUndefined()
    expect(app.select(selectCurrentItem)).toBeNull()
    expect(app.audioPlayer.nowPlaying).toBeNull()
  })
})

describe('resuming', () => {
  it('loads at the saved position after a restart', async () => {
    const app = await (await createPausedAppAt(750)).restart()
    expect(app.select(selectPositionSec)).toBe(750)

    await app.dispatch(resumePlayback())

    expect(app.audioPlayer.loadedSources).toMatchObject([{ positionSec: 750 }])
  })

  it('starts at the position that arrived from another device during a pause', async () => {
    const app = await createPausedAppAt(300)

    await app.dispatch(savePosition(1200))
    await app.dispatch(resumePlayback())

    expect(app.audioPlayer.positionSec).toBe(1200)
  })

  it('does not seek the playing episode to a position from another device', async () => {
    const app = await createAppAt(300)

    await app.dispatch(savePosition(1200))

    expect(app.audioPlayer.positionSec).toBe(300)
  })

  it('reconnects a dropped episode at its position', async () => {
    const app = await createAppAt(432)

    app.audioPlayer.simulateFailure()
    await advanceTime(2000)

    expect(app.audioPlayer.loadedSources.at(-1)).toMatchObject({ positionSec: 432 })
    expect(app.getStatus()).toBe('playing')
  })

  it('plays on from its buffer when the network changes', async () => {
    const app = await createAppAt(432)

    app.device.networkMonitor.simulateChange({ isConnected: true, type: 'cellular' })
    await advanceTime(2000)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })
})

describe('completion', () => {
  it.each([
    [1900, false],
    [1901, true]
  ])('at %i s of 2000 s is %s', async (positionSec, completed) => {
    const app = await createPausedAppAt(positionSec)

    expect(getPosition(app).completed).toBe(completed)
  })

  it("does not use the feed's duration", async () => {
    const app = await createPlayerTestApp()
    await app.playEpisode(episode)

    app.audioPlayer.simulateProgress(episode.durationSec, 0)
    await app.dispatch(pausePlayback())

    expect(getPosition(app).completed).toBe(false)
  })

  it('is reached at the end of the file, where the player stops', async () => {
    const app = await createAppAt(100)

    app.audioPlayer.simulateEnd()
    await advanceTime(0)

    expect(getPosition(app).completed).toBe(true)
    expect(app.getStatus()).toBe('idle')
  })

  it('is reached when the saved position lies past the end of the file', async () => {
    const app = await createPlayerTestApp()
    app.audioPlayer.getLoadResult = () => 'pending'
    await app.playEpisode(episode)

    app.audioPlayer.simulateEnd()
    await advanceTime(0)

    expect(app.getStatus()).toBe('idle')
  })

  it('makes the next play start at 0', async () => {
    const app = await createAppAt(1950)
    await app.playStation(jazzStation)

    await app.playEpisode(episode)

    expect(app.audioPlayer.positionSec).toBe(0)
  })

  it('lets a pause in the last minutes continue', async () => {
    const app = await createPausedAppAt(1950)

    await app.dispatch(resumePlayback())

    expect(app.audioPlayer.positionSec).toBe(1950)
  })
})

describe('marking an episode', () => {
  it('as played ends it when it is playing', async () => {
    const app = await createAppAt(300)

    await app.dispatch(markEpisodePlayed(episode.id))
    await advanceTime(20_000)

    expect(app.getStatus()).toBe('idle')
    expect(getPosition(app).completed).toBe(true)
  })

  it('as played leaves another episode playing', async () => {
    const app = await createAppAt(300)

    await app.dispatch(markEpisodePlayed(otherEpisode.id))

    expect(app.getStatus()).toBe('playing')
  })

  it('as unplayed rewinds it', async () => {
    const app = await createPausedAppAt(1950)

    await app.dispatch(markEpisodeUnplayed(episode.id))

    expect(getPosition(app)).toMatchObject({ positionSec: 0, completed: false })
    expect(app.select(selectPositionSec)).toBe(0)
  })
})

describe('airplane mode', () => {
  it('closes the connection of a paused episode', async () => {
    const app = await createPausedAppAt(300)

    await app.dispatch(toggleAirplaneMode())

    expect(app.audioPlayer.loadedUrl).toBeNull()
  })

  it('removes remote artwork from the lock screen', async () => {
    const app = await createAppAt(300)

    await app.dispatch(toggleAirplaneMode())

    expect(app.audioPlayer.nowPlaying.artworkUri).toBeNull()
  })
})
