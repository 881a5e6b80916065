import { KilocycleIntegrations } from 'kilocycle-integrations'

import { registerRequestHandlers } from './nativeRequests'
import { createObservableValue } from './observableValue'

/**
 * @typedef {object} CarTab
 * @property {string} id The list that the tab shows.
 * @property {string} title
 * @property {'presets' | 'radio' | 'podcasts' | 'brief'} icon
 */

/**
 * @typedef {object} CarRow
 * @property {'list' | 'page' | 'item' | 'message'} kind A `list` row opens the list `id` one level
 *   deeper. A `page` row replaces the displayed list by the list `id` on CarPlay, and acts as a
 *   `list` row on Android Auto. An `item` row calls `playItem`. A `message` row does nothing.
 * @property {string} id Never empty.
 * @property {string} title
 * @property {string} [subtitle]
 * @property {import('./plateRenderer').Artwork} [artwork]
 * @property {boolean} [isPlaying]
 * @property {number} [progress] The played part of an episode, 0 to 1.
 */

/**
 * @typedef {object} CarList
 * @property {string} title
 * @property {{ title?: string, rows: CarRow[] }[]} sections
 */

/**
 * @typedef {object} CarLimits
 * @property {number} maxRowCount Rows in one list over all sections, `page` rows included: 12 to
 *   500 on CarPlay, 100 on Android Auto. The car drops the excess.
 * @property {number | null} maxDepth Nested lists, the tab's included: 4 on CarPlay, whose fifth
 *   template is Now Playing. Null on Android Auto, which has no limit.
 */

/**
 * Each handler may return a promise. The car shows an error when a list takes more than 15 s.
 *
 * @typedef {object} CarHandlers
 * @property {() => CarTab[]} getTabs At most four.
 * @property {(params: { listId: string, limits: CarLimits }) => CarList} getList
 * @property {(params: { query: string, limits: CarLimits }) => CarList} search Android Auto only.
 * @property {(params: { itemId: string }) => import('./nativeRequests').PlaybackResult} playItem
 * @property {(params: { buttonId: string }) => void} pressButton
 */

/**
 * @typedef {object} NowPlayingButton
 * @property {string} id Never empty.
 * @property {string} title
 * @property {'heart' | 'heartFilled' | 'follow' | 'following'} icon
 */

/**
 * @typedef {object} CarDisplay
 * @property {(handlers: CarHandlers) => void} registerHandlers Call once, after rehydration.
 * @property {() => boolean} isConnected
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribeToConnection
 * @property {() => void} refreshLists Makes the car request its displayed lists again.
 * @property {(buttons: NowPlayingButton[]) => void} setNowPlayingButtons At most two. Android
 *   also shows them in the media notification.
 */

/** @returns {CarDisplay} */
export function createCarDisplay() {
  const connection = createObservableValue(false)

  KilocycleIntegrations.onCarConnectionChange(({ isConnected }) => connection.set(isConnected))
  KilocycleIntegrations.observeCarConnection()

  return {
    registerHandlers: (handlers) =>
      registerRequestHandlers({
        'car.getTabs': async () => ({ tabs: await handlers.getTabs() }),
        'car.getList': handlers.getList,
        'car.search': handlers.search,
        'car.playItem': handlers.playItem,
        'car.pressButton': handlers.pressButton
      }),
    isConnected: connection.get,
    subscribeToConnection: connection.subscribe,
    refreshLists: () => KilocycleIntegrations.refreshCarLists(),
    setNowPlayingButtons: (buttons) =>
      KilocycleIntegrations.setNowPlayingButtons(JSON.stringify(buttons))
  }
}
