import { selectIsForeground, selectIsOnline } from '../runtime'

import { refreshFollowedShows } from './followActions'
import { selectFollows } from './followSelectors'

// An import or a sync adds follows in quick succession; one request loads them all.
export const NEW_FOLLOWS_DEBOUNCE_MS = 300

const isRefreshAllowed = (state) => selectIsOnline(state) && selectIsForeground(state)

export function startFollowsListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      isRefreshAllowed(state) && !isRefreshAllowed(previousState),
    effect(action, { dispatch, getState }) {
      if (selectFollows(getState()).length > 0) dispatch(refreshFollowedShows())
    }
  })

  startListening({
    predicate: (action, state, previousState) =>
      selectIsOnline(state) && selectFollows(state) !== selectFollows(previousState),
    async effect(action, { delay, dispatch, getOriginalState, getState, subscribe, unsubscribe }) {
      const previousIds = new Set(selectFollows(getOriginalState()).map(({ showId }) => showId))
      unsubscribe()
      await delay(NEW_FOLLOWS_DEBOUNCE_MS)
      subscribe()

      const newIds = selectFollows(getState())
        .map(({ showId }) => showId)
        .filter((showId) => !previousIds.has(showId))
      if (newIds.length > 0) dispatch(refreshFollowedShows(newIds))
    }
  })
}
