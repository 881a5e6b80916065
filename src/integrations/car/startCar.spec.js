import {
  createHeadlessApp,
  startIntegrations,
  waitForResult
} from '../../../test/createHeadlessApp'
import { advanceTime } from '../../../test/createPlayerTestApp'
import { createSignedInApp, signIn } from '../../../test/factories/account'
import { addCompletedDownload } from '../../../test/factories/completedDownload'
import {
  buildEpisodes,
  buildFollow,
  scienceEpisodes,
  scienceShow
} from '../../../test/factories/podcasts'
import { jazzStation, newsStation, testStations } from '../../../test/factories/stations'
import { installAccountBackend } from '../../../test/handlers/account'
import { createFailingBriefHandlers } from '../../../test/handlers/brief'
import {
  createFailingPodcastHandlers,
  createPodcastHandlers
} from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { selectIsFollowing } from '../../store/follows'
import { selectIsPreset, togglePreset } from '../../store/presets'
import { toggleAirplaneMode } from '../../store/settings'
import { syncNow } from '../../store/sync'
import { addToUpNext } from '../../store/upNext'

beforeEach(() => {
  jest.useFakeTimers()
  mswServer.use(
    ...createPodcastHandlers({ shows: [scienceShow], episodes: buildEpisodes(scienceShow, 70) })
  )
})
afterEach(() => jest.useRealTimers())

/** Opens a tab, then the row with each of `rowTitles`, and returns the last list. */
async function openList({ device: { carDisplay } }, tabTitle, ...rowTitles) {
  let entries = await carDisplay.simulateTabsRequest()
  let list
  for (const title of [tabTitle, ...rowTitles]) {
    list = await waitForResult(
      carDisplay.simulateListRequest(entries.find((entry) => entry.title === title).id)
    )
    entries = list.sections.flatMap(({ rows }) => rows)
  }
  return { ...list, rows: entries, titles: entries.map(({ title }) => title) }
}

describe('radio in the car', () => {
  it('plays a preset on a cold start, before the catalog has loaded', async () => {
    const firstApp = await createHeadlessApp({ presets: [jazzStation] })
    const app = await startIntegrations(
      await firstApp.restart({ loadStations: () => new Promise(() => {}) })
    )
    const { rows } = await openList(app, 'Presets')

    await waitForResult(app.device.carDisplay.simulateItemTap(rows[0].id))

    expect(app.listLoadedUrls()).toEqual([jazzStation.streamUrl])
  })

  it('lists nearby stations by distance', async () => {
    const { titles } = await openList(await createHeadlessApp(), 'Radio', 'Near me')

    expect(titles).toEqual(['Meridian News', 'Blue Hour Jazz', 'Cascade Rock'])
  })

  it('lists the home country and does not prompt without location permission', async () => {
    const app = await createHeadlessApp()
    app.device.locationProvider.isGranted = false

    const { title } = await openList(app, 'Radio', 'Near me')

    expect([title, app.device.locationProvider.permissionRequestCount]).toEqual([
      'United Kingdom',
      0
    ])
  })

  it('shows a loading row for a slow list, and the list once it has loaded', async () => {
    let resolveStations
    const firstApp = await createHeadlessApp()
    const app = await startIntegrations(
      await firstApp.restart({
        loadStations: () => new Promise((resolve) => (resolveStations = resolve))
      })
    )
    expect((await openList(app, 'Radio', 'Popular')).titles).toEqual(['Loading'])

    resolveStations(testStations)

    expect((await openList(app, 'Radio', 'Popular')).titles).toHaveLength(testStations.length)
  })

  it('does not answer with a slow list that predates airplane mode', async () => {
    const app = await createHeadlessApp()
    const { locationProvider } = app.device
    locationProvider.getCoordinates = () =>
      new Promise((resolve) => setTimeout(resolve, 3000, locationProvider.coordinates))
    const [nearbyRow] = (await openList(app, 'Radio')).rows
    await openList(app, 'Radio', nearbyRow.title)
    await advanceTime(3000)

    await app.dispatch(toggleAirplaneMode())

    const { sections } = await app.device.carDisplay.simulateListRequest(nearbyRow.id)
    expect(sections[0].rows).toMatchObject([{ title: 'Airplane mode is on.' }])
  })

  it('names a preset that has left the catalog', async () => {
    const firstApp = await createHeadlessApp({ presets: [jazzStation] })
    const app = await startIntegrations(await firstApp.restart({ stations: [newsStation] }))
    await advanceTime(0)

    expect((await openList(app, 'Presets')).rows).toMatchObject([
      { kind: 'message', title: jazzStation.name, subtitle: "Not in this version's station list" }
    ])
  })

  it('says that there is no connection above the presets', async () => {
    const app = await createHeadlessApp({ presets: [jazzStation] })
    await app.setOnline(false)

    expect((await openList(app, 'Presets')).titles).toEqual([
      'No connection. Check your network.',
      jazzStation.name
    ])
  })

  it.each([
    ['Presets', 'Airplane mode is on.'],
    ['Radio', 'Airplane mode is on.'],
    ['Brief', 'Airplane mode is on.'],
    ['Podcasts', 'No downloads yet.']
  ])('in airplane mode, the %s tab says %p', async (tabTitle, expected) => {
    const app = await createHeadlessApp({ presets: [jazzStation] })
    await app.dispatch(toggleAirplaneMode())

    expect((await openList(app, tabTitle)).titles).toEqual([expected])
  })
})

describe('podcasts in the car', () => {
  const records = { follows: [buildFollow(scienceShow)] }

  it('lists followed shows in their own section', async () => {
    const { sections } = await openList(await createHeadlessApp({ records }), 'Podcasts')

    expect(sections[1]).toMatchObject({ title: 'Following', rows: [{ title: scienceShow.title }] })
  })

  it("reaches the episodes past the server's first page", async () => {
    const app = await createHeadlessApp({ records })

    const { rows } = await openList(app, 'Podcasts', scienceShow.title, 'Next page ›')

    expect(rows.filter(({ kind }) => kind === 'item')).toHaveLength(20)
  })

  it.each([
    ['Categories', scienceShow.category],
    ['Regions', scienceShow.region]
  ])('lists the shows under %s, %s', async (menuTitle, facetName) => {
    const { titles } = await openList(await createHeadlessApp(), 'Podcasts', menuTitle, facetName)

    expect(titles).toEqual([scienceShow.title])
  })

  it("names each episode's show in a list of several shows", async () => {
    const app = await createHeadlessApp()
    await app.dispatch(addToUpNext(scienceEpisodes[1].id))

    const { rows } = await openList(app, 'Podcasts', 'Up Next')

    expect(rows[0].subtitle).toContain(scienceShow.title)
  })

  it('lists a download with its stored artwork in airplane mode', async () => {
    const app = await createHeadlessApp()
    await app.dispatch(addCompletedDownload(scienceEpisodes[0]))
    await app.dispatch(toggleAirplaneMode())

    const { rows } = await openList(app, 'Podcasts')

    expect(rows[0].artwork.imageUrl).toBe(`file:///downloads/${scienceEpisodes[0].id}.jpg`)
  })

  it('lists Up Next', async () => {
    const app = await createHeadlessApp()
    await app.dispatch(addToUpNext(scienceEpisodes[1].id))

    expect((await openList(app, 'Podcasts', 'Up Next')).titles).toEqual([scienceEpisodes[1].title])
  })
})

it("pulls another device's changes when the car connects to the running app", async () => {
  installAccountBackend()
  const app = await createHeadlessApp()
  await signIn(app)
  const { store: tabletStore } = await createSignedInApp()
  tabletStore.dispatch(togglePreset(jazzStation.id))
  await tabletStore.dispatch(syncNow())

  app.device.carDisplay.simulateConnection(true)
  await advanceTime(100)

  expect(app.select(selectIsPreset, jazzStation.id)).toBe(true)
})

it('stops reloading two displayed lists that both time out', async () => {
  mswServer.use(...createFailingBriefHandlers('slow'), ...createFailingPodcastHandlers('slow'))
  const { carDisplay } = (await createHeadlessApp()).device
  const requestLists = () =>
    ['brief', 'categories'].map((name) => carDisplay.simulateListRequest(JSON.stringify({ name })))
  carDisplay.subscribeToRefresh(requestLists)
  requestLists()
  await advanceTime(60_000)
  const refreshCount = carDisplay.getRefreshCount()

  await advanceTime(60_000)

  expect(carDisplay.getRefreshCount()).toBe(refreshCount)
})

describe('Now Playing in the car', () => {
  it('saves the station with the heart', async () => {
    const app = await createHeadlessApp()
    await app.playStation(jazzStation)

    await app.device.carDisplay.simulateButtonPress('save')

    expect(app.select(selectIsPreset, jazzStation.id)).toBe(true)
  })

  it('follows the show of an episode', async () => {
    const app = await createHeadlessApp()
    await app.playEpisode(scienceEpisodes[0])

    await waitForResult(app.device.carDisplay.simulateButtonPress('save'))

    expect(app.select(selectIsFollowing, scienceShow.id)).toBe(true)
  })

  it('fills the heart when the station is saved on the phone', async () => {
    const app = await createHeadlessApp()
    await app.playStation(jazzStation)

    await app.dispatch(togglePreset(jazzStation.id))

    expect(app.device.carDisplay.getNowPlayingButtons()[0].icon).toBe('heartFilled')
  })

  it('refreshes the lists after a change on the phone', async () => {
    const app = await createHeadlessApp()
    app.device.carDisplay.simulateConnection(true)
    await app.dispatch(togglePreset(jazzStation.id))
    const refreshCount = app.device.carDisplay.getRefreshCount()

    await app.dispatch(togglePreset(newsStation.id))

    expect(app.device.carDisplay.getRefreshCount()).toBeGreaterThan(refreshCount)
  })
})
