import { createHeadlessApp, waitForResult } from '../../../test/createHeadlessApp'
import { buildBrief } from '../../../test/factories/brief'
import { buildShow, scienceEpisodes, scienceShow } from '../../../test/factories/podcasts'
import {
  buildStation,
  buildStations,
  jazzStation,
  testStations
} from '../../../test/factories/stations'
import { createBriefHandlers } from '../../../test/handlers/brief'
import { createPodcastHandlers } from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { loadBrief } from '../../store/brief'
import { pausePlayback, selectCurrentItem } from '../../store/player'
import { saveEpisodePosition } from '../../store/positions'
import { toggleAirplaneMode } from '../../store/settings'
import { saveCustomStation } from '../../store/stations'
import { selectVoiceChoice } from '../../store/ui'

import { resolveVoiceRequest } from './resolveVoiceRequest'

const stations = [
  ...testStations,
  buildStation({ id: 'second-jazz', name: 'Jazz', genres: ['jazz'], popularity: 10 }),
  buildStation({ id: 'harbor-4', name: 'Harbor Radio 4' }),
  buildStation({ id: 'harbor-4-extra', name: 'Harbor Radio 4 Extra' }),
  buildStation({ id: 'kzzt', name: 'KZZT 90.3 FM' }),
  buildStation({ id: 'play-nova', name: 'Play Nova' }),
  buildStation({ id: 'nova-classics', name: 'Nova Classics' }),
  buildStation({ id: 'lodz', name: 'Radio Łódź' })
]

beforeEach(() => {
  jest.useFakeTimers()
  mswServer.use(...createPodcastHandlers({ shows: [scienceShow], episodes: scienceEpisodes }))
})
afterEach(() => jest.useRealTimers())

const sendRequest = (app, request) =>
  waitForResult(app.device.voiceAssistant.simulateRequest(request))
const getCurrentId = (app) => app.select(selectCurrentItem)?.id

describe('a spoken name', () => {
  it.each([
    ['Harbor Radio four', 'harbor-4'],
    ['k z z t', 'kzzt'],
    ['radio lodz', 'lodz'],
    ['Meridean News', 'meridian-news'],
    ['Cascade Seattle', 'cascade-rock'],
    ['drift wave', 'driftwave'],
    ['Play Nova', 'play-nova'],
    ['play Nova Classics', 'nova-classics']
  ])('%p plays %p', async (query, expectedId) => {
    const app = await createHeadlessApp({ stations })

    await sendRequest(app, { query })

    expect(getCurrentId(app)).toBe(expectedId)
  })

  it('finds a station that the user added', async () => {
    const app = await createHeadlessApp({ stations })
    const stationId = app.store.dispatch(
      saveCustomStation({ name: 'Garden Shed', streamUrl: 'https://shed.example.com/live' })
    )

    await sendRequest(app, { query: 'garden shed' })

    expect(getCurrentId(app)).toBe(stationId)
  })

  it('offers a choice between two matches and plays neither', async () => {
    const app = await createHeadlessApp({ stations })

    const { outcome, matches } = await sendRequest(app, { query: 'Harbor' })

    expect([outcome, matches.length, getCurrentId(app)]).toEqual(['choice', 2, undefined])
  })

  it('offers five of many matches, a saved one first', async () => {
    const manyStations = buildStations(9, { name: 'Kiss FM' })
    const app = await createHeadlessApp({ stations: manyStations, presets: [manyStations[8]] })

    const { matches } = await sendRequest(app, { query: 'kiss fm' })

    expect(matches.map(({ id }) => JSON.parse(id).id)).toEqual(
      [9, 1, 2, 3, 4].map((number) => `station-${number}`)
    )
  })

  it('offers a saved station that hundreds of matches outrank', async () => {
    const manyStations = buildStations(400)
    const app = await createHeadlessApp({ stations: manyStations, presets: [manyStations[399]] })

    const { matches } = await sendRequest(app, { query: 'station' })

    expect(matches[0].title).toBe('Station 400')
  })

  it('lists the matches on screen when the assistant cannot ask', async () => {
    const app = await createHeadlessApp({ stations })

    await sendRequest(app, { query: 'Harbor', canAsk: false })

    expect(app.select(selectVoiceChoice)).toHaveLength(2)
  })

  it('says that an unknown name was not found', async () => {
    const app = await createHeadlessApp({ stations })

    expect(await sendRequest(app, { query: 'Quasar Quiz' })).toMatchObject({
      outcome: 'notFound',
      message: "Kilocycle couldn't find “Quasar Quiz”."
    })
  })

  it('is not called unknown when the catalog has failed to load', async () => {
    const app = await createHeadlessApp({ loadStations: () => Promise.reject(new Error('I/O')) })

    expect((await sendRequest(app, { query: 'Driftwave' })).outcome).toBe('unavailable')
  })

  it('is answered with the airplane message while the switch is on', async () => {
    const app = await createHeadlessApp({ stations })
    await app.dispatch(toggleAirplaneMode())

    expect(await sendRequest(app, { query: 'Driftwave' })).toMatchObject({
      outcome: 'unavailable',
      message: 'Airplane mode is on.'
    })
  })
})

describe('a spoken genre', () => {
  it('plays its most popular station, not the station with that name', async () => {
    const app = await createHeadlessApp({ stations })

    await sendRequest(app, { query: 'some jazz' })

    expect(getCurrentId(app)).toBe(jazzStation.id)
  })

  it('tries the next station when the first fails', async () => {
    const app = await createHeadlessApp({ stations })
    app.audioPlayer.getLoadResult = ({ url }) =>
      url === jazzStation.streamUrl ? 'failed' : 'playing'

    await sendRequest(app, { genreNames: ['Jazz'] })

    expect(getCurrentId(app)).toBe('second-jazz')
  })
})

describe('a spoken show', () => {
  it('plays the newest episode', async () => {
    const app = await createHeadlessApp({ stations })

    await sendRequest(app, { query: 'slow tides' })

    expect(getCurrentId(app)).toBe(scienceEpisodes[0].id)
  })

  it.each(['How to Sail', 'One Small Boat', 'Harbour 9'])(
    'finds %p in the directory, however its numbers are written',
    async (title) => {
      mswServer.use(...createPodcastHandlers({ shows: [buildShow({ title })] }))
      const app = await createHeadlessApp({ stations })

      const { matches } = await sendRequest(app, { query: title, mediaType: 'show' })

      expect(matches).toMatchObject([{ title }])
    }
  )

  it('finds a title with an apostrophe, at which the directory splits words', async () => {
    const shows = [buildShow({ title: "O'Hara at Sea" })]
    mswServer.use(...createPodcastHandlers({ shows }))
    const app = await createHeadlessApp({ stations })

    const { matches } = await sendRequest(app, { query: "O'Hara at sea" })

    expect(matches).toMatchObject([{ title: shows[0].title }])
  })

  it('is not taken for the brief when the listener asks for a podcast', async () => {
    mswServer.use(...createPodcastHandlers({ shows: [buildShow({ title: 'The Briefing' })] }))
    const app = await createHeadlessApp({ stations })

    const { matches } = await sendRequest(app, { query: 'The Briefing', mediaType: 'show' })

    expect(matches).toMatchObject([{ type: 'show' }])
  })

  it('resumes an unfinished episode', async () => {
    const app = await createHeadlessApp({ stations })
    await app.dispatch(
      saveEpisodePosition({ episodeId: scienceEpisodes[2].id, positionSec: 300, completed: false })
    )

    await sendRequest(app, { query: 'slow tides' })

    expect(getCurrentId(app)).toBe(scienceEpisodes[2].id)
  })
})

describe('other requests', () => {
  it.each([
    ['the news', 'latestBrief'],
    ["today's brief", 'latestBrief'],
    ['news', 'genre']
  ])('takes %p to mean %p', async (query, expectedType) => {
    const { store } = await createHeadlessApp({ stations })

    const { matches } = await store.dispatch(
      resolveVoiceRequest({ query, genreNames: [], mediaType: null })
    )

    expect(matches[0].target.type).toBe(expectedType)
  })

  it('speaks the stored brief without a connection', async () => {
    jest.setSystemTime(Date.parse('2026-03-15T09:00:00Z'))
    mswServer.use(...createBriefHandlers([buildBrief('2026-03-15')]))
    const app = await createHeadlessApp({ stations })
    await waitForResult(app.store.dispatch(loadBrief()))
    await app.setOnline(false)

    await sendRequest(app, { query: 'the news' })

    expect(app.getStatus()).toBe('playing')
  })

  it('resumes the last item for an empty request', async () => {
    const app = await createHeadlessApp({ stations })
    await app.playStation(jazzStation)
    await app.dispatch(pausePlayback())

    await sendRequest(app, { query: '' })

    expect(app.getStatus()).toBe('playing')
  })
})
