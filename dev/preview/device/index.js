import { createPreviewAppState } from './appState'
import { createPreviewAudioPlayer } from './audioPlayer'
import { createPreviewAudioRoute } from './audioRoute'
import { createPreviewCarDisplay } from './carDisplay'
import { createPreviewDocuments } from './documents'
import { createPreviewErrorMonitor } from './errorMonitor'
import { createPreviewFileSystem } from './fileSystem'
import { createPreviewFoldPosture } from './foldPosture'
import { createPreviewHardwareKeyboard } from './hardwareKeyboard'
import { createPreviewIdentityProvider } from './identityProvider'
import { createPreviewLinking } from './linking'
import { createPreviewLocationProvider } from './locationProvider'
import { createPreviewNetworkMonitor } from './networkMonitor'
import { createPreviewPlateRenderer } from './plateRenderer'
import { createPreviewSharing } from './sharing'
import { createPreviewSpeechSynthesizer } from './speechSynthesizer'
import { createPreviewStorage } from './storage'
import { createPreviewStreamProbe } from './streamProbe'
import { createPreviewVoiceAssistant } from './voiceAssistant'
import { createPreviewWidgetHost } from './widgetHost'

/** The device of the browser preview, with the members of `createNativeDevice`. */
export function createPreviewDevice(previewOptions) {
  return {
    appState: createPreviewAppState(),
    audioPlayer: createPreviewAudioPlayer(previewOptions),
    audioRoute: createPreviewAudioRoute(),
    carDisplay: createPreviewCarDisplay(previewOptions),
    documents: createPreviewDocuments(),
    errorMonitor: createPreviewErrorMonitor(),
    fileSystem: createPreviewFileSystem(),
    foldPosture: createPreviewFoldPosture(previewOptions),
    haptics: { playTick() {} },
    hardwareKeyboard: createPreviewHardwareKeyboard(),
    identityProvider: createPreviewIdentityProvider(previewOptions),
    linking: createPreviewLinking(),
    locale: { getCountryCode: () => new Intl.Locale(navigator.language).maximize().region },
    locationProvider: createPreviewLocationProvider(),
    networkMonitor: createPreviewNetworkMonitor(),
    plateRenderer: createPreviewPlateRenderer(),
    secureStorage: createPreviewStorage('secrets'),
    sharing: createPreviewSharing(),
    speechSynthesizer: createPreviewSpeechSynthesizer(),
    storage: createPreviewStorage('storage'),
    streamProbe: createPreviewStreamProbe(),
    voiceAssistant: createPreviewVoiceAssistant(previewOptions),
    widgetHost: createPreviewWidgetHost(previewOptions)
  }
}
