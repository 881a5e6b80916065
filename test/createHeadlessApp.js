import { startAppWithIntegrations } from '../src/integrations'

import { advanceTime, createPlayerTestApp } from './createPlayerTestApp'

/** The app as the car, a voice request or a widget launches it: with no screen. Needs fake timers. */
export async function createHeadlessApp(options) {
  return startIntegrations(await createPlayerTestApp(options))
}

export async function startIntegrations(app) {
  await app.store.dispatch(startAppWithIntegrations())
  return app
}

/** Advances the fake timers until `promise` settles, which lets mocked requests complete. */
export async function waitForResult(promise) {
  let isSettled = false
  Promise.allSettled([promise]).then(() => (isSettled = true))
  while (!isSettled) await advanceTime(1)
  return promise
}
