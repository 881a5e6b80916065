import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { profileCleared } from '../records'

const initialState = { account: null, sessionToken: null }

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, { payload: { account, sessionToken } }) {
      state.account = account
      state.sessionToken = sessionToken
    },
    sessionTokenChanged(state, { payload: sessionToken }) {
      state.sessionToken = sessionToken
    }
  },
  extraReducers: (builder) => builder.addCase(profileCleared, () => initialState)
})

export const { signedIn, sessionTokenChanged } = accountSlice.actions

export const accountPersistence = {
  fields: { account: z.object({ userId: z.string() }).nullable() }
}

export const selectAccount = (state) => state.account.account
export const selectSessionToken = (state) => state.account.sessionToken
export const selectIsSignedIn = (state) => selectAccount(state) !== null

export default accountSlice.reducer
