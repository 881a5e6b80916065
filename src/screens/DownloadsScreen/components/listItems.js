import { createSelector } from '@reduxjs/toolkit'

import { selectRuleEntries } from '../../../store/downloadRules'
import { selectDownloadedEpisodes, selectUnfinishedDownloads } from '../../../store/downloads'
import { selectIsAirplaneModeOn } from '../../../store/settings'

function createSection(name, type, values) {
  const items = values.map((value) => ({
    type,
    value,
    key: `${type}/${value.episode?.id ?? value.rule.showId}`
  }))
  return items.length === 0 ? [] : [{ type: 'section', value: name, key: name }, ...items]
}

/** `{ type, value, key }` entries. In airplane mode, only what can be played is listed. */
export const selectListItems = createSelector(
  [selectDownloadedEpisodes, selectUnfinishedDownloads, selectRuleEntries, selectIsAirplaneModeOn],
  (doneDownloads, unfinishedDownloads, ruleEntries, isAirplaneModeOn) => {
    const doneItems = createSection('done', 'done', doneDownloads)
    if (isAirplaneModeOn) return doneItems

    const activeDownloads = unfinishedDownloads.filter(({ state }) => state !== 'failed')
    const failedDownloads = unfinishedDownloads.filter(({ state }) => state === 'failed')
    return [
      ...createSection('unfinished', 'unfinished', activeDownloads),
      ...createSection('failed', 'unfinished', failedDownloads),
      ...createSection('rules', 'rule', ruleEntries),
      ...doneItems
    ]
  }
)
