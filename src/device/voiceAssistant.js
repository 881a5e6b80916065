import { registerRequestHandlers } from './nativeRequests'

/**
 * @typedef {object} VoiceRequest
 * @property {string} query The spoken name; empty for "play Kilocycle".
 * @property {string[]} genreNames The genres that the assistant recognized.
 * @property {'station' | 'show' | 'news' | null} mediaType The kind that the listener named.
 * @property {boolean} canAsk True for Siri. Android cannot ask which match was meant, so for a
 *   `choice` the resolver itself shows the matches on the car or phone screen.
 */

/**
 * @typedef {object} VoiceMatch
 * @property {string} id Passed back to `playMatch`.
 * @property {'station' | 'show' | 'episode' | 'brief'} type
 * @property {string} title
 * @property {string} [subtitle] Tells matches with the same title apart.
 */

/**
 * @typedef {object} VoiceResolution
 * @property {'play' | 'choice' | 'notFound' | 'unavailable'} outcome `unavailable` means that
 *   airplane mode or a missing connection prevents playback.
 * @property {VoiceMatch[]} matches One for `play`, two to five for `choice`, otherwise none.
 * @property {string} [message] Text for the listener, for every outcome but `play`. Android shows
 *   it; Siri uses its own words.
 */

/**
 * Each handler may return a promise. `resolveRequest` has 8 s and must not start playback.
 *
 * @typedef {object} VoiceHandlers
 * @property {(request: VoiceRequest) => VoiceResolution} resolveRequest
 * @property {(params: { matchId: string }) => import('./nativeRequests').PlaybackResult} playMatch
 */

/**
 * @typedef {object} VoiceAssistant
 * @property {(handlers: VoiceHandlers) => void} registerHandlers Call once, after rehydration.
 */

/** @returns {VoiceAssistant} */
export function createVoiceAssistant() {
  return {
    registerHandlers({ resolveRequest, playMatch }) {
      registerRequestHandlers({
        // Siri resolves and plays in two steps, with its question in between.
        'voice.resolve': (request) => resolveRequest({ mediaType: null, ...request, canAsk: true }),
        'voice.playMatch': playMatch,

        // Android sends one request and takes one result.
        'voice.playFromSearch': async (request) => {
          const { outcome, matches, message } = await resolveRequest({
            mediaType: null,
            ...request,
            canAsk: false
          })
          return outcome === 'play'
            ? playMatch({ matchId: matches[0].id })
            : { errorMessage: message }
        }
      })
    }
  }
}
