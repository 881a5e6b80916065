import { profileCleared } from '../records'
import { appBackgrounded } from '../runtime'
import { showNotice } from '../ui'

import { flushStorage, storageLoaded, storageWriteFailed } from './persistenceActions'

export function startPersistenceListeners(startListening) {
  startListening({
    actionCreator: storageLoaded,
    effect({ payload: { damagedDomains, readOnlyDomains } }, { dispatch }) {
      if (readOnlyDomains.length > 0) {
        dispatch(showNotice({ messageKey: 'account.storage.unreadable' }))
      } else if (damagedDomains.length > 0) {
        dispatch(showNotice({ messageKey: 'account.storage.damaged' }))
      }
    }
  })

  startListening({
    actionCreator: storageWriteFailed,
    effect(action, { dispatch }) {
      dispatch(showNotice({ messageKey: 'account.storage.saveFailed' }))
    }
  })

  startListening({
    actionCreator: profileCleared,
    effect: (action, { extra }) => extra.persistence.removeUnloadedValues()
  })

  // The system may suspend or end the app at any time once it is in the background.
  startListening({
    actionCreator: appBackgrounded,
    effect: (action, { dispatch }) => dispatch(flushStorage())
  })
}
