import { createEmitter } from '../tools/createEmitter'

/**
 * Holds the latest value that a native event delivered. `get` and `subscribe` fit
 * useSyncExternalStore.
 */
export function createObservableValue(initialValue) {
  const { subscribe, emit } = createEmitter()
  let value = initialValue

  return {
    get: () => value,
    set(nextValue) {
      value = nextValue
      emit(nextValue)
    },
    subscribe
  }
}
