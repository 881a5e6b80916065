import { createAction, createSlice } from '@reduxjs/toolkit'

import { selectIsAirplaneModeOn } from '../settings'

const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    isStarted: false,
    isForeground: false,
    network: { isConnected: true, type: 'unknown' }
  },
  reducers: {
    /** The stored state is restored. Dispatched once, also when the app starts with no screen. */
    appStarted(state, { payload: { isForeground, network } }) {
      state.isStarted = true
      state.isForeground = isForeground
      state.network = network
    },
    appStopped(state) {
      state.isStarted = false
    },
    appForegrounded(state) {
      state.isForeground = true
    },
    appBackgrounded(state) {
      state.isForeground = false
    },
    networkChanged(state, { payload: network }) {
      state.network = network
    }
  }
})

export const { appStarted, appStopped, appForegrounded, appBackgrounded, networkChanged } =
  runtimeSlice.actions

/** Payload: the URL that launched the app, or that was opened while it ran. */
export const linkReceived = createAction('runtime/linkReceived')

export const selectIsStarted = (state) => state.runtime.isStarted
export const selectIsForeground = (state) => state.runtime.isForeground
export const selectNetworkType = (state) => state.runtime.network.type

/** False in airplane mode, and before the start, when the switch has not been read yet. */
export const selectIsNetworkAllowed = (state) =>
  selectIsStarted(state) && !selectIsAirplaneModeOn(state)

export const selectIsOnline = (state) =>
  selectIsNetworkAllowed(state) && state.runtime.network.isConnected

export default runtimeSlice.reducer
