const ATTACK_SEC = 0.006
// A note is rendered until its envelope has fallen to e^-6, or -52 dB.
const DECAY_TIME_CONSTANTS = 6
const PEAK_AMPLITUDE = 0.85

// Each voice is a sine carrier under a decaying frequency modulator. `pan` runs from 0 (left) to 1.
const INSTRUMENTS = {
  keys: { gain: 0.2, decaySec: 0.55, modulatorRatio: 1, modulationIndex: 1.1, pan: 0.2 },
  bass: { gain: 0.55, decaySec: 0.3, modulatorRatio: 1, modulationIndex: 1.4, pan: 0.5 },
  vibraphone: { gain: 0.5, decaySec: 0.35, modulatorRatio: 4, modulationIndex: 0.5, pan: 0.85 }
}

function mixNote([left, right], note, sampleRate) {
  const { gain, decaySec, modulatorRatio, modulationIndex, pan } = INSTRUMENTS[note.instrument]
  const angularFrequency = 2 * Math.PI * 440 * 2 ** ((note.pitch - 69) / 12)
  const leftGain = gain * note.gain * Math.cos((pan * Math.PI) / 2)
  const rightGain = gain * note.gain * Math.sin((pan * Math.PI) / 2)
  const firstIndex = Math.round(note.startSec * sampleRate)
  const sampleCount = decaySec * DECAY_TIME_CONSTANTS * sampleRate

  for (let offset = 0; offset < sampleCount; offset += 1) {
    const timeSec = offset / sampleRate
    const envelope = Math.min(1, timeSec / ATTACK_SEC) * Math.exp(-timeSec / decaySec)
    const phase = angularFrequency * timeSec
    const sample =
      envelope * Math.sin(phase + modulationIndex * envelope * Math.sin(phase * modulatorRatio))
    // The tails of the last notes wrap to the start, so the tune loops.
    const index = (firstIndex + offset) % left.length
    left[index] += sample * leftGain
    right[index] += sample * rightGain
  }
}

function findPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
}

/** Renders a tune from `composeTune` as `[left, right]` samples between -1 and 1. */
export function synthesizeTune({ notes, durationSec }, sampleRate) {
  const sampleCount = Math.round(durationSec * sampleRate)
  const channels = [new Float32Array(sampleCount), new Float32Array(sampleCount)]
  for (const note of notes) mixNote(channels, note, sampleRate)

  const scale = PEAK_AMPLITUDE / Math.max(...channels.map(findPeak))
  return channels.map((samples) => samples.map((sample) => sample * scale))
}
