import { i18n } from '../src/i18n'
import { playItem, selectPlayerErrorKey, selectPlayerStatus } from '../src/store/player'
import { episodeDetailsLoaded } from '../src/store/podcasts'
import { togglePreset } from '../src/store/presets'
import { loadCatalog } from '../src/store/stations'

import { createTestApp } from './createTestApp'
import { scienceEpisodes, scienceShow } from './factories/podcasts'
import { testStations } from './factories/stations'

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)

/** createTestApp with a loaded catalog, cached episodes and shorthands. Needs fake timers. */
export async function createPlayerTestApp({ presets = [], ...options } = {}) {
  const app = addShorthands(await createTestApp({ stations: testStations, ...options }))

  await app.store.dispatch(loadCatalog())
  for (const station of presets) app.store.dispatch(togglePreset(station.id))
  for (const episode of scienceEpisodes) {
    app.store.dispatch(
      episodeDetailsLoaded({ episode, show: scienceShow, notes: [], chapters: [] })
    )
  }
  return app
}

function addShorthands(app) {
  const { store, device } = app
  const select = (selector, ...parameters) => selector(store.getState(), ...parameters)

  /** Dispatches `action`, and lets everything run that needs no time. */
  async function dispatch(action) {
    store.dispatch(action)
    await advanceTime(0)
  }

  return {
    ...app,
    audioPlayer: device.audioPlayer,
    select,
    dispatch,
    playStation: ({ id }) => dispatch(playItem({ type: 'station', id })),
    playEpisode: ({ id }) => dispatch(playItem({ type: 'episode', id })),
    getStatus: () => select(selectPlayerStatus),
    getErrorMessage: () => select(selectPlayerErrorKey) && i18n.t(select(selectPlayerErrorKey)),
    getNoticeMessage() {
      const { notice } = store.getState().ui
      return notice && i18n.t(notice.messageKey, notice.values)
    },
    listLoadedUrls: () => device.audioPlayer.loadedSources.map(({ url }) => url),
    /** While offline, every http source fails to load. */
    async setOnline(isConnected) {
      device.audioPlayer.getLoadResult = ({ url }) =>
        isConnected || url.startsWith('file:') ? 'playing' : 'failed'
      device.networkMonitor.simulateChange({ isConnected })
      await advanceTime(0)
    },
    restart: async (options) => addShorthands(await app.restart(options))
  }
}
