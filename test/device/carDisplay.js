import { createObservableValue } from '../../src/device/observableValue'

import { createRequestHandlers } from './requestHandlers'

const CARPLAY_LIMITS = { maxRowCount: 500, maxDepth: 4 }

export function createFakeCarDisplay() {
  const { registerHandlers, callHandler } = createRequestHandlers()
  const connection = createObservableValue(false)
  const refreshCount = createObservableValue(0)
  const nowPlayingButtons = createObservableValue([])

  return {
    registerHandlers,
    isConnected: connection.get,
    subscribeToConnection: connection.subscribe,
    refreshLists: () => refreshCount.set(refreshCount.get() + 1),
    setNowPlayingButtons: nowPlayingButtons.set,

    getRefreshCount: refreshCount.get,
    subscribeToRefresh: refreshCount.subscribe,
    getNowPlayingButtons: nowPlayingButtons.get,
    subscribeToNowPlayingButtons: nowPlayingButtons.subscribe,
    simulateConnection: connection.set,
    simulateTabsRequest: () => callHandler('getTabs'),
    simulateListRequest: (listId, limits = CARPLAY_LIMITS) =>
      callHandler('getList', { listId, limits }),
    simulateSearch: (query, limits = CARPLAY_LIMITS) => callHandler('search', { query, limits }),
    simulateItemTap: (itemId) => callHandler('playItem', { itemId }),
    simulateButtonPress: (buttonId) => callHandler('pressButton', { buttonId })
  }
}
