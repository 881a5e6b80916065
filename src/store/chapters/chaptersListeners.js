import { mediaSelected } from '../player/playerActions'
import { refreshEpisodeDetails, selectEpisodeDetails } from '../podcasts'
import { selectIsOnline } from '../runtime'

const MAX_DETAILS_AGE_MS = 60 * 60 * 1000

export function startChaptersListeners(startListening) {
  // Lists carry no chapters, so they load when an episode starts.
  startListening({
    actionCreator: mediaSelected,
    effect({ payload: { media } }, { dispatch, getState }) {
      if (media.item.type !== 'episode' || !selectIsOnline(getState())) return

      const loadedAtMs = selectEpisodeDetails(getState(), media.item.id)?.loadedAtMs ?? 0
      if (Date.now() - loadedAtMs > MAX_DETAILS_AGE_MS) {
        dispatch(refreshEpisodeDetails(media.item.id))
      }
    }
  })
}
