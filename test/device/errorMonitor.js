export function createFakeErrorMonitor() {
  const listeners = new Set()

  return {
    getPlatform: () => ({ platform: 'ios', osVersion: '26.0' }),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    /** Resolves when the phone would hand the error on to the system. */
    simulateError: (error, { isFatal = true } = {}) =>
      Promise.all([...listeners].map((listener) => listener({ error, isFatal })))
  }
}
