import { refreshEpisodeDetails } from './actions/episodeActions'
import { episodeDetailsLoaded } from './podcastsSlice'

export const PENDING_CHAPTERS_DELAYS_MS = [1000, 3000, 10_000]

export function startPodcastsListeners(startListening) {
  // The server fetches a publisher's chapter file after the first request for its episode.
  startListening({
    actionCreator: episodeDetailsLoaded,
    async effect({ payload: { episode, areChaptersPending, retryCount } }, { delay, dispatch }) {
      if (!areChaptersPending || retryCount >= PENDING_CHAPTERS_DELAYS_MS.length) return

      await delay(PENDING_CHAPTERS_DELAYS_MS[retryCount])
      dispatch(refreshEpisodeDetails(episode.id, retryCount + 1))
    }
  })
}
