import { useDispatch, useSelector } from 'react-redux'

import { selectSynthesizingStoryId } from '../../../store/brief'
import {
  pausePlayback,
  playItem,
  resumePlayback,
  selectIsPlaybackIntended,
  selectNowPlaying,
  selectPlayerStatus
} from '../../../store/player'

function selectCurrentStoryId(state) {
  const status = selectPlayerStatus(state)
  if (status === 'idle') return null
  // The player keeps the previous item until the device has synthesized the requested story.
  const requestedStoryId = status === 'loading' ? selectSynthesizingStoryId(state) : null
  return requestedStoryId ?? selectNowPlaying(state)?.storyId
}

export function useStoryPlayback(storyId) {
  const dispatch = useDispatch()
  const isCurrent = useSelector((state) => selectCurrentStoryId(state) === storyId)
  const isPlaying = useSelector((state) => isCurrent && selectIsPlaybackIntended(state))

  return {
    isCurrent,
    isPlaying,
    // A story that was paused during "Play all" resumes as part of it.
    playStory: () =>
      dispatch(isCurrent ? resumePlayback() : playItem({ type: 'briefStory', id: storyId })),
    pauseStory: () => dispatch(pausePlayback())
  }
}
