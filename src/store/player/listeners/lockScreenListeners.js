import { createSelector, isAnyOf } from '@reduxjs/toolkit'

import { getInitials } from '../../../catalog'
import { i18n } from '../../../i18n'
import { getPlateColor } from '../../../tools/plateColors'
import { selectIsNetworkAllowed } from '../../runtime'
import { SKIP_BACKWARD_SEC, SKIP_FORWARD_SEC } from '../actions/seekActions'
import { getArtworkOwner, selectCurrentStation } from '../nowPlaying'
import { mediaSelected, plateRendered, playerCleared } from '../playerActions'
import { selectMedia, selectPlayer } from '../playerSlice'

const CONTROLS_BY_ITEM_TYPE = {
  station: ['previous', 'next'],
  episode: ['skip', 'seek'],
  brief: ['previous', 'next', 'seek'],
  briefStory: ['previous', 'next', 'seek']
}

function selectStatusText(state) {
  const { status, errorKey, songTitle } = selectPlayer(state)
  if (errorKey) return i18n.t(errorKey)
  return status === 'reconnecting' ? i18n.t('player.reconnecting') : songTitle
}

function selectArtworkUri(state) {
  const { media, source, plateUri } = selectPlayer(state)
  if (media?.item.type !== 'episode') return plateUri
  // The platform downloads a remote URL by itself.
  return source?.artworkUri ?? (selectIsNetworkAllowed(state) ? media.artworkUrl : null)
}

const selectLockScreen = createSelector(
  [selectMedia, selectCurrentStation, selectStatusText, selectArtworkUri],
  (media, station, statusText, artworkUri) =>
    media && {
      // A custom station can be renamed while it plays.
      title: station?.name ?? media.title,
      subtitle: statusText ?? media.subtitle,
      artworkUri,
      controls: CONTROLS_BY_ITEM_TYPE[media.item.type],
      skipIntervalsSec: { forward: SKIP_FORWARD_SEC, backward: SKIP_BACKWARD_SEC }
    }
)

function describePlate(media) {
  const { id, title } = getArtworkOwner(media)
  return { initials: getInitials(title), color: getPlateColor(id), logoUrl: media.artworkUrl }
}

export function startLockScreenListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectLockScreen(state) !== selectLockScreen(previousState),
    effect: (action, { getState, extra }) => {
      const lockScreen = selectLockScreen(getState())
      if (lockScreen) extra.device.audioPlayer.setNowPlaying(lockScreen)
    }
  })

  startListening({
    matcher: isAnyOf(mediaSelected, playerCleared),
    effect: async (action, { cancelActiveListeners, dispatch, getState, pause, extra }) => {
      cancelActiveListeners()
      const { media, plateUri } = selectPlayer(getState())
      if (!media || media.item.type === 'episode') return

      async function renderPlate(plate) {
        // Playback does not depend on artwork. `pause` throws once another item is selected.
        const uri = await pause(extra.device.plateRenderer.renderPlate(plate).catch(() => null))
        if (uri) dispatch(plateRendered(uri))
      }

      // The initials are immediate, while a logo can take seconds.
      const plate = describePlate(media)
      if (!plateUri || !plate.logoUrl) await renderPlate({ ...plate, logoUrl: null })
      if (plate.logoUrl && selectIsNetworkAllowed(getState())) await renderPlate(plate)
    }
  })
}
