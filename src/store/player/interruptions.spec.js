import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { scienceEpisodes } from '../../../test/factories/podcasts'
import { jazzStation } from '../../../test/factories/stations'

import { pausePlayback } from '.'

beforeEach(() => jest.useFakeTimers())

async function createPlayingApp() {
  const app = await createPlayerTestApp()
  await app.playStation(jazzStation)
  return app
}

async function endCall({ audioPlayer }, options) {
  audioPlayer.simulateCallEnd(options)
  await advanceTime(0)
}

describe('a phone call', () => {
  it('pauses playback', async () => {
    const app = await createPlayingApp()

    app.audioPlayer.simulateCallStart()

    expect(app.getStatus()).toBe('paused')
    expect(app.audioPlayer.isPlaying).toBe(false)
  })

  it('rejoins the live edge of a station afterwards', async () => {
    const app = await createPlayingApp()
    app.audioPlayer.simulateCallStart()

    await endCall(app)

    expect(app.getStatus()).toBe('playing')
    expect(app.listLoadedUrls()).toHaveLength(2)
  })

  it('continues an episode from its buffer afterwards', async () => {
    const app = await createPlayerTestApp()
    await app.playEpisode(scienceEpisodes[0])
    app.audioPlayer.simulateCallStart()

    await endCall(app)

    expect(app.getStatus()).toBe('playing')
    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('resumes after a second call that overlaps the first', async () => {
    const app = await createPlayingApp()
    app.audioPlayer.simulateCallStart()
    app.audioPlayer.simulateCallStart()

    await endCall(app)

    expect(app.getStatus()).toBe('playing')
  })

  it('stays paused without the should-resume flag', async () => {
    const app = await createPlayingApp()
    app.audioPlayer.simulateCallStart()

    await endCall(app, { shouldResume: false })

    expect(app.getStatus()).toBe('paused')
  })

  it('does not start playback that was paused before it', async () => {
    const app = await createPlayingApp()
    await app.dispatch(pausePlayback())
    app.audioPlayer.simulateCallStart()

    await endCall(app)

    expect(app.getStatus()).toBe('paused')
  })

  it('stays paused when the headphones were removed during it', async () => {
    const app = await createPlayingApp()
    app.audioPlayer.simulateCallStart()
    app.device.audioRoute.simulateRouteLoss()

    await endCall(app)

    expect(app.getStatus()).toBe('paused')
  })
})

describe('the audio route', () => {
  it('pauses playback when it is lost', async () => {
    const app = await createPlayingApp()

    app.device.audioRoute.simulateRouteLoss()

    expect(app.getStatus()).toBe('paused')
  })

  it('cancels a reconnect when it is lost', async () => {
    const app = await createPlayingApp()
    app.audioPlayer.simulateFailure()
    await advanceTime(1000)

    app.device.audioRoute.simulateRouteLoss()
    await advanceTime(60_000)

    expect(app.listLoadedUrls()).toHaveLength(1)
  })

  it('cancels the restart after an offline error when it is lost', async () => {
    const app = await createPlayerTestApp()
    await app.setOnline(false)
    await app.playStation(jazzStation)

    app.device.audioRoute.simulateRouteLoss()
    await app.setOnline(true)

    expect(app.getStatus()).toBe('error')
  })

  it.each([
    ['idle', async () => {}],
    ['paused', (app) => app.playStation(jazzStation).then(() => app.dispatch(pausePlayback()))],
    ['error', (app) => app.setOnline(false).then(() => app.playStation(jazzStation))]
  ])('leaves the player %s when a car connects', async (status, enterStatus) => {
    const app = await createPlayerTestApp({ presets: [jazzStation] })
    await enterStatus(app)

    app.device.audioRoute.simulateRoute({ type: 'car', name: 'Car', isCasting: false })
    await advanceTime(5000)

    expect(app.getStatus()).toBe(status)
  })
})

describe('remote commands', () => {
  it.each([
    [['pause'], 'paused'],
    [['toggle'], 'paused'],
    [['pause', 'pause'], 'paused'],
    [['pause', 'play'], 'playing'],
    [['pause', 'toggle'], 'playing']
  ])('%j leaves the player %s', async (commands, expectedStatus) => {
    const app = await createPlayingApp()

    commands.forEach((command) => app.audioPlayer.simulateRemoteCommand(command))
    await advanceTime(0)

    expect(app.getStatus()).toBe(expectedStatus)
  })
})
