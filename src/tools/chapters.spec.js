import { findChapterIndex, layOutChapterMarks } from './chapters'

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

describe('layOutChapterMarks', () => {
  const scale = { durationSec: 600, width: 300, minLabelSpacing: 44 }

  it('labels only the marks that have room', () => {
    expect(layOutChapterMarks(chapters, scale)).toEqual([
      { index: 0, x: 5, isLabelled: true },
      { index: 1, x: 30, isLabelled: false },
      { index: 2, x: 150, isLabelled: true }
    ])
  })

  it('omits chapters that start after the audio ends', () => {
    expect(layOutChapterMarks(chapters, { ...scale, durationSec: 100 })).toHaveLength(2)
  })
})
