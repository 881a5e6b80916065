import { KilocycleDevice } from 'kilocycle-device'

import { createObservableValue } from './observableValue'

/**
 * @typedef {object} Fold
 * @property {'flat' | 'halfOpened'} state
 * @property {'vertical' | 'horizontal'} orientation The direction in which the hinge runs.
 * @property {boolean} isSeparating True when the hinge divides the window into two areas.
 * @property {{ x: number, y: number, width: number, height: number }} bounds The hinge in window
 *   coordinates, in dp. Its thickness is 0 on a seamless display.
 */

/**
 * @typedef {object} FoldPosture
 * @property {() => Fold | null} getFold Null when no hinge crosses the window, as on a closed
 *   foldable and on iOS.
 * @property {(listener: (fold: Fold | null) => void) => () => void} subscribe
 */

/** @returns {FoldPosture} */
export function createFoldPosture() {
  const fold = createObservableValue(null)

  KilocycleDevice.onFoldsChange(({ folds }) => fold.set(folds[0] ?? null))
  KilocycleDevice.observeFolds()

  return { getFold: fold.get, subscribe: fold.subscribe }
}
