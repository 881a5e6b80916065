import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication'
import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin'
import { Platform } from 'react-native'

/**
 * The system's sign-in dialogs. Both resolve to null when the listener cancels.
 *
 * @typedef {object} IdentityProvider
 * @property {(config: object) => Array<'apple' | 'google'>} listProviders Those that this build
 *   has client ids for.
 * @property {(request: { config: object, nonce: string }) =>
 *   Promise<{ idToken: string, authorizationCode?: string } | null>} signInWithApple
 *   The token's nonce claim is the SHA-256 of `nonce`.
 * @property {(request: { config: object }) => Promise<{ idToken: string } | null>} signInWithGoogle
 */

function listProviders({ appleServiceId, googleIosClientId, googleWebClientId }) {
  const isIos = Platform.OS === 'ios'
  const hasApple = isIos ? appleAuth.isSupported : appleAuthAndroid.isSupported && appleServiceId
  const hasGoogle = googleWebClientId && (!isIos || googleIosClientId)
  return [hasApple && 'apple', hasGoogle && 'google'].filter(Boolean)
}

async function signInWithAppleOnIos({ nonce }) {
  try {
    const { identityToken, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce
    })
    return { idToken: identityToken, authorizationCode: authorizationCode ?? undefined }
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) return null
    throw error
  }
}

async function signInWithAppleOnAndroid({ config, nonce }) {
  appleAuthAndroid.configure({
    clientId: config.appleServiceId,
    // Registered with Apple. The library's web view intercepts the request, so no route serves it.
    redirectUri: `${config.publicUrl.replace(/\/$/, '')}/auth/apple/callback`,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce
  })
  try {
    const response = await appleAuthAndroid.signIn()
    return { idToken: response.id_token, authorizationCode: response.code }
  } catch (error) {
    // The native module rejects with this constant as the message.
    if (error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) return null
    throw error
  }
}

async function signInWithGoogle({ config }) {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId
  })
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true })
  // The library remembers the last account and would otherwise skip the account chooser.
  await GoogleSignin.signOut()
  const response = await GoogleSignin.signIn()
  return isSuccessResponse(response) ? { idToken: response.data.idToken } : null
}

/** @returns {IdentityProvider} */
export function createIdentityProvider() {
  return {
    listProviders,
    signInWithApple: Platform.OS === 'ios' ? signInWithAppleOnIos : signInWithAppleOnAndroid,
    signInWithGoogle
  }
}
