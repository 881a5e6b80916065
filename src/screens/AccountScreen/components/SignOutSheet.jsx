import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { signOut } from '../../../store/account'
import { KcButton, KcSheet, KcText } from '../../../ui'

/** Asks once, and a second time if queued changes could not be uploaded. */
export function SignOutSheet({ onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isSigningOut, setIsSigningOut] = useState(false)
  const [unsyncedCount, setUnsyncedCount] = useState(0)
  const hasUnsyncedChanges = unsyncedCount > 0

  async function handleSignOut() {
    setIsSigningOut(true)
    setUnsyncedCount(await dispatch(signOut({ shouldDiscardChanges: hasUnsyncedChanges })))
    setIsSigningOut(false)
  }

  return (
    <KcSheet
      title={t(
        hasUnsyncedChanges ? 'account.signOut.unsyncedTitle' : 'account.signOut.confirmTitle'
      )}
      onDismiss={onDismiss}
    >
      <View className="gap-3 px-5 pt-1">
        <KcText tone="secondary" className="pb-2">
          {hasUnsyncedChanges
            ? t('account.signOut.unsyncedMessage', { count: unsyncedCount })
            : t('account.signOut.confirmMessage')}
        </KcText>
        <KcButton
          variant={hasUnsyncedChanges ? 'danger' : 'primary'}
          title={t(hasUnsyncedChanges ? 'account.signOut.discard' : 'account.signOut.title')}
          isLoading={isSigningOut}
          onPress={handleSignOut}
        />
        <KcButton
          variant="text"
          title={t('general.cancel')}
          disabled={isSigningOut}
          onPress={onDismiss}
        />
      </View>
    </KcSheet>
  )
}
