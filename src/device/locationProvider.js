import { KilocycleDevice } from 'kilocycle-device'
import { PermissionsAndroid, Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'

/**
 * @typedef {object} LocationProvider
 * @property {() => Promise<boolean>} requestPermission Prompts when the user has not decided.
 * @property {() => Promise<boolean>} hasPermission Never prompts.
 * @property {() => Promise<{ lat: number, lon: number }>} getCoordinates One coarse fix. Rejects
 *   with the code `location_off` when the system's location switch is off.
 */

const FIX_TIMEOUT_MS = 15_000
const MAX_FIX_AGE_MS = 10 * 60_000
const PERMISSION_DENIED = 1
const POSITION_UNAVAILABLE = 2

/** @returns {LocationProvider} */
export function createLocationProvider() {
  return {
    requestPermission,
    // On iOS the library has no query without a prompt.
    hasPermission: () => KilocycleDevice.hasLocationPermission(),
    getCoordinates
  }
}

async function requestPermission() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted'
  }

  const { PERMISSIONS, RESULTS } = PermissionsAndroid
  return (await PermissionsAndroid.request(PERMISSIONS.ACCESS_COARSE_LOCATION)) === RESULTS.GRANTED
}

// With the location switch off, Android's location manager has no provider.
function isLocationOff(code) {
  return code === PERMISSION_DENIED || (Platform.OS === 'android' && code === POSITION_UNAVAILABLE)
}

function getCoordinates() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code, message }) => {
        const error = new Error(`Location request failed with code=${code}: ${message}`)
        if (isLocationOff(code)) error.code = 'location_off'
        reject(error)
      },
      {
        accuracy: { android: 'low', ios: 'threeKilometers' },
        timeout: FIX_TIMEOUT_MS,
        maximumAge: MAX_FIX_AGE_MS,
        // Uses the platform's location manager, which works without Google Play services.
        forceLocationManager: true
      }
    )
  })
}
