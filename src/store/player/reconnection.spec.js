import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { jazzStation } from '../../../test/factories/stations'

import { pausePlayback, resumePlayback } from '.'

const UNAVAILABLE_MESSAGE = 'Station unavailable. Try again.'

beforeEach(() => jest.useFakeTimers())

async function createPlayingApp() {
  const app = await createPlayerTestApp()
  await app.playStation(jazzStation)
  await advanceTime(10_000)
  return app
}

/** The times of the connections after the first, in seconds since `startTimeMs`. */
const listRetryTimesSec = ({ audioPlayer }, startTimeMs) =>
  audioPlayer.loadedSources.slice(1).map(({ loadedAtMs }) => (loadedAtMs - startTimeMs) / 1000)

async function dropStream({ audioPlayer }) {
  audioPlayer.getLoadResult = () => 'failed'
  audioPlayer.simulateFailure()
  await advanceTime(0)
}

async function loseNetwork(app) {
  await app.setOnline(false)
  await dropStream(app)
}

describe('a stalled stream', () => {
  it('is reconnecting after 5 s', async () => {
    const app = await createPlayingApp()
    app.audioPlayer.simulateStall()

    await advanceTime(4999)
    expect(app.getStatus()).toBe('playing')

    await advanceTime(1)
    expect(app.getStatus()).toBe('reconnecting')
  })

  it('keeps its connection when audio returns within 5 s', async () => {
    const app = await createPlayingApp()
    app.audioPlayer.simulateStall()
    await advanceTime(4000)

    app.audioPlayer.simulateSourceEvent({ type: 'playing' })
    await advanceTime(60_000)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })
})

describe('a dropped stream', () => {
  it('is retried after 2, 4, 8, 16 and 30 s', async () => {
    const app = await createPlayingApp()
    const dropTimeMs = Date.now()

    await dropStream(app)
    await advanceTime(600_000)

    expect(listRetryTimesSec(app, dropTimeMs)).toEqual([2, 6, 14, 30, 60])
  })

  it('is an error after the fifth failure', async () => {
    const app = await createPlayingApp()
    await dropStream(app)

    await advanceTime(59_999)
    expect(app.getStatus()).toBe('reconnecting')

    await advanceTime(1)
    expect(app.getStatus()).toBe('error')
    expect(app.getErrorMessage()).toBe(UNAVAILABLE_MESSAGE)
  })

  it('plays again when the listener retries after the error', async () => {
    const app = await createPlayingApp()
    await dropStream(app)
    await advanceTime(60_000)
    app.audioPlayer.getLoadResult = () => 'playing'

    await app.dispatch(resumePlayback())

    expect(app.getStatus()).toBe('playing')
  })

  it('keeps the lock-screen controls and the timers while reconnecting', async () => {
    const app = await createPlayingApp()

    await dropStream(app)

    expect(app.audioPlayer.nowPlaying.subtitle).toBe('Reconnecting…')
    expect(app.audioPlayer.isKeptAwake).toBe(true)
  })

  it('lets the device sleep after the error', async () => {
    const app = await createPlayingApp()

    await dropStream(app)
    await advanceTime(60_000)

    expect(app.audioPlayer.isKeptAwake).toBe(false)
  })

  it('is not retried after a pause', async () => {
    const app = await createPlayingApp()
    await dropStream(app)

    await app.dispatch(pausePlayback())
    await advanceTime(60_000)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('is retried through the 404 of a server that is restarting', async () => {
    const app = await createPlayingApp()
    app.device.streamProbe.responses[jazzStation.streamUrl] = { status: 404 }
    await dropStream(app)
    await advanceTime(2000)

    app.audioPlayer.getLoadResult = () => 'playing'
    await advanceTime(4000)

    expect(app.getStatus()).toBe('playing')
  })

  it('stays paused when the app was suspended for hours between two attempts', async () => {
    const app = await createPlayingApp()
    await dropStream(app)

    jest.setSystemTime(Date.now() + 3 * 3_600_000)
    await advanceTime(2000)

    expect(app.getStatus()).toBe('paused')
    expect(app.listLoadedUrls()).toHaveLength(1)
  })
})

describe('a server that closes each connection', () => {
  async function closeRepeatedly({ audioPlayer }, intervalMs) {
    for (let closeCount = 0; closeCount < 100; closeCount++) {
      await advanceTime(intervalMs)
      audioPlayer.simulateEnd()
    }
    await advanceTime(2000)
  }

  it('ends in an error when it closes every second', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    await closeRepeatedly(app, 1000)

    expect(app.getErrorMessage()).toBe(UNAVAILABLE_MESSAGE)
    expect(app.listLoadedUrls()).toHaveLength(6)
  })

  it('keeps playing when it closes every minute', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    await closeRepeatedly(app, 60_000)

    expect(app.getStatus()).toBe('playing')
  })
})

describe('a network change', () => {
  it.each([2.1, 10, 40, 100])('reconnects at once after an outage of %d s', async (outageSec) => {
    const app = await createPlayingApp()
    await loseNetwork(app)
    await advanceTime(outageSec * 1000)

    await app.setOnline(true)

    expect(app.getStatus()).toBe('playing')
  })

  it('does not start playback more than 2 min after the error', async () => {
    const app = await createPlayingApp()
    await loseNetwork(app)
    await advanceTime(60_000 + 120_001)

    await app.setOnline(true)

    expect(app.getStatus()).toBe('error')
  })

  it('does not start playback after an error that was reached online', async () => {
    const app = await createPlayingApp()
    await dropStream(app)
    await advanceTime(60_000)

    await app.setOnline(false)
    await app.setOnline(true)

    expect(app.getStatus()).toBe('error')
  })

  it('moves the stream to the new network', async () => {
    const app = await createPlayingApp()

    app.device.networkMonitor.simulateChange({ isConnected: true, type: 'cellular' })
    await advanceTime(0)

    expect(app.listLoadedUrls()).toHaveLength(2)
  })

  it('ignores a repeated report of the same network', async () => {
    const app = await createPlayingApp()

    await app.setOnline(true)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('replaces an attempt that is hanging', async () => {
    const app = await createPlayingApp()
    await loseNetwork(app)
    app.audioPlayer.getLoadResult = () => 'pending'
    await advanceTime(5000)

    await app.setOnline(true)

    expect(app.getStatus()).toBe('playing')
  })

  it('keeps connections 1 s apart and uses up no attempt while the network flaps', async () => {
    const app = await createPlayingApp()
    const dropTimeMs = Date.now()
    await dropStream(app)

    for (let changeCount = 0; changeCount < 40; changeCount++) {
      const type = changeCount % 2 ? 'wifi' : 'cellular'
      app.device.networkMonitor.simulateChange({ isConnected: true, type })
      await advanceTime(200)
    }

    expect(listRetryTimesSec(app, dropTimeMs)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8])
    expect(app.getStatus()).toBe('reconnecting')
  })
})

describe('a station that never starts', () => {
  async function playFailingStation(probeResponse) {
    const app = await createPlayerTestApp()
    app.audioPlayer.getLoadResult = () => 'failed'
    app.device.streamProbe.responses[jazzStation.streamUrl] = probeResponse
    await app.playStation(jazzStation)
    return app
  }

  it.each([
    [{ status: 403 }, 'Not available in your country.'],
    [{ status: 451 }, 'Not available in your country.'],
    [{ status: 401 }, UNAVAILABLE_MESSAGE],
    [{ status: 404 }, UNAVAILABLE_MESSAGE],
    [{ status: 410 }, UNAVAILABLE_MESSAGE],
    [{ contentType: 'text/html', text: '<html>Sign in to Wi-Fi</html>' }, UNAVAILABLE_MESSAGE],
    [null, UNAVAILABLE_MESSAGE]
  ])('reports %j at once as "%s"', async (probeResponse, expectedMessage) => {
    const app = await playFailingStation(probeResponse)

    expect(app.getErrorMessage()).toBe(expectedMessage)
  })

  it('is not retried', async () => {
    const app = await playFailingStation({ status: 404 })

    await advanceTime(600_000)

    expect(app.listLoadedUrls()).toHaveLength(1)
    expect(app.device.streamProbe.requests).toHaveLength(1)
  })

  it('is played and probed with one user agent, which names the app', async () => {
    const app = await playFailingStation({ status: 403 })

    const userAgent = `Kilocycle/${app.config.appVersion}`
    expect(app.audioPlayer.loadedSources).toMatchObject([{ userAgent }])
    expect(app.device.streamProbe.requests).toMatchObject([{ userAgent }])
  })

  it('is an error within 12 s when the server sends nothing', async () => {
    const app = await createPlayerTestApp()
    app.audioPlayer.getLoadResult = () => 'pending'
    await app.playStation(jazzStation)

    await advanceTime(12_000)

    expect(app.getErrorMessage()).toBe(UNAVAILABLE_MESSAGE)
    expect(app.audioPlayer.loadedUrl).toBeNull()
  })

  it('says that there is no connection, and plays when the network returns', async () => {
    const app = await createPlayerTestApp()
    await app.setOnline(false)

    await app.playStation(jazzStation)
    expect(app.getErrorMessage()).toBe('No connection. Check your network.')

    await app.setOnline(true)
    expect(app.getStatus()).toBe('playing')
  })
})
