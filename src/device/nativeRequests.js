import { KilocycleIntegrations } from 'kilocycle-integrations'

/**
 * Answers the requests of the car, the voice assistant and the widgets. Native code queues each
 * request until its method is registered here, because the request can be what launched the app.
 *
 * @param {Record<string, (params: object) => unknown>} handlersByMethod
 */
export function registerRequestHandlers(handlersByMethod) {
  KilocycleIntegrations.onRequest(async ({ requestId, method, paramsJson }) => {
    const handleRequest = handlersByMethod[method]
    if (!handleRequest) return

    try {
      const result = await handleRequest(JSON.parse(paramsJson))
      KilocycleIntegrations.resolveRequest(requestId, JSON.stringify(result ?? {}))
    } catch (error) {
      KilocycleIntegrations.rejectRequest(requestId, `${method} failed: ${error?.message}`)
    }
  })

  Object.keys(handlersByMethod).forEach((method) => KilocycleIntegrations.acceptRequests(method))
}

/**
 * The result of a request that starts playback. Resolve it when audio has started or failed, and
 * within 15 s: the system can suspend the app once it has the result.
 *
 * @typedef {object} PlaybackResult
 * @property {string} [errorMessage] Text for the listener; absent on success.
 */
