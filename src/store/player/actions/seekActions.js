import { speedChanged } from '../../settings'
import { seekRequested } from '../playerActions'
import { selectCurrentItem, selectDurationSec, selectPositionSec } from '../playerSlice'

export const SKIP_BACKWARD_SEC = 15
export const SKIP_FORWARD_SEC = 30
export const SPEEDS = [0.8, 1, 1.25, 1.5, 2]

/** Clamps `positionSec` to the current episode or story. Does nothing for a station. */
export const seekTo = (positionSec) => (dispatch, getState) => {
  const item = selectCurrentItem(getState())
  if (!item || item.type === 'station' || !Number.isFinite(positionSec)) return

  // The duration is 0 when the feed omits it and the player has not loaded the file.
  const maxPositionSec = selectDurationSec(getState()) || Infinity
  dispatch(seekRequested(Math.min(Math.max(positionSec, 0), maxPositionSec)))
}

export const skipBy = (offsetSec) => (dispatch, getState) =>
  dispatch(seekTo(selectPositionSec(getState()) + offsetSec))

export function changeSpeed(speed) {
  if (!SPEEDS.includes(speed)) throw new RangeError(`speed=${speed} is not one of ${SPEEDS}`)
  return speedChanged(speed)
}
