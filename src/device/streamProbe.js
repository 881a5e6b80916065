const BODY_TIMEOUT_MS = 1500

/**
 * @typedef {object} ProbeResponse
 * @property {number} status
 * @property {string} contentType Empty when the header is missing.
 * @property {string} url The URL after redirects.
 * @property {string} text The start of the body. Empty for an error status.
 * @property {boolean} isComplete True when `text` is the whole body.
 *
 * @typedef {object} StreamProbe
 * @property {(url: string, options: { maxLength: number, userAgent?: string, signal: AbortSignal })
 *   => Promise<ProbeResponse | null>} probeUrl Reads the start of a response that may never end.
 *   Resolves null when the connection fails or `signal` aborts.
 */

/** @returns {StreamProbe} */
export function createStreamProbe() {
  return { probeUrl }
}

// React Native's fetch resolves only after the whole body has arrived.
function probeUrl(url, { maxLength, userAgent, signal }) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest()
    let bodyTimeoutId

    function settleProbe(response) {
      clearTimeout(bodyTimeoutId)
      signal.removeEventListener('abort', handleFailure)
      resolve(response)
      request.abort()
    }

    function settleWithResponse({ isComplete }) {
      settleProbe({
        status: request.status,
        contentType: request.getResponseHeader('Content-Type') ?? '',
        url: request.responseURL || url,
        text: request.responseText.slice(0, maxLength),
        isComplete: isComplete && request.responseText.length <= maxLength
      })
    }

    function handleFailure() {
      settleProbe(null)
    }

    request.onreadystatechange = () => {
      if (request.readyState !== XMLHttpRequest.HEADERS_RECEIVED) return

      if (request.status >= 400) settleWithResponse({ isComplete: false })
      // Audio bytes may decode to no text at all, so the length alone cannot end the request.
      else
        bodyTimeoutId = setTimeout(() => settleWithResponse({ isComplete: false }), BODY_TIMEOUT_MS)
    }
    request.onprogress = () => {
      if (request.responseText.length > maxLength) settleWithResponse({ isComplete: false })
    }
    request.onload = () => settleWithResponse({ isComplete: true })
    request.onerror = handleFailure
    signal.addEventListener('abort', handleFailure)

    request.open('GET', url)
    request.withCredentials = false
    if (userAgent) request.setRequestHeader('User-Agent', userAgent)
    request.send()
  })
}
