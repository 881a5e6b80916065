import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store/runtime'
import { KcBanner, KcEmptyState } from '../../../ui'
import { OfflineBanner } from '../OfflineBanner'

/** Shows `children` whenever they are cached, and otherwise `skeleton` or the failure. */
export function CachedContent({ resource, skeleton, children }) {
  const { isCached, errorCode, refresh } = resource
  if (!isCached) return errorCode ? <LoadFailure onRetry={refresh} /> : skeleton

  return (
    <>
      <StaleBanner hasFailed={Boolean(errorCode)} onRetry={refresh} />
      {children}
    </>
  )
}

export function StaleBanner({ hasFailed, message, onRetry }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)

  if (!isOnline) return <OfflineBanner />
  if (!hasFailed) return null
  return (
    <KcBanner
      icon="cloud-alert"
      message={message ?? t('podcasts.load.stale')}
      action={{ title: t('general.retry'), onPress: onRetry }}
    />
  )
}

export function LoadFailure({ onRetry }) {
  const { t } = useTranslation()
  const cause = useSelector(selectIsOnline) ? 'failed' : 'offline'

  return (
    <KcEmptyState
      icon={cause === 'offline' ? 'wifi-off' : 'cloud-alert'}
      title={t(`podcasts.load.${cause}.title`)}
      message={t(`podcasts.load.${cause}.message`)}
      action={{ title: t('general.retry'), icon: 'refresh', onPress: onRetry }}
    />
  )
}
