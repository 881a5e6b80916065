import { i18n } from '../i18n'
import { withTimeout } from '../tools/withTimeout'

// Native code waits 15 s, and a genre can try stations for longer than that.
const RESULT_TIMEOUT_MS = 14_000

/**
 * Converts a pending PlaybackOutcome for native code. Playback that is still starting at the
 * timeout continues, and counts as a success.
 *
 * @returns {Promise<import('../device/nativeRequests').PlaybackResult>}
 */
export async function toPlaybackResult(outcomePromise) {
  const outcome = await withTimeout(outcomePromise, RESULT_TIMEOUT_MS).catch(() => null)
  return outcome?.errorKey ? { errorMessage: i18n.t(outcome.errorKey) } : {}
}
