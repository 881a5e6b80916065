import fc from 'fast-check'

import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import {
  ambientStation,
  jazzStation,
  newsStation,
  rockStation
} from '../../../test/factories/stations'
import { stopApp } from '../startup'

import {
  pausePlayback,
  selectCurrentItem,
  selectIsPlaybackIntended,
  selectNowPlaying,
  selectSongTitle,
  stepPreset,
  togglePlayback
} from '.'

const SETTLE_MS = 400
const presets = [jazzStation, newsStation, rockStation]

beforeEach(() => jest.useFakeTimers())

async function createTunedApp(station) {
  const app = await createPlayerTestApp({ presets })
  await app.playStation(station)
  return app
}

describe('the tuning wheel', () => {
  it('shows the next preset at once and plays it after 400 ms', async () => {
    const app = await createTunedApp(jazzStation)

    await app.dispatch(stepPreset(1))
    await advanceTime(SETTLE_MS - 1)
    expect(app.select(selectNowPlaying).station).toEqual(newsStation)
    expect(app.audioPlayer.loadedUrl).toBe(jazzStation.streamUrl)

    await advanceTime(1)
    expect(app.audioPlayer.loadedUrl).toBe(newsStation.streamUrl)
  })

  it.each([
    ['wraps from the last preset to the first', rockStation, 1, jazzStation],
    ['wraps from the first preset to the last', jazzStation, -1, rockStation],
    ['moves by several presets', jazzStation, -5, newsStation],
    ['goes forward from another station to the first preset', ambientStation, 1, jazzStation],
    ['goes back from another station to the last preset', ambientStation, -1, rockStation]
  ])('%s', async (_, startStation, stepCount, expectedStation) => {
    const app = await createTunedApp(startStation)

    await app.dispatch(stepPreset(stepCount))
    await advanceTime(SETTLE_MS)

    expect(app.audioPlayer.loadedUrl).toBe(expectedStation.streamUrl)
  })

  it('keeps the connection when it returns to the playing station', async () => {
    const app = await createTunedApp(jazzStation)

    await app.dispatch(stepPreset(1))
    await app.dispatch(stepPreset(-1))
    await advanceTime(SETTLE_MS)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('is reset by a pause', async () => {
    const app = await createTunedApp(jazzStation)
    await app.dispatch(stepPreset(1))

    await app.dispatch(pausePlayback())
    await advanceTime(SETTLE_MS)

    expect(app.select(selectNowPlaying).station).toEqual(jazzStation)
    expect(app.getStatus()).toBe('paused')
  })

  it('skips a preset that is not in the catalog', async () => {
    const app = await createPlayerTestApp({ presets: [{ id: 'removed-station' }, newsStation] })

    await app.dispatch(stepPreset(1))

    expect(app.select(selectNowPlaying).station).toEqual(newsStation)
  })

  it('does nothing without presets', async () => {
    const app = await createPlayerTestApp()

    await app.dispatch(stepPreset(1))

    expect(app.select(selectIsPlaybackIntended)).toBe(false)
  })

  it('opens one connection for three quick presses of a steering-wheel key', async () => {
    const app = await createTunedApp(ambientStation)

    for (let pressCount = 0; pressCount < 3; pressCount++) {
      app.audioPlayer.simulateRemoteCommand('next')
      await advanceTime(300)
    }
    await advanceTime(SETTLE_MS)

    expect(app.listLoadedUrls()).toEqual([ambientStation.streamUrl, rockStation.streamUrl])
  })
})

describe('any sequence of tuning, pauses and stream faults', () => {
  const getSongTitle = (streamUrl) =>
    `Song ${presets.findIndex((preset) => preset.streamUrl === streamUrl)}`

  const steps = {
    stepWheel: (app, value) => app.store.dispatch(stepPreset(value % 2 ? 1 : -1)),
    tapStation: (app, value) => app.playStation(presets[value % presets.length]),
    togglePlayback: (app) => app.dispatch(togglePlayback()),
    wait: (app, value) => advanceTime(value % 2 ? value % 500 : value),
    startAudio: ({ audioPlayer }) => audioPlayer.simulateSourceEvent({ type: 'playing' }),
    sendTitle: ({ audioPlayer }) =>
      audioPlayer.simulateSongTitle(getSongTitle(audioPlayer.loadedUrl)),
    stall: ({ audioPlayer }) => audioPlayer.simulateStall(),
    fail: ({ audioPlayer }) => audioPlayer.simulateFailure(),
    startCall: ({ audioPlayer }) => audioPlayer.simulateCallStart(),
    endCall: ({ audioPlayer }) => audioPlayer.simulateCallEnd(),
    changeNetwork: ({ device }, value) =>
      device.networkMonitor.simulateChange({ isConnected: value % 2 === 0 })
  }
  const stepSequences = fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(8000)), {
    minLength: 20,
    maxLength: 40
  })

  async function checkAfterEachStep(checkInvariant) {
    const property = fc.asyncProperty(stepSequences, async (sequence) => {
      const app = await createTunedApp(jazzStation)
      app.audioPlayer.getLoadResult = () => 'pending'
      for (const [stepName, value] of sequence) {
        await steps[stepName](app, value)
        checkInvariant(app)
      }
      await app.store.dispatch(stopApp())
    })
    await fc.assert(property, { seed: 400, numRuns: 25 })
  }

  it('keeps no stream open but that of the current station', () =>
    checkAfterEachStep((app) => {
      const station = presets.find(({ id }) => id === app.select(selectCurrentItem).id)
      const allowedUrls = app.select(selectIsPlaybackIntended) ? [station.streamUrl, null] : [null]
      expect(allowedUrls).toContain(app.audioPlayer.loadedUrl)
    }))

  it('shows no song title but that of the station on the dial', () =>
    checkAfterEachStep((app) => {
      const { station } = app.select(selectNowPlaying)
      expect([getSongTitle(station.streamUrl), null]).toContain(app.select(selectSongTitle))
    }))
})
