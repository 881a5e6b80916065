import fc from 'fast-check'

import { fitList } from './fitList'

const createContent = (entryCount, isAlphabetical) => ({
  title: 'List',
  entries: Array.from({ length: entryCount }, (_, index) => index),
  toRow: (index) => ({ kind: 'item', id: `${index}`, title: `Entry ${index}` }),
  isAlphabetical
})

const listRows = (content, location, limits) =>
  fitList(content, location, limits).sections.flatMap(({ rows }) => rows)

function listAllPages(content, limits) {
  const pagesById = new Map()
  const pendingIds = ['{}']
  for (const id of pendingIds) {
    if (pagesById.has(id)) continue
    pagesById.set(id, listRows(content, JSON.parse(id), limits))
    pendingIds.push(
      ...pagesById
        .get(id)
        .filter((row) => row.kind === 'page')
        .map((row) => row.id)
    )
  }
  return [...pagesById.values()]
}

function checkEveryList(checkPages) {
  const limits = fc.record({
    maxRowCount: fc.integer({ min: 12, max: 500 }),
    maxDepth: fc.constantFrom(4, null)
  })
  fc.assert(
    fc.property(fc.nat(3000), fc.boolean(), limits, (entryCount, isAlphabetical, limits) =>
      checkPages({
        pages: listAllPages(createContent(entryCount, isAlphabetical), limits),
        entryCount,
        limits
      })
    ),
    { seed: 1 }
  )
}

describe('fitList', () => {
  it('keeps every entry reachable', () => {
    checkEveryList(({ pages, entryCount }) => {
      expect(
        new Set(
          pages
            .flat()
            .filter((row) => row.kind === 'item')
            .map((row) => row.id)
        ).size
      ).toBe(entryCount)
    })
  })

  it('never exceeds the row limit', () => {
    checkEveryList(({ pages, limits }) => {
      expect(Math.max(...pages.map((rows) => rows.length))).toBeLessThanOrEqual(limits.maxRowCount)
    })
  })

  it('opens a ranked list with its first entries', () => {
    const rows = listRows(createContent(100, false), {}, { maxRowCount: 12, maxDepth: 4 })

    expect([rows[0].title, rows[11].title]).toEqual(['Entry 0', '89 more'])
  })

  it('opens an alphabetical list with named ranges', () => {
    const rows = listRows(createContent(100, true), {}, { maxRowCount: 12, maxDepth: 4 })

    expect(rows[0].title).toBe('Entry 0 – Entry 10')
  })

  it('returns to the first page when the open range no longer exists', () => {
    const rows = listRows(
      createContent(20, false),
      { ranges: [[50, 60]] },
      { maxRowCount: 12, maxDepth: 4 }
    )

    expect(rows[0].title).toBe('Entry 0')
  })
})
