import { Platform } from 'react-native'
import TrackPlayer, { Event, State } from 'react-native-track-player'

const EVENT_TYPES_BY_STATE = {
  [State.Playing]: 'playing',
  [State.Loading]: 'buffering',
  [State.Buffering]: 'buffering',
  [State.Ended]: 'ended',
  [State.Error]: 'failed'
}

const COMMANDS_BY_EVENT = {
  [Event.RemotePlay]: 'play',
  [Event.RemotePause]: 'pause',
  [Event.RemoteStop]: 'pause',
  [Event.RemotePlayPause]: 'toggle',
  [Event.RemoteNext]: 'next',
  [Event.RemotePrevious]: 'previous',
  [Event.RemoteJumpForward]: 'skipForward',
  [Event.RemoteJumpBackward]: 'skipBackward'
}

/** Translates the library's events into the SourceEvent type of audioPlayer.js. */
export function subscribeToSourceEvents(listener) {
  TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
    const type = EVENT_TYPES_BY_STATE[state]
    if (type) listener({ type })
  })

  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position, duration }) => {
    const durationSec = Number.isFinite(duration) ? duration : 0
    listener({ type: 'progress', positionSec: position, durationSec })
  })

  TrackPlayer.addEventListener(Event.MetadataTimedReceived, ({ metadata }) => {
    // ICY sends one entry. On Android, ID3 and Vorbis send one entry per field.
    const title = metadata.find((entry) => typeof entry.title === 'string')?.title
    const artist = metadata.find((entry) => entry.artist)?.artist
    if (title !== undefined) listener({ type: 'metadata', title, artist })
  })
}

/** Translates the library's events into the SessionEvent type of audioPlayer.js. */
export function subscribeToSessionEvents(listener) {
  for (const [event, command] of Object.entries(COMMANDS_BY_EVENT)) {
    TrackPlayer.addEventListener(event, () => listener({ type: 'remoteCommand', command }))
  }

  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    listener({ type: 'remoteCommand', command: 'seek', positionSec: position })
  )

  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
    // `permanent` ends an earlier interruption on iOS. On Android it is a complete one.
    if (paused && (!permanent || Platform.OS === 'android')) listener({ type: 'interruptionBegan' })
    if (!paused || permanent) listener({ type: 'interruptionEnded', shouldResume: !paused })
  })
}
