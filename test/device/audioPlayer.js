import { createEmitter } from '../../src/tools/createEmitter'

/** Records commands. A loaded source starts playing, unless `getLoadResult` says otherwise. */
export function createFakeAudioPlayer() {
  const sourceEvents = createEmitter()
  const sessionEvents = createEmitter()
  const levels = createEmitter()
  let commandId = 0

  // As on a phone, the result arrives asynchronously, and never after a later command.
  async function reportLoadResult(result) {
    const id = ++commandId
    await Promise.resolve()
    if (id === commandId && result !== 'pending') audioPlayer.simulateSourceEvent({ type: result })
  }

  const audioPlayer = {
    /** @type {(source: object) => 'playing' | 'failed' | 'pending'} */
    getLoadResult: () => 'playing',
    /** Every source that `load` was given, each with the time of the call as `loadedAtMs`. */
    loadedSources: [],
    /** The URL of the open connection or file, or null. */
    loadedUrl: null,
    isPlaying: false,
    isKeptAwake: false,
    nowPlaying: null,
    positionSec: 0,
    rate: 1,
    volume: 1,

    load(source) {
      const { url: loadedUrl, positionSec, rate } = source
      audioPlayer.loadedSources.push({ ...source, loadedAtMs: Date.now() })
      Object.assign(audioPlayer, { loadedUrl, positionSec, rate, isPlaying: false })
      reportLoadResult(audioPlayer.getLoadResult(source))
    },
    pause() {
      commandId += 1
      audioPlayer.isPlaying = false
    },
    resume() {
      reportLoadResult(audioPlayer.getLoadResult(audioPlayer.loadedSources.at(-1)))
    },
    stop() {
      audioPlayer.pause()
      audioPlayer.loadedUrl = null
    },
    clear() {
      audioPlayer.stop()
      audioPlayer.nowPlaying = null
    },
    seekTo: (positionSec) => Object.assign(audioPlayer, { positionSec }),
    setRate: (rate) => Object.assign(audioPlayer, { rate }),
    setVolume: (volume) => Object.assign(audioPlayer, { volume }),
    setNowPlaying: (nowPlaying) => Object.assign(audioPlayer, { nowPlaying }),
    setKeepAwake: (isKeptAwake) => Object.assign(audioPlayer, { isKeptAwake }),
    subscribeToSource: sourceEvents.subscribe,
    subscribeToSession: sessionEvents.subscribe,
    subscribeToLevel: levels.subscribe,

    simulateSourceEvent(event) {
      if (!audioPlayer.loadedUrl) return
      if (event.type === 'progress') audioPlayer.positionSec = event.positionSec
      else if (event.type !== 'metadata') audioPlayer.isPlaying = event.type === 'playing'
      sourceEvents.emit(event)
    },
    simulateProgress: (positionSec, durationSec = 0) =>
      audioPlayer.simulateSourceEvent({ type: 'progress', positionSec, durationSec }),
    simulateSongTitle: (title) => audioPlayer.simulateSourceEvent({ type: 'metadata', title }),
    simulateStall: () => audioPlayer.simulateSourceEvent({ type: 'buffering' }),
    simulateFailure: () => audioPlayer.simulateSourceEvent({ type: 'failed' }),
    simulateEnd: () => audioPlayer.simulateSourceEvent({ type: 'ended' }),
    simulateLevel: levels.emit,
    ...createSessionSimulator(sessionEvents.emit)
  }
  return audioPlayer
}

export function createSessionSimulator(emit) {
  return {
    simulateCallStart: () => emit({ type: 'interruptionBegan' }),
    simulateCallEnd: ({ shouldResume = true } = {}) =>
      emit({ type: 'interruptionEnded', shouldResume }),
    simulateRemoteCommand: (command, parameters) =>
      emit({ type: 'remoteCommand', command, ...parameters })
  }
}
