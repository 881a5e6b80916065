import { KilocycleDevice } from 'kilocycle-device'

/**
 * @typedef {object} HardwareKeyboard
 * @property {(listener: () => void) => () => void} subscribeToSpaceKey Fires once per press, and
 *   never while a text field has focus.
 */

/** @returns {HardwareKeyboard} */
export function createHardwareKeyboard() {
  return {
    subscribeToSpaceKey(listener) {
      const subscription = KilocycleDevice.onSpaceKey(() => listener())
      KilocycleDevice.observeSpaceKey()
      return () => subscription.remove()
    }
  }
}
