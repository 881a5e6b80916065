import { sendMutation } from '../../apis'
import { selectPendingCount } from '../../records'
import { syncNow } from '../../sync/syncNow'
import { showNotice } from '../../ui'

import { closeSession, handleSessionError } from './sessionActions'

/**
 * Uploads the queued changes and signs out. If some cannot be uploaded, it stays signed in and
 * resolves to their number, unless `shouldDiscardChanges` is set. Otherwise it resolves to 0.
 */
export const signOut =
  ({ shouldDiscardChanges = false } = {}) =>
  async (dispatch, getState) => {
    if (!shouldDiscardChanges && selectPendingCount(getState()) > 0) {
      await dispatch(syncNow())
      const pendingCount = selectPendingCount(getState())
      if (pendingCount > 0) return pendingCount
    }
    // Signing out works offline. A session that was not revoked has no token left and expires.
    await dispatch(sendMutation('deleteSession')).catch(() => {})
    await dispatch(closeSession())
    dispatch(showNotice({ messageKey: 'account.notices.signedOut' }))
    return 0
  }

/** Resolves to null when the account is deleted, or to the error code, with nothing changed. */
export const deleteAccount = () => async (dispatch) => {
  try {
    await dispatch(sendMutation('deleteAccount'))
  } catch (error) {
    await dispatch(handleSessionError(error))
    // The reply to an earlier attempt may have been lost.
    return error.code === 'account_deleted' ? null : error.code
  }
  await dispatch(closeSession())
  dispatch(showNotice({ messageKey: 'account.notices.deleted' }))
  return null
}
