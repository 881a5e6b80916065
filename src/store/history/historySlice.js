import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { audioStarted, songTitleChanged } from '../player/playerActions'
import { profileCleared } from '../records'

const MAX_RECENT_ITEM_COUNT = 100
const MAX_HEARD_SONG_COUNT = 500
// A stream repeats its current title after a reconnect or a pause.
const SONG_REPEAT_WINDOW_MS = 15 * 60_000

const initialState = { recentItems: [], heardSongs: [] }

function recordItem(state, { payload: { media, startedAt } }) {
  const { item, title, subtitle, artworkUrl, showId } = media
  if (item.type !== 'station' && item.type !== 'episode') return

  const otherItems = state.recentItems.filter(
    ({ type, id }) => type !== item.type || id !== item.id
  )
  const recentItem = { ...item, title, subtitle, artworkUrl, showId, playedAt: startedAt }
  state.recentItems = [recentItem, ...otherItems].slice(0, MAX_RECENT_ITEM_COUNT)
}

function recordSong(state, { payload: { songTitle, stationId, stationName, heardAt } }) {
  if (!songTitle) return

  const lastSong = state.heardSongs.find((song) => song.stationId === stationId)
  const isRepeat =
    lastSong?.title === songTitle &&
    Date.parse(heardAt) - Date.parse(lastSong.heardAt) < SONG_REPEAT_WINDOW_MS
  if (isRepeat) return

  const song = { title: songTitle, stationId, stationName, heardAt }
  state.heardSongs = [song, ...state.heardSongs].slice(0, MAX_HEARD_SONG_COUNT)
}

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: { clearHistory: () => initialState },
  extraReducers: (builder) =>
    builder
      .addCase(audioStarted, recordItem)
      .addCase(songTitleChanged, recordSong)
      .addCase(profileCleared, () => initialState)
})

export const { clearHistory } = historySlice.actions

export const historyPersistence = {
  fields: {
    recentItems: z.array(
      z.object({ type: z.string(), id: z.string(), title: z.string(), playedAt: z.string() })
    ),
    heardSongs: z.array(z.object({ title: z.string(), stationId: z.string(), heardAt: z.string() }))
  }
}

/** `{ type, id, title, subtitle, artworkUrl, showId, playedAt }` entries, newest first. */
export const selectRecentItems = (state) => state.history.recentItems

/** `{ title, stationId, stationName, heardAt }` entries, newest first. */
export const selectHeardSongs = (state) => state.history.heardSongs

export default historySlice.reducer
