import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { loadCatalog, selectCatalogStatus } from '../../../store/stations'
import { KcEmptyState, KcSkeletonRows } from '../../../ui'

/** Renders its children once the catalog can answer queries. */
export function CatalogBoundary({ children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectCatalogStatus)

  if (status === 'ready') return children
  if (status === 'loading') return <KcSkeletonRows />

  return (
    <KcEmptyState
      icon="alert-circle-outline"
      title={t('radio.catalogFailed.title')}
      message={t('radio.catalogFailed.message')}
      action={{ title: t('general.retry'), onPress: () => dispatch(loadCatalog()) }}
    />
  )
}
