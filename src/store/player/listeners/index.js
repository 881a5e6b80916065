import { startAdvanceListeners } from './advanceListeners'
import { startControlListeners } from './controlListeners'
import { startLockScreenListeners } from './lockScreenListeners'
import { startPositionListeners } from './positionListeners'
import { startSessionListeners } from './sessionListeners'
import { startSleepTimerListeners } from './sleepTimerListeners'
import { startSourceListeners } from './sourceListeners'

// Listeners of one action run in this order. The lock screen's text and the volume are set before
// a source loads, a position is saved before the next item is chosen, and an expired sleep timer
// cancels the resume after a call.
export function startPlayerListeners(startListening) {
  startLockScreenListeners(startListening)
  startSleepTimerListeners(startListening)
  startSessionListeners(startListening)
  startSourceListeners(startListening)
  startPositionListeners(startListening)
  startAdvanceListeners(startListening)
  startControlListeners(startListening)
}
