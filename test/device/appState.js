import { createEmitter } from '../../src/tools/createEmitter'

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter()
  let isActive = true

  function changeState(isNowActive) {
    isActive = isNowActive
    emit(isActive)
  }

  return {
    isActive: () => isActive,
    subscribe,
    simulateForeground: () => changeState(true),
    simulateBackground: () => changeState(false)
  }
}
