import { isAnyOf } from '@reduxjs/toolkit'

import { createEmitter } from '../../../tools/createEmitter'
import { networkChanged, selectIsOnline, selectNetworkType } from '../../runtime'
import { speedChanged } from '../../settings'
import {
  mediaSelected,
  playbackEnded,
  playbackPaused,
  playerCleared,
  positionRestored,
  seekRequested
} from '../playerActions'
import { selectCurrentItem, selectIsPlaybackIntended, selectPlayer } from '../playerSlice'
import { runSession } from '../session/runSession'

const selectIsWaitingForAudio = (state) =>
  selectIsPlaybackIntended(state) && selectPlayer(state).status !== 'playing'

/** Drives the audio player. At most one session runs at a time. */
export function startSessionListeners(startListening) {
  const networkChanges = createEmitter()

  startListening({
    predicate: (action, state, previousState) =>
      networkChanged.match(action) &&
      selectIsOnline(state) &&
      (!selectIsOnline(previousState) || isNetworkTypeChanged(state, previousState)),
    effect: () => networkChanges.emit()
  })

  startListening({
    matcher: isAnyOf(mediaSelected, playbackPaused, playbackEnded, playerCleared),
    effect: async (action, { cancelActiveListeners, dispatch, getState, signal, extra }) => {
      const { audioPlayer, streamProbe } = extra.device
      cancelActiveListeners()

      if (playerCleared.match(action)) return audioPlayer.clear()
      if (!mediaSelected.match(action)) {
        return selectPlayer(getState()).isBuffered ? audioPlayer.pause() : audioPlayer.stop()
      }

      const { media, source, isResuming } = action.payload
      // A playlist is probed before it loads, and the previous item must not play meanwhile.
      if (!isResuming) audioPlayer.stop()

      const session = {
        media,
        source,
        isLive: media.item.type === 'station',
        audioPlayer,
        streamProbe,
        // Some servers send a status page to browsers, or refuse the libraries' default agents.
        userAgent: `Kilocycle/${extra.config.appVersion}`,
        subscribeToNetworkChange: networkChanges.subscribe,
        signal,
        dispatch,
        getState
      }
      await runSession(session, { isResuming })
    }
  })

  startListening({
    matcher: isAnyOf(seekRequested, positionRestored),
    effect: ({ payload: positionSec }, { extra }) => extra.device.audioPlayer.seekTo(positionSec)
  })

  startListening({
    actionCreator: speedChanged,
    effect: ({ payload: speed }, { getState, extra }) => {
      if (selectCurrentItem(getState())?.type !== 'station') extra.device.audioPlayer.setRate(speed)
    }
  })

  startListening({
    predicate: (action, state, previousState) =>
      selectIsWaitingForAudio(state) !== selectIsWaitingForAudio(previousState),
    effect: (action, { getState, extra }) =>
      extra.device.audioPlayer.setKeepAwake(selectIsWaitingForAudio(getState()))
  })
}

function isNetworkTypeChanged(state, previousState) {
  const previousType = selectNetworkType(previousState)
  return previousType !== 'unknown' && previousType !== selectNetworkType(state)
}
