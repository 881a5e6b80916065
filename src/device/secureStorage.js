import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

/**
 * Secrets in the iOS keychain or the Android keystore. A missing key reads as null.
 *
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

const getEntryOptions = (key) => ({ service: `app.kilocycle.${key}` })

/** @returns {SecureStorage} */
export function createSecureStorage() {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword(getEntryOptions(key))
      return credentials ? credentials.password : null
    },
    async setItem(key, value) {
      // The default accessibility, AFTER_FIRST_UNLOCK, lets the car start the app while locked.
      const result = await setGenericPassword(key, value, getEntryOptions(key))
      if (!result) throw new Error(`The keychain refused to store key=${key}`)
    },
    async removeItem(key) {
      await resetGenericPassword(getEntryOptions(key))
    }
  }
}
