import { createObservableValue } from '../../src/device/observableValue'

export function createFakeFoldPosture() {
  const fold = createObservableValue(null)

  return { getFold: fold.get, subscribe: fold.subscribe, simulateFold: fold.set }
}
