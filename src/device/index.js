import { createAppState } from './appState'
import { createAudioPlayer } from './audioPlayer'
import { createAudioRoute } from './audioRoute'
import { createCarDisplay } from './carDisplay'
import { createDocuments } from './documents'
import { createErrorMonitor } from './errorMonitor'
import { createFileSystem } from './fileSystem'
import { createFoldPosture } from './foldPosture'
import { createHaptics } from './haptics'
import { createHardwareKeyboard } from './hardwareKeyboard'
import { createIdentityProvider } from './identityProvider'
import { createLinking } from './linking'
import { createLocale } from './locale'
import { createLocationProvider } from './locationProvider'
import { createNetworkMonitor } from './networkMonitor'
import { createPlateRenderer } from './plateRenderer'
import { createSecureStorage } from './secureStorage'
import { createSharing } from './sharing'
import { createSpeechSynthesizer } from './speechSynthesizer'
import { createStorage } from './storage'
import { createStreamProbe } from './streamProbe'
import { createVoiceAssistant } from './voiceAssistant'
import { createWidgetHost } from './widgetHost'

/** The phone's capabilities. Each member's contract is the typedef in its file. */
export function createNativeDevice() {
  return {
    appState: createAppState(),
    audioPlayer: createAudioPlayer(),
    audioRoute: createAudioRoute(),
    carDisplay: createCarDisplay(),
    documents: createDocuments(),
    errorMonitor: createErrorMonitor(),
    fileSystem: createFileSystem(),
    foldPosture: createFoldPosture(),
    haptics: createHaptics(),
    hardwareKeyboard: createHardwareKeyboard(),
    identityProvider: createIdentityProvider(),
    linking: createLinking(),
    locale: createLocale(),
    locationProvider: createLocationProvider(),
    networkMonitor: createNetworkMonitor(),
    plateRenderer: createPlateRenderer(),
    secureStorage: createSecureStorage(),
    sharing: createSharing(),
    speechSynthesizer: createSpeechSynthesizer(),
    storage: createStorage(),
    streamProbe: createStreamProbe(),
    voiceAssistant: createVoiceAssistant(),
    widgetHost: createWidgetHost()
  }
}
