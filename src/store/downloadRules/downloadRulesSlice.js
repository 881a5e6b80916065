import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { zShow } from '../apis/generated/schemas'
import { profileCleared } from '../records'

const MAX_SEEN_EPISODE_COUNT = 50

/**
 * The rules themselves are synced records. This slice holds what one device knows about each.
 *
 * @typedef {object} RuleState
 * @property {object | null} show A copy, because the podcast cache evicts its own.
 * @property {number | null} answeredCreatedAtMs The `createdAt` of the rule that was answered here.
 * @property {boolean} isAccepted
 * @property {string[]} seenEpisodeIds Episodes that the rule has queued before, newest first.
 */

const NEW_RULE_STATE = {
  show: null,
  answeredCreatedAtMs: null,
  isAccepted: false,
  seenEpisodeIds: []
}

export const downloadRulesPersistence = {
  collections: {
    byShowId: {
      schema: z.object({
        show: zShow.nullable(),
        answeredCreatedAtMs: z.number().nullable(),
        isAccepted: z.boolean(),
        seenEpisodeIds: z.array(z.string())
      })
    }
  }
}

const initialState = { byShowId: {} }

function updateRuleState(state, showId, fields) {
  state.byShowId[showId] = { ...NEW_RULE_STATE, ...state.byShowId[showId], ...fields }
}

const downloadRulesSlice = createSlice({
  name: 'downloadRules',
  initialState,
  reducers: {
    ruleAnswered(state, { payload: { rule, isAccepted } }) {
      const answeredCreatedAtMs = Date.parse(rule.createdAt)
      updateRuleState(state, rule.showId, { answeredCreatedAtMs, isAccepted, seenEpisodeIds: [] })
    },
    /** Takes `{ show, episodeIds }`: the episodes that the rule selects now, newest first. */
    ruleChecked(state, { payload: { show, episodeIds } }) {
      const previousIds = state.byShowId[show.id]?.seenEpisodeIds ?? []
      const seenEpisodeIds = [...new Set([...episodeIds, ...previousIds])]
      updateRuleState(state, show.id, {
        show,
        seenEpisodeIds: seenEpisodeIds.slice(0, MAX_SEEN_EPISODE_COUNT)
      })
    },
    ruleStopped(state, { payload: showId }) {
      delete state.byShowId[showId]
    }
  },
  extraReducers: (builder) => builder.addCase(profileCleared, () => initialState)
})

export const { ruleAnswered, ruleChecked, ruleStopped } = downloadRulesSlice.actions

export default downloadRulesSlice.reducer
