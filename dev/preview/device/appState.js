import { createEmitter } from '../../../src/tools/createEmitter'

/** Treats a hidden page as the background. */
export function createPreviewAppState() {
  const { subscribe, emit } = createEmitter()
  let isActive = !document.hidden

  function changeState(isNowActive) {
    isActive = isNowActive
    emit(isActive)
  }
  document.addEventListener('visibilitychange', () => changeState(!document.hidden))

  return {
    isActive: () => isActive,
    subscribe,
    simulateForeground: () => changeState(true),
    simulateBackground: () => changeState(false)
  }
}
