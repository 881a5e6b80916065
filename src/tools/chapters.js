/**
 * @param {{ startSec: number }[]} chapters Sorted by startSec.
 * @param {number} positionSec
 * @returns {number} The index of the chapter that contains positionSec, or -1 before the first.
 */
export function findChapterIndex(chapters, positionSec) {
  return chapters.findLastIndex((chapter) => chapter.startSec <= positionSec)
}

/**
 * Places chapters on a scale. A mark is labelled only if it is at least `minLabelSpacing` from the
 * previous labelled one, so that touch targets never overlap.
 *
 * @returns {{ index: number, x: number, isLabelled: boolean }[]} Empty when durationSec is 0.
 */
export function layOutChapterMarks(chapters, { durationSec, width, minLabelSpacing }) {
  let lastLabelX = -Infinity
  return chapters
    .filter((chapter) => chapter.startSec < durationSec)
    .map((chapter, index) => {
      const x = (chapter.startSec / durationSec) * width
      const isLabelled = x - lastLabelX >= minLabelSpacing
      if (isLabelled) lastLabelX = x
      return { index, x, isLabelled }
    })
}
