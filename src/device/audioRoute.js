import { KilocycleDevice } from 'kilocycle-device'

import { createObservableValue } from './observableValue'

const CAST_ROUTE_TYPES = ['airPlay', 'bluetooth', 'tv']

/**
 * @typedef {object} Route
 * @property {'speaker' | 'wired' | 'car' | 'airPlay' | 'bluetooth' | 'tv'} type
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
  const route = createObservableValue({ type: 'speaker', name: '', isCasting: false })

  KilocycleDevice.onAudioRouteChange(({ type, name }) =>
    route.set({ type, name, isCasting: CAST_ROUTE_TYPES.includes(type) })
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
