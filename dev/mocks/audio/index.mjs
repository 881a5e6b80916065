import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { createMp3Encoder } from 'wasm-media-encoders'

import { CACHE_DIRECTORY } from '../../paths.mjs'
import { hashSeed } from '../hashSeed.mjs'

import { composeTune, TUNE_COUNT } from './composeTune.mjs'
import { synthesizeTune } from './synthesizeTune.mjs'

// At 48 kHz every constant-bitrate frame has the same size, so files can be cut and repeated.
const SAMPLE_RATE = 48_000
const FRAME_DURATION_MS = 24
const FILE_BITRATE_KBPS = 64
const AUDIO_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'audio')

export const STREAM_BITRATE_KBPS = 128

/** The size of the whole MP3 frames that are nearest to `durationMs`. */
export function getByteCount({ durationMs, bitrateKbps }) {
  return Math.round(durationMs / FRAME_DURATION_MS) * ((FRAME_DURATION_MS * bitrateKbps) / 8)
}

async function encodeTune(tuneIndex, bitrateKbps) {
  const encoder = await createMp3Encoder()
  encoder.configure({
    sampleRate: SAMPLE_RATE,
    outputSampleRate: SAMPLE_RATE,
    channels: 2,
    bitrate: bitrateKbps
  })
  // The encoder reuses its output buffer, so the first result is copied before finalize().
  const frames = Buffer.from(encoder.encode(synthesizeTune(composeTune(tuneIndex), SAMPLE_RATE)))
  return Buffer.concat([frames, encoder.finalize()])
}

async function loadTune(tuneIndex, bitrateKbps) {
  const cachePath = path.join(AUDIO_CACHE_DIRECTORY, `tune-${tuneIndex}-${bitrateKbps}.mp3`)

  if (!existsSync(cachePath)) {
    // Test workers share the cache; the rename keeps them from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`
    await mkdir(AUDIO_CACHE_DIRECTORY, { recursive: true })
    await writeFile(temporaryPath, await encodeTune(tuneIndex, bitrateKbps))
    await rename(temporaryPath, cachePath)
  }
  return readFile(cachePath)
}

/** Encodes the tunes that are not cached yet, so that no request waits for the encoder. */
export async function fillAudioCache() {
  for (let tuneIndex = 0; tuneIndex < TUNE_COUNT; tuneIndex += 1) {
    await loadTune(tuneIndex, STREAM_BITRATE_KBPS)
    await loadTune(tuneIndex, FILE_BITRATE_KBPS)
  }
}

/** Returns about 20 s of stereo MP3 for a live stream to repeat. `seed` selects the tune. */
export function loadStreamLoop(seed) {
  return loadTune(hashSeed(seed) % TUNE_COUNT, STREAM_BITRATE_KBPS)
}

/** Returns a seekable MP3 file of `durationSec`, at 8,000 bytes a second. */
export async function createMusicFile({ seed, durationSec }) {
  const loop = await loadTune(hashSeed(seed) % TUNE_COUNT, FILE_BITRATE_KBPS)
  const byteCount = getByteCount({ durationMs: durationSec * 1000, bitrateKbps: FILE_BITRATE_KBPS })
  return Buffer.alloc(byteCount, loop)
}
