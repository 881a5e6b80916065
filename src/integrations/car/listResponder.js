import { i18n } from '../../i18n'
import { withTimeout } from '../../tools/withTimeout'

import { createMessageRow } from './carRows'

const LOADING_ROW_DELAY_MS = 2000
// Longer than a request's timeout. The end of a slow load makes the car request every displayed
// list, so two slow lists would otherwise reload each other without end.
const SLOW_RESULT_LIFETIME_MS = 20_000

const createLoadingList = () => ({
  title: i18n.t('general.appName'),
  sections: [{ rows: [createMessageRow('general.loading')] }]
})

const settlesInTime = (promise) =>
  withTimeout(Promise.allSettled([promise]), LOADING_ROW_DELAY_MS).then(
    () => true,
    () => false
  )

/**
 * Returns the car's `getList` handler. It answers a slow list with a loading row, calls
 * `refreshLists` once the list has loaded, and keeps the result for the requests that follow.
 *
 * @param {object} options
 * @param {(request: { listId: string, limits: object }) => Promise<object>} options.loadList
 * @param {() => unknown} options.getListInputs A kept result is valid while this value is the same.
 * @param {() => void} options.refreshLists
 */
export function createListResponder({ loadList, getListInputs, refreshLists }) {
  const slowLoadsByKey = new Map()

  function removeStaleLoads() {
    for (const [key, { inputs, expiresAtMs }] of slowLoadsByKey) {
      if (inputs !== getListInputs() || Date.now() > expiresAtMs) slowLoadsByKey.delete(key)
    }
  }

  async function keepSlowLoad(key, load) {
    slowLoadsByKey.set(key, load)
    await Promise.allSettled([load.promise])
    load.expiresAtMs = Date.now() + SLOW_RESULT_LIFETIME_MS
    refreshLists()
  }

  return async function getList(request) {
    removeStaleLoads()
    const key = `${request.limits.maxRowCount}:${request.listId}`
    const slowLoad = slowLoadsByKey.get(key)
    const load = slowLoad ?? {
      inputs: getListInputs(),
      promise: loadList(request),
      expiresAtMs: Infinity
    }

    if (await settlesInTime(load.promise)) return load.promise
    if (!slowLoad) keepSlowLoad(key, load)
    return createLoadingList()
  }
}
