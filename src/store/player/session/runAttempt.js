import { isHttpUrl } from '../../../tools/playlists'
import { formatSongTitle } from '../../../tools/songTitles'
import { selectSpeed } from '../../settings'
import { audioStarted, playbackProgressed, songTitleChanged } from '../playerActions'
import { selectPlayer, selectPositionSec } from '../playerSlice'

import { monitorSource } from './monitorSource'
import { openStream } from './openStream'

const STATION_CONNECT_TIMEOUT_MS = 11_500
// An episode can pass through several redirects, and then has to seek.
const EPISODE_CONNECT_TIMEOUT_MS = 30_000

/**
 * Connects once and plays until the audio stops, the network changes or the session is aborted.
 * Resolves the result of openStream, with `isNetworkChanged`.
 *
 * @param {import('./runSession').Session} session
 */
export async function runAttempt(session, { isResuming }) {
  const { audioPlayer, streamProbe, userAgent, getState, source, isLive } = session
  const controller = new AbortController()
  const { signal } = controller
  const abort = () => controller.abort()
  let isAudible = false
  let isNetworkChanged = false

  const connectTimeoutMs = isLive ? STATION_CONNECT_TIMEOUT_MS : EPISODE_CONNECT_TIMEOUT_MS
  const connectTimer = setTimeout(abort, connectTimeoutMs)
  session.signal.addEventListener('abort', abort)

  const unsubscribe = session.subscribeToNetworkChange(() => {
    // An episode has minutes of audio in its buffer, and a live stream only seconds.
    if (!isHttpUrl(source.url) || (isAudible && !isLive)) return
    isNetworkChanged = true
    abort()
  })

  function onEvent(event) {
    if (event.type === 'playing') {
      clearTimeout(connectTimer)
      isAudible = true
    } else if (event.type === 'buffering') {
      isAudible = false
    }
    dispatchSourceEvent(session, event)
  }

  function playUrl(url, { isHls, startTimeoutMs }) {
    const positionSec = selectPositionSec(getState())
    const rate = isLive ? 1 : selectSpeed(getState())
    audioPlayer.load({ url, isHls, isLive, positionSec, rate, userAgent })
    return monitorSource({ audioPlayer, signal, startTimeoutMs, onEvent })
  }

  function resumeSource() {
    audioPlayer.resume()
    return monitorSource({ audioPlayer, signal, onEvent })
  }

  try {
    const result = await (isResuming
      ? resumeSource()
      : openStream(source.url, { playUrl, isLive, streamProbe, userAgent, signal }))
    return { ...result, isNetworkChanged }
  } finally {
    clearTimeout(connectTimer)
    session.signal.removeEventListener('abort', abort)
    unsubscribe()
  }
}

function dispatchSourceEvent({ dispatch, getState, media, isLive }, event) {
  const player = selectPlayer(getState())

  if (event.type === 'playing' && player.status !== 'playing') {
    dispatch(audioStarted({ media, startedAt: new Date().toISOString() }))
  } else if (event.type === 'progress' && !isLive) {
    dispatch(playbackProgressed({ positionSec: event.positionSec, durationSec: event.durationSec }))
  } else if (event.type === 'metadata' && isLive) {
    const songTitle = formatSongTitle(event, media.title)
    if (songTitle === player.songTitle) return

    const station = { stationId: media.item.id, stationName: media.title }
    dispatch(songTitleChanged({ songTitle, ...station, heardAt: new Date().toISOString() }))
  }
}
