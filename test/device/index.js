import { createFakeAppState } from './appState'
import { createFakeAudioPlayer } from './audioPlayer'
import { createFakeAudioRoute } from './audioRoute'
import { createFakeCarDisplay } from './carDisplay'
import { createFakeDocuments } from './documents'
import { createFakeErrorMonitor } from './errorMonitor'
import { createFakeFileSystem } from './fileSystem'
import { createFakeFoldPosture } from './foldPosture'
import { createFakeHaptics } from './haptics'
import { createFakeHardwareKeyboard } from './hardwareKeyboard'
import { createFakeIdentityProvider } from './identityProvider'
import { createFakeLinking } from './linking'
import { createFakeLocationProvider } from './locationProvider'
import { createFakeNetworkMonitor } from './networkMonitor'
import { createFakePlateRenderer } from './plateRenderer'
import { createFakeSharing } from './sharing'
import { createFakeSpeechSynthesizer } from './speechSynthesizer'
import { createFakeStorage } from './storage'
import { createFakeStreamProbe } from './streamProbe'
import { createFakeVoiceAssistant } from './voiceAssistant'
import { createFakeWidgetHost } from './widgetHost'

/** An in-memory device, with the members of `createNativeDevice`. */
export function createFakeDevice(overrides) {
  return {
    appState: createFakeAppState(),
    audioPlayer: createFakeAudioPlayer(),
    audioRoute: createFakeAudioRoute(),
    carDisplay: createFakeCarDisplay(),
    documents: createFakeDocuments(),
    errorMonitor: createFakeErrorMonitor(),
    fileSystem: createFakeFileSystem(),
    foldPosture: createFakeFoldPosture(),
    haptics: createFakeHaptics(),
    hardwareKeyboard: createFakeHardwareKeyboard(),
    identityProvider: createFakeIdentityProvider(),
    linking: createFakeLinking(),
    locale: { getCountryCode: () => 'GB' },
    locationProvider: createFakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    plateRenderer: createFakePlateRenderer(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    storage: createFakeStorage(),
    streamProbe: createFakeStreamProbe(),
    voiceAssistant: createFakeVoiceAssistant(),
    widgetHost: createFakeWidgetHost(),
    ...overrides
  }
}
