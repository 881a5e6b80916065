import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { audioStarted } from '../player/playerActions'
import { episodeMarkedPlayed } from '../positions'
import { profileCleared } from '../records'

const initialState = { episodeIds: [] }

function removeEpisode(state, episodeId) {
  const index = state.episodeIds.indexOf(episodeId)
  if (index !== -1) state.episodeIds.splice(index, 1)
}

function insertEpisode(state, episodeId, index) {
  removeEpisode(state, episodeId)
  state.episodeIds.splice(Math.max(index, 0), 0, episodeId)
}

const upNextSlice = createSlice({
  name: 'upNext',
  initialState,
  reducers: {
    addToUpNext(state, { payload: episodeId }) {
      if (!state.episodeIds.includes(episodeId)) state.episodeIds.push(episodeId)
    },
    playNext(state, { payload: episodeId }) {
      insertEpisode(state, episodeId, 0)
    },
    moveInUpNext(state, { payload: { episodeId, toIndex } }) {
      if (state.episodeIds.includes(episodeId)) insertEpisode(state, episodeId, toIndex)
    },
    removeFromUpNext(state, { payload: episodeId }) {
      removeEpisode(state, episodeId)
    }
  },
  extraReducers: (builder) =>
    builder
      // An episode that fails to start stays queued.
      .addCase(audioStarted, (state, { payload: { media } }) => {
        if (media.item.type === 'episode') removeEpisode(state, media.item.id)
      })
      .addCase(episodeMarkedPlayed, (state, { payload: episodeId }) =>
        removeEpisode(state, episodeId)
      )
      .addCase(profileCleared, () => initialState)
})

export const { addToUpNext, playNext, moveInUpNext, removeFromUpNext } = upNextSlice.actions

export const upNextPersistence = { fields: { episodeIds: z.array(z.string()) } }

export const selectUpNextEpisodeIds = (state) => state.upNext.episodeIds

export default upNextSlice.reducer
