import { KilocycleDevice } from 'kilocycle-device'

import { createObservableValue } from './observableValue'

/**
 * @typedef {object} Route
 * @property {'local' | 'airPlay' | 'bluetooth' | 'tv'} type `local` includes wired outputs and cars.
 * @property {string} name The system's name of the output, such as "Living Room".
 * @property {boolean} isCasting True for the outputs that light the Cast key.
 */

/**
 * @typedef {object} AudioRoute
 * @property {() => Route} getRoute
 * @property {(listener: (route: Route) => void) => () => void} subscribe
 * @property {(listener: () => void) => () => void} subscribeToRouteLoss Fires when the output in use,
 *   such as a pair of headphones, disconnects, whatever the player's state.
 * @property {() => void} showPicker Opens the AirPlay picker or Android's Output Switcher.
 */

/** @returns {AudioRoute} */
export function createAudioRoute() {
  const route = createObservableValue({ type: 'local', name: '', isCasting: false })

  KilocycleDevice.onAudioRouteChange(({ type, name }) =>
    route.set({ type, name, isCasting: type !== 'local' })
  )
  KilocycleDevice.observeAudioRoute()

  return {
    getRoute: route.get,
    subscribe: route.subscribe,
    subscribeToRouteLoss(listener) {
      const subscription = KilocycleDevice.onAudioRouteLoss(() => listener())
      return () => subscription.remove()
    },
    showPicker: () => KilocycleDevice.showRoutePicker()
  }
}
