import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { requestSignIn } from '../../../store/account'
import { selectPendingCount } from '../../../store/records'
import { selectCanSync, selectLastSyncedAtMs, selectSyncStatus, syncNow } from '../../../store/sync'
import { colors } from '../../../styles'
import { KcButton, KcIconButton, KcListRow, KcRowBadge } from '../../../ui'

const BADGES = {
  synced: { icon: 'cloud-check-outline', color: colors.success },
  pending: { icon: 'cloud-upload-outline' },
  syncing: { icon: 'cloud-sync-outline' },
  offline: { icon: 'cloud-off-outline', color: colors.secondary },
  airplane: { icon: 'airplane', color: colors.secondary },
  failed: { icon: 'cloud-alert-outline', color: colors.danger },
  rejected: { icon: 'cloud-alert-outline', color: colors.danger },
  expired: { icon: 'account-clock-outline', color: colors.danger }
}

export function SyncStatusRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectSyncStatus)
  const canSync = useSelector(selectCanSync)
  const pendingCount = useSelector(selectPendingCount)
  const lastSyncedAtMs = useSelector(selectLastSyncedAtMs)

  function getSubtitle() {
    if (pendingCount > 0) return t('account.sync.pendingCount', { count: pendingCount })
    if (lastSyncedAtMs === null) return t('account.sync.neverSynced')
    return t('account.sync.lastSynced', { time: new Date(lastSyncedAtMs) })
  }

  return (
    <View>
      <KcListRow
        leading={<KcRowBadge {...BADGES[status]} />}
        title={t(`account.sync.${status}`)}
        titleLineCount={3}
        subtitle={getSubtitle()}
        subtitleLineCount={3}
        trailing={
          canSync ? (
            <KcIconButton
              icon="sync"
              color={colors.amber}
              label={t('account.sync.syncNow')}
              disabled={status === 'syncing'}
              onPress={() => dispatch(syncNow())}
            />
          ) : null
        }
      />
      {status === 'expired' ? (
        <KcButton
          icon="login"
          title={t('account.signIn.expiredTitle')}
          className="mx-4 mb-2 mt-4"
          onPress={() => dispatch(requestSignIn())}
        />
      ) : null}
    </View>
  )
}
