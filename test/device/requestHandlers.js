/** Holds calls until handlers are registered, as native code does on a cold start. */
export function createRequestHandlers() {
  let registerHandlers
  const handlers = new Promise((resolve) => {
    registerHandlers = resolve
  })

  return {
    registerHandlers,
    callHandler: async (name, params) => (await handlers)[name](params)
  }
}
