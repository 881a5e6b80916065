import { KilocycleDevice } from 'kilocycle-device'

/**
 * @typedef {object} SpeechSynthesizer
 * @property {(request: { text: string, language?: string }) => Promise<string>} synthesizeToFile
 *   Speaks `text` into a cache file and resolves a URI that the player can load. `language` is a
 *   BCP 47 tag and defaults to "en-US". The same text reuses its file. Rejects when the device has
 *   no voice, or when `text` exceeds Android's limit of 4,000 characters.
 */

/** @returns {SpeechSynthesizer} */
export function createSpeechSynthesizer() {
  return {
    synthesizeToFile: ({ text, language = 'en-US' }) =>
      KilocycleDevice.synthesizeSpeech(text, language)
  }
}
