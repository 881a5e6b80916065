import { createSlice } from '@reduxjs/toolkit'

import { zBrief } from '../apis/generated/schemas'

const NO_STORIES = []

const briefSlice = createSlice({
  name: 'brief',
  initialState: {
    edition: null,
    // The player can still hold a story of the edition that a newer one has replaced.
    replacedEdition: null,
    status: 'idle',
    answeredAtMs: null,
    synthesizingStoryId: null
  },
  reducers: {
    briefRequested(state) {
      state.status = 'loading'
    },
    /** `edition` is null when the server has nothing newer than the stored edition. */
    briefAnswered(state, { payload: { edition, answeredAtMs } }) {
      state.status = 'answered'
      state.answeredAtMs = answeredAtMs
      if (edition && edition.generatedAt !== state.edition?.generatedAt) {
        state.replacedEdition = state.edition
        state.edition = edition
      }
    },
    briefFailed(state) {
      state.status = 'failed'
      state.answeredAtMs = null
    },
    synthesisStarted(state, { payload: storyId }) {
      state.synthesizingStoryId = storyId
    },
    synthesisEnded(state, { payload: storyId }) {
      if (state.synthesizingStoryId === storyId) state.synthesizingStoryId = null
    }
  }
})

export const { briefRequested, briefAnswered, briefFailed, synthesisStarted, synthesisEnded } =
  briefSlice.actions

export const briefPersistence = { fields: { edition: zBrief.nullable() } }

/** The outcome of the last request: 'idle', 'loading', 'answered' or 'failed'. */
export const selectBriefStatus = (state) => state.brief.status
export const selectAnsweredAtMs = (state) => state.brief.answeredAtMs

/** The story that the device is turning into audio, which can take seconds, or null. */
export const selectSynthesizingStoryId = (state) => state.brief.synthesizingStoryId

/** The UTC date of the stored edition, as "2026-03-15", or null. */
export const selectBriefDate = (state) => state.brief.edition?.date ?? null
export const selectBriefStories = (state) => state.brief.edition?.stories ?? NO_STORIES

export function selectStory(state, storyId) {
  const replacedStories = state.brief.replacedEdition?.stories ?? NO_STORIES
  return [...selectBriefStories(state), ...replacedStories].find((story) => story.id === storyId)
}

export default briefSlice.reducer
