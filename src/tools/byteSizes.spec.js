import { estimateAudioBytes, formatBytes } from './byteSizes'

it.each([
  [0, '0 MB'],
  [479_001, '480 KB'],
  [999_900, '1 MB'],
  [7_460_000, '7.5 MB'],
  [132_400_000, '132 MB'],
  [999_900_000, '1 GB'],
  [1_240_000_000, '1.2 GB']
])('formats %d bytes as %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected)
})

it.each([
  ['the length in the feed', { audioBytes: 5_000_000, durationSec: 60 }, 5_000_000],
  ['the duration when the length is a placeholder', { audioBytes: 1, durationSec: 60 }, 960_000],
  ['a typical episode when both are unknown', { audioBytes: 0, durationSec: 0 }, 38_400_000]
])('estimates the size from %s', (name, episode, expected) => {
  expect(estimateAudioBytes(episode)).toBe(expected)
})
