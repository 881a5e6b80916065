import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import TrackPlayer, { Capability, Event, State } from 'react-native-track-player'

import { createFakeAudioLevel } from '../../test/device/audioLevel'
import { createFakeBackgroundTask } from '../../test/device/backgroundTask'

import { createAudioLevel } from './audioLevel'
import { createAudioPlayer } from './audioPlayer'
import { createBackgroundTask } from './backgroundTask'

jest.mock('./audioLevel', () => ({ createAudioLevel: jest.fn() }))
jest.mock('./backgroundTask', () => ({ createBackgroundTask: jest.fn() }))
// The library's own JavaScript runs; only its native module is replaced.
jest.mock('react-native-track-player', () => {
  const nativePlayer = { getConstants: () => ({}), addListener() {}, removeListeners() {} }
  require('react-native').NativeModules.TrackPlayer = nativePlayer
  return jest.requireActual('react-native-track-player')
})

const NATIVE_METHODS = [
  'setupPlayer',
  'updateOptions',
  'updateNowPlayingMetadata',
  'load',
  'play',
  'pause',
  'stop',
  'reset',
  'seekTo',
  'setRate',
  'setVolume'
]

const station = {
  url: 'https://radio.example/live',
  isHls: false,
  isLive: true,
  positionSec: 0,
  rate: 1,
  userAgent: 'Kilocycle/1.0.0'
}
const episode = { ...station, url: 'file:///1.mp3', isLive: false, positionSec: 750, rate: 1.5 }
const nowPlaying = {
  title: 'Title',
  subtitle: 'Subtitle',
  artworkUri: 'file:///plate.png',
  controls: ['skip', 'seek'],
  skipIntervalsSec: { forward: 30, backward: 15 }
}

const waitForCommands = () => jest.advanceTimersByTimeAsync(0)

async function createTestPlayer({ setupError } = {}) {
  const nativePlayer = NativeModules.TrackPlayer
  const calls = []
  for (const method of NATIVE_METHODS)
    nativePlayer[method] = jest.fn(async () => calls.push(method))
  if (setupError) nativePlayer.setupPlayer.mockRejectedValueOnce(setupError)

  const audioLevel = createFakeAudioLevel()
  const backgroundTask = createFakeBackgroundTask()
  createAudioLevel.mockReturnValue(audioLevel)
  createBackgroundTask.mockReturnValue(backgroundTask)

  const audioPlayer = createAudioPlayer()
  const events = []
  audioPlayer.subscribeToSource((event) => events.push(event))
  audioPlayer.subscribeToSession((event) => events.push(event))
  await waitForCommands()
  calls.length = 0
  return { audioPlayer, nativePlayer, audioLevel, backgroundTask, calls, events }
}

async function createLoadedPlayer(source = station) {
  const player = await createTestPlayer()
  player.audioPlayer.load(source)
  await waitForCommands()
  player.calls.length = 0
  return player
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  jest.restoreAllMocks()
  DeviceEventEmitter.removeAllListeners()
})

const emitNativeEvent = (name, payload) => DeviceEventEmitter.emit(name, payload)

describe('at creation', () => {
  it('registers a playback service that never ends', async () => {
    jest.spyOn(TrackPlayer, 'registerPlaybackService').mockImplementation(() => {})
    await createTestPlayer()
    const [createService] = TrackPlayer.registerPlaybackService.mock.calls[0]
    const handleSettled = jest.fn()

    createService()().finally(handleSettled)
    await jest.advanceTimersByTimeAsync(3_600_000)

    expect(handleSettled).not.toHaveBeenCalled()
  })

  it('leaves interruptions to the store', async () => {
    const { nativePlayer } = await createTestPlayer()

    expect(nativePlayer.setupPlayer).toHaveBeenCalledWith(
      expect.objectContaining({ autoHandleInterruptions: false })
    )
  })

  it.each([
    ['player_already_initialized', 1],
    ['runtime_exception', 2]
  ])('plays after the setup error %s, with %i setup calls', async (code, expectedCount) => {
    const { audioPlayer, nativePlayer } = await createTestPlayer({ setupError: { code } })

    audioPlayer.load(station)
    await waitForCommands()

    expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(expectedCount)
    expect(nativePlayer.play).toHaveBeenCalled()
  })
})

describe('load', () => {
  it.each([
    ['seeks an episode before it plays', episode, ['pause', 'load', 'seekTo', 'setRate', 'play']],
    ['does not seek a live stream', station, ['pause', 'load', 'setRate', 'play']]
  ])('%s', async (_, source, expectedCalls) => {
    const { audioPlayer, calls } = await createTestPlayer()

    audioPlayer.load(source)
    await waitForCommands()

    expect(calls).toEqual(expectedCalls)
  })

  it('passes the HLS type, the user agent and the lock-screen text', async () => {
    const { audioPlayer, nativePlayer } = await createTestPlayer()

    audioPlayer.setNowPlaying(nowPlaying)
    audioPlayer.load({ ...station, isHls: true })
    await waitForCommands()

    expect(nativePlayer.load.mock.calls[0][0]).toMatchObject({
      type: 'hls',
      isLiveStream: true,
      userAgent: station.userAgent,
      title: 'Title',
      artwork: 'file:///plate.png'
    })
  })

  it('opens only the last of several sources', async () => {
    const { audioPlayer, nativePlayer } = await createTestPlayer()

    audioPlayer.load(station)
    audioPlayer.load(episode)
    await waitForCommands()

    expect(nativePlayer.load.mock.calls).toMatchObject([[{ url: episode.url }]])
  })

  it('does not play a source that is stopped while it loads', async () => {
    const { audioPlayer, nativePlayer } = await createTestPlayer()
    nativePlayer.load.mockImplementation(async () => audioPlayer.stop())

    audioPlayer.load(station)
    await waitForCommands()

    expect(nativePlayer.play).not.toHaveBeenCalled()
  })

  it('reports a rejected call as a failure', async () => {
    const { audioPlayer, nativePlayer, events } = await createTestPlayer()
    nativePlayer.load.mockRejectedValue({ code: 'invalid_track_object' })

    audioPlayer.load(station)
    await waitForCommands()

    expect(events).toEqual([{ type: 'failed' }])
  })
})

describe('stop', () => {
  it('keeps the queue, which holds the lock-screen controls', async () => {
    const { audioPlayer, calls } = await createLoadedPlayer()

    audioPlayer.stop()
    await waitForCommands()

    expect(calls).toEqual(['pause', 'stop'])
  })

  it('keeps a later seek from the next source', async () => {
    const { audioPlayer, calls } = await createLoadedPlayer(episode)

    audioPlayer.stop()
    audioPlayer.seekTo(10)
    await waitForCommands()

    expect(calls).not.toContain('seekTo')
  })
})

describe('setNowPlaying', () => {
  it('offers the requested controls', async () => {
    const { audioPlayer, nativePlayer } = await createTestPlayer()

    audioPlayer.setNowPlaying(nowPlaying)
    await waitForCommands()

    const { Play, Pause, JumpBackward, JumpForward, SeekTo } = Capability
    expect(nativePlayer.updateOptions.mock.calls[0][0]).toMatchObject({
      capabilities: [Play, Pause, JumpBackward, JumpForward, SeekTo],
      forwardJumpInterval: 30,
      backwardJumpInterval: 15,
      progressUpdateEventInterval: 1
    })
  })

  it('passes every field, since an omitted one is cleared', async () => {
    const { audioPlayer, nativePlayer } = await createLoadedPlayer()

    audioPlayer.setNowPlaying(nowPlaying)
    await waitForCommands()

    expect(nativePlayer.updateNowPlayingMetadata).toHaveBeenCalledWith({
      title: 'Title',
      artist: 'Subtitle',
      artwork: 'file:///plate.png'
    })
  })

  it('does not fail the source when the lock screen cannot be updated', async () => {
    const { audioPlayer, nativePlayer, events } = await createLoadedPlayer()
    nativePlayer.updateNowPlayingMetadata.mockRejectedValue({ code: 'no_current_item' })

    audioPlayer.setNowPlaying(nowPlaying)
    await waitForCommands()

    expect(events).toEqual([])
  })
})

describe('source events', () => {
  it.each([
    [State.Playing, [{ type: 'playing' }]],
    [State.Loading, [{ type: 'buffering' }]],
    [State.Buffering, [{ type: 'buffering' }]],
    [State.Ended, [{ type: 'ended' }]],
    [State.Error, [{ type: 'failed' }]],
    [State.Ready, []]
  ])('translates the state %s', async (state, expectedEvents) => {
    const { events } = await createLoadedPlayer()

    emitNativeEvent(Event.PlaybackState, { state })

    expect(events).toEqual(expectedEvents)
  })

  it('joins the title and the artist of separate entries', async () => {
    const { events } = await createLoadedPlayer()

    emitNativeEvent(Event.MetadataTimedReceived, { metadata: [{ artist: 'A' }, { title: 'T' }] })

    expect(events).toEqual([{ type: 'metadata', title: 'T', artist: 'A' }])
  })

  it('drops the events of a source that is being replaced', async () => {
    const { audioPlayer, events } = await createLoadedPlayer()

    audioPlayer.load(episode)
    emitNativeEvent(Event.MetadataTimedReceived, { metadata: [{ title: 'Previous song' }] })
    emitNativeEvent(Event.PlaybackState, { state: State.Error })

    expect(events).toEqual([])
  })

  it('drops progress until a seek has been applied', async () => {
    const { audioPlayer, events } = await createLoadedPlayer(episode)

    audioPlayer.seekTo(100)
    emitNativeEvent(Event.PlaybackProgressUpdated, { position: 750, duration: 2000 })
    await waitForCommands()
    emitNativeEvent(Event.PlaybackProgressUpdated, { position: 100, duration: 2000 })

    expect(events).toEqual([{ type: 'progress', positionSec: 100, durationSec: 2000 }])
  })
})

describe('session events', () => {
  const began = { type: 'interruptionBegan' }
  const ended = (shouldResume) => ({ type: 'interruptionEnded', shouldResume })

  it.each([
    ['ios', { paused: true }, [began]],
    ['ios', { paused: false }, [ended(true)]],
    ['ios', { paused: true, permanent: true }, [ended(false)]],
    ['android', { paused: true, permanent: false }, [began]],
    ['android', { paused: true, permanent: true }, [began, ended(false)]]
  ])('translates the interruption on %s of %j', async (platform, payload, expectedEvents) => {
    const { events } = await createTestPlayer()
    jest.replaceProperty(Platform, 'OS', platform)

    emitNativeEvent(Event.RemoteDuck, payload)

    expect(events).toEqual(expectedEvents)
  })

  it.each([
    [Event.RemotePlayPause, undefined, { command: 'toggle' }],
    [Event.RemoteNext, undefined, { command: 'next' }],
    [Event.RemoteJumpBackward, { interval: 15 }, { command: 'skipBackward' }],
    [Event.RemoteSeek, { position: 42 }, { command: 'seek', positionSec: 42 }]
  ])('translates %s with nothing loaded', async (name, payload, expectedFields) => {
    const { events } = await createTestPlayer()

    emitNativeEvent(name, payload)

    expect(events).toEqual([{ type: 'remoteCommand', ...expectedFields }])
  })
})

it('scales the level by the volume of a fade', async () => {
  const { audioPlayer, audioLevel } = await createTestPlayer()
  const handleLevel = jest.fn()
  audioPlayer.subscribeToLevel(handleLevel)

  audioPlayer.setVolume(0.5)
  audioLevel.simulateLevel({ left: 0.4, right: 0.2 })

  expect(handleLevel).toHaveBeenCalledWith({ left: 0.2, right: 0.1 })
})

it('holds a background task while it is kept awake', async () => {
  const { audioPlayer, backgroundTask } = await createTestPlayer()

  audioPlayer.setKeepAwake(true)
  expect(backgroundTask.isActive).toBe(true)

  audioPlayer.setKeepAwake(false)
  expect(backgroundTask.isActive).toBe(false)
})
