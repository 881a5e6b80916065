import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { KcConfirmSheet } from '../../ui'

/** Asks before the screen closes while `hasChanges`. `message` says what would be lost. */
export function DiscardChangesGuard({ hasChanges, message }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null

  return (
    <KcConfirmSheet
      title={t('general.discardTitle')}
      message={message}
      confirmTitle={t('general.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  )
}
