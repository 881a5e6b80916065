const MIN_SPLIT_WIDTH = 600
const MIN_SPLIT_HEIGHT = 560
const MIN_PANE_LENGTH = 280
const MIN_RECEIVER_WIDTH = 320
const MAX_RECEIVER_WIDTH = 440
const RECEIVER_WIDTH_RATIO = 0.44

/**
 * @typedef {object} Layout
 * @property {'single' | 'sideBySide' | 'stacked' | 'tabletop'} mode `single` has one pane.
 *   `sideBySide` and `stacked` have the receiver left of or above the lists. `tabletop` has the
 *   dial and meters above the hinge, and the controls or a list below it.
 * @property {number} receiverLength The width of the left pane, or the height of the upper one.
 * @property {number} hingeLength The gap between the panes.
 */

/**
 * Chooses the layout from the window alone, never from the device type.
 *
 * @returns {Layout}
 */
export function computeLayout({ width, height, fold }) {
  const foldedLayout = fold && computeFoldedLayout({ width, height, fold })
  if (foldedLayout) return foldedLayout

  if (width < MIN_SPLIT_WIDTH || height < MIN_SPLIT_HEIGHT) {
    return { mode: 'single', receiverLength: 0, hingeLength: 0 }
  }

  const preferredWidth = Math.round(width * RECEIVER_WIDTH_RATIO)
  const receiverLength = Math.min(MAX_RECEIVER_WIDTH, Math.max(MIN_RECEIVER_WIDTH, preferredWidth))
  return { mode: 'sideBySide', receiverLength, hingeLength: 0 }
}

function computeFoldedLayout({ width, height, fold }) {
  const isVertical = fold.orientation === 'vertical'
  const panes = isVertical
    ? { receiverLength: fold.bounds.x, hingeLength: fold.bounds.width }
    : { receiverLength: fold.bounds.y, hingeLength: fold.bounds.height }
  const listLength = (isVertical ? width : height) - panes.receiverLength - panes.hingeLength

  // A multitasking window can have the fold close to one edge, which leaves no room for a pane.
  if (Math.min(panes.receiverLength, listLength) < MIN_PANE_LENGTH) return null

  if (isVertical) return { mode: 'sideBySide', ...panes }
  if (fold.isSeparating) return { mode: 'tabletop', ...panes }
  // A flip phone that is fully open is an ordinary phone.
  return width >= MIN_SPLIT_WIDTH ? { mode: 'stacked', ...panes } : null
}
