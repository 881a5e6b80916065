import { createRequestHandlers } from './requestHandlers'

export function createFakeWidgetHost() {
  const { registerHandlers, callHandler } = createRequestHandlers()
  const publishedSnapshots = []

  return {
    publishedSnapshots,
    registerHandlers,
    async publishSnapshot(snapshot) {
      publishedSnapshots.push(snapshot)
    },
    simulateAction: (action) => callHandler('performAction', action)
  }
}
