import { HttpResponse, delay, http } from 'msw'

import { getApiUrl } from '../testConfig'

import { createFailingHandlers, sendError } from './failures'

/** Serves `editions` by date. Today is the UTC date of the test's clock. */
export function createBriefHandlers(editions = [], { delayMs = 0 } = {}) {
  return [
    http.get(getApiUrl('/brief/:date'), async ({ params }) => {
      if (delayMs > 0) await delay(delayMs)

      const date = params.date === 'today' ? new Date().toISOString().slice(0, 10) : params.date
      const edition = editions.find((edition) => edition.date === date)
      return edition ? HttpResponse.json(edition) : sendError(404, 'not_found')
    })
  ]
}

/** @param {'slow' | 'unreachable' | 401 | 403 | 500} mode */
export const createFailingBriefHandlers = (mode) => createFailingHandlers(['/brief/*'], mode)
