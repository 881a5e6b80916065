const SAMPLE_RATE_HZ = 8000
const WORD_DURATION_SEC = 0.4
const SAMPLES_PER_WORD = SAMPLE_RATE_HZ * WORD_DURATION_SEC
const PENTATONIC_SCALE_HZ = [220, 246.94, 277.18, 329.63, 369.99]
const AMPLITUDE = 0.3 * 0x7fff

/**
 * A browser cannot record its speech synthesis, so this plays one soft note per word, at the pace
 * of speech.
 */
export function createPreviewSpeechSynthesizer() {
  return {
    async synthesizeToFile({ text }) {
      return URL.createObjectURL(encodeWav(synthesizeNotes(text.trim().split(/\s+/))))
    }
  }
}

function synthesizeNotes(words) {
  return Int16Array.from({ length: words.length * SAMPLES_PER_WORD }, (_, sampleIndex) => {
    const word = words[Math.floor(sampleIndex / SAMPLES_PER_WORD)]
    const frequencyHz = PENTATONIC_SCALE_HZ[word.length % PENTATONIC_SCALE_HZ.length]
    const offset = sampleIndex % SAMPLES_PER_WORD
    const envelope = Math.sin((Math.PI * offset) / SAMPLES_PER_WORD)
    return AMPLITUDE * envelope * Math.sin((2 * Math.PI * frequencyHz * offset) / SAMPLE_RATE_HZ)
  })
}

/** Wraps 16-bit mono PCM samples in a RIFF header. */
function encodeWav(samples) {
  const formatChunk = [
    Uint32Array.of(16), // chunk size
    Uint16Array.of(1, 1), // PCM, one channel
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 2), // sample rate, byte rate
    Uint16Array.of(2, 16) // bytes and bits per sample
  ]
  const dataChunk = [Uint32Array.of(samples.byteLength), samples]
  const riffSize = Uint32Array.of(36 + samples.byteLength)

  return new Blob(['RIFF', riffSize, 'WAVE', 'fmt ', ...formatChunk, 'data', ...dataChunk], {
    type: 'audio/wav'
  })
}
