import { sendMutation } from '../../apis'
import { flushStorage } from '../../persistence'
import { profileCleared, recordsClaimed, selectReplica, serverTimeReceived } from '../../records'
import { showNotice } from '../../ui'
import {
  selectAccount,
  selectRenewAfter,
  selectSessionToken,
  sessionRefused,
  sessionRenewed,
  sessionRestored,
  signedIn
} from '../accountSlice'

const REFUSED_SESSION_CODES = ['session_expired', 'unauthorized']

// The keychain and storage are not written together. With one key for all accounts, a failed write
// would pair the stored records of one account with the token of the next.
const getTokenKey = (userId) => `sessionToken:${userId}`

// A token that stays behind is never read, because its account is no longer stored.
const removeToken = ({ secureStorage }, userId) =>
  secureStorage.removeItem(getTokenKey(userId)).catch(() => {})

/** Reads the token from the keychain. Without one, the listener is asked to sign in again. */
export const restoreSession =
  () =>
  async (dispatch, getState, { device }) => {
    const account = selectAccount(getState())
    if (!account) return
    dispatch(recordsClaimed({ userId: account.userId }))
    const token = await device.secureStorage.getItem(getTokenKey(account.userId)).catch(() => null)
    if (selectAccount(getState()) === account) dispatch(sessionRestored(token))
  }

/** Exchanges a credential for a session through the mutation `endpointName`, and signs in. */
export const openSession =
  (endpointName, credential) =>
  async (dispatch, getState, { device }) => {
    const sentAtMs = Date.now()
    const session = await dispatch(sendMutation(endpointName, credential))
    const receivedAtMs = Date.now()
    const { userId } = session.account

    await device.secureStorage.setItem(getTokenKey(userId), session.sessionToken)

    const previousUserId = selectAccount(getState())?.userId ?? selectReplica(getState()).ownerId
    const isOtherAccount = previousUserId !== null && previousUserId !== userId
    if (isOtherAccount) dispatch(profileCleared())
    dispatch(serverTimeReceived({ serverTime: session.serverTime, sentAtMs, receivedAtMs }))
    dispatch(recordsClaimed({ userId }))
    dispatch(signedIn(session))
    await dispatch(flushStorage())
    if (isOtherAccount) await removeToken(device, previousUserId)
  }

/** Returns the device to an empty guest profile. */
export const closeSession =
  () =>
  async (dispatch, getState, { device }) => {
    const account = selectAccount(getState())
    dispatch(profileCleared())
    await Promise.all([dispatch(flushStorage()), account && removeToken(device, account.userId)])
  }

/** Replaces the token once the server's `renewAfter` has passed. A failure waits for the next call. */
export const renewSessionIfDue =
  () =>
  async (dispatch, getState, { device }) => {
    const state = getState()
    const serverTimeMs = Date.now() + selectReplica(state).clockOffsetMs
    if (serverTimeMs < Date.parse(selectRenewAfter(state))) return

    const isSameSession = () => selectSessionToken(getState()) === selectSessionToken(state)
    try {
      const session = await dispatch(sendMutation('renewSession'))
      if (!isSameSession()) return
      await device.secureStorage.setItem(
        getTokenKey(selectAccount(state).userId),
        session.sessionToken
      )
      if (isSameSession()) dispatch(sessionRenewed(session))
    } catch {
      // The current token stays valid.
    }
  }

/** Acts on the error of an authenticated request, if it concerns the session. */
export const handleSessionError =
  ({ code }) =>
  async (dispatch) => {
    if (code === 'account_deleted') {
      await dispatch(closeSession())
      dispatch(showNotice({ messageKey: 'account.notices.deleted' }))
    } else if (REFUSED_SESSION_CODES.includes(code)) {
      dispatch(sessionRefused())
    }
  }
