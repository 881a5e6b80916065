import { useDispatch, useSelector } from 'react-redux'

import { selectIsNetworkAllowed } from '../../store/runtime'
import { showNotice } from '../../store/ui'

import { useDevice } from './AppContext'

/** Returns a function that opens a web page in another app, or says why it cannot. */
export function useOpenUrl() {
  const dispatch = useDispatch()
  const { linking } = useDevice()
  const isNetworkAllowed = useSelector(selectIsNetworkAllowed)

  return function openUrl(url) {
    if (!isNetworkAllowed) {
      dispatch(showNotice({ messageKey: 'general.airplaneModeOn' }))
      return
    }
    linking.openUrl(url).catch(() => dispatch(showNotice({ messageKey: 'general.linkFailed' })))
  }
}
