import { createSelector } from '@reduxjs/toolkit'

import { selectRecords } from '../records'

/**
 * @typedef {object} RuleEntry
 * @property {object} rule The synced record.
 * @property {object | null} show Null until a rule from another device has been looked up.
 * @property {'active' | 'pending' | 'declined'} status On this device.
 * @property {string[]} seenEpisodeIds
 */

// Confirming the sheet gives a rule a new createdAt, so a change made elsewhere is pending again.
function getStatus(rule, ruleState) {
  if (ruleState?.answeredCreatedAtMs !== Date.parse(rule.createdAt)) return 'pending'
  return ruleState.isAccepted ? 'active' : 'declined'
}

/** A RuleEntry for each keepUpdated rule, the newest first. */
export const selectRuleEntries = createSelector(
  [(state) => selectRecords(state, 'downloadRules'), (state) => state.downloadRules.byShowId],
  (rules, ruleStates) =>
    rules
      .filter((rule) => rule.mode === 'keepUpdated')
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
      .map((rule) => {
        const ruleState = ruleStates[rule.showId]
        const { show = null, seenEpisodeIds = [] } = ruleState ?? {}
        return { rule, show, status: getStatus(rule, ruleState), seenEpisodeIds }
      })
)

/** @returns {RuleEntry | undefined} */
export const selectRuleEntry = (state, showId) =>
  selectRuleEntries(state).find(({ rule }) => rule.showId === showId)
