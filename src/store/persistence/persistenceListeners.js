import { profileCleared } from '../records'
import { appBackgrounded } from '../runtime'
import { showNotice } from '../ui'

import { flushStorage, storageLoaded, storageWriteFailed } from './persistenceActions'
import { isQuarantineKey } from './storageKeys'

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

  // A quarantined value can hold data of the account that is leaving.
  startListening({
    actionCreator: profileCleared,
    async effect(
      action,
      {
        extra: {
          device: { storage }
        }
      }
    ) {
      const keys = (await storage.getAllKeys()).filter(isQuarantineKey)
      if (keys.length > 0) await storage.removeMany(keys)
    }
  })

  // The system may suspend or end the app at any time once it is in the background.
  startListening({
    actionCreator: appBackgrounded,
    effect: (action, { dispatch }) => dispatch(flushStorage())
  })
}
