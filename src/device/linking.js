import { Linking } from 'react-native'

/**
 * @typedef {object} LinkHandler
 * @property {() => Promise<string | null>} getInitialUrl The link that launched the app. On
 *   Android it stays pending until the app has an activity.
 * @property {(listener: (url: string) => void) => () => void} subscribe Links after launch.
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 */

/** @returns {LinkHandler} */
export function createLinking() {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
      return () => subscription.remove()
    },
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings()
  }
}
