import { i18n } from '../../../i18n'

const DAY_MS = 24 * 60 * 60 * 1000

/**
 * Formats an edition's UTC `date` without converting it to local time. `ageDayCount` counts the
 * days to the listener's local date, and is negative west of UTC just after publication.
 */
export function describeEditionDate(date, now = new Date()) {
  const editionTime = new Date(date)
  const formatDate = (options) =>
    editionTime.toLocaleDateString(i18n.language, { ...options, timeZone: 'UTC' })

  const localDateMs = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate())
  const ageDayCount = (localDateMs - editionTime.getTime()) / DAY_MS
  const weekday = formatDate({ weekday: 'long' })
  const labelKey = ageDayCount === 1 ? 'brief.yesterday' : 'brief.earlier'

  return {
    ageDayCount,
    overline: ageDayCount > 0 ? i18n.t(labelKey, { weekday }) : weekday,
    title: formatDate({ day: 'numeric', month: 'long' })
  }
}
