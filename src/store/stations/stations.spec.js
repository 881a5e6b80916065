import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { jazzStation, newsStation, testStations } from '../../../test/factories/stations'
import { i18n } from '../../i18n'
import { selectNowPlaying, stepPreset } from '../player'
import { selectPresetStationIds, togglePreset } from '../presets'

import {
  customStationFormSchema,
  deleteCustomStation,
  loadCatalog,
  saveCustomStation,
  selectCatalogStatus,
  selectKnownStation,
  selectRemovedStation
} from '.'

beforeEach(() => jest.useFakeTimers())

describe('the catalog', () => {
  it('can be loaded again after a failure', async () => {
    const loadStations = jest.fn().mockRejectedValue(new Error('Read failed'))
    const app = await createPlayerTestApp({ loadStations })
    expect(app.select(selectCatalogStatus)).toBe('failed')

    loadStations.mockResolvedValue(testStations)
    await app.dispatch(loadCatalog())

    expect(app.select(selectCatalogStatus)).toBe('ready')
  })
})

describe("the copy of a preset's station", () => {
  async function restartWith(options) {
    const app = await createPlayerTestApp({ presets: [jazzStation] })
    const restartedApp = await app.restart(options)
    await advanceTime(0)
    return restartedApp
  }

  it('is available before the catalog has loaded', async () => {
    const app = await restartWith({ loadStations: () => new Promise(() => {}) })

    expect(app.select(selectKnownStation, jazzStation.id)).toEqual(jazzStation)
  })

  it('follows an updated catalog', async () => {
    const movedStation = { ...jazzStation, streamUrl: 'https://streams.example.com/moved' }

    const app = await restartWith({ stations: [movedStation] })

    expect(app.select(selectKnownStation, jazzStation.id)).toEqual(movedStation)
  })

  it('only names a station that has left the catalog, whose preset is kept', async () => {
    const app = await restartWith({ stations: [newsStation] })

    expect(app.select(selectKnownStation, jazzStation.id)).toBeUndefined()
    expect(app.select(selectRemovedStation, jazzStation.id).name).toBe(jazzStation.name)
    expect(app.select(selectPresetStationIds)).toEqual([jazzStation.id])
  })

  it('is deleted with the preset', async () => {
    const app = await createPlayerTestApp({ presets: [jazzStation] })

    await app.dispatch(togglePreset(jazzStation.id))

    expect(app.select(selectKnownStation, jazzStation.id)).toBeUndefined()
  })
})

describe('a custom station', () => {
  const fields = { name: 'Shed FM', streamUrl: 'https://shed.example/live' }

  async function createAppPlayingCustomStation() {
    const app = await createPlayerTestApp()
    const id = app.store.dispatch(saveCustomStation(fields))
    await app.playStation({ id })
    return { app, id }
  }

  it('becomes a preset that the wheel tunes to', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(saveCustomStation(fields))

    await app.dispatch(stepPreset(1))
    await advanceTime(400)

    expect(app.audioPlayer.loadedUrl).toBe(fields.streamUrl)
  })

  it('shows a new name without reconnecting', async () => {
    const { app, id } = await createAppPlayingCustomStation()

    await app.dispatch(saveCustomStation({ ...fields, id, name: 'Barn FM' }))

    expect(app.select(selectNowPlaying).title).toBe('Barn FM')
    expect(app.audioPlayer.nowPlaying.title).toBe('Barn FM')
    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('reconnects to a new URL', async () => {
    const { app, id } = await createAppPlayingCustomStation()

    await app.dispatch(saveCustomStation({ ...fields, id, streamUrl: 'https://barn.example/live' }))

    expect(app.audioPlayer.loadedUrl).toBe('https://barn.example/live')
  })

  it('leaves the player and the presets when it is deleted', async () => {
    const { app, id } = await createAppPlayingCustomStation()

    await app.dispatch(deleteCustomStation(id))

    expect(app.audioPlayer.loadedUrl).toBeNull()
    expect(app.select(selectNowPlaying)).toBeNull()
    expect(app.select(selectPresetStationIds)).toEqual([])
  })

  it('is stored without the spaces of a pasted URL', () => {
    const actual = customStationFormSchema.parse({ ...fields, streamUrl: ` ${fields.streamUrl}\n` })

    expect(actual).toEqual({ ...fields, logoUrl: null })
  })

  it.each([
    [{ name: '  ' }, 'Enter a name.'],
    [{ name: 'a'.repeat(201) }, 'Use 200 characters or fewer.'],
    [{ streamUrl: 'shed.example' }, 'Enter an address that starts with http:// or https://.'],
    [{ streamUrl: 'file:///a.mp3' }, 'Enter an address that starts with http:// or https://.'],
    [{ logoUrl: 'logo' }, 'Enter an address that starts with http:// or https://.']
  ])('explains invalid input %#', (overrides, expectedMessage) => {
    const { error } = customStationFormSchema.safeParse({ ...fields, ...overrides })

    expect(error.issues.map(({ message }) => i18n.t(message))).toEqual([expectedMessage])
  })
})
