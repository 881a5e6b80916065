import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { zAccount } from '../apis/generated/schemas'
import { profileCleared } from '../records'

// The server sends at most five links an hour to one address.
const MAX_REQUEST_ID_COUNT = 5

const initialState = {
  account: null,
  // Held in memory only; the keychain is its storage.
  sessionToken: null,
  renewAfter: null,
  isSessionRefused: false,
  // The route that opens after sign-in.
  continueTo: null,
  // `{ email, requestIds, sentAtMs }` while the listener is asked to check their mail.
  emailRequest: null,
  // 'apple', 'google', 'email' or 'link' while that step runs.
  signInStep: null,
  // `{ step, code }`.
  signInError: null,
  // `{ token, email, isRequested }` of a link that awaits confirmation or another attempt.
  emailLink: null
}

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signInRequested(state, { payload: continueTo }) {
      state.continueTo = continueTo
      state.signInError = null
      state.emailLink = null
    },
    signInStepStarted(state, { payload: step }) {
      state.signInStep = step
      state.signInError = null
    },
    signInStepEnded(state) {
      state.signInStep = null
    },
    signInStepFailed(state, { payload: code }) {
      state.signInError = { step: state.signInStep, code }
      state.signInStep = null
    },
    emailLinkSent(state, { payload: { email, requestId, sentAtMs } }) {
      const requestIds = [...(state.emailRequest?.requestIds ?? []), requestId]
      state.emailRequest = { email, requestIds: requestIds.slice(-MAX_REQUEST_ID_COUNT), sentAtMs }
      state.emailLink = null
    },
    emailLinkChanged(state, { payload: emailLink }) {
      state.emailLink = emailLink
    },
    emailSignInCancelled(state) {
      state.emailRequest = null
      state.emailLink = null
      state.signInError = null
    },
    signedIn: (state, { payload: { account, sessionToken, renewAfter } }) => ({
      ...initialState,
      account,
      sessionToken,
      renewAfter,
      continueTo: state.continueTo
    }),
    sessionRestored(state, { payload: sessionToken }) {
      state.sessionToken = sessionToken
    },
    sessionRenewed(state, { payload: { sessionToken, renewAfter } }) {
      state.sessionToken = sessionToken
      state.renewAfter = renewAfter
    },
    sessionRefused(state) {
      state.isSessionRefused = true
      state.continueTo = null
    }
  },
  extraReducers: (builder) =>
    builder.addCase(profileCleared, (state) => ({ ...initialState, continueTo: state.continueTo }))
})

export const {
  emailLinkChanged,
  emailLinkSent,
  emailSignInCancelled,
  sessionRefused,
  sessionRenewed,
  sessionRestored,
  signInRequested,
  signInStepEnded,
  signInStepFailed,
  signInStepStarted,
  signedIn
} = accountSlice.actions

export const accountPersistence = {
  fields: {
    account: zAccount.nullable(),
    renewAfter: z.string().nullable(),
    continueTo: z.object({ name: z.string() }).nullable(),
    emailRequest: z
      .object({ email: z.string(), requestIds: z.array(z.string()), sentAtMs: z.number() })
      .nullable()
  }
}

export const selectAccount = (state) => state.account.account
export const selectSessionToken = (state) => state.account.sessionToken
export const selectRenewAfter = (state) => state.account.renewAfter
export const selectContinueTo = (state) => state.account.continueTo
export const selectEmailRequest = (state) => state.account.emailRequest
export const selectEmailLink = (state) => state.account.emailLink
export const selectSignInStep = (state) => state.account.signInStep
export const selectSignInError = (state) => state.account.signInError

/** True also after the session has expired: the listener's data and downloads stay usable. */
export const selectIsSignedIn = (state) => selectAccount(state) !== null

export const selectHasValidSession = (state) =>
  selectSessionToken(state) !== null && !state.account.isSessionRefused

export default accountSlice.reducer
