import 'react-native-url-polyfill/auto'

import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import Config from 'react-native-config'

import { name as appName } from './app.json'
import { version as appVersion } from './package.json'
import App from './src/App'
import { loadBundledStations } from './src/data'
import { createNativeDevice } from './src/device'
import { startAppWithIntegrations } from './src/integrations'
import { createAppStore } from './src/store'

const config = {
  appVersion,
  apiUrl: Config.API_URL,
  publicUrl: Config.PUBLIC_URL,
  googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  appleServiceId: Config.APPLE_SERVICE_ID
}

// The store starts here and not in a component: the car, Siri and widgets launch with no screen.
const device = createNativeDevice()
const store = createAppStore({ device, config, loadStations: loadBundledStations })
store.dispatch(startAppWithIntegrations())

function Root() {
  return createElement(App, { store })
}

AppRegistry.registerComponent(appName, () => Root)
