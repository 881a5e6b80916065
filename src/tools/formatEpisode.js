import { i18n } from '../i18n'

const DAY_MS = 24 * 60 * 60 * 1000
// Within eleven months, a day and a month name one date.
const MAX_AGE_WITHOUT_YEAR_MS = 330 * DAY_MS

// Creating a formatter is slow on Hermes, and each row of a list needs one.
const dayFormat = new Intl.DateTimeFormat(i18n.language, { day: 'numeric', month: 'short' })
const yearFormat = new Intl.DateTimeFormat(i18n.language, {
  day: 'numeric',
  month: 'short',
  year: 'numeric'
})

/** "Today", "Yesterday", "Jan 3" or "Jan 3, 2019", in local time. */
export function formatPublicationDate(publishedAt, now = new Date()) {
  const date = new Date(publishedAt)
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1)

  if (date.toDateString() === now.toDateString()) return i18n.t('podcasts.date.today')
  if (date.toDateString() === yesterday.toDateString()) return i18n.t('podcasts.date.yesterday')
  return (Math.abs(now - date) < MAX_AGE_WITHOUT_YEAR_MS ? dayFormat : yearFormat).format(date)
}

/** "44 min", "2 hr" or "1 hr 5 min". It rounds up to the minute. */
export function formatDuration(durationSec) {
  const totalMinutes = Math.ceil(durationSec / 60)
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 }

  if (values.hours === 0) return i18n.t('podcasts.duration.minutes', values)
  if (values.minutes === 0) return i18n.t('podcasts.duration.hours', values)
  return i18n.t('podcasts.duration.hoursAndMinutes', values)
}

/**
 * @param {number} durationSec 0 when unknown.
 * @param {{ positionSec: number, completed: boolean }} [position]
 * @returns {{ text: string, ratio: number | null }} `ratio` is null when there is no bar to draw.
 */
export function describeProgress(durationSec, position) {
  if (position?.completed) return { text: i18n.t('podcasts.episode.played'), ratio: null }

  const positionSec = position?.positionSec ?? 0
  if (positionSec === 0) {
    return { text: durationSec > 0 ? formatDuration(durationSec) : '', ratio: null }
  }
  // Inserted ads can make the file longer than the feed says.
  if (positionSec >= durationSec) {
    const duration = formatDuration(positionSec)
    return { text: i18n.t('podcasts.episode.timePlayed', { duration }), ratio: null }
  }

  const duration = formatDuration(durationSec - positionSec)
  return {
    text: i18n.t('podcasts.episode.timeLeft', { duration }),
    ratio: positionSec / durationSec
  }
}
