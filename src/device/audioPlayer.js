import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  TrackType
} from 'react-native-track-player'

import { createEmitter } from '../tools/createEmitter'

import { createAudioLevel } from './audioLevel'
import { createBackgroundTask } from './backgroundTask'
import { subscribeToSessionEvents, subscribeToSourceEvents } from './trackPlayerEvents'

/**
 * @typedef {object} AudioSource
 * @property {string} url An http, https or file URL.
 * @property {boolean} isHls
 * @property {boolean} isLive A live source starts at the live edge and ignores `positionSec`.
 * @property {number} positionSec Applied before any audio is output.
 * @property {number} rate
 * @property {string} userAgent
 *
 * @typedef {object} NowPlaying What the lock screen and the car show.
 * @property {string} title
 * @property {string} subtitle
 * @property {string | null} artworkUri The platform downloads an http or https URI.
 * @property {('next' | 'previous' | 'seek' | 'skip')[]} controls Offered besides play and pause.
 * @property {{ forward: number, backward: number }} skipIntervalsSec
 *
 * @typedef {{ type: 'playing' | 'buffering' | 'ended' | 'failed' }
 *   | { type: 'progress', positionSec: number, durationSec: number }
 *   | { type: 'metadata', title?: string, artist?: string }} SourceEvent
 *   `progress` arrives every second during playback; `durationSec` is 0 when unknown.
 *
 * @typedef {{ type: 'interruptionBegan' }
 *   | { type: 'interruptionEnded', shouldResume: boolean }
 *   | { type: 'remoteCommand', command: 'seek', positionSec: number }
 *   | { type: 'remoteCommand', command: 'play' | 'pause' | 'toggle' | 'next' | 'previous'
 *       | 'skipForward' | 'skipBackward' }} SessionEvent
 *   These are requests: the player does not act on them by itself.
 *
 * @typedef {object} AudioPlayer Plays one source at a time. Commands take effect in call order.
 * @property {(source: AudioSource) => void} load Replaces the source and plays the new one.
 * @property {() => void} pause Keeps the buffer and the connection.
 * @property {() => void} resume Continues after `pause`.
 * @property {() => void} stop Closes the connection and keeps the lock-screen controls.
 * @property {() => void} clear Stops and removes the lock-screen controls.
 * @property {(positionSec: number) => void} seekTo
 * @property {(rate: number) => void} setRate
 * @property {(volume: number) => void} setVolume From 0 to 1, relative to the system volume.
 * @property {(nowPlaying: NowPlaying) => void} setNowPlaying Shown from the next `load` at the latest.
 * @property {(isKeptAwake: boolean) => void} setKeepAwake Keeps timers running during silence.
 * @property {(listener: (event: SourceEvent) => void) => () => void} subscribeToSource
 *   Never reports an event of a source that was replaced or stopped.
 * @property {(listener: (event: SessionEvent) => void) => () => void} subscribeToSession
 * @property {(listener: (level: { left: number, right: number }) => void) => () => void} subscribeToLevel
 *   Linear RMS from 0 to 1.
 */

const ANDROID_WAKE_MODE_NETWORK = 2

const SETUP_OPTIONS = {
  // With true, Android reports no interruption and both platforms resume a stale live buffer.
  autoHandleInterruptions: false,
  androidWakeMode: ANDROID_WAKE_MODE_NETWORK,
  iosCategoryPolicy: 'longFormAudio'
}

const CAPABILITIES_BY_CONTROL = {
  next: [Capability.SkipToNext],
  previous: [Capability.SkipToPrevious],
  seek: [Capability.SeekTo],
  skip: [Capability.JumpBackward, Capability.JumpForward]
}

/**
 * Call once, at module scope of the entry point: a car, voice or widget launch mounts no component.
 *
 * @returns {AudioPlayer}
 */
export function createAudioPlayer() {
  const audioLevel = createAudioLevel()
  const backgroundTask = createBackgroundTask()
  const sourceEvents = createEmitter()
  const sessionEvents = createEmitter()

  // Android suspends timers in the background once the service's promise settles.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}))

  let commandQueue = Promise.resolve()
  let isSetUp = false
  let hasTrack = false
  let nowPlaying = null
  let volume = 1
  let requestedSource = null
  let loadedSource = null
  let pendingSeekCount = 0

  // The store learns of a rejected command only when it was to start audio.
  function enqueueCommand(command, handleError = () => {}) {
    commandQueue = commandQueue.then(setUpPlayer).then(command).catch(handleError)
  }

  function enqueueStart(command) {
    const source = requestedSource
    enqueueCommand(command, () => {
      if (source === requestedSource) sourceEvents.emit({ type: 'failed' })
    })
  }

  async function setUpPlayer() {
    if (isSetUp) return
    try {
      await TrackPlayer.setupPlayer(SETUP_OPTIONS)
    } catch (error) {
      // The native player outlives a reload of the JavaScript bundle.
      if (error.code !== 'player_already_initialized') throw error
    }
    isSetUp = true
  }

  async function loadTrack(source) {
    if (source !== requestedSource) return

    // Loading while paused lets the seek precede the audio, and stops iOS from reopening the
    // previous URL after a failure.
    await TrackPlayer.pause()
    await TrackPlayer.load({
      url: source.url,
      type: source.isHls ? TrackType.HLS : TrackType.Default,
      isLiveStream: source.isLive,
      userAgent: source.userAgent,
      // Before iOS 16, only the header sets the user agent.
      headers: { 'User-Agent': source.userAgent },
      ...toTrackMetadata(nowPlaying)
    })
    hasTrack = true
    if (!source.isLive) await TrackPlayer.seekTo(source.positionSec)
    await TrackPlayer.setRate(source.rate)
    if (source !== requestedSource) return

    loadedSource = source
    await TrackPlayer.play()
  }

  function setSource(source) {
    requestedSource = source
    loadedSource = null
  }

  function seekTo(positionSec) {
    // iOS would apply the position to the next source that loads.
    if (!requestedSource) return

    pendingSeekCount += 1
    enqueueCommand(() => TrackPlayer.seekTo(positionSec))
    commandQueue = commandQueue.then(() => (pendingSeekCount -= 1))
  }

  subscribeToSourceEvents((event) => {
    const isStale = !loadedSource || (event.type === 'progress' && pendingSeekCount > 0)
    if (!isStale) sourceEvents.emit(event)
  })
  subscribeToSessionEvents(sessionEvents.emit)
  // Setting up at launch lets a headset or a car send a command before the first playback.
  enqueueCommand(() => {})

  return {
    load(source) {
      setSource(source)
      enqueueStart(() => loadTrack(source))
    },
    pause: () => enqueueCommand(() => TrackPlayer.pause()),
    resume: () => enqueueStart(() => TrackPlayer.play()),
    stop() {
      setSource(null)
      // iOS updates the lock screen's play button on pause, but not on stop.
      enqueueCommand(() => TrackPlayer.pause())
      enqueueCommand(() => TrackPlayer.stop())
    },
    clear() {
      setSource(null)
      enqueueCommand(() => {
        hasTrack = false
        return TrackPlayer.reset()
      })
    },
    seekTo,
    setRate: (rate) => enqueueCommand(() => TrackPlayer.setRate(rate)),
    setVolume(nextVolume) {
      volume = nextVolume
      enqueueCommand(() => TrackPlayer.setVolume(nextVolume))
    },
    setNowPlaying(nextNowPlaying) {
      nowPlaying = nextNowPlaying
      enqueueCommand(async () => {
        await TrackPlayer.updateOptions(toPlayerOptions(nextNowPlaying))
        if (hasTrack) await TrackPlayer.updateNowPlayingMetadata(toTrackMetadata(nextNowPlaying))
      })
    },
    setKeepAwake: (isKeptAwake) => (isKeptAwake ? backgroundTask.begin() : backgroundTask.end()),
    subscribeToSource: sourceEvents.subscribe,
    subscribeToSession: sessionEvents.subscribe,
    // The platforms sample the audio before the player's volume is applied.
    subscribeToLevel: (listener) =>
      audioLevel.subscribe(({ left, right }) =>
        listener({ left: left * volume, right: right * volume })
      )
  }
}

function toTrackMetadata(nowPlaying) {
  return {
    title: nowPlaying?.title,
    artist: nowPlaying?.subtitle,
    artwork: nowPlaying?.artworkUri ?? undefined
  }
}

// updateOptions resets every option that it is not given.
function toPlayerOptions({ controls, skipIntervalsSec }) {
  return {
    capabilities: [
      Capability.Play,
      Capability.Pause,
      ...controls.flatMap((control) => CAPABILITIES_BY_CONTROL[control])
    ],
    forwardJumpInterval: skipIntervalsSec.forward,
    backwardJumpInterval: skipIntervalsSec.backward,
    progressUpdateEventInterval: 1,
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback }
  }
}
