import { createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { scienceEpisodes } from '../../../test/factories/podcasts'
import { buildStations, jazzStation, newsStation } from '../../../test/factories/stations'
import { pausePlayback, resumePlayback } from '../player'
import { profileCleared } from '../records'

import { clearHistory, selectHeardSongs, selectRecentItems } from '.'

const SONG_TITLE = 'Mara Lune - Low Tide'

const listRecentIds = (app) => app.select(selectRecentItems).map(({ id }) => id)

beforeEach(() => jest.useFakeTimers())

async function createAppWithSong() {
  const app = await createPlayerTestApp()
  await app.playStation(jazzStation)
  app.audioPlayer.simulateSongTitle(SONG_TITLE)
  return app
}

describe('recent items', () => {
  it('lists each station and episode once, newest first', async () => {
    const app = await createPlayerTestApp()

    await app.playStation(jazzStation)
    await app.playEpisode(scienceEpisodes[0])
    await app.playStation(newsStation)
    await app.playStation(jazzStation)

    expect(listRecentIds(app)).toEqual([jazzStation.id, newsStation.id, scienceEpisodes[0].id])
  })

  it('omits a station that never started', async () => {
    const app = await createPlayerTestApp()
    app.audioPlayer.getLoadResult = () => 'failed'

    await app.playStation(jazzStation)

    expect(listRecentIds(app)).toEqual([])
  })

  it('keeps the newest 100', async () => {
    const stations = buildStations(101)
    const app = await createPlayerTestApp({ stations })

    for (const station of stations) await app.playStation(station)

    expect(listRecentIds(app)).toHaveLength(100)
    expect(listRecentIds(app)).not.toContain(stations[0].id)
  }, 30_000)
})

describe('heard songs', () => {
  it('records the title with its station', async () => {
    const app = await createAppWithSong()

    expect(app.select(selectHeardSongs)).toMatchObject([
      { title: SONG_TITLE, stationId: jazzStation.id, stationName: jazzStation.name }
    ])
  })

  it('records a song once across a pause', async () => {
    const app = await createAppWithSong()
    await app.dispatch(pausePlayback())
    await app.dispatch(resumePlayback())

    app.audioPlayer.simulateSongTitle(SONG_TITLE)

    expect(app.select(selectHeardSongs)).toHaveLength(1)
  })

  it('omits an advert marker', async () => {
    const app = await createAppWithSong()

    app.audioPlayer.simulateSongTitle('text="Spot Block End" amgTrackId="9876543"')

    expect(app.select(selectHeardSongs)).toHaveLength(1)
  })

  it('keeps the newest 500', async () => {
    const app = await createAppWithSong()

    for (let index = 1; index <= 500; index++) app.audioPlayer.simulateSongTitle(`Song ${index}`)

    expect(app.select(selectHeardSongs)).toHaveLength(500)
    expect(app.select(selectHeardSongs).at(-1).title).toBe('Song 1')
  }, 30_000)
})

describe('the history', () => {
  it('survives a restart', async () => {
    const app = await (await createAppWithSong()).restart()

    expect(listRecentIds(app)).toEqual([jazzStation.id])
    expect(app.select(selectHeardSongs)).toHaveLength(1)
  })

  it.each([clearHistory(), profileCleared()])('is emptied by $type', async (action) => {
    const app = await createAppWithSong()

    await app.dispatch(action)

    expect(listRecentIds(app)).toEqual([])
    expect(app.select(selectHeardSongs)).toEqual([])
  })
})
