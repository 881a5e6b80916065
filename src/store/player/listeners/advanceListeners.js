import { selectBriefStories } from '../../brief'
import { selectDownloadedEpisode } from '../../downloads'
import { episodeMarkedPlayed } from '../../positions'
import { selectIsOnline } from '../../runtime'
import { removeFromUpNext, selectUpNextEpisodeIds } from '../../upNext'
import { playItem, requestPlayback } from '../actions/playItem'
import { ERROR_KEYS } from '../playbackErrors'
import { playbackEnded, sleepTimerChanged } from '../playerActions'
import {
  selectCurrentEpisodeId,
  selectIsMediaActive,
  selectIsPlaybackIntended,
  selectMedia,
  selectSleepTimer
} from '../playerSlice'

/** Chooses what follows an episode or a story that has ended. */
export function startAdvanceListeners(startListening) {
  startListening({
    actionCreator: playbackEnded,
    effect: (action, { dispatch, getState }) => {
      if (selectSleepTimer(getState())?.endOfEpisode) return dispatch(sleepTimerChanged(null))
      // The listener has already asked for something else.
      if (selectIsPlaybackIntended(getState())) return

      const media = selectMedia(getState())
      if (media.item.type === 'episode') return dispatch(playUpNext(media.item.id))
      if (media.item.type === 'brief') return dispatch(playFollowingStory(media))
    }
  })

  startListening({
    actionCreator: episodeMarkedPlayed,
    effect: ({ payload: episodeId }, { dispatch, getState }) => {
      const isCurrent = selectCurrentEpisodeId(getState()) === episodeId
      if (isCurrent && selectIsMediaActive(getState())) dispatch(playbackEnded())
    }
  })
}

const playUpNext = (endedEpisodeId) => async (dispatch, getState) => {
  dispatch(removeFromUpNext(endedEpisodeId))

  for (const episodeId of selectUpNextEpisodeIds(getState())) {
    const isReachable = selectIsOnline(getState()) || selectDownloadedEpisode(getState(), episodeId)
    if (!isReachable) continue

    const { errorKey } = await dispatch(playItem({ type: 'episode', id: episodeId }))
    if (errorKey !== ERROR_KEYS.itemMissing) return
    dispatch(removeFromUpNext(episodeId))
  }
}

const playFollowingStory =
  ({ item, storyId }) =>
  async (dispatch, getState) => {
    const stories = selectBriefStories(getState())
    const endedIndex = stories.findIndex((story) => story.id === storyId)
    // A new edition has replaced the one that was playing.
    if (endedIndex === -1) return

    for (const story of stories.slice(endedIndex + 1)) {
      const { errorKey } = await dispatch(requestPlayback(item, { storyId: story.id }))
      if (errorKey !== ERROR_KEYS.storyUnavailable) return
    }
  }
