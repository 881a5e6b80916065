import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { buildBrief } from '../../../test/factories/brief'
import { createBriefHandlers, createFailingBriefHandlers } from '../../../test/handlers/brief'
import { mswServer } from '../../../test/mswServer'
import { playItem } from '../player'
import { toggleAirplaneMode } from '../settings'

import {
  loadBrief,
  loadStoryAudio,
  selectBriefDate,
  selectBriefStatus,
  selectBriefStories
} from '.'

const TODAY = '2026-03-15'
const YESTERDAY = '2026-03-14'

let requestedDates

function recordRequest({ request }) {
  requestedDates.push(request.url.split('/').at(-1))
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T08:00:00Z`) })
  requestedDates = []
  mswServer.events.on('request:start', recordRequest)
})

afterEach(() => mswServer.events.removeListener('request:start', recordRequest))

const serveEditions = (...editions) => mswServer.use(...createBriefHandlers(editions))

async function createAppWithEdition(edition) {
  serveEditions(edition)
  const app = await createPlayerTestApp()
  await app.store.dispatch(loadBrief())
  requestedDates = []
  return app
}

describe('loadBrief', () => {
  it("prefers today's edition", async () => {
    serveEditions(buildBrief(YESTERDAY), buildBrief(TODAY))
    const app = await createPlayerTestApp()

    await app.store.dispatch(loadBrief())

    expect(app.select(selectBriefStories)).toEqual(buildBrief(TODAY).stories)
  })

  it("loads yesterday's edition when today's is missing", async () => {
    const app = await createAppWithEdition(buildBrief(YESTERDAY))

    expect(app.select(selectBriefDate)).toBe(YESTERDAY)
  })

  it('tells having no edition from a failure', async () => {
    const app = await createAppWithEdition(buildBrief('2026-01-01'))

    expect([app.select(selectBriefStatus), app.select(selectBriefDate)]).toEqual(['answered', null])
  })

  it("sends nothing while it has today's edition", async () => {
    const app = await createAppWithEdition(buildBrief(TODAY))
    await advanceTime(60 * 60 * 1000)

    await app.store.dispatch(loadBrief())

    expect(requestedDates).toEqual([])
  })

  it("asks for a missing edition at most every 30 s, and not for yesterday's again", async () => {
    const app = await createAppWithEdition(buildBrief(YESTERDAY))

    await app.store.dispatch(loadBrief())
    await advanceTime(30_000)
    await app.store.dispatch(loadBrief())

    expect(requestedDates).toEqual(['today'])
  })

  it('shares one request between simultaneous calls', async () => {
    serveEditions(buildBrief(TODAY))
    const { store } = await createPlayerTestApp()

    await Promise.all([store.dispatch(loadBrief()), store.dispatch(loadBrief())])

    expect([requestedDates, selectBriefDate(store.getState())]).toEqual([['today'], TODAY])
  })

  it('keeps the same list of stories when the edition is unchanged', async () => {
    const app = await createAppWithEdition(buildBrief(TODAY))
    const expected = app.select(selectBriefStories)

    await app.store.dispatch(loadBrief({ isForced: true }))

    expect(app.select(selectBriefStories)).toBe(expected)
  })

  it.each(['unreachable', 401, 403, 500])('keeps the stored edition on %s', async (mode) => {
    const app = await (await createAppWithEdition(buildBrief(YESTERDAY))).restart()
    mswServer.use(...createFailingBriefHandlers(mode))

    await app.store.dispatch(loadBrief())

    expect(app.select(selectBriefStatus)).toBe('failed')
    expect(app.select(selectBriefDate)).toBe(YESTERDAY)
  })

  it.each([
    ['one request hangs', () => createFailingBriefHandlers('slow')],
    ['two requests take 5 s each', () => createBriefHandlers([], { delayMs: 5000 })]
  ])('gives up after 8 s when %s', async (name, createHandlers) => {
    mswServer.use(...createHandlers())
    const app = await createPlayerTestApp()

    await app.dispatch(loadBrief())
    await advanceTime(7999)
    expect(app.select(selectBriefStatus)).toBe('loading')
    await advanceTime(1)

    expect(app.select(selectBriefStatus)).toBe('failed')
  })

  it('sends nothing in airplane mode', async () => {
    const app = await createPlayerTestApp()
    await app.dispatch(toggleAirplaneMode())

    await app.store.dispatch(loadBrief({ isForced: true }))

    expect(requestedDates).toEqual([])
  })
})

describe('loadStoryAudio', () => {
  const playFirstStory = (app, date = TODAY) =>
    app.dispatch(playItem({ type: 'briefStory', id: `${date}-1` }))

  it("plays the newsroom's audio", async () => {
    const edition = buildBrief(TODAY)
    const app = await createAppWithEdition(edition)

    await playFirstStory(app)

    expect(app.listLoadedUrls()).toEqual([edition.stories[0].audioUrl])
  })

  it('has the device speak a story without audio', async () => {
    const app = await createAppWithEdition(buildBrief(TODAY, { 1: { audioUrl: undefined } }))

    await playFirstStory(app)

    expect(app.device.speechSynthesizer.spokenTexts).toEqual(['Headline 1. The text of story 1.'])
    expect(app.listLoadedUrls()).toEqual(['file:///cache/speech/0.wav'])
  })

  it('has the device speak a stored story while offline', async () => {
    const app = await createAppWithEdition(buildBrief(TODAY))
    await app.setOnline(false)

    await playFirstStory(app)

    expect(app.getStatus()).toBe('playing')
  })

  it('lets "Play all" skip a story that the device cannot speak', async () => {
    const edition = buildBrief(TODAY, { 2: { audioUrl: undefined } })
    const app = await createAppWithEdition(edition)
    app.device.speechSynthesizer.simulateFailure()
    await app.dispatch(playItem({ type: 'brief', id: TODAY }))

    app.audioPlayer.simulateEnd()
    await advanceTime(0)

    expect(app.listLoadedUrls().at(-1)).toBe(edition.stories[2].audioUrl)
  })

  it('still finds a story of the edition that was just replaced', async () => {
    const app = await createAppWithEdition(buildBrief(YESTERDAY))
    serveEditions(buildBrief(TODAY))
    await app.store.dispatch(loadBrief({ isForced: true }))

    await playFirstStory(app, YESTERDAY)

    expect(app.getStatus()).toBe('playing')
  })

  it('reports a story of no stored edition as a definite miss', async () => {
    const { store } = await createAppWithEdition(buildBrief(TODAY))

    await expect(store.dispatch(loadStoryAudio('2026-01-01-1'))).rejects.toMatchObject({
      code: 'not_found'
    })
  })

  it('reports no definite miss before any edition has loaded', async () => {
    const { store } = await createPlayerTestApp()

    await expect(store.dispatch(loadStoryAudio(`${TODAY}-1`))).rejects.toMatchObject({
      code: 'brief_unavailable'
    })
  })
})
