import { selectAccount, sessionTokenChanged } from '../accountSlice'

export const SESSION_TOKEN_KEY = 'sessionToken'

export const restoreSession =
  () =>
  async (dispatch, getState, { device }) => {
    if (!selectAccount(getState())) return
    const token = await device.secureStorage.getItem(SESSION_TOKEN_KEY).catch(() => null)
    dispatch(sessionTokenChanged(token))
  }
