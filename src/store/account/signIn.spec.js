import { createTestApp } from '../../../test/createTestApp'
import { createFakeLinking } from '../../../test/device/linking'
import { TEST_EMAIL, signIn } from '../../../test/factories/account'
import { buildPreset } from '../../../test/factories/records'
import { LINK_LIFETIME_MS, installAccountBackend } from '../../../test/handlers/account'
import { createFailingHandlers } from '../../../test/handlers/failures'
import { mswServer } from '../../../test/mswServer'
import { DEFAULT_TIMEOUT_MS } from '../apis/baseQuery'
import { selectRecords } from '../records'
import { toggleAirplaneMode } from '../settings'
import { selectNavigationRequest, selectNotice } from '../ui'

import {
  continueWithEmailLink,
  requestSignIn,
  selectAccount,
  selectContinueTo,
  selectEmailLink,
  selectEmailRequest,
  selectIsSignedIn,
  selectSignInError,
  selectSignInStep,
  sendEmailLink,
  signInWithApple,
  signInWithGoogle
} from '.'

let app, backend

const selectFromApp = (selector) => selector(app.store.getState())

async function openLink(url) {
  app.device.linking.simulateLink(url)
  await app.waitForState((state) => selectSignInStep(state) === 'link')
  await app.waitForState((state) => selectSignInStep(state) === null)
}

async function requestLink({ store } = app) {
  await store.dispatch(sendEmailLink(TEST_EMAIL))
  return backend.sentLinks.at(-1)
}

beforeEach(async () => {
  jest.useFakeTimers()
  backend = installAccountBackend()
  app = await createTestApp({ records: { presets: [buildPreset('jazz')] } })
})

afterEach(() => jest.useRealTimers())

describe.each([
  ['apple', signInWithApple],
  ['google', signInWithGoogle]
])('with %s', (provider, signInWithProvider) => {
  it('signs in', async () => {
    await app.store.dispatch(signInWithProvider())

    expect(selectFromApp(selectAccount)).toMatchObject({ provider, email: TEST_EMAIL })
  })

  it('shows no error when the dialog is cancelled', async () => {
    app.device.identityProvider.email = null

    await app.store.dispatch(signInWithProvider())

    expect([selectAccount, selectSignInError, selectSignInStep].map(selectFromApp)).toEqual([
      null,
      null,
      null
    ])
  })
})

it("does not open Google's dialog in airplane mode", async () => {
  const openDialog = jest.spyOn(app.device.identityProvider, 'signInWithGoogle')
  app.store.dispatch(toggleAirplaneMode())

  await app.store.dispatch(signInWithGoogle())

  expect(openDialog).not.toHaveBeenCalled()
})

it.each([
  ['slow', 'timeout'],
  ['unreachable', 'unreachable'],
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [500, 'internal']
])('stays a guest with all data when /auth is %s', async (mode, code) => {
  mswServer.use(...createFailingHandlers(['/auth/*'], mode))

  const attempt = app.store.dispatch(signInWithGoogle())
  if (mode === 'slow') await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS)
  await attempt

  expect(selectFromApp(selectSignInError)).toEqual({ step: 'google', code })
  expect(selectFromApp(selectIsSignedIn)).toBe(false)
  expect(selectRecords(app.store.getState(), 'presets')).toHaveLength(1)
})

it('stays a guest when the keychain refuses the token', async () => {
  jest.spyOn(app.device.secureStorage, 'setItem').mockRejectedValue(new Error('locked'))

  await app.store.dispatch(signInWithGoogle())

  expect(selectFromApp(selectIsSignedIn)).toBe(false)
})

it('stores the token in the keychain only', async () => {
  await signIn(app)

  const [token] = app.device.secureStorage.values.values()
  expect(backend.sessionsByToken.has(token)).toBe(true)
  expect([...app.device.storage.values.values()].join()).not.toContain(token)
})

describe('by email', () => {
  it.each(['', 'listener', 'a@b', 'two words@example.com', `${'a'.repeat(300)}@example.com`])(
    'refuses a malformed address without a request (%#)',
    async (email) => {
      await app.store.dispatch(sendEmailLink(email))

      expect(selectFromApp(selectSignInError).code).toBe('invalid_email')
      expect(backend.sentLinks).toEqual([])
    }
  )

  it('trims the address', async () => {
    await app.store.dispatch(sendEmailLink(` ${TEST_EMAIL} `))

    expect(selectFromApp(selectEmailRequest).email).toBe(TEST_EMAIL)
  })

  it('signs in with the requested link', async () => {
    await openLink(await requestLink())

    expect(selectFromApp(selectAccount)).toMatchObject({ provider: 'email' })
  })

  it('accepts the first link after a second was requested', async () => {
    const firstLink = await requestLink()
    await requestLink()

    await openLink(firstLink)

    expect(selectFromApp(selectIsSignedIn)).toBe(true)
  })

  it('keeps the route to continue to when the link starts the app', async () => {
    const continueTo = { name: 'Show', params: { showId: 'show' } }
    app.store.dispatch(requestSignIn(continueTo))
    const linking = createFakeLinking()
    linking.initialUrl = await requestLink()

    app = await app.restart({ device: { linking } })
    await app.waitForState(selectIsSignedIn)

    expect(selectFromApp(selectNavigationRequest)).toMatchObject({ name: 'SignIn' })
    expect(selectFromApp(selectContinueTo)).toEqual(continueTo)
  })

  it('redeems a link from another device only after confirmation', async () => {
    await openLink(await requestLink(await createTestApp()))
    expect(selectFromApp(selectEmailLink).email).toBe(TEST_EMAIL)
    expect(selectFromApp(selectIsSignedIn)).toBe(false)

    await app.store.dispatch(continueWithEmailLink())

    expect(selectFromApp(selectIsSignedIn)).toBe(true)
  })

  it('reports an expired link', async () => {
    const link = await requestLink()
    jest.setSystemTime(Date.now() + LINK_LIFETIME_MS + 1)

    await openLink(link)

    expect(selectFromApp(selectSignInError).code).toBe('link_expired')
  })

  it('reports a used link', async () => {
    const link = await requestLink()
    await openLink(link)
    app = await createTestApp()

    await openLink(link)

    expect(selectFromApp(selectSignInError).code).toBe('link_used')
  })

  it('keeps a link for another attempt when the server is unreachable', async () => {
    const link = await requestLink()
    mswServer.use(...createFailingHandlers(['/auth/*'], 'unreachable'))
    await openLink(link)
    backend.install()

    await app.store.dispatch(continueWithEmailLink())

    expect(selectFromApp(selectIsSignedIn)).toBe(true)
  })

  it('does not switch accounts for a link opened while signed in', async () => {
    const link = await requestLink()
    await signIn(app, 'other@example.com')

    app.device.linking.simulateLink(link)
    await app.waitForState(selectNotice)

    expect(selectFromApp(selectAccount).email).toBe('other@example.com')
  })

  it('forgets an expired request when the screen is opened again', async () => {
    await requestLink()
    jest.setSystemTime(Date.now() + LINK_LIFETIME_MS + 1)

    app.store.dispatch(requestSignIn())

    expect(selectFromApp(selectEmailRequest)).toBeNull()
  })
})
