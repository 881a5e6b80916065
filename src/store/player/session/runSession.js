import { isHttpUrl } from '../../../tools/playlists'
import { selectIsOnline } from '../../runtime'
import { ERROR_KEYS, UNAVAILABLE_KEY_BY_ITEM_TYPE } from '../playbackErrors'
import { connectionLost, playbackEnded, playbackFailed } from '../playerActions'

import { runAttempt } from './runAttempt'

export const RECONNECT_DELAYS_MS = [2000, 4000, 8000, 16_000, 30_000]
export const MIN_CONNECTION_INTERVAL_MS = 1000
/** After a silence this long, audio that starts by itself would surprise the listener. */
export const AUTOMATIC_RESTART_WINDOW_MS = 120_000

const COUNTRY_REFUSAL_STATUSES = [403, 451]

/**
 * @typedef {object} Session One selected item, from its first connection until `signal` aborts.
 * @property {import('../playerActions').Media} media
 * @property {import('../playerActions').Source} source
 * @property {boolean} isLive
 * @property {import('../../../device/audioPlayer').AudioPlayer} audioPlayer
 * @property {import('../../../device/streamProbe').StreamProbe} streamProbe
 * @property {string} userAgent
 * @property {(listener: () => void) => () => void} subscribeToNetworkChange Fires when the network
 *   returns or its type changes.
 * @property {AbortSignal} signal
 * @property {Function} dispatch
 * @property {Function} getState
 */

/**
 * Plays the session's source, and reconnects after each drop.
 *
 * @param {Session} session
 */
export async function runSession(session, { isResuming }) {
  let errorKey = await playWithRetries(session, { isResuming, hasPlayed: isResuming })

  while (errorKey) {
    const isOffline = isHttpUrl(session.source.url) && !selectIsOnline(session.getState())
    session.dispatch(playbackFailed({ errorKey }))
    if (!isOffline) return

    const wakeReason = await waitForRetry(session, AUTOMATIC_RESTART_WINDOW_MS)
    if (wakeReason !== 'network' || session.signal.aborted) return

    session.dispatch(connectionLost())
    errorKey = await playWithRetries(session, { isResuming: false, hasPlayed: true })
  }
}

/** Resolves the key of the error that ended playback, or null after the end or an abort. */
async function playWithRetries(session, initialState) {
  const { audioPlayer, dispatch, getState, signal, isLive } = session
  const unavailableKey = UNAVAILABLE_KEY_BY_ITEM_TYPE[session.media.item.type]
  let { isResuming, hasPlayed } = initialState
  let retryCount = 0

  while (!signal.aborted) {
    const attemptTimeMs = Date.now()
    const result = await runAttempt(session, { isResuming })
    if (signal.aborted) break

    // A live stream has no end, so there it is a drop.
    if (result.reason === 'ended' && !isLive) {
      dispatch(playbackEnded())
      break
    }

    audioPlayer.stop()
    if (!isHttpUrl(session.source.url) && !isResuming) return unavailableKey
    if (isLive && COUNTRY_REFUSAL_STATUSES.includes(result.httpStatus)) {
      return ERROR_KEYS.notInCountry
    }

    isResuming = false
    hasPlayed ||= result.hasPlayed
    if (result.isStable) retryCount = 0

    if (!result.isNetworkChanged) {
      if (!hasPlayed) return selectIsOnline(getState()) ? unavailableKey : ERROR_KEYS.noConnection
      if (retryCount === RECONNECT_DELAYS_MS.length) return unavailableKey
    }
    if (hasPlayed) dispatch(connectionLost())

    if (!result.isNetworkChanged) {
      const wakeReason = await waitForRetry(session, RECONNECT_DELAYS_MS[retryCount])
      if (wakeReason === 'suspended') return unavailableKey
      if (wakeReason === 'timeout') retryCount += 1
    }
    await waitForConnectionInterval(attemptTimeMs)
  }
  return null
}

/**
 * @returns {Promise<'timeout' | 'network' | 'aborted' | 'suspended'>} `suspended` when the system
 *   froze the app for longer than AUTOMATIC_RESTART_WINDOW_MS.
 */
function waitForRetry({ signal, subscribeToNetworkChange }, delayMs) {
  if (signal.aborted) return Promise.resolve('aborted')

  return new Promise((resolve) => {
    const startTimeMs = Date.now()
    const timer = setTimeout(() => finish('timeout'), delayMs)
    const unsubscribe = subscribeToNetworkChange(() => finish('network'))
    const handleAbort = () => finish('aborted')
    signal.addEventListener('abort', handleAbort)

    function finish(reason) {
      clearTimeout(timer)
      unsubscribe()
      signal.removeEventListener('abort', handleAbort)
      const wasSuspended = Date.now() - startTimeMs > AUTOMATIC_RESTART_WINDOW_MS
      resolve(wasSuspended && reason !== 'aborted' ? 'suspended' : reason)
    }
  })
}

async function waitForConnectionInterval(attemptTimeMs) {
  const elapsedMs = Math.max(Date.now() - attemptTimeMs, 0)
  if (elapsedMs >= MIN_CONNECTION_INTERVAL_MS) return
  await new Promise((resolve) => setTimeout(resolve, MIN_CONNECTION_INTERVAL_MS - elapsedMs))
}
