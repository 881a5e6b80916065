/** A TurboModule whose methods are Jest mocks, with `emit(eventName, event)` and `reset()`. */
export function createFakeNativeModule({ eventNames, methodNames }) {
  const subscriptions = new Set()

  function subscribe(eventName, listener) {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) }
    subscriptions.add(subscription)
    return subscription
  }

  const methods = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]))
  const events = Object.fromEntries(
    eventNames.map((name) => [name, (listener) => subscribe(name, listener)])
  )

  return {
    ...methods,
    ...events,
    emit(eventName, event) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(event)
      }
    },
    reset() {
      subscriptions.clear()
      Object.values(methods).forEach((method) => method.mockReset())
    }
  }
}
