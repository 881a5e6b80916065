import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { buildStation, jazzStation, newsStation } from '../../../test/factories/stations'
import { toggleAirplaneMode } from '../settings'

import {
  ERROR_KEYS,
  changeSpeed,
  pausePlayback,
  playItem,
  resumePlayback,
  selectCurrentItem,
  selectNowPlaying,
  selectSongTitle,
  togglePlayback
} from '.'

const jazzItem = { type: 'station', id: jazzStation.id }

beforeEach(() => jest.useFakeTimers())

describe('playing a station', () => {
  it('is loading until audio starts', async () => {
    const app = await createPlayerTestApp()
    app.audioPlayer.getLoadResult = () => 'pending'

    await app.playStation(jazzStation)
    expect(app.getStatus()).toBe('loading')

    app.audioPlayer.simulateSourceEvent({ type: 'playing' })
    expect(app.getStatus()).toBe('playing')
  })

  it('loads the stream URL without probing it', async () => {
    const app = await createPlayerTestApp()

    await app.playStation(jazzStation)

    expect(app.listLoadedUrls()).toEqual([jazzStation.streamUrl])
    expect(app.device.streamProbe.requests).toEqual([])
  })

  it('describes the station', async () => {
    const app = await createPlayerTestApp()

    await app.playStation(jazzStation)

    expect(app.select(selectNowPlaying)).toMatchObject({
      item: jazzItem,
      title: 'Blue Hour Jazz',
      subtitle: 'Paris · France',
      station: jazzStation
    })
  })

  it('ignores the episode speed', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(changeSpeed(2))

    await app.playStation(jazzStation)
    await app.dispatch(changeSpeed(1.5))

    expect(app.audioPlayer.rate).toBe(1)
  })

  it('keeps the connection when the playing station is chosen again', async () => {
    const app = await createPlayerTestApp()

    await app.playStation(jazzStation)
    await app.playStation(jazzStation)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('plays the first preset when nothing has played yet', async () => {
    const app = await createPlayerTestApp({ presets: [newsStation, jazzStation] })

    await app.dispatch(togglePlayback())

    expect(app.audioPlayer.loadedUrl).toBe(newsStation.streamUrl)
  })
})

describe('pausing a station', () => {
  it('closes the connection and keeps the lock-screen item', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    await app.dispatch(pausePlayback())

    expect(app.getStatus()).toBe('paused')
    expect(app.audioPlayer.loadedUrl).toBeNull()
    expect(app.audioPlayer.nowPlaying.title).toBe(jazzStation.name)
  })

  it('opens a new connection on play', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    await app.dispatch(pausePlayback())

    await app.dispatch(resumePlayback())

    expect(app.listLoadedUrls()).toEqual([jazzStation.streamUrl, jazzStation.streamUrl])
  })

  it('cancels a request that is still being resolved', async () => {
    const app = await createPlayerTestApp()

    app.store.dispatch(playItem(jazzItem))
    await app.dispatch(togglePlayback())

    expect(app.listLoadedUrls()).toEqual([])
    expect(app.getStatus()).toBe('idle')
  })
})

describe('the outcome of playItem', () => {
  it('is playing once audio starts', async () => {
    const { store } = await createPlayerTestApp()

    expect(await store.dispatch(playItem(jazzItem))).toEqual({ status: 'playing', errorKey: null })
  })

  it('names the error of a stream that fails', async () => {
    const { store, audioPlayer } = await createPlayerTestApp()
    audioPlayer.getLoadResult = () => 'failed'

    expect(await store.dispatch(playItem(jazzItem))).toEqual({
      status: 'error',
      errorKey: ERROR_KEYS.stationUnavailable
    })
  })

  it('is cancelled when another item replaces it', async () => {
    const app = await createPlayerTestApp()
    app.audioPlayer.getLoadResult = () => 'pending'
    const outcome = app.store.dispatch(playItem(jazzItem))
    await advanceTime(0)

    await app.playStation(newsStation)

    expect(await outcome).toEqual({ status: 'cancelled', errorKey: null })
  })
})

describe('a station that cannot be resolved', () => {
  it('gets a notice, and the current station plays on', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    await app.playStation({ id: 'removed-station' })

    expect(app.getNoticeMessage()).toBe('This item is no longer available.')
    expect(app.select(selectCurrentItem)).toEqual(jazzItem)
    expect(app.getStatus()).toBe('playing')
  })

  it('is not reported as removed when the catalog fails to load', async () => {
    const app = await createPlayerTestApp({ loadStations: () => Promise.reject(new Error()) })

    await app.playStation(jazzStation)

    expect(app.getNoticeMessage()).toBe('Station unavailable. Try again.')
  })
})

describe('after a restart', () => {
  async function restartWithPendingCatalog() {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    return app.restart({ loadStations: () => new Promise(() => {}) })
  }

  it('shows the last station, paused, before the catalog has loaded', async () => {
    const app = await restartWithPendingCatalog()

    expect(app.select(selectNowPlaying).station).toEqual(jazzStation)
    expect(app.getStatus()).toBe('paused')
    expect(app.listLoadedUrls()).toEqual([])
  })

  it('plays the last station before the catalog has loaded', async () => {
    const app = await restartWithPendingCatalog()

    await app.dispatch(togglePlayback())

    expect(app.audioPlayer.loadedUrl).toBe(jazzStation.streamUrl)
  })
})

describe('song titles', () => {
  it('shows the title on the dial and the lock screen', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    app.audioPlayer.simulateSongTitle('Mara Lune - Low Tide')

    expect(app.select(selectSongTitle)).toBe('Mara Lune - Low Tide')
    expect(app.audioPlayer.nowPlaying.subtitle).toBe('Mara Lune - Low Tide')
  })

  it('removes the title during an advert', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    app.audioPlayer.simulateSongTitle('Mara Lune - Low Tide')

    app.audioPlayer.simulateSongTitle('ADBREAK_120000')

    expect(app.select(selectSongTitle)).toBeNull()
  })

  it('removes the title when the station changes', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    app.audioPlayer.simulateSongTitle('Mara Lune - Low Tide')

    await app.playStation(newsStation)

    expect(app.select(selectSongTitle)).toBeNull()
  })
})

describe('lock-screen artwork', () => {
  it('draws the initials, then the logo', async () => {
    const app = await createPlayerTestApp()

    await app.playStation(jazzStation)

    expect(app.device.plateRenderer.renderedPlates).toMatchObject([
      { initials: 'BH', logoUrl: null },
      { initials: 'BH', logoUrl: jazzStation.logoUrl }
    ])
    expect(app.audioPlayer.nowPlaying.artworkUri).toContain('blue-hour-jazz.png')
  })

  it('discards a logo that arrives after the station changed', async () => {
    let resolveLogo
    const renderPlate = async ({ initials, logoUrl }) =>
      logoUrl ? new Promise((resolve) => (resolveLogo = resolve)) : `file:///${initials}.png`
    const app = await createPlayerTestApp({ device: { plateRenderer: { renderPlate } } })
    await app.playStation(jazzStation)
    await app.playStation(newsStation)

    resolveLogo('file:///jazz-logo.png')
    await advanceTime(0)

    expect(app.audioPlayer.nowPlaying.artworkUri).toBe('file:///MN.png')
  })

  it('plays when the plate cannot be drawn', async () => {
    const plateRenderer = { renderPlate: () => Promise.reject(new Error('Disk is full')) }
    const app = await createPlayerTestApp({ device: { plateRenderer } })

    await app.playStation(jazzStation)

    expect(app.getStatus()).toBe('playing')
  })
})

describe('airplane mode', () => {
  it('closes the stream', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    await app.dispatch(toggleAirplaneMode())

    expect(app.audioPlayer.loadedUrl).toBeNull()
    expect(app.getStatus()).toBe('paused')
  })

  it('refuses a station without any request', async () => {
    const station = buildStation({ streamUrl: 'https://streams.example.com/listen.pls' })
    const app = await createPlayerTestApp({ stations: [station] })
    await app.dispatch(toggleAirplaneMode())

    await app.playStation(station)

    expect(app.getNoticeMessage()).toBe('Airplane mode is on.')
    expect(app.device.streamProbe.requests).toEqual([])
    expect(app.device.plateRenderer.renderedPlates).toEqual([])
  })

  it('shows its message for the current station until it is turned off', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    await app.dispatch(toggleAirplaneMode())

    await app.dispatch(resumePlayback())
    expect(app.getErrorMessage()).toBe('Airplane mode is on.')

    await app.dispatch(toggleAirplaneMode())
    expect(app.getStatus()).toBe('paused')
  })

  it('cancels a reconnect', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    app.audioPlayer.simulateFailure()
    await advanceTime(1000)

    await app.dispatch(toggleAirplaneMode())
    await advanceTime(60_000)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })
})
