export { createFakeVoiceAssistant as createPreviewVoiceAssistant } from '../../../test/device/voiceAssistant'
