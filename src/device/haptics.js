import { Platform } from 'react-native'
import { trigger } from 'react-native-haptic-feedback'

/**
 * @typedef {object} Haptics
 * @property {() => void} playTick The feedback of one detent of the tuning wheel.
 */

/** @returns {Haptics} */
export function createHaptics() {
  return { playTick: () => trigger(Platform.OS === 'ios' ? 'selection' : 'clockTick') }
}
