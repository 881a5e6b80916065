import { createFakeFoldPosture } from '../../../test/device/foldPosture'

const HINGES = {
  closed: null,
  openSideways: { state: 'flat', orientation: 'vertical' },
  openUpright: { state: 'flat', orientation: 'horizontal' },
  halfFolded: { state: 'halfOpened', orientation: 'horizontal' },
  book: { state: 'halfOpened', orientation: 'vertical' }
}

/** Simulates a hinge through the middle of the browser window. */
export function createPreviewFoldPosture({ posture: initialPosture = 'closed' } = {}) {
  const foldPosture = createFakeFoldPosture()
  let hinge = null

  function updateFold() {
    foldPosture.simulateFold(hinge && createFold(hinge))
  }

  /** @param {keyof HINGES} posture */
  function simulatePosture(posture) {
    if (!(posture in HINGES)) {
      throw new Error(`posture=${posture} is not one of ${Object.keys(HINGES).join(', ')}`)
    }
    hinge = HINGES[posture]
    updateFold()
  }

  simulatePosture(initialPosture ?? 'closed')
  window.addEventListener('resize', updateFold)

  return { ...foldPosture, simulatePosture }
}

function createFold({ state, orientation }) {
  const { innerWidth: width, innerHeight: height } = window
  const bounds =
    orientation === 'vertical'
      ? { x: width / 2, y: 0, width: 0, height }
      : { x: 0, y: height / 2, width, height: 0 }

  return { state, orientation, isSeparating: state === 'halfOpened', bounds }
}
