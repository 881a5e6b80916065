import { createEmitter } from '../../src/tools/createEmitter'

export function createFakeHardwareKeyboard() {
  const spaceKey = createEmitter()

  return { subscribeToSpaceKey: spaceKey.subscribe, simulateSpaceKey: () => spaceKey.emit() }
}
