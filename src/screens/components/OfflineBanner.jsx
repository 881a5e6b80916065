import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import { KcBanner } from '../../ui'

/** Appears above stored content while the device has no connection. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation()
  const isOffline = useSelector((state) => selectIsNetworkAllowed(state) && !selectIsOnline(state))

  return isOffline ? <KcBanner icon="wifi-off" message={message ?? t('general.offline')} /> : null
}
