import { createFakeAppState } from './appState'
import { createFakeDocuments } from './documents'
import { createFakeHaptics } from './haptics'
import { createFakeLinking } from './linking'
import { createFakeLocationProvider } from './locationProvider'
import { createFakeNetworkMonitor } from './networkMonitor'
import { createFakeSharing } from './sharing'
import { createFakeStorage } from './storage'

/** An in-memory device, with the members of `createNativeDevice`. */
export function createFakeDevice(overrides) {
  return {
    appState: createFakeAppState(),
    documents: createFakeDocuments(),
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    locale: { getCountryCode: () => 'GB' },
    locationProvider: createFakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    ...overrides
  }
}
