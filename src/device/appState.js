import { AppState } from 'react-native'

/**
 * @typedef {object} AppStateMonitor
 * @property {() => boolean} isActive Whether the app is in the foreground.
 * @property {(listener: (isActive: boolean) => void) => () => void} subscribe
 */

/** @returns {AppStateMonitor} */
export function createAppState() {
  return {
    isActive: () => AppState.currentState !== 'background',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS reports 'inactive' under a system dialog, where the app is still visible.
        if (state !== 'inactive') listener(state === 'active')
      })
      return () => subscription.remove()
    }
  }
}
