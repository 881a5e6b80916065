import { HttpResponse, http } from 'msw'

import { zError } from '../../src/store/apis/generated/schemas'
import { getApiUrl } from '../testConfig'

export const sendError = (status, code) =>
  HttpResponse.json(zError.parse({ code, message: code }), { status })

/** Unlike msw's `delay('infinite')`, it leaves no timer that keeps the Jest worker alive. */
export const withholdReply = () => new Promise(() => {})

const FAILURE_RESOLVERS = {
  slow: withholdReply,
  unreachable: () => HttpResponse.error(),
  401: () => sendError(401, 'unauthorized'),
  403: () => sendError(403, 'forbidden'),
  500: () => sendError(500, 'internal')
}

/**
 * Makes every request to `paths` fail.
 *
 * @param {string[]} paths Such as '/auth/*'.
 * @param {'slow' | 'unreachable' | 401 | 403 | 500} mode
 */
export const createFailingHandlers = (paths, mode) =>
  paths.map((path) => http.all(getApiUrl(path), FAILURE_RESOLVERS[mode]))
