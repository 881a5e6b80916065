import { z } from 'zod'

import { sendMutation } from '../../apis'
import { flushStorage } from '../../persistence'
import { selectIsNetworkAllowed } from '../../runtime'
import { requestNavigation, showNotice } from '../../ui'
import {
  emailLinkChanged,
  emailLinkSent,
  emailSignInCancelled,
  selectEmailLink,
  selectEmailRequest,
  selectHasValidSession,
  selectSignInStep,
  signInRequested,
  signInStepEnded,
  signInStepFailed,
  signInStepStarted
} from '../accountSlice'

import { openSession } from './sessionActions'

const LINK_LIFETIME_MS = 15 * 60_000
const MAX_EMAIL_LENGTH = 254
const SPENT_LINK_CODES = ['link_expired', 'link_invalid', 'link_used']

// Catches typing mistakes only; the server decides what it can deliver to.
const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/)

/** Runs one step at a time, and records the `code` of its failure for the Sign-in screen. */
const runSignInStep = (step, performStep) => async (dispatch, getState) => {
  if (selectSignInStep(getState()) !== null) return
  dispatch(signInStepStarted(step))
  // Checked here too, because the providers' own libraries use the network.
  if (!selectIsNetworkAllowed(getState())) {
    dispatch(signInStepFailed('airplane_mode'))
    return
  }
  try {
    await dispatch(performStep)
    dispatch(signInStepEnded())
  } catch (error) {
    dispatch(signInStepFailed(error.code ?? 'unknown'))
  }
}

/** Opens the Sign-in screen. After sign-in it opens the route `continueTo`, `{ name, params? }`. */
export const requestSignIn =
  (continueTo = null) =>
  (dispatch, getState) => {
    const emailRequest = selectEmailRequest(getState())
    if (emailRequest && Date.now() - emailRequest.sentAtMs > LINK_LIFETIME_MS) {
      dispatch(emailSignInCancelled())
    }
    dispatch(signInRequested(continueTo))
    dispatch(requestNavigation({ name: 'SignIn' }))
  }

export const signInWithApple = () =>
  runSignInStep('apple', async (dispatch, getState, { device, config }) => {
    const { nonce } = await dispatch(sendMutation('createNonce'))
    const credential = await device.identityProvider.signInWithApple({ config, nonce })
    if (!credential) return
    await dispatch(openSession('signInWithApple', { appleCredential: { ...credential, nonce } }))
  })

export const signInWithGoogle = () =>
  runSignInStep('google', async (dispatch, getState, { device, config }) => {
    const credential = await device.identityProvider.signInWithGoogle({ config })
    if (credential)
      await dispatch(openSession('signInWithGoogle', { googleCredential: credential }))
  })

export const sendEmailLink = (typedEmail) =>
  runSignInStep('email', async (dispatch) => {
    const { data: email } = emailSchema.safeParse(typedEmail)
    if (!email) {
      dispatch(signInStepFailed('invalid_email'))
      return
    }
    const { requestId } = await dispatch(sendMutation('startEmailSignIn', { body: { email } }))
    dispatch(emailLinkSent({ email, requestId, sentAtMs: Date.now() }))
    await dispatch(flushStorage())
  })

/**
 * Redeems the current link. A link that this device did not request is first resolved to its
 * address, and is redeemed by the next call, when the listener has confirmed that address.
 */
export const continueWithEmailLink = () =>
  runSignInStep('link', async (dispatch, getState) => {
    const link = selectEmailLink(getState())
    const credential = { emailCredential: { token: link.token } }
    try {
      if (link.isRequested || link.email) {
        await dispatch(openSession('verifyEmailLink', credential))
      } else {
        const { email } = await dispatch(sendMutation('inspectEmailLink', credential))
        dispatch(emailLinkChanged({ ...link, email }))
      }
    } catch (error) {
      if (SPENT_LINK_CODES.includes(error.code)) dispatch(emailLinkChanged(null))
      throw error
    }
  })

export const openEmailLink =
  ({ token, requestId }) =>
  async (dispatch, getState) => {
    if (selectHasValidSession(getState())) {
      dispatch(showNotice({ messageKey: 'account.notices.alreadySignedIn' }))
      return
    }
    if (selectSignInStep(getState()) === 'link') return

    const isRequested = selectEmailRequest(getState())?.requestIds.includes(requestId) ?? false
    if (!isRequested) dispatch(signInRequested(null))
    dispatch(emailLinkChanged({ token, email: null, isRequested }))
    dispatch(requestNavigation({ name: 'SignIn' }))
    await dispatch(continueWithEmailLink())
  }
