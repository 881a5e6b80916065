import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication'
import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { Platform } from 'react-native'

import { testConfig as config } from '../../test/testConfig'

import { createIdentityProvider } from './identityProvider'

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 }
  },
  appleAuthAndroid: {
    isSupported: true,
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { EMAIL: 'EMAIL' }
  }
}))

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn()
  },
  isSuccessResponse: (response) => response.type === 'success'
}))

function createOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform)
  return createIdentityProvider()
}

const request = { config, nonce: 'nonce' }

it.each([
  ['ios', {}, ['apple']],
  ['ios', { googleWebClientId: 'web' }, ['apple']],
  ['android', {}, []],
  ['android', config, ['apple', 'google']]
])('lists the configured providers on %s (%#)', (platform, settings, expected) => {
  expect(createOn(platform).listProviders(settings)).toEqual(expected)
})

it("returns Apple's token and code on iOS", async () => {
  appleAuth.performRequest.mockResolvedValue({ identityToken: 'id', authorizationCode: 'code' })

  const credential = await createOn('ios').signInWithApple(request)

  expect(credential).toEqual({ idToken: 'id', authorizationCode: 'code' })
})

it("returns Apple's token and code on Android", async () => {
  appleAuthAndroid.signIn.mockResolvedValue({ id_token: 'id', code: 'code' })

  const credential = await createOn('android').signInWithApple(request)

  expect(credential).toEqual({ idToken: 'id', authorizationCode: 'code' })
})

it.each([
  ['ios', 'signInWithApple'],
  ['android', 'signInWithApple'],
  ['android', 'signInWithGoogle']
])('resolves to null on %s when %s is cancelled', async (platform, method) => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' })
  appleAuthAndroid.signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'))
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null })

  expect(await createOn(platform)[method](request)).toBeNull()
})
