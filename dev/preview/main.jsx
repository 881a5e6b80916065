import { AppRegistry } from 'react-native'

import App from '../../src/App'
import { startAppWithIntegrations } from '../../src/integrations'
import { createAppStore } from '../../src/store'

import { AppWithCar } from './car/AppWithCar'
import { createPreviewDevice } from './device'
import { redirectToMockServer } from './redirectToMockServer'
import { simulateFontScale } from './simulateFontScale'

import './fonts.css'

async function fetchJson(url) {
  const response = await fetch(url)
  if (!response.ok) throw new Error(`GET ${url} failed: status=${response.status}`)
  return response.json()
}

const settings = await fetchJson('settings.json')
// Query parameters such as ?posture=halfFolded and ?fontScale=2 are preview options too.
const previewOptions = {
  ...Object.fromEntries(new URLSearchParams(window.location.search)),
  ...settings.previewOptions
}

// A phone has the catalog in its bundle, so the download starts before the network can be cut.
const stationsPromise = fetchJson('stations.json')

async function loadStations() {
  const stations = await stationsPromise
  return previewOptions.isOffline
    ? stations.map((station) => redirectToMockServer(station, previewOptions.streamServerUrl))
    : stations
}

if (previewOptions.fontScale) simulateFontScale(Number(previewOptions.fontScale))
await Promise.all([...document.fonts].map((font) => font.load()))

const device = createPreviewDevice(previewOptions)
const store = createAppStore({ device, config: settings.config, loadStations })
store.dispatch(startAppWithIntegrations())

AppRegistry.registerComponent('Kilocycle', () => (previewOptions.car ? AppWithCar : App))
AppRegistry.runApplication('Kilocycle', {
  rootTag: document.getElementById('root'),
  initialProps: { store, device }
})

// For tests and the browser console: kilocycle.store.dispatch(kilocycle.domains.player.stepPreset(1))
const domains = Object.fromEntries(
  Object.entries(import.meta.glob('../../src/store/*/index.js', { eager: true })).map(
    ([modulePath, exports]) => [modulePath.split('/').at(-2), exports]
  )
)
window.kilocycle = { store, device, domains }
