export function createPreviewErrorMonitor() {
  const listeners = new Set()
  const notifyListeners = (error, isFatal) =>
    Promise.all([...listeners].map((listener) => listener({ error, isFatal })))

  window.addEventListener('error', (event) => notifyListeners(event.error ?? event.message, false))
  window.addEventListener('unhandledrejection', (event) => notifyListeners(event.reason, false))

  return {
    getPlatform: () => ({ platform: 'preview' }),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    simulateError: (message, { isFatal = true } = {}) =>
      notifyListeners(new Error(message), isFatal)
  }
}
