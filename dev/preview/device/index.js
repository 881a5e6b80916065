import { createPreviewAppState } from './appState'
import { createPreviewDocuments } from './documents'
import { createPreviewLinking } from './linking'
import { createPreviewLocationProvider } from './locationProvider'
import { createPreviewNetworkMonitor } from './networkMonitor'
import { createPreviewSharing } from './sharing'
import { createPreviewStorage } from './storage'

/** The device of the browser preview, with the members of `createNativeDevice`. */
export function createPreviewDevice(previewOptions) {
  return {
    appState: createPreviewAppState(),
    documents: createPreviewDocuments(),
    haptics: { playTick() {} },
    linking: createPreviewLinking(),
    locale: { getCountryCode: () => new Intl.Locale(navigator.language).maximize().region },
    locationProvider: createPreviewLocationProvider(),
    networkMonitor: createPreviewNetworkMonitor(),
    secureStorage: createPreviewStorage('secrets'),
    sharing: createPreviewSharing(),
    storage: createPreviewStorage('storage')
  }
}
