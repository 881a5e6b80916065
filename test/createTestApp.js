import { createAppStore, getServices, startApp, stopApp } from '../src/store'
import { saveRecords } from '../src/store/records'

import { createFakeDevice } from './device'
import { createFakeStorage } from './device/storage'
import { testConfig } from './testConfig'

const runningStores = new Set()

async function stopStore(store) {
  if (runningStores.delete(store)) await store.dispatch(stopApp())
}

afterEach(() => Promise.all([...runningStores].map(stopStore)))

/**
 * Starts the real store on a fake device. It is stopped after the test.
 *
 * @param {object} [options]
 * @param {object} [options.device] Members that replace the fake device's own.
 * @param {object[]} [options.stations] The catalog.
 * @param {() => unknown} [options.loadStations] Replaces `stations`, for a slow or failing load.
 * @param {Record<string, object[]>} [options.records] Synced records by type, saved after the start.
 * @param {object} [options.config]
 */
export async function createTestApp(options = {}) {
  const { stations = [], loadStations = async () => stations, records = {} } = options
  const device = createFakeDevice(options.device)
  const config = { ...testConfig, ...options.config }
  const store = createAppStore({ device, config, loadStations })
  runningStores.add(store)

  await store.dispatch(startApp())
  for (const [type, list] of Object.entries(records)) store.dispatch(saveRecords(type, list))

  /** Stops this app and starts another on a copy of its storage and keychain. */
  async function restart(nextOptions = {}) {
    await stopStore(store)
    return createTestApp({
      loadStations: nextOptions.stations ? undefined : loadStations,
      config,
      ...nextOptions,
      device: {
        storage: createFakeStorage(new Map(device.storage.values)),
        secureStorage: createFakeStorage(new Map(device.secureStorage.values)),
        ...nextOptions.device
      }
    })
  }

  /** Resolves to the state as soon as `predicate(state)` holds. */
  function waitForState(predicate) {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(checkState)
      function checkState() {
        if (!predicate(store.getState())) return
        unsubscribe()
        resolve(store.getState())
      }
      checkState()
    })
  }

  return { store, ...store.dispatch(getServices()), restart, waitForState }
}
