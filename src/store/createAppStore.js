import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { FLUSH, PAUSE, PERSIST, REHYDRATE } from 'redux-persist'

import { createCatalog } from '../catalog'
import { createCoalescingQueue } from '../tools/coalescingQueue'

import { api } from './apis'
import { reportCrash } from './crashes'
import { startAppListeners } from './listeners'
import { createPersistence, storageLoaded } from './persistence'
import { createRootReducer, persistenceDeclarations } from './rootReducer'

// The development checks walk the whole state on each action. These parts can hold
// thousands of objects, all of them from JSON.
const UNCHECKED_PATHS = ['records', 'podcasts', api.reducerPath]
const CHECK_WARNING_THRESHOLD_MS = 5000

/**
 * Thunks and listeners receive `{ device, config, catalog }` as their extra argument.
 * Dispatch `startApp()` next.
 */
export function createAppStore({ device, config, loadStations }) {
  const persistence = createPersistence(device.storage, persistenceDeclarations)
  const lifecycle = { store: null, startPromise: null, unsubscribeFunctions: [] }
  const extra = {
    device,
    config,
    catalog: createCatalog(loadStations),
    persistence,
    lifecycle,
    enqueueSync: createCoalescingQueue(),
    enqueueCrashUpload: createCoalescingQueue()
  }

  function handleListenerError(error) {
    console.error('A store listener failed', error)
    lifecycle.store.dispatch(reportCrash(error))
  }

  const listenerMiddleware = createListenerMiddleware({ extra, onError: handleListenerError })
  startAppListeners(listenerMiddleware.startListening)

  const checkOptions = { ignoredPaths: UNCHECKED_PATHS, warnAfter: CHECK_WARNING_THRESHOLD_MS }
  lifecycle.store = configureStore({
    reducer: createRootReducer(persistence),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: checkOptions,
        serializableCheck: {
          ...checkOptions,
          ignoredActions: [FLUSH, PAUSE, PERSIST, REHYDRATE, storageLoaded.type]
        }
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
    // By default, batched notifications wait for an animation frame. The background has none.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } })
  })
  return lifecycle.store
}

/** `store.dispatch(getServices())` hands the extra argument to React and to the integrations. */
export const getServices =
  () =>
  (dispatch, getState, { device, config, catalog }) => ({ device, config, catalog })
