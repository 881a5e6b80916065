import { createObservableValue } from '../../src/device/observableValue'

export function createFakeHardwareKeyboard() {
  const spaceKey = createObservableValue()

  return { subscribeToSpaceKey: spaceKey.subscribe, simulateSpaceKey: () => spaceKey.set() }
}
