import { createAppState } from './appState'
import { createDocuments } from './documents'
import { createHaptics } from './haptics'
import { createLinking } from './linking'
import { createLocale } from './locale'
import { createLocationProvider } from './locationProvider'
import { createNetworkMonitor } from './networkMonitor'
import { createSecureStorage } from './secureStorage'
import { createSharing } from './sharing'
import { createStorage } from './storage'

/** The phone's capabilities. Each member's contract is the typedef in its file. */
export function createNativeDevice(config) {
  const storage = createStorage()

  return {
    appState: createAppState(),
    documents: createDocuments(),
    haptics: createHaptics(),
    linking: createLinking(),
    locale: createLocale(),
    locationProvider: createLocationProvider(storage),
    networkMonitor: createNetworkMonitor(),
    secureStorage: createSecureStorage(),
    sharing: createSharing(),
    storage
  }
}
