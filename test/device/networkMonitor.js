import { createEmitter } from '../../src/tools/createEmitter'

export function createFakeNetworkMonitor() {
  const { subscribe, emit } = createEmitter()
  let state = { isConnected: true, type: 'wifi' }

  return {
    getState: async () => state,
    subscribe,
    simulateChange({ isConnected, type = isConnected ? 'wifi' : 'none' }) {
      state = { isConnected, type }
      emit(state)
    }
  }
}
