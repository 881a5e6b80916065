import { appStarted } from '../../runtime'
import { playItem } from '../actions/playItem'
import { SKIP_BACKWARD_SEC, SKIP_FORWARD_SEC, seekTo, skipBy } from '../actions/seekActions'
import {
  pausePlayback,
  resumePlayback,
  stepItem,
  togglePlayback
} from '../actions/transportActions'
import { interruptionEnded, playbackPaused, tuningMoved } from '../playerActions'
import { selectPlayer, selectTuningStationId } from '../playerSlice'

const TUNING_SETTLE_MS = 400

const ACTION_CREATORS_BY_COMMAND = {
  play: () => resumePlayback(),
  pause: () => pausePlayback(),
  toggle: () => togglePlayback(),
  next: () => stepItem(1),
  previous: () => stepItem(-1),
  skipForward: () => skipBy(SKIP_FORWARD_SEC),
  skipBackward: () => skipBy(-SKIP_BACKWARD_SEC),
  seek: ({ positionSec }) => seekTo(positionSec)
}

function toAction(event) {
  switch (event.type) {
    case 'interruptionBegan':
      return playbackPaused({ reason: 'interruption' })
    case 'interruptionEnded':
      return interruptionEnded({ shouldResume: event.shouldResume })
    default:
      return ACTION_CREATORS_BY_COMMAND[event.command](event)
  }
}

/** The tuning wheel, remote commands, interruptions and the loss of the audio route. */
export function startControlListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect: (action, { dispatch, extra: { device, lifecycle } }) => {
      lifecycle.unsubscribeFunctions.push(
        device.audioPlayer.subscribeToSession((event) => dispatch(toAction(event))),
        device.audioRoute.subscribeToRouteLoss(() =>
          dispatch(playbackPaused({ reason: 'routeLoss' }))
        )
      )
    }
  })

  startListening({
    actionCreator: interruptionEnded,
    effect: (action, { dispatch, getState }) => {
      if (selectPlayer(getState()).isResumePending) dispatch(resumePlayback())
    }
  })

  startListening({
    actionCreator: tuningMoved,
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners()
      await delay(TUNING_SETTLE_MS)

      // A pause or another request resets the wheel.
      const stationId = selectTuningStationId(getState())
      if (stationId) dispatch(playItem({ type: 'station', id: stationId }))
    }
  })
}
