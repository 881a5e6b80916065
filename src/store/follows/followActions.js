import { sendMutation } from '../apis'
import { firstPageLoaded, LATEST_EPISODES_KEY, selectShow, trackRequest } from '../podcasts'
import { deleteRecord, saveRecord, selectRecord } from '../records'
import { showNotice } from '../ui'

import { selectFollowedShowIds, selectIsFollowing, selectLatestEpisodes } from './followSelectors'

export const MAX_LATEST_EPISODE_COUNT = 100
const LATEST_EPISODES_PER_SHOW = 3
// Parsing and validating a larger reply would block the UI.
const SHOWS_PER_REQUEST = 100

export const followShow = (showId) => (dispatch, getState) => {
  if (selectIsFollowing(getState(), showId)) return
  dispatch(saveRecord('follows', { showId, followedAt: new Date().toISOString() }))
}

const unfollowShow = (showId) => (dispatch, getState) => {
  const follow = selectRecord(getState(), 'follows', showId)
  const title = selectShow(getState(), showId)?.title
  dispatch(deleteRecord('follows', showId))
  dispatch(
    showNotice({
      messageKey: title ? 'podcasts.follow.removed' : 'podcasts.follow.removedUntitled',
      values: { title },
      action: { labelKey: 'general.undo', action: saveRecord('follows', follow) }
    })
  )
}

export const toggleFollow = (showId) => (dispatch, getState) =>
  dispatch(selectIsFollowing(getState(), showId) ? unfollowShow(showId) : followShow(showId))

const loadLatestEpisodesBatch = (showIds) => async (dispatch, getState) => {
  const latestEpisodesRequest = { showIds, episodesPerShow: LATEST_EPISODES_PER_SHOW }
  const reply = await dispatch(sendMutation('listLatestEpisodes', { latestEpisodesRequest }))
  // A show can be unfollowed, or the listener can sign out, during the request.
  const entries = reply.shows.filter(({ show }) => selectIsFollowing(getState(), show.id))

  const otherEpisodes = selectLatestEpisodes(getState()).filter(
    (episode) => !showIds.includes(episode.showId)
  )
  const episodes = [...otherEpisodes, ...entries.flatMap((entry) => entry.episodes)]
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt))
    .slice(0, MAX_LATEST_EPISODE_COUNT)

  dispatch(
    firstPageLoaded({
      key: LATEST_EPISODES_KEY,
      entityType: 'episodes',
      entities: episodes,
      relatedShows: entries.map((entry) => entry.show),
      nextCursor: null
    })
  )
}

/**
 * Loads followed shows with their latest episodes: those in `showIds`, by default all of them.
 * Never rejects. It resolves the ApiError of a failure, and records it under LATEST_EPISODES_KEY.
 */
export const refreshFollowedShows = (showIds) => (dispatch, getState) => {
  const requestedIds = showIds ?? selectFollowedShowIds(getState())
  return dispatch(
    trackRequest(LATEST_EPISODES_KEY, async () => {
      for (let start = 0; start < requestedIds.length; start += SHOWS_PER_REQUEST) {
        const batch = requestedIds.slice(start, start + SHOWS_PER_REQUEST)
        await dispatch(loadLatestEpisodesBatch(batch))
      }
    })
  )
}
