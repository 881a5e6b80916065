import { getCountry } from 'react-native-localize'

/**
 * @typedef {object} Locale
 * @property {() => string} getCountryCode ISO 3166-1 alpha-2 code of the system's region setting.
 */

/** @returns {Locale} */
export function createLocale() {
  return { getCountryCode: getCountry }
}
