import { parseLink } from '../../tools/links'
import { appForegrounded, linkReceived } from '../runtime'
import { requestNavigation, showNotice } from '../ui'

import { selectSessionToken, sessionRefused } from './accountSlice'
import { restoreSession } from './actions/sessionActions'
import { openEmailLink } from './actions/signInActions'

export function startAccountListeners(startListening) {
  startListening({
    actionCreator: linkReceived,
    async effect({ payload: url }, { dispatch, extra }) {
      const link = parseLink(url, extra.config.publicUrl)
      if (link?.type === 'emailSignIn') await dispatch(openEmailLink(link))
    }
  })

  // The keychain is unreadable when the car starts the app before the phone's first unlock.
  startListening({
    actionCreator: appForegrounded,
    async effect(action, { dispatch, getState }) {
      if (selectSessionToken(getState()) === null) await dispatch(restoreSession())
    }
  })

  startListening({
    actionCreator: sessionRefused,
    effect(action, { dispatch }) {
      dispatch(
        showNotice({
          messageKey: 'account.notices.sessionExpired',
          action: {
            labelKey: 'account.signIn.title',
            action: requestNavigation({ name: 'SignIn' })
          }
        })
      )
    }
  })
}
