import { signInWithGoogle } from '../../src/store/account'
import { syncNow } from '../../src/store/sync'
import { createTestApp } from '../createTestApp'

export const TEST_EMAIL = 'listener@example.com'

/** Signs a test app in and waits for its first sync. `installAccountBackend()` must have run. */
export async function signIn({ store, device }, email = TEST_EMAIL) {
  device.identityProvider.email = email
  await store.dispatch(signInWithGoogle())
  await store.dispatch(syncNow())
}

/** Takes the options of `createTestApp`. */
export async function createSignedInApp(options) {
  const app = await createTestApp(options)
  await signIn(app)
  return app
}
