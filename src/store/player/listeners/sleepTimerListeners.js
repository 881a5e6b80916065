import { isAnyOf } from '@reduxjs/toolkit'

import { appStarted } from '../../runtime'
import { selectSpeed } from '../../settings'
import {
  interruptionEnded,
  mediaSelected,
  playbackPaused,
  playbackProgressed,
  playbackRequested,
  playerCleared,
  sleepTimerChanged
} from '../playerActions'
import { selectSleepTimer } from '../playerSlice'

const SLEEP_FADE_MS = 5000
const FADE_STEP_MS = 100

function getRemainingMs(state) {
  const endsAt = selectSleepTimer(state)?.endsAt
  return endsAt ? Date.parse(endsAt) - Date.now() : Infinity
}

/** "End of episode" stops playback in advanceListeners.js; only its fade is here. */
export function startSleepTimerListeners(startListening) {
  let volume = 1
  let timer

  function setFadeVolume({ device }, remainingMs) {
    const nextVolume = Math.min(Math.max(remainingMs / SLEEP_FADE_MS, 0), 1)
    if (nextVolume === volume) return
    volume = nextVolume
    device.audioPlayer.setVolume(volume)
  }

  function checkDeadline({ dispatch, getState, extra }) {
    const remainingMs = getRemainingMs(getState())
    if (remainingMs === Infinity) return
    if (remainingMs > 0) return setFadeVolume(extra, remainingMs)

    dispatch(playbackPaused({ reason: 'sleepTimer' }))
    dispatch(sleepTimerChanged(null))
  }

  function scheduleCheck(listenerApi) {
    clearTimeout(timer)
    const remainingMs = getRemainingMs(listenerApi.getState())
    if (remainingMs === Infinity) return

    const delayMs = Math.max(remainingMs - SLEEP_FADE_MS, FADE_STEP_MS)
    timer = setTimeout(() => {
      checkDeadline(listenerApi)
      scheduleCheck(listenerApi)
    }, delayMs)
  }

  startListening({
    matcher: isAnyOf(sleepTimerChanged, playerCleared),
    effect: (action, listenerApi) => {
      setFadeVolume(listenerApi.extra, Infinity)
      scheduleCheck(listenerApi)
    }
  })

  // The system can delay JavaScript timers while the screen is locked. Progress events are native.
  startListening({
    actionCreator: appStarted,
    effect: (action, listenerApi) => {
      const { device, lifecycle } = listenerApi.extra
      lifecycle.unsubscribeFunctions.push(
        () => clearTimeout(timer),
        device.audioPlayer.subscribeToSource(({ type }) => {
          if (type === 'progress') checkDeadline(listenerApi)
        })
      )
    }
  })

  // The deadline can pass while the app is suspended. The end of a call must then not resume, and
  // a new request must not be paused.
  startListening({
    actionCreator: interruptionEnded,
    effect: (action, listenerApi) => checkDeadline(listenerApi)
  })
  startListening({
    actionCreator: playbackRequested,
    effect: (action, { dispatch, getState }) => {
      if (getRemainingMs(getState()) <= 0) dispatch(sleepTimerChanged(null))
    }
  })

  startListening({
    actionCreator: playbackProgressed,
    effect: ({ payload: { positionSec, durationSec } }, { getState, extra }) => {
      if (!selectSleepTimer(getState())?.endOfEpisode || durationSec === 0) return
      setFadeVolume(extra, ((durationSec - positionSec) * 1000) / selectSpeed(getState()))
    }
  })
  startListening({
    actionCreator: mediaSelected,
    effect: (action, { getState, extra }) => setFadeVolume(extra, getRemainingMs(getState()))
  })
}
