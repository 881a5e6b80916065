import { createSelector } from '@reduxjs/toolkit'

import { compareText } from '../../tools/compareText'
import { LATEST_EPISODES_KEY, selectEpisodes, selectList, selectShows } from '../podcasts'
import { selectRecord, selectRecords } from '../records'
import { SHALLOW_EQUAL_RESULT } from '../selectorOptions'

export const selectFollows = (state) => selectRecords(state, 'follows')

export const selectIsFollowing = (state, showId) =>
  selectRecord(state, 'follows', showId) !== undefined

// Sorts after every title.
const UNKNOWN_SHOW_SORT_KEY = '\uffff'

const getSortKey = (show) => show?.title.normalize('NFD').toLowerCase() ?? UNKNOWN_SHOW_SORT_KEY

/** Sorted by title. Shows that have not loaded yet come last. */
export const selectFollowedShowIds = createSelector(
  [selectFollows, selectShows],
  (follows, shows) =>
    follows
      .map(({ showId }) => ({ showId, sortKey: getSortKey(shows[showId]) }))
      .sort((a, b) => compareText(a.sortKey, b.sortKey) || compareText(a.showId, b.showId))
      .map(({ showId }) => showId),
  SHALLOW_EQUAL_RESULT
)

/** The latest episodes of the followed shows, newest first. */
export const selectLatestEpisodes = createSelector(
  [(state) => selectList(state, LATEST_EPISODES_KEY), selectEpisodes, selectFollows],
  (list, episodes, follows) => {
    const followedShowIds = new Set(follows.map((follow) => follow.showId))
    return (list?.ids ?? [])
      .map((episodeId) => episodes[episodeId])
      .filter((episode) => followedShowIds.has(episode?.showId))
  },
  SHALLOW_EQUAL_RESULT
)
