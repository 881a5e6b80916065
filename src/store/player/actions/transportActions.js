import { selectBriefStories } from '../../brief'
import { selectPresetStations } from '../../presets'
import { selectNowPlaying } from '../nowPlaying'
import { playbackPaused, tuningMoved } from '../playerActions'
import { selectCurrentItem, selectIsPlaybackIntended, selectMedia } from '../playerSlice'

import { playItem, requestPlayback } from './playItem'
import { SKIP_BACKWARD_SEC, SKIP_FORWARD_SEC, seekTo, skipBy } from './seekActions'

export const pausePlayback = () => playbackPaused({ reason: 'user' })

/** Plays the current item, else the first preset. Resolves its outcome, or null with neither. */
export const resumePlayback = () => async (dispatch, getState) => {
  const [station] = selectPresetStations(getState())
  const item =
    selectNowPlaying(getState())?.item ?? (station && { type: 'station', id: station.id })
  return item ? dispatch(playItem(item)) : null
}

export const togglePlayback = () => (dispatch, getState) =>
  dispatch(selectIsPlaybackIntended(getState()) ? pausePlayback() : resumePlayback())

/** Moves the tuning wheel by `stepCount` presets, wrapping. Playback starts once it settles. */
export const stepPreset = (stepCount) => (dispatch, getState) => {
  const stationIds = selectPresetStations(getState()).map(({ id }) => id)
  if (stationIds.length === 0 || stepCount === 0) return

  const currentIndex = stationIds.indexOf(selectNowPlaying(getState())?.station?.id)
  // From an item that is not a preset, forward reaches the first preset and back the last.
  const startIndex = currentIndex === -1 && stepCount < 0 ? 0 : currentIndex
  dispatch(tuningMoved(stationIds.at((startIndex + stepCount) % stationIds.length)))
}

/** The next (1) and previous (-1) keys of the lock screen, a headset or a steering wheel. */
export const stepItem = (direction) => (dispatch, getState) => {
  switch (selectCurrentItem(getState())?.type) {
    case 'episode':
      return dispatch(skipBy(direction > 0 ? SKIP_FORWARD_SEC : -SKIP_BACKWARD_SEC))
    case 'brief':
    case 'briefStory':
      return dispatch(stepStory(direction))
    default:
      return dispatch(stepPreset(direction))
  }
}

const stepStory = (direction) => (dispatch, getState) => {
  const { item, storyId } = selectMedia(getState())
  const stories = selectBriefStories(getState())
  const story = stories[stories.findIndex(({ id }) => id === storyId) + direction]

  if (!story) return direction < 0 ? dispatch(seekTo(0)) : undefined
  if (item.type === 'brief') return dispatch(requestPlayback(item, { storyId: story.id }))
  return dispatch(playItem({ type: 'briefStory', id: story.id }))
}
