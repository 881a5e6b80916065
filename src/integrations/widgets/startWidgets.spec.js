import {
  createHeadlessApp,
  startIntegrations,
  waitForResult
} from '../../../test/createHeadlessApp'
import { advanceTime } from '../../../test/createPlayerTestApp'
import { buildBrief } from '../../../test/factories/brief'
import { scienceEpisodes } from '../../../test/factories/podcasts'
import { buildStations, jazzStation, newsStation } from '../../../test/factories/stations'
import { createBriefHandlers } from '../../../test/handlers/brief'
import { mswServer } from '../../../test/mswServer'
import { playItem, stepPreset } from '../../store/player'
import { toggleAirplaneMode } from '../../store/settings'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const getSnapshot = (app) => app.device.widgetHost.publishedSnapshots.at(-1)
const tapWidget = (app, action) => waitForResult(app.device.widgetHost.simulateAction(action))

describe('widget snapshot', () => {
  it('is empty on first launch', async () => {
    const app = await createHeadlessApp()

    expect(getSnapshot(app)).toMatchObject({ nowPlaying: null, presets: [], lastStation: null })
  })

  it('holds the first four presets', async () => {
    const stations = buildStations(6)

    const app = await createHeadlessApp({ stations, presets: stations })

    expect(getSnapshot(app).presets.map(({ id }) => id)).toEqual(
      stations.slice(0, 4).map(({ id }) => id)
    )
  })

  it('keeps the last station while an episode plays', async () => {
    const app = await createHeadlessApp()
    await app.playStation(jazzStation)

    await app.playEpisode(scienceEpisodes[0])

    expect(getSnapshot(app).lastStation).toMatchObject({ id: jazzStation.id, isPlaying: false })
  })

  it('is not published again while the position advances', async () => {
    const app = await createHeadlessApp({ presets: [jazzStation] })
    await app.playEpisode(scienceEpisodes[0])
    const publishCount = app.device.widgetHost.publishedSnapshots.length

    for (let positionSec = 1; positionSec <= 30; positionSec++) {
      app.audioPlayer.simulateProgress(positionSec, 1800)
      await advanceTime(1000)
    }

    expect(app.device.widgetHost.publishedSnapshots).toHaveLength(publishCount)
  })

  it('has a status while the wheel leaves a station that failed', async () => {
    const app = await createHeadlessApp({ presets: [jazzStation, newsStation] })
    await app.setOnline(false)
    await app.playStation(jazzStation)

    await app.dispatch(stepPreset(1))

    expect(getSnapshot(app).statusText).toBe('Loading…')
  })

  it("draws the brief's own plate for a story", async () => {
    const brief = buildBrief(new Date().toISOString().slice(0, 10))
    mswServer.use(...createBriefHandlers([brief]))
    const app = await createHeadlessApp()

    await waitForResult(app.store.dispatch(playItem({ type: 'brief', id: brief.date })))

    expect(getSnapshot(app).nowPlaying.artwork.initials).toBe('DB')
  })

  it('has no remote logo in airplane mode', async () => {
    const app = await createHeadlessApp({ presets: [jazzStation] })

    await app.dispatch(toggleAirplaneMode())

    expect(getSnapshot(app).presets[0].artwork.imageUrl).toBeNull()
  })
})

describe('widget tap', () => {
  it('plays a preset on a cold start, before the catalog has loaded', async () => {
    const firstApp = await createHeadlessApp({ presets: [jazzStation] })
    const app = await startIntegrations(
      await firstApp.restart({ loadStations: () => new Promise(() => {}) })
    )

    await tapWidget(app, { type: 'toggleStation', stationId: jazzStation.id })

    expect(app.listLoadedUrls()).toEqual([jazzStation.streamUrl])
  })

  it('pauses the station that is playing', async () => {
    const app = await createHeadlessApp()
    await app.playStation(jazzStation)

    await tapWidget(app, { type: 'toggleStation', stationId: jazzStation.id })

    expect(app.getStatus()).toBe('paused')
  })

  it('switches to another station', async () => {
    const app = await createHeadlessApp()
    await app.playStation(jazzStation)

    await tapWidget(app, { type: 'toggleStation', stationId: newsStation.id })

    expect(app.listLoadedUrls().at(-1)).toBe(newsStation.streamUrl)
  })

  it('answers with the airplane message while the switch is on', async () => {
    const app = await createHeadlessApp({ presets: [jazzStation] })
    await app.dispatch(toggleAirplaneMode())

    expect(await tapWidget(app, { type: 'togglePlayback' })).toEqual({
      errorMessage: 'Airplane mode is on.'
    })
  })
})
