import { addListener } from '@reduxjs/toolkit'
import { fetchBaseQuery } from '@reduxjs/toolkit/query'

import { selectSessionToken } from '../account/accountSlice'
import { selectIsNetworkAllowed } from '../runtime'

/**
 * @typedef {object} ApiError
 * @property {string} code The server's error code, or one of 'airplane_mode', 'unreachable',
 *   'timeout', 'invalid_response' and 'http_error' (a failure status without the API's error body).
 * @property {number} [status] The HTTP status, when a reply arrived.
 * @property {string} [message] Technical detail; never shown to the listener.
 */

export const DEFAULT_TIMEOUT_MS = 15_000

// No other route receives the token, so the server cannot link browsing or crashes to an account.
const AUTHENTICATED_PATHS = ['/account', '/auth/session', '/auth/session/renew', '/sync']

const sendRequest = fetchBaseQuery()

/** @returns {ApiError} */
function toApiError({ status, originalStatus, data, error }) {
  if (status === 'FETCH_ERROR') return { code: 'unreachable', message: error }
  if (status === 'PARSING_ERROR') {
    const code = originalStatus < 400 ? 'invalid_response' : 'http_error'
    return { code, status: originalStatus, message: error }
  }
  return { code: data?.code ?? 'http_error', status, message: data?.message }
}

/** Sends every API request. An endpoint sets its own timeout with `extraOptions.timeoutMs`. */
export async function baseQuery(request, queryApi, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const { dispatch, extra, getState, signal } = queryApi
  if (!selectIsNetworkAllowed(getState())) return { error: { code: 'airplane_mode' } }

  const token = AUTHENTICATED_PATHS.includes(request.url) && selectSessionToken(getState())
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers }
  const url = extra.config.apiUrl.replace(/\/$/, '') + request.url

  const controller = new AbortController()
  let abortCode
  function abortRequest(code) {
    abortCode ??= code
    controller.abort()
  }

  signal.addEventListener('abort', () => controller.abort())
  const timer = setTimeout(() => abortRequest('timeout'), timeoutMs)
  const removeListener = dispatch(
    addListener({
      predicate: (action, state) => !selectIsNetworkAllowed(state),
      effect: () => abortRequest('airplane_mode')
    })
  )

  try {
    const result = await sendRequest(
      { ...request, url, headers },
      { ...queryApi, signal: controller.signal }
    )
    if (abortCode) return { error: { code: abortCode } }
    return result.error ? { error: toApiError(result.error) } : { data: result.data }
  } finally {
    clearTimeout(timer)
    removeListener()
  }
}
