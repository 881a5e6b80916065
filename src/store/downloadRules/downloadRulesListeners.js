import { selectIsSignedIn } from '../account'
import { downloadCompleted, selectDownload, selectPlayingDownloadId } from '../downloads'
import { syncReplyReceived } from '../records'
import { appForegrounded, selectIsForeground, selectIsOnline } from '../runtime'
import { requestNavigation, showNotice } from '../ui'

import { checkDownloadRules, removeSurplusDownloads } from './ruleActions'
import { selectRuleEntries } from './ruleSelectors'

const canCheckRules = (state) =>
  selectIsSignedIn(state) && selectIsOnline(state) && selectIsForeground(state)

const selectPendingShowIds = (state) =>
  selectRuleEntries(state)
    .filter(({ status }) => status === 'pending')
    .map(({ rule }) => rule.showId)

export function startDownloadRulesListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      canCheckRules(state) && (appForegrounded.match(action) || !canCheckRules(previousState)),
    effect: (action, { dispatch }) => dispatch(checkDownloadRules())
  })

  startListening({
    actionCreator: downloadCompleted,
    effect({ payload: { episodeId } }, { dispatch, getState }) {
      dispatch(removeSurplusDownloads(selectDownload(getState(), episodeId)?.show.id))
    }
  })

  startListening({
    predicate: (action, state, previousState) =>
      selectPlayingDownloadId(state) !== selectPlayingDownloadId(previousState),
    effect(action, { dispatch, getOriginalState, getState }) {
      const download = selectDownload(getState(), selectPlayingDownloadId(getOriginalState()))
      if (download) dispatch(removeSurplusDownloads(download.show.id))
    }
  })

  startListening({
    actionCreator: syncReplyReceived,
    async effect(action, { dispatch, getOriginalState, getState }) {
      const previousIds = selectPendingShowIds(getOriginalState())
      const newIds = selectPendingShowIds(getState()).filter((id) => !previousIds.includes(id))
      if (newIds.length === 0) return

      dispatch(
        showNotice({
          messageKey: 'downloads.rules.arrived',
          values: { count: newIds.length },
          action: {
            labelKey: 'downloads.rules.review',
            action: requestNavigation({ name: 'Downloads' })
          }
        })
      )
      // The request supplies the shows' titles.
      await dispatch(checkDownloadRules(newIds))
    }
  })
}
