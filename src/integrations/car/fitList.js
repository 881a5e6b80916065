import { i18n } from '../../i18n'

import { encodeId } from './carRows'

/**
 * Fits a list into `maxRowCount` rows. A longer one becomes a tree of ranges, in which 5,000
 * stations are at most five taps away on a display of 12 rows. Ranges are `page` rows, so they
 * use none of CarPlay's five templates.
 *
 * @param {import('./carRows').ListContent} content
 * @param {object} location Identifies the list. Its `ranges` are the `[start, end]` pairs that the
 *   driver has opened, the displayed one last.
 * @param {import('../../device/carDisplay').CarLimits} limits
 * @returns {import('../../device/carDisplay').CarList}
 */
export function fitList(content, location, limits) {
  return { title: content.title, sections: groupIntoSections(listRows(content, location, limits)) }
}

function listRows(
  { entries, toRow = (row) => row, isAlphabetical },
  location,
  { maxRowCount, maxDepth }
) {
  if (entries.length <= maxRowCount) return entries.map((entry) => toRow(entry))

  // The list can have shrunk since the driver opened a range.
  const ranges = (location.ranges ?? []).filter(([start]) => start < entries.length)
  const createPageRow = (nextRanges, fields) => ({
    kind: 'page',
    id: encodeId({ ...location, ranges: nextRanges }),
    ...fields
  })

  if (ranges.length === 0 && !isAlphabetical) {
    const leadingCount = maxRowCount - 1
    const title = i18n.t('integrations.car.more', { count: entries.length - leadingCount })
    return [
      ...entries.slice(0, leadingCount).map((entry) => toRow(entry)),
      createPageRow([[leadingCount, entries.length]], { title })
    ]
  }

  // CarPlay replaces the list in place, so its own back button cannot return to the wider range.
  const hasBackRow = maxDepth !== null && ranges.length > 0
  const backRows = hasBackRow
    ? [createPageRow(ranges.slice(0, -1), { title: i18n.t('integrations.car.back') })]
    : []
  const capacity = maxRowCount - backRows.length
  const [start, requestedEnd] = ranges.at(-1) ?? [0, entries.length]
  const end = Math.min(requestedEnd, entries.length)

  if (end - start <= capacity)
    return [...backRows, ...entries.slice(start, end).map((entry) => toRow(entry))]

  const rangeRows = splitRange({ start, end, capacity, leafSize: maxRowCount - 1 }).map((range) => {
    const rankRange = `${range[0] + 1}–${range[1]}`
    const titleRange = `${toRow(entries[range[0]]).title} – ${toRow(entries[range[1] - 1]).title}`
    return createPageRow(
      [...ranges, range],
      isAlphabetical ? { title: titleRange } : { title: rankRange, subtitle: titleRange }
    )
  })
  return [...backRows, ...rangeRows]
}

function splitRange({ start, end, capacity, leafSize }) {
  let rangeSize = leafSize
  while (rangeSize * capacity < end - start) rangeSize *= leafSize

  return Array.from({ length: Math.ceil((end - start) / rangeSize) }, (_, index) => [
    start + index * rangeSize,
    Math.min(end, start + (index + 1) * rangeSize)
  ])
}

function groupIntoSections(rows) {
  const sections = []
  for (const { section: title, ...row } of rows) {
    if (sections.length === 0 || sections.at(-1).title !== title) sections.push({ title, rows: [] })
    sections.at(-1).rows.push(row)
  }
  return sections
}
