// m:ss, mmm:ss or h:mm:ss that is not part of a longer number, a word or a time of day ("9:30 pm").
const TIMESTAMP_PATTERN =
  /(^|[^\w:])((?:\d{1,2}:[0-5]?\d|\d{1,3}):[0-5]\d)(?!\w|:\d|\s?(?:[ap]\.?m|uhr|utc|gmt|cet|[ecmp][sd]?t)\b)/gi

/**
 * Splits show notes into plain segments and the timestamps that can be sought to.
 *
 * @param {string} text
 * @param {number} durationSec Timestamps past it stay plain text. 0 when unknown.
 * @returns {{ text: string, positionSec?: number }[]} Segments that concatenate to text.
 */
export function splitTimestamps(text, durationSec) {
  const segments = []
  let plainStart = 0
  for (const match of text.matchAll(TIMESTAMP_PATTERN)) {
    const [, prefix, timestamp] = match
    const positionSec = parseTimestamp(timestamp)
    if (durationSec > 0 && positionSec >= durationSec) continue

    const timestampStart = match.index + prefix.length
    segments.push(
      { text: text.slice(plainStart, timestampStart) },
      { text: timestamp, positionSec }
    )
    plainStart = timestampStart + timestamp.length
  }
  segments.push({ text: text.slice(plainStart) })
  return segments.filter((segment) => segment.text !== '')
}

function parseTimestamp(timestamp) {
  return timestamp.split(':').reduce((totalSec, field) => totalSec * 60 + Number(field), 0)
}
