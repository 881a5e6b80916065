import { KilocycleDevice } from 'kilocycle-device'

/**
 * Keeps JavaScript timers running in the background while no audio plays, as between two
 * reconnection attempts. Both methods are idempotent.
 *
 * @typedef {object} BackgroundTask
 * @property {() => void} begin iOS grants about 30 s; Android holds a wake lock for up to 3 min.
 * @property {() => void} end
 */

/** @returns {BackgroundTask} */
export function createBackgroundTask() {
  return {
    begin: () => KilocycleDevice.beginBackgroundTask(),
    end: () => KilocycleDevice.endBackgroundTask()
  }
}
