import { i18n } from '../i18n'

// Many feeds state a length of 0, 1 or some other placeholder.
const MIN_PLAUSIBLE_AUDIO_BYTES = 100_000
// 128 kbit/s, and 40 minutes.
const TYPICAL_BYTES_PER_SEC = 16_000
const TYPICAL_DURATION_SEC = 2400

/** "480 KB", "7.5 MB", "132 MB" or "1.2 GB", in the decimal units that phones use. */
export function formatBytes(bytes) {
  const formatUnit = (unit, value) => i18n.t(`downloads.size.${unit}`, { value })
  const round = (value) => (value < 10 ? Math.round(value * 10) / 10 : Math.round(value))

  if (bytes >= 999_500_000) return formatUnit('gigabytes', round(bytes / 1e9))
  if (bytes >= 999_500 || bytes === 0) return formatUnit('megabytes', round(bytes / 1e6))
  return formatUnit('kilobytes', Math.ceil(bytes / 1e3))
}

export function estimateAudioBytes({ audioBytes, durationSec }) {
  if (audioBytes >= MIN_PLAUSIBLE_AUDIO_BYTES) return audioBytes
  return (durationSec || TYPICAL_DURATION_SEC) * TYPICAL_BYTES_PER_SEC
}
