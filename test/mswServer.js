import { setupServer } from 'msw/native'

import { createPodcastHandlers } from './handlers/podcasts'

/**
 * Intercepts every request of an app spec. Add handlers with `mswServer.use(...)`. The default
 * ones answer the requests that the store makes in the background.
 */
export const mswServer = setupServer(...createPodcastHandlers())
