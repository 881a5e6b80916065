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
const LOCATION_OFF_ERROR_CODES = [1, 5] // PERMISSION_DENIED, SETTINGS_NOT_SATISFIED

// iOS has no query without a prompt in this library, but it prompts only once per installation.
const IOS_PROMPT_SHOWN_KEY = 'device:locationPromptShown'

/**
 * @param {import('./storage').Storage} storage
 * @returns {LocationProvider}
 */
export function createLocationProvider(storage) {
  const permission =
    Platform.OS === 'ios' ? createIosPermission(storage) : createAndroidPermission()

  return { ...permission, getCoordinates }
}

function createIosPermission(storage) {
  const requestAuthorization = () => Geolocation.requestAuthorization('whenInUse')

  return {
    async requestPermission() {
      const result = await requestAuthorization()
      if (result !== 'disabled') await storage.setItem(IOS_PROMPT_SHOWN_KEY, 'true')
      return result === 'granted'
    },
    async hasPermission() {
      const wasPromptShown = (await storage.getItem(IOS_PROMPT_SHOWN_KEY)) !== null
      return wasPromptShown && (await requestAuthorization()) === 'granted'
    }
  }
}

function createAndroidPermission() {
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION

  return {
    requestPermission: async () =>
      (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED,
    hasPermission: () => PermissionsAndroid.check(permission)
  }
}

function getCoordinates() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code, message }) => {
        const error = new Error(`Location request failed with code=${code}: ${message}`)
        if (LOCATION_OFF_ERROR_CODES.includes(code)) error.code = 'location_off'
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
