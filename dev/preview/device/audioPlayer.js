import { createEmitter } from '../../../src/tools/createEmitter'
import { createSessionSimulator } from '../../../test/device/audioPlayer'

import { createLevelMeter } from './levelMeter'

const TITLE_POLL_INTERVAL_MS = 2000
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost']

const EVENT_TYPES_BY_ELEMENT_EVENT = {
  playing: 'playing',
  waiting: 'buffering',
  ended: 'ended',
  error: 'failed'
}

/** Plays through one audio element per source. */
export function createPreviewAudioPlayer({ streamServerUrl }) {
  const sourceEvents = createEmitter()
  const sessionEvents = createEmitter()
  const levelMeter = createLevelMeter(() => (element && !element.paused ? element : null))
  let element = null
  let sourceController = null
  let volume = 1
  let nowPlaying = null

  function load({ url, isLive, positionSec, rate }) {
    stop()
    sourceController = new AbortController()
    const { signal } = sourceController
    element = Object.assign(new Audio(), { volume, defaultPlaybackRate: rate })

    // Web Audio outputs silence for a stream without CORS headers, which most broadcasters omit.
    if (url.startsWith('blob:') || LOOPBACK_HOSTS.includes(new URL(url).hostname)) {
      element.crossOrigin = 'anonymous'
      signal.addEventListener('abort', levelMeter.connect(element))
    }
    forwardEvents(element, { emit: sourceEvents.emit, signal })
    if (url.startsWith(streamServerUrl)) pollSongTitle(url, { emit: sourceEvents.emit, signal })

    element.src = url
    if (!isLive) element.currentTime = positionSec
    resume()
  }

  function resume() {
    element?.play().catch((error) => {
      // The browser blocks audio until the page has had a click. A load error has its own event.
      if (error.name === 'NotAllowedError') {
        sessionEvents.emit({ type: 'remoteCommand', command: 'pause' })
      }
    })
  }

  function stop() {
    if (!element) return
    sourceController.abort()
    element.removeAttribute('src')
    // Closes the connection.
    element.load()
    element = null
  }

  const updateElement = (properties) => element && Object.assign(element, properties)

  return {
    load,
    pause: () => element?.pause(),
    resume,
    stop,
    clear: stop,
    seekTo: (positionSec) => updateElement({ currentTime: positionSec }),
    setRate: (rate) => updateElement({ playbackRate: rate }),
    setVolume(nextVolume) {
      volume = nextVolume
      updateElement({ volume })
    },
    setNowPlaying(nextNowPlaying) {
      nowPlaying = nextNowPlaying
    },
    setKeepAwake() {},
    subscribeToSource: sourceEvents.subscribe,
    subscribeToSession: sessionEvents.subscribe,
    subscribeToLevel: levelMeter.subscribe,

    /** What the browser is really playing, for end-to-end tests. */
    inspect: () => ({
      url: element?.src ?? null,
      isPaused: element?.paused ?? true,
      positionSec: element?.currentTime ?? 0,
      rate: element?.playbackRate ?? 1,
      volume,
      nowPlaying
    }),
    ...createSessionSimulator(sessionEvents.emit)
  }
}

function forwardEvents(element, { emit, signal }) {
  for (const [elementEvent, type] of Object.entries(EVENT_TYPES_BY_ELEMENT_EVENT)) {
    element.addEventListener(elementEvent, () => emit({ type }), { signal })
  }

  let reportedSecond = null
  function reportProgress() {
    const { currentTime: positionSec, duration, paused, seeking } = element
    if (paused || seeking || Math.floor(positionSec) === reportedSecond) return

    reportedSecond = Math.floor(positionSec)
    emit({ type: 'progress', positionSec, durationSec: Number.isFinite(duration) ? duration : 0 })
  }
  element.addEventListener('timeupdate', reportProgress, { signal })
}

// A browser hides ICY metadata, so the title comes from the mock server's Icecast status document.
function pollSongTitle(streamUrl, { emit, signal }) {
  const { origin, pathname } = new URL(streamUrl)
  const statusUrl = `${origin}/status-json.xsl?mount=${encodeURIComponent(pathname)}`

  async function reportTitle() {
    const status = await fetch(statusUrl, { signal })
      .then((response) => response.json())
      .catch(() => null)
    if (status && !signal.aborted) emit({ type: 'metadata', title: status.icestats.source.title })
  }

  const timer = setInterval(reportTitle, TITLE_POLL_INTERVAL_MS)
  signal.addEventListener('abort', () => clearInterval(timer))
  reportTitle()
}
