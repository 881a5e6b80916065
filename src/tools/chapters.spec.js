import { findChapterIndex } from './chapters'

const chapters = [{ startSec: 10 }, { startSec: 60 }, { startSec: 300 }]

describe('findChapterIndex', () => {
  it.each([
    [9.9, -1],
    [10, 0],
    [59.9, 0],
    [60, 1],
    [9000, 2]
  ])('maps positionSec=%d to index %d', (positionSec, expectedIndex) => {
    expect(findChapterIndex(chapters, positionSec)).toBe(expectedIndex)
  })

  it('returns -1 for an episode without chapters', () => {
    expect(findChapterIndex([], 30)).toBe(-1)
  })
})
