import { KilocycleIntegrations } from 'kilocycle-integrations'

import { registerRequestHandlers } from './nativeRequests'
import { renderArtwork } from './plateRenderer'

const MAX_PRESET_COUNT = 4

/**
 * @typedef {object} WidgetItem
 * @property {string} id The station id, in `presets` and `lastStation`.
 * @property {string} title
 * @property {string} subtitle
 * @property {import('./plateRenderer').Artwork} artwork
 * @property {boolean} isPlaying
 */

/**
 * The widgets have their own text for their empty states, since they exist before the first launch.
 *
 * @typedef {object} WidgetSnapshot
 * @property {WidgetItem | null} nowPlaying
 * @property {string} statusText One line on the Now Playing widget, such as "Live" or "Paused".
 * @property {WidgetItem[]} presets The widget shows the first four.
 * @property {WidgetItem | null} lastStation
 * @property {string | null} noticeText Replaces the heading of every widget, such as "Airplane mode
 *   is on."
 */

/**
 * Now Playing sends `togglePlayback`. The other widgets send `toggleStation`, which pauses that
 * station if it is playing and plays it otherwise. The store decides, since a widget can be stale.
 *
 * @typedef {{ type: 'togglePlayback' } | { type: 'toggleStation', stationId: string }} WidgetAction
 */

/**
 * @typedef {object} WidgetHost
 * @property {(handlers: { performAction: (action: WidgetAction) =>
 *   Promise<import('./nativeRequests').PlaybackResult> }) => void} registerHandlers Call once,
 *   after rehydration.
 * @property {(snapshot: WidgetSnapshot) => Promise<void>} publishSnapshot Redraws the widgets. iOS
 *   limits redraws, so publish only a changed snapshot.
 */

/** @returns {WidgetHost} */
export function createWidgetHost() {
  let latestSnapshot = null
  let publishedJson = null

  async function publishRendered(snapshot, renderOptions) {
    const snapshotJson = JSON.stringify(await renderSnapshot(snapshot, renderOptions))
    if (snapshot !== latestSnapshot || snapshotJson === publishedJson) return

    publishedJson = snapshotJson
    try {
      await KilocycleIntegrations.publishWidgetSnapshot(snapshotJson)
    } catch (error) {
      publishedJson = null
      throw error
    }
  }

  return {
    registerHandlers: ({ performAction }) =>
      registerRequestHandlers({ 'widget.performAction': performAction }),

    async publishSnapshot(snapshot) {
      latestSnapshot = snapshot
      // The first pass uses cached images, so that a slow logo does not delay the playback state.
      await publishRendered(snapshot, { isDownloadAllowed: false })
      if (snapshot === latestSnapshot) await publishRendered(snapshot, { isDownloadAllowed: true })
    }
  }
}

async function renderSnapshot(snapshot, renderOptions) {
  async function renderItem(item) {
    if (!item) return null

    const { artwork, ...fields } = item
    return { ...fields, artworkUri: await renderArtwork(artwork, renderOptions) }
  }

  const items = [
    snapshot.nowPlaying,
    snapshot.lastStation,
    ...snapshot.presets.slice(0, MAX_PRESET_COUNT)
  ]
  const [nowPlaying, lastStation, ...presets] = await Promise.all(items.map(renderItem))
  return { ...snapshot, nowPlaying, lastStation, presets }
}
