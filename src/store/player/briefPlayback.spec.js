import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { loadStoryAudio } from '../brief'
import { toggleAirplaneMode } from '../settings'

import { pausePlayback, playItem, resumePlayback, selectNowPlaying, setSleepTimer } from '.'

// The part of the brief domain that the player reads, without the server and the synthesizer.
jest.mock('../brief', () => {
  const stories = [1, 2, 3].map((order) => ({
    id: `story-${order}`,
    order,
    headline: `Headline ${order}`,
    sourceName: 'Harbour Wire',
    durationSec: 60
  }))
  return {
    ...jest.requireActual('../brief'),
    __esModule: true,
    startBriefListeners() {},
    selectBriefStories: () => stories,
    loadStoryAudio: jest.fn((id) => async () => ({
      story: stories.find((story) => story.id === id),
      audioUri: `file:///${id}.wav`
    }))
  }
})

const briefItem = { type: 'brief', id: '2026-03-15' }

const getStoryOrder = (app) => app.select(selectNowPlaying).storyOrder

async function createAppPlaying(item) {
  const app = await createPlayerTestApp()
  await app.dispatch(playItem(item))
  return app
}

async function endStory({ audioPlayer }) {
  audioPlayer.simulateEnd()
  await advanceTime(0)
}

async function sendCommand({ audioPlayer }, command) {
  audioPlayer.simulateRemoteCommand(command)
  await advanceTime(0)
}

beforeEach(() => jest.useFakeTimers())

describe('a single story', () => {
  const storyItem = { type: 'briefStory', id: 'story-2' }

  it('plays alone, and then the player stops', async () => {
    const app = await createAppPlaying(storyItem)

    await endStory(app)

    expect(app.listLoadedUrls()).toEqual(['file:///story-2.wav'])
    expect(app.getStatus()).toBe('idle')
  })

  it('shows its headline and source on the lock screen', async () => {
    const app = await createAppPlaying(storyItem)

    expect(app.audioPlayer.nowPlaying).toMatchObject({
      title: 'Headline 2',
      subtitle: 'Daily Brief · Harbour Wire'
    })
  })

  it('gives way to the following story on the next key', async () => {
    const app = await createAppPlaying(storyItem)

    await sendCommand(app, 'next')

    expect(app.select(selectNowPlaying).item).toEqual({ type: 'briefStory', id: 'story-3' })
  })
})

describe('the whole brief', () => {
  it('plays every story in order, and then the player stops', async () => {
    const app = await createAppPlaying(briefItem)

    for (let storyIndex = 0; storyIndex < 3; storyIndex++) await endStory(app)

    expect(app.listLoadedUrls()).toEqual([1, 2, 3].map((order) => `file:///story-${order}.wav`))
    expect(app.getStatus()).toBe('idle')
  })

  it('starts over after its end', async () => {
    const app = await createAppPlaying(briefItem)
    for (let storyIndex = 0; storyIndex < 3; storyIndex++) await endStory(app)

    await app.dispatch(playItem(briefItem))

    expect(getStoryOrder(app)).toBe(1)
  })

  it('continues with the same story after a pause and a restart', async () => {
    const app = await createAppPlaying(briefItem)
    await endStory(app)
    await app.dispatch(pausePlayback())
    const restartedApp = await app.restart()

    await restartedApp.dispatch(resumePlayback())

    expect(restartedApp.listLoadedUrls()).toEqual(['file:///story-2.wav'])
  })

  it.each([
    [['next', 'next'], 3],
    [['next', 'previous'], 1],
    [['previous'], 1],
    [['next', 'next', 'next'], 3]
  ])('after the keys %j plays story %i', async (commands, expectedOrder) => {
    const app = await createAppPlaying(briefItem)

    for (const command of commands) await sendCommand(app, command)

    expect(getStoryOrder(app)).toBe(expectedOrder)
  })

  it('skips a story that cannot be voiced', async () => {
    const app = await createAppPlaying(briefItem)
    loadStoryAudio.mockImplementationOnce(() => () => Promise.reject(new Error('No voice')))

    await endStory(app)

    expect(getStoryOrder(app)).toBe(3)
    expect(app.getStatus()).toBe('playing')
  })

  it('stops after the current story for an end-of-episode timer, and continues on play', async () => {
    const app = await createAppPlaying(briefItem)
    await app.dispatch(setSleepTimer({ endOfEpisode: true }))

    await endStory(app)
    expect(app.getStatus()).toBe('idle')

    await app.dispatch(resumePlayback())
    expect(getStoryOrder(app)).toBe(2)
  })

  it('is paused by airplane mode', async () => {
    const app = await createAppPlaying(briefItem)

    await app.dispatch(toggleAirplaneMode())

    expect(app.getStatus()).toBe('paused')
  })
})
