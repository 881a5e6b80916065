import { KilocycleDevice } from 'kilocycle-device'

// -12 dBFS, a typical program level of broadcast audio.
const STEADY_LEVEL_AT_FULL_VOLUME = 0.25

/**
 * @typedef {object} AudioLevel
 * @property {(listener: (level: { left: number, right: number }) => void) => () => void} subscribe
 *   Reports the player's linear RMS level, 0 to 1, about 30 times a second while audio plays, and
 *   0 when it stops. For a stream that gives no samples, the level is steady and proportional to
 *   the output volume. Native code measures only while there is a subscriber.
 */

/** @returns {AudioLevel} */
export function createAudioLevel() {
  const subscriptions = new Set()

  return {
    subscribe(listener) {
      const subscription = KilocycleDevice.onAudioLevel((event) => listener(getLevel(event)))
      subscriptions.add(subscription)
      KilocycleDevice.setLevelMeterEnabled(true)

      return () => {
        subscription.remove()
        subscriptions.delete(subscription)
        KilocycleDevice.setLevelMeterEnabled(subscriptions.size > 0)
      }
    }
  }
}

function getLevel({ left, right, isMeasured, outputVolume }) {
  if (isMeasured) return { left, right }

  const steadyLevel = outputVolume * STEADY_LEVEL_AT_FULL_VOLUME
  return { left: steadyLevel, right: steadyLevel }
}
