import { clearAllListeners } from '@reduxjs/toolkit'

import { restoreSession } from './account'
import { api } from './apis'
import { reportCrash } from './crashes'
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  appStopped,
  linkReceived,
  networkChanged
} from './runtime'

const UNKNOWN_NETWORK = { isConnected: true, type: 'unknown' }

async function runStartupSteps(dispatch, { device, lifecycle, persistence }) {
  // An error or a link can arrive while storage is being read.
  lifecycle.unsubscribeFunctions.push(
    device.errorMonitor.subscribe(({ error, isFatal }) =>
      dispatch(reportCrash(error, { isFatal }))
    ),
    device.linking.subscribe(async (url) => {
      await lifecycle.startPromise
      dispatch(linkReceived(url))
    })
  )

  const initialUrlPromise = device.linking.getInitialUrl().catch(() => null)
  await persistence.load(lifecycle.store)
  await dispatch(restoreSession())
  const network = await device.networkMonitor.getState().catch(() => UNKNOWN_NETWORK)

  dispatch(appStarted({ isForeground: device.appState.isActive(), network }))
  lifecycle.unsubscribeFunctions.push(
    device.networkMonitor.subscribe((state) => dispatch(networkChanged(state))),
    device.appState.subscribe((isActive) =>
      dispatch(isActive ? appForegrounded() : appBackgrounded())
    )
  )
  // Not awaited: on Android it stays pending during a car or widget launch, which has no activity.
  initialUrlPromise.then((url) => url && dispatch(linkReceived(url)))
}

/**
 * Restores the stored state, dispatches `appStarted` and subscribes to the device. It runs once:
 * every entry point, with or without a screen, dispatches it and awaits the same promise.
 */
export const startApp = () => (dispatch, getState, extra) => {
  extra.lifecycle.startPromise ??= runStartupSteps(dispatch, extra)
  return extra.lifecycle.startPromise
}

/** Cancels listeners, requests and device subscriptions, and saves the state for the last time. */
export const stopApp =
  () =>
  async (dispatch, getState, { lifecycle, persistence }) => {
    lifecycle.unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe())
    dispatch(appStopped())
    dispatch(clearAllListeners())
    dispatch(api.util.resetApiState())
    await persistence.close()
  }
