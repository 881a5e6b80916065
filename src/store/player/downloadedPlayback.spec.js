import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { addCompletedDownload } from '../../../test/factories/completedDownload'
import { scienceEpisodes } from '../../../test/factories/podcasts'
import { toggleAirplaneMode } from '../settings'
import { addToUpNext, selectUpNextEpisodeIds } from '../upNext'

import { pausePlayback, resumePlayback, selectNowPlaying } from '.'

const [episode, streamedEpisode, otherEpisode] = scienceEpisodes
const FILE_URI = `file:///downloads/${episode.id}.mp3`

async function createAppWithDownload() {
  const app = await createPlayerTestApp()
  await app.dispatch(addCompletedDownload(episode))
  return app
}

beforeEach(() => jest.useFakeTimers())

describe('a downloaded episode', () => {
  it('plays from its file, with its stored artwork', async () => {
    const app = await createAppWithDownload()

    await app.playEpisode(episode)

    expect(app.audioPlayer.loadedUrl).toBe(FILE_URI)
    expect(app.audioPlayer.nowPlaying.artworkUri).toBe(`file:///downloads/${episode.id}.jpg`)
    expect(app.select(selectNowPlaying).artworkUrl).toBe(`file:///downloads/${episode.id}.jpg`)
  })

  it('replaces its own stream at the same position', async () => {
    const app = await createPlayerTestApp()
    await app.playEpisode(episode)
    app.audioPlayer.simulateProgress(432, 2000)

    await app.dispatch(addCompletedDownload(episode))

    expect(app.audioPlayer.loadedSources.at(-1)).toMatchObject({ url: FILE_URI, positionSec: 432 })
  })

  it('replaces its own paused stream only on play', async () => {
    const app = await createPlayerTestApp()
    await app.playEpisode(episode)
    await app.dispatch(pausePlayback())

    await app.dispatch(addCompletedDownload(episode))
    expect(app.getStatus()).toBe('paused')

    await app.dispatch(resumePlayback())
    expect(app.audioPlayer.loadedUrl).toBe(FILE_URI)
  })

  it('is an error at once when its file is damaged', async () => {
    const app = await createAppWithDownload()
    await app.playEpisode(episode)

    app.audioPlayer.simulateFailure()
    await advanceTime(0)

    expect(app.getErrorMessage()).toBe('Episode unavailable. Try again.')
    expect(app.device.streamProbe.requests).toEqual([])
  })
})

describe('in airplane mode', () => {
  it('a playing download plays on', async () => {
    const app = await createAppWithDownload()
    await app.playEpisode(episode)

    await app.dispatch(toggleAirplaneMode())

    expect(app.getStatus()).toBe('playing')
  })

  it('an episode that is not downloaded is refused', async () => {
    const app = await createAppWithDownload()
    await app.dispatch(toggleAirplaneMode())

    await app.playEpisode(streamedEpisode)

    expect(app.getNoticeMessage()).toBe('Airplane mode is on.')
    expect(app.listLoadedUrls()).toEqual([])
  })

  it('Up Next advances to the next download and keeps the rest', async () => {
    const app = await createAppWithDownload()
    await app.dispatch(addCompletedDownload(otherEpisode))
    await app.dispatch(addToUpNext(streamedEpisode.id))
    await app.dispatch(addToUpNext(episode.id))
    await app.dispatch(toggleAirplaneMode())
    await app.playEpisode(otherEpisode)

    app.audioPlayer.simulateEnd()
    await advanceTime(0)

    expect(app.audioPlayer.loadedUrl).toBe(FILE_URI)
    expect(app.select(selectUpNextEpisodeIds)).toEqual([streamedEpisode.id])
  })
})
