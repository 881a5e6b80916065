import { createRequestHandlers } from './requestHandlers'

export function createFakeVoiceAssistant() {
  const { registerHandlers, callHandler } = createRequestHandlers()

  function simulateChoice(matchId) {
    return callHandler('playMatch', { matchId })
  }

  /** Resolves the VoiceResolution, merged with the PlaybackResult when its outcome is `play`. */
  async function simulateRequest({ query = '', genreNames = [], mediaType = null, canAsk = true }) {
    const resolution = await callHandler('resolveRequest', { query, genreNames, mediaType, canAsk })
    if (resolution.outcome !== 'play') return resolution

    return { ...resolution, ...(await simulateChoice(resolution.matches[0].id)) }
  }

  return { registerHandlers, simulateRequest, simulateChoice }
}
