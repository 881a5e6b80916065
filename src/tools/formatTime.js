import { i18n } from '../i18n'

const padTwoDigits = (value) => `${value}`.padStart(2, '0')

/** "12:30", or "1:02:05" from one hour on. */
export function formatClockTime(durationSec) {
  const totalSec = Math.max(0, Math.floor(durationSec))
  const hours = Math.floor(totalSec / 3600)
  const minutes = Math.floor(totalSec / 60) % 60
  const seconds = padTwoDigits(totalSec % 60)

  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** The local time, in the 12-hour or 24-hour form of the system's locale. */
export function formatTimeOfDay(time) {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })
}

/** The time of day for a time today, and otherwise the date. */
export function formatRecentTime(time, now = new Date()) {
  const date = new Date(time)
  if (date.toDateString() === now.toDateString()) return formatTimeOfDay(date)
  return date.toLocaleDateString(i18n.language, { day: 'numeric', month: 'short' })
}
