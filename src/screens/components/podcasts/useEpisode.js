import { useDispatch, useSelector } from 'react-redux'

import { selectDownloadedEpisode } from '../../../store/downloads'
import {
  pausePlayback,
  playItem,
  selectCurrentEpisodeId,
  selectIsPlaybackIntended
} from '../../../store/player'
import { selectEpisode, selectShow } from '../../../store/podcasts'

/** `{ episode, show }` from the cache or from the episode's download; undefined when in neither. */
export function useEpisode(episodeId) {
  const episode = useSelector(
    (state) => selectEpisode(state, episodeId) ?? selectDownloadedEpisode(state, episodeId)?.episode
  )
  const show = useSelector(
    (state) => selectShow(state, episode?.showId) ?? selectDownloadedEpisode(state, episodeId)?.show
  )
  return { episode, show }
}

export function useEpisodePlayback(episodeId) {
  const dispatch = useDispatch()
  const isCurrent = useSelector((state) => selectCurrentEpisodeId(state) === episodeId)
  const isPlaying = useSelector((state) => isCurrent && selectIsPlaybackIntended(state))
  const playFrom = (startSec) =>
    dispatch(playItem({ type: 'episode', id: episodeId }, { startSec }))

  return {
    isCurrent,
    isPlaying,
    playFrom,
    togglePlayback: () => (isPlaying ? dispatch(pausePlayback()) : playFrom(undefined))
  }
}
