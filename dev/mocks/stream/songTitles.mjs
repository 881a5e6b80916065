import { hashSeed } from '../hashSeed.mjs'

const SONG_DURATION_MS = 60_000

// Fictional artists and songs.
const SONG_TITLES = [
  'The Valve Trio - Warm Filament',
  'Longwave Quartet - After the Shipping News',
  'Amber Dial - Night Ferry',
  'The Ground Planes - Skip Distance',
  'Céu de Cobre - Onda Média',
  'Paper Cone Orchestra - Sunday at the Transmitter',
  "The Heterodynes - Don't Touch That Dial"
]

/** The title that a station is playing at `timeMs`. It changes once a minute. */
export function getScheduledSongTitle(stationId, timeMs) {
  const songIndex = hashSeed(stationId) + Math.floor(timeMs / SONG_DURATION_MS)
  return SONG_TITLES[songIndex % SONG_TITLES.length]
}
