import { createObservableValue } from '../../src/device/observableValue'

export function createFakeAudioLevel() {
  const level = createObservableValue({ left: 0, right: 0 })

  return { subscribe: level.subscribe, simulateLevel: level.set }
}
