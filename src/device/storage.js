import { createAsyncStorage } from '@react-native-async-storage/async-storage'

/**
 * Persistent string values by key. A missing key reads as null.
 *
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/** @returns {Storage} */
export function createStorage() {
  // A named database, because the library's default instance is limited to 6 MB on Android.
  return createAsyncStorage('kilocycle')
}
