import { waitForResult } from '../../../test/createHeadlessApp'
import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { buildBrief } from '../../../test/factories/brief'
import { createBriefHandlers } from '../../../test/handlers/brief'
import { mswServer } from '../../../test/mswServer'
import { toggleAirplaneMode } from '../settings'

import { pausePlayback, playItem, resumePlayback, selectNowPlaying, setSleepTimer } from '.'

const brief = buildBrief('2026-03-15', { 4: { audioUrl: undefined } })
const briefItem = { type: 'brief', id: brief.date }
const [, secondStory, thirdStory] = brief.stories

const getStoryOrder = (app) => app.select(selectNowPlaying).storyOrder

async function createAppPlaying(item) {
  const app = await createPlayerTestApp()
  await waitForResult(app.store.dispatch(playItem(item)))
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

async function endStories(app, storyCount) {
  for (let storyIndex = 0; storyIndex < storyCount; storyIndex++) await endStory(app)
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(brief.generatedAt) })
  mswServer.use(...createBriefHandlers([brief]))
})

describe('a single story', () => {
  const storyItem = { type: 'briefStory', id: secondStory.id }

  it('plays alone, and then the player stops', async () => {
    const app = await createAppPlaying(storyItem)

    await endStory(app)

    expect(app.listLoadedUrls()).toEqual([secondStory.audioUrl])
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

    expect(app.select(selectNowPlaying).item).toEqual({ type: 'briefStory', id: thirdStory.id })
  })
})

describe('the whole brief', () => {
  it('plays every story in order, and then the player stops', async () => {
    const app = await createAppPlaying(briefItem)

    await endStories(app, brief.stories.length)

    expect(app.listLoadedUrls()).toEqual(
      brief.stories.map(({ audioUrl }) => audioUrl ?? expect.stringMatching(/^file:/))
    )
    expect(app.getStatus()).toBe('idle')
  })

  it('starts over after its end', async () => {
    const app = await createAppPlaying(briefItem)
    await endStories(app, brief.stories.length)

    await app.dispatch(playItem(briefItem))

    expect(getStoryOrder(app)).toBe(1)
  })

  it('continues with the same story after a pause and a restart', async () => {
    const app = await createAppPlaying(briefItem)
    await endStory(app)
    await app.dispatch(pausePlayback())
    const restartedApp = await app.restart()

    await restartedApp.dispatch(resumePlayback())

    expect(restartedApp.listLoadedUrls()).toEqual([secondStory.audioUrl])
  })

  it.each([
    [['next', 'next'], 3],
    [['next', 'previous'], 1],
    [['previous'], 1],
    [['next', 'next', 'next', 'next', 'next'], 5]
  ])('after the keys %j plays story %i', async (commands, expectedOrder) => {
    const app = await createAppPlaying(briefItem)

    for (const command of commands) await sendCommand(app, command)

    expect(getStoryOrder(app)).toBe(expectedOrder)
  })

  it('skips a story that cannot be voiced', async () => {
    const app = await createAppPlaying(briefItem)
    app.device.speechSynthesizer.simulateFailure()

    await endStories(app, 3)

    expect(getStoryOrder(app)).toBe(5)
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
