/**
 * @param {{ startSec: number }[]} chapters Sorted by startSec.
 * @param {number} positionSec
 * @returns {number} The index of the chapter that contains positionSec, or -1 before the first.
 */
export function findChapterIndex(chapters, positionSec) {
  return chapters.findLastIndex((chapter) => chapter.startSec <= positionSec)
}
