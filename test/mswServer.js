import { setupServer } from 'msw/native'

/** Intercepts every request of an app spec. Add handlers with `mswServer.use(...)`. */
export const mswServer = setupServer()
