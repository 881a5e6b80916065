const STALL_TIMEOUT_MS = 5000
const STABLE_PLAYBACK_MS = 5000

/**
 * Follows the source that the audio player has just been given, until it stops or `signal` aborts.
 * `onEvent` receives the source's events, except progress during silence, which can predate a seek.
 *
 * @returns {Promise<{ reason: 'ended' | 'failed' | 'timeout' | 'aborted', hasPlayed: boolean,
 *   isStable: boolean }>} `isStable` is true after STABLE_PLAYBACK_MS of continuous audio.
 */
export function monitorSource({ audioPlayer, signal, startTimeoutMs, onEvent }) {
  return new Promise((resolve) => {
    let hasPlayed = false
    let isAudible = false
    let isStable = false
    let timer = startTimeoutMs && setTimeout(() => stopMonitoring('timeout'), startTimeoutMs)

    const handleAbort = () => stopMonitoring('aborted')
    const unsubscribe = audioPlayer.subscribeToSource(handleEvent)
    signal.addEventListener('abort', handleAbort)

    function stopMonitoring(reason) {
      clearTimeout(timer)
      unsubscribe()
      signal.removeEventListener('abort', handleAbort)
      resolve({ reason, hasPlayed, isStable })
    }

    function restartTimer(callback, delayMs) {
      clearTimeout(timer)
      timer = setTimeout(callback, delayMs)
    }

    function handleEvent(event) {
      if (event.type === 'ended' || event.type === 'failed') return stopMonitoring(event.type)
      if (event.type === 'progress' && !isAudible) return

      if (event.type === 'playing' && !isAudible) {
        hasPlayed = true
        isAudible = true
        restartTimer(() => (isStable = true), STABLE_PLAYBACK_MS)
      } else if (event.type === 'buffering' && isAudible) {
        isAudible = false
        restartTimer(() => stopMonitoring('timeout'), STALL_TIMEOUT_MS)
      }
      onEvent(event)
    }
  })
}
