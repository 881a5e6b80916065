import { createEmitter } from '../../../src/tools/createEmitter'

/** Follows the browser's online state, which Playwright's `setOffline` changes. */
export function createPreviewNetworkMonitor() {
  const { subscribe, emit } = createEmitter()
  let connectionType = 'wifi'

  const readState = () => ({
    isConnected: navigator.onLine,
    type: navigator.onLine ? connectionType : 'none'
  })
  window.addEventListener('online', () => emit(readState()))
  window.addEventListener('offline', () => emit(readState()))

  return {
    getState: async () => readState(),
    subscribe,
    simulateConnectionType(type) {
      connectionType = type
      emit(readState())
    }
  }
}
