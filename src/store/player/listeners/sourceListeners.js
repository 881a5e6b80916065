import { getDownloadedFiles, selectDownload } from '../../downloads'
import { profileCleared } from '../../records'
import { appStarted } from '../../runtime'
import { selectIsAirplaneModeOn } from '../../settings'
import { requestPlayback } from '../actions/playItem'
import { selectCurrentStation } from '../nowPlaying'
import { downloadedArtworkRestored, playbackPaused, playerCleared } from '../playerActions'
import {
  selectCurrentEpisodeId,
  selectCurrentItem,
  selectIsMediaActive,
  selectPlayer
} from '../playerSlice'

/** Reacts when the current item's source is forbidden, replaced or deleted. */
export function startSourceListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsAirplaneModeOn(state) && !selectIsAirplaneModeOn(previousState),
    effect: (action, { dispatch, getState }) => {
      const { source } = selectPlayer(getState())
      if (source && !source.isDownload) dispatch(playbackPaused({ reason: 'airplaneMode' }))
    }
  })

  startListening({
    predicate: (action, state, previousState) => {
      const episodeId = selectCurrentEpisodeId(state)
      const isDownloaded = (state) => selectDownload(state, episodeId)?.state === 'done'
      return episodeId !== null && isDownloaded(state) && !isDownloaded(previousState)
    },
    effect: (action, listenerApi) => reopenCurrentItem(listenerApi)
  })

  // The path of a downloaded file changes when iOS updates the app, so it is not stored.
  startListening({
    actionCreator: appStarted,
    effect: async (action, { dispatch, getState, pause }) => {
      const episodeId = selectCurrentEpisodeId(getState())
      const files = episodeId && (await pause(dispatch(getDownloadedFiles(episodeId))))
      if (files) dispatch(downloadedArtworkRestored({ artworkUri: files.artworkUri }))
    }
  })

  startListening({
    predicate: (action, state, previousState) =>
      selectCurrentItem(state) === selectCurrentItem(previousState) &&
      Boolean(selectCurrentStation(previousState)?.isCustom) &&
      selectCurrentStation(state) !== selectCurrentStation(previousState),
    effect: (action, listenerApi) => {
      const station = selectCurrentStation(listenerApi.getState())
      const previousStation = selectCurrentStation(listenerApi.getOriginalState())

      if (!station) listenerApi.dispatch(playerCleared())
      else if (station.streamUrl !== previousStation.streamUrl) reopenCurrentItem(listenerApi)
    }
  })

  // An episode that played on would write the previous account's position into the next profile.
  startListening({
    actionCreator: profileCleared,
    effect: (action, { dispatch, getState }) => {
      if (selectCurrentEpisodeId(getState())) dispatch(playerCleared())
    }
  })
}

function reopenCurrentItem({ dispatch, getState }) {
  const { media, pendingRequestId, tuningStationId } = selectPlayer(getState())
  const isOtherItemRequested = pendingRequestId || tuningStationId
  if (selectIsMediaActive(getState()) && !isOtherItemRequested)
    dispatch(requestPlayback(media.item))
}
