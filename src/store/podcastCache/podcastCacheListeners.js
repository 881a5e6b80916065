import { isAnyOf } from '@reduxjs/toolkit'

import { selectFollowedShowIds } from '../follows'
import { selectRecentItems } from '../history'
import { selectCurrentEpisodeId } from '../player'
import { cachePruned, episodeDetailsLoaded, firstPageLoaded } from '../podcasts'
import { profileCleared } from '../records'
import { appStarted } from '../runtime'
import { selectUpNextEpisodeIds } from '../upNext'

// The browser, a category and a show can be on the navigation stack together, each scrolled far.
const ACTIVE_LIST_COUNT = 3

function selectPinnedEpisodeIds(state) {
  const recentEpisodes = selectRecentItems(state).filter((item) => item.type === 'episode')
  return [
    selectCurrentEpisodeId(state),
    ...selectUpNextEpisodeIds(state),
    ...recentEpisodes.map((item) => item.id)
  ].filter(Boolean)
}

/** Bounds the podcast cache. It is outside `podcasts` because the pinning domains import that one. */
export function startPodcastCacheListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, firstPageLoaded, episodeDetailsLoaded, profileCleared),
    effect(action, { dispatch, getState }) {
      dispatch(
        cachePruned({
          pinnedShowIds: selectFollowedShowIds(getState()),
          pinnedEpisodeIds: selectPinnedEpisodeIds(getState()),
          activeListCount: appStarted.match(action) ? 0 : ACTIVE_LIST_COUNT
        })
      )
    }
  })
}
