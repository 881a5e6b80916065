import { Platform } from 'react-native'

import { withTimeout } from '../tools/withTimeout'

/**
 * @typedef {object} ErrorMonitor
 * @property {() => { platform: string, osVersion?: string }} getPlatform
 * @property {(listener: (event: { error: unknown, isFatal: boolean }) => Promise<void>) => () => void} subscribe
 *   Uncaught errors and unhandled rejections. A fatal error ends the app once the listener settles.
 */

export const LISTENER_TIMEOUT_MS = 1000

/** @returns {ErrorMonitor} */
export function createErrorMonitor() {
  const { ErrorUtils, HermesInternal } = globalThis

  function subscribe(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler()
    let isSubscribed = true

    // A failure here must not surface as another uncaught error.
    async function notifyListener(event) {
      try {
        if (isSubscribed) await withTimeout(listener(event), LISTENER_TIMEOUT_MS)
      } catch {
        // The report is lost.
      }
    }

    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
      await notifyListener({ error, isFatal: Boolean(isFatal) })
      previousHandler(error, isFatal)
    })

    // Hermes has one tracker, and in development React Native uses it for its warnings.
    if (!__DEV__) {
      HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (id, error) => notifyListener({ error, isFatal: false })
      })
    }

    return () => {
      isSubscribed = false
      ErrorUtils.setGlobalHandler(previousHandler)
    }
  }

  return {
    getPlatform: () => ({ platform: Platform.OS, osVersion: String(Platform.Version) }),
    subscribe
  }
}
