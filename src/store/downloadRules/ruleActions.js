import { selectIsSignedIn } from '../account'
import { sendMutation } from '../apis'
import {
  downloadsQueued,
  downloadsRemoved,
  selectDownload,
  selectDownloadedEpisodes,
  selectPlayingDownloadId,
  selectUnfinishedDownloads,
  wifiOnlyChanged
} from '../downloads'
import { deleteRecord, saveRecord } from '../records'
import { showNotice } from '../ui'

import { ruleAnswered, ruleChecked, ruleStopped } from './downloadRulesSlice'
import { selectRuleEntries, selectRuleEntry } from './ruleSelectors'

export const RULE_COUNTS = [1, 3, 5, 10]
const SHOWS_PER_REQUEST = 100

const getEpisodeId = (download) => download.episode.id

const listAutomatic = (downloads, showId) =>
  downloads.filter((download) => download.isAutomatic && download.show.id === showId)

/** Confirms the Download sheet. `episodes` are the show's, newest first. */
export const saveDownloadRule =
  ({ show, episodes, count, mode, wifiOnly }) =>
  (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return

    const rule = { showId: show.id, count, mode, wifiOnly, createdAt: new Date().toISOString() }
    if (mode === 'once') {
      dispatch(ruleStopped(show.id))
      dispatch(saveRecord('downloadRules', rule))
      dispatch(downloadsQueued({ episodes: episodes.slice(0, count), show, wifiOnly }))
      return
    }

    dispatch(ruleAnswered({ rule, isAccepted: true }))
    dispatch(saveRecord('downloadRules', rule))
    const unfinishedDownloads = listAutomatic(selectUnfinishedDownloads(getState()), show.id)
    dispatch(wifiOnlyChanged({ episodeIds: unfinishedDownloads.map(getEpisodeId), wifiOnly }))
    dispatch(applyRule({ show, episodes }))
  }

/** Ends the rule on every device. Its downloads stay. */
export const stopDownloadRule = (showId) => (dispatch) => {
  dispatch(deleteRecord('downloadRules', showId))
  dispatch(ruleStopped(showId))
  dispatch(showNotice({ messageKey: 'downloads.rules.stopped' }))
}

/** Accepts or declines, for this device, a rule that another device made. */
export const answerDownloadRule =
  ({ rule, isAccepted }) =>
  async (dispatch) => {
    dispatch(ruleAnswered({ rule, isAccepted }))
    if (isAccepted) await dispatch(checkDownloadRules([rule.showId]))
  }

/** Loads the latest episodes of the rules in `showIds`, by default all, and applies them. */
export const checkDownloadRules = (showIds) => async (dispatch, getState) => {
  const requestedIds = showIds ?? selectRuleEntries(getState()).map(({ rule }) => rule.showId)

  for (let start = 0; start < requestedIds.length; start += SHOWS_PER_REQUEST) {
    const latestEpisodesRequest = {
      showIds: requestedIds.slice(start, start + SHOWS_PER_REQUEST),
      episodesPerShow: Math.max(...RULE_COUNTS)
    }
    const request = sendMutation('listLatestEpisodes', { latestEpisodesRequest })
    // After a failure everything stays as it is, until the next foreground or connection.
    const reply = await dispatch(request).catch(() => null)
    reply?.shows.forEach((showWithEpisodes) => dispatch(applyRule(showWithEpisodes)))
  }
}

const applyRule =
  ({ show, episodes }) =>
  (dispatch, getState) => {
    const entry = selectRuleEntry(getState(), show.id)
    if (!entry) return
    if (entry.status !== 'active') {
      dispatch(ruleChecked({ show, episodeIds: [] }))
      return
    }

    const { count, wifiOnly } = entry.rule
    const latestEpisodes = episodes.slice(0, count)
    const latestIds = latestEpisodes.map(({ id }) => id)
    // An episode that was seen and has no download is one that the listener deleted.
    const missingEpisodes = latestEpisodes.filter(
      ({ id }) =>
        !entry.seenEpisodeIds.includes(id) || selectDownload(getState(), id)?.state === 'failed'
    )
    const supersededIds = listAutomatic(selectUnfinishedDownloads(getState()), show.id)
      .map(getEpisodeId)
      .filter((id) => latestIds.length === count && !latestIds.includes(id))

    if (supersededIds.length > 0) dispatch(downloadsRemoved(supersededIds))
    if (missingEpisodes.length > 0) {
      dispatch(downloadsQueued({ episodes: missingEpisodes, show, isAutomatic: true, wifiOnly }))
    }
    dispatch(ruleChecked({ show, episodeIds: latestIds }))
    dispatch(removeSurplusDownloads(show.id))
  }

/** Only finished downloads count, so the oldest stays until its replacement is complete. */
export const removeSurplusDownloads = (showId) => (dispatch, getState) => {
  const state = getState()
  const entry = selectRuleEntry(state, showId)
  if (entry?.status !== 'active') return

  // The feed's order decides, and the date for an episode that the rule has not seen.
  const downloadedIds = listAutomatic(selectDownloadedEpisodes(state), showId).map(getEpisodeId)
  const seenIds = entry.seenEpisodeIds.filter((id) => downloadedIds.includes(id))
  const surplusIds = [...new Set([...seenIds, ...downloadedIds])]
    .slice(entry.rule.count)
    .filter((id) => id !== selectPlayingDownloadId(state))

  if (surplusIds.length > 0) dispatch(downloadsRemoved(surplusIds))
}
