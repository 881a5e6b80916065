import { isHttpUrl } from '../../../tools/playlists'
import { selectIsOnline } from '../../runtime'
import { ERROR_KEYS, UNAVAILABLE_KEY_BY_ITEM_TYPE } from '../playbackErrors'
import { connectionLost, playbackEnded, playbackFailed, playbackPaused } from '../playerActions'

import { runAttempt } from './runAttempt'

const RECONNECT_DELAYS_MS = [2000, 4000, 8000, 16_000, 30_000]
const MIN_CONNECTION_INTERVAL_MS = 1000
// After a longer silence, audio that starts by itself would surprise the listener.
const AUTOMATIC_RESTART_WINDOW_MS = 120_000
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
 * @property {AbortSignal} signal Aborts on a pause, at the end, and when another item is selected.
 * @property {Function} dispatch
 * @property {Function} getState
 */

/**
 * Plays the session's source, and reconnects after each drop.
 *
 * @param {Session} session
 */
export async function runSession(session, { isResuming }) {
  const { dispatch, getState, signal, source } = session
  let errorKey = await playWithRetries(session, { isResuming, hasPlayed: isResuming })

  while (errorKey) {
    dispatch(playbackFailed({ errorKey }))
    if (selectIsOnline(getState()) || !isHttpUrl(source.url)) return

    const isNetworkRestored = await waitForNetworkChange(session, AUTOMATIC_RESTART_WINDOW_MS)
    if (!isNetworkRestored || signal.aborted) return

    dispatch(connectionLost())
    errorKey = await playWithRetries(session, { isResuming: false, hasPlayed: true })
  }
}

/** Resolves the key of the error that ended playback, or null once the session is aborted. */
async function playWithRetries(session, { isResuming, hasPlayed }) {
  const { audioPlayer, dispatch, getState, signal, isLive } = session
  let retryCount = 0

  while (!signal.aborted) {
    const attemptTimeMs = Date.now()
    const wasOnline = selectIsOnline(getState())
    const result = await runAttempt(session, { isResuming })
    if (!result.hasPlayed) pauseAfterSuspension(session, attemptTimeMs)
    // A live stream has no end, so there `ended` is a drop.
    if (result.reason === 'ended' && !isLive && !signal.aborted) dispatch(playbackEnded())
    if (signal.aborted) break

    audioPlayer.stop()
    isResuming = false
    hasPlayed ||= result.hasPlayed
    if (result.isStable) retryCount = 0

    const errorKey = findFinalErrorKey(session, { ...result, hasPlayed, retryCount })
    if (errorKey) return errorKey
    if (hasPlayed) dispatch(connectionLost())

    // A retry that a network change causes is immediate, and is not counted.
    const isNetworkChanged =
      result.isNetworkChanged ||
      (await waitForNetworkChange(session, RECONNECT_DELAYS_MS[retryCount]))
    if (!isNetworkChanged) retryCount += 1
    // An attempt made offline reached no server, so no minimum interval follows it.
    if (wasOnline) await waitForConnectionInterval(attemptTimeMs)
  }
  return null
}

/** Returns null when another attempt should follow. */
function findFinalErrorKey(session, { httpStatus, isNetworkChanged, hasPlayed, retryCount }) {
  const { getState, isLive, media, source } = session
  const unavailableKey = UNAVAILABLE_KEY_BY_ITEM_TYPE[media.item.type]

  if (!isHttpUrl(source.url)) return unavailableKey
  if (isNetworkChanged) return null
  if (isLive && COUNTRY_REFUSAL_STATUSES.includes(httpStatus)) return ERROR_KEYS.notInCountry
  if (!hasPlayed) return selectIsOnline(getState()) ? unavailableKey : ERROR_KEYS.noConnection
  // A 404 is retried here: a restarted Icecast server sends it until its source has reconnected.
  return retryCount === RECONNECT_DELAYS_MS.length ? unavailableKey : null
}

/** Resolves true when the network changes, and false after `timeoutMs` or an abort. */
async function waitForNetworkChange(session, timeoutMs) {
  const { signal, subscribeToNetworkChange } = session
  const startTimeMs = Date.now()
  if (signal.aborted) return false

  const isNetworkChanged = await new Promise((resolve) => {
    const handleStop = () => stopWaiting(false)
    const timer = setTimeout(handleStop, timeoutMs)
    const unsubscribe = subscribeToNetworkChange(() => stopWaiting(true))
    signal.addEventListener('abort', handleStop)

    function stopWaiting(result) {
      clearTimeout(timer)
      unsubscribe()
      signal.removeEventListener('abort', handleStop)
      resolve(result)
    }
  })

  pauseAfterSuspension(session, startTimeMs)
  return isNetworkChanged
}

/** iOS suspends a silent app, and runs its overdue timers when it is opened, perhaps hours later. */
function pauseAfterSuspension({ dispatch, signal }, waitStartTimeMs) {
  const wasSuspended = Date.now() - waitStartTimeMs > AUTOMATIC_RESTART_WINDOW_MS
  if (wasSuspended && !signal.aborted) dispatch(playbackPaused({ reason: 'suspension' }))
}

async function waitForConnectionInterval(attemptTimeMs) {
  const elapsedMs = Math.max(Date.now() - attemptTimeMs, 0)
  if (elapsedMs >= MIN_CONNECTION_INTERVAL_MS) return
  await new Promise((resolve) => setTimeout(resolve, MIN_CONNECTION_INTERVAL_MS - elapsedMs))
}
