const BEATS_PER_BAR = 4
const PENTATONIC_SCALE = [0, 2, 4, 7, 9, 12, 14, 16]
// A gain for each bar: a quiet opening, a crescendo and a release.
const BAR_GAINS = [0.55, 0.6, 0.7, 0.8, 1, 1, 0.9, 0.65]

// Semitones above the tonic; the first is the chord's root.
const CHORDS = {
  I: [0, 4, 7, 11],
  ii: [2, 5, 9, 12],
  IV: [5, 9, 12, 16],
  V: [7, 11, 14, 17],
  vi: [9, 12, 16, 19]
}

// `tonicPitch` is a MIDI note number. `melody` has one index of PENTATONIC_SCALE per eighth note,
// and a dot for a rest.
const TUNES = [
  { bpm: 92, tonicPitch: 60, chords: 'I vi ii V', melody: '2.34.3.21...2.0.4.56.5.43...2...' },
  { bpm: 76, tonicPitch: 56, chords: 'IV I ii vi', melody: '4..3.2..3...0.1.2..4.5..4.3.2...' },
  { bpm: 112, tonicPitch: 62, chords: 'I V vi IV', melody: '0.232.3.4.3.1...5.454.2.3.2.0...' },
  { bpm: 100, tonicPitch: 58, chords: 'vi IV I V', melody: '5.4.2..34...2.1.2.3.5..76.5.3...' }
]

export const TUNE_COUNT = TUNES.length

function composeBar({ tonicPitch, chords, melody }, barIndex) {
  const chordNames = chords.split(' ')
  const chord = CHORDS[chordNames[barIndex % chordNames.length]]
  const stepsPerBar = BEATS_PER_BAR * 2
  const firstStep = (barIndex * stepsPerBar) % melody.length

  const keysNotes = [0, 2.5].flatMap((beat) =>
    chord.map((interval, index) => ({
      instrument: 'keys',
      beat: beat + index * 0.03,
      pitch: tonicPitch - 12 + interval
    }))
  )
  const bassNotes = [0, 1.5, 2].map((beat) => ({
    instrument: 'bass',
    beat,
    pitch: tonicPitch - 24 + chord[0] + (beat === 1.5 ? 7 : 0)
  }))
  const melodyNotes = [...melody.slice(firstStep, firstStep + stepsPerBar)].flatMap(
    (symbol, step) =>
      symbol === '.'
        ? []
        : { instrument: 'vibraphone', beat: step / 2, pitch: tonicPitch + PENTATONIC_SCALE[symbol] }
  )
  return [...keysNotes, ...bassNotes, ...melodyNotes]
}

/** Returns the notes of an eight-bar loop: `{ instrument, pitch, startSec, gain }`. */
export function composeTune(tuneIndex) {
  const tune = TUNES[tuneIndex]
  const beatSec = 60 / tune.bpm
  const notes = BAR_GAINS.flatMap((gain, barIndex) =>
    composeBar(tune, barIndex).map(({ beat, ...note }) => ({
      ...note,
      gain,
      startSec: (barIndex * BEATS_PER_BAR + beat) * beatSec
    }))
  )
  return { notes, durationSec: BAR_GAINS.length * BEATS_PER_BAR * beatSec }
}
