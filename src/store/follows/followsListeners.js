import { selectIsForeground, selectIsOnline } from '../runtime'

import { refreshFollowedShows } from './followActions'
import { selectFollows } from './followSelectors'

// An import or a sync adds follows in quick succession; one request loads them all.
const NEW_FOLLOWS_DEBOUNCE_MS = 300

const isRefreshAllowed = (state) => selectIsOnline(state) && selectIsForeground(state)

const haveFollowsChangedOnline = (action, state, previousState) =>
  selectIsOnline(state) && selectFollows(state) !== selectFollows(previousState)

export function startFollowsListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      isRefreshAllowed(state) && !isRefreshAllowed(previousState),
    effect(action, { dispatch, getState }) {
      if (selectFollows(getState()).length > 0) dispatch(refreshFollowedShows())
    }
  })

  startListening({
    predicate: haveFollowsChangedOnline,
    async effect(action, listenerApi) {
      const { condition, dispatch, getOriginalState, getState } = listenerApi
      const previousIds = new Set(selectFollows(getOriginalState()).map(({ showId }) => showId))

      listenerApi.unsubscribe()
      let isChanging = true
      while (isChanging) {
        isChanging = await condition(haveFollowsChangedOnline, NEW_FOLLOWS_DEBOUNCE_MS)
      }
      listenerApi.subscribe()

      const newIds = selectFollows(getState())
        .map(({ showId }) => showId)
        .filter((showId) => !previousIds.has(showId))
      if (newIds.length > 0) dispatch(refreshFollowedShows(newIds))
    }
  })
}
