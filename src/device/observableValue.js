/**
 * Holds the latest value that a native event delivered. `get` and `subscribe` fit
 * useSyncExternalStore.
 */
export function createObservableValue(initialValue) {
  const listeners = new Set()
  let value = initialValue

  return {
    get: () => value,
    set(nextValue) {
      value = nextValue
      listeners.forEach((listener) => listener(nextValue))
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
