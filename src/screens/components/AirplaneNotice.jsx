import { useTranslation } from 'react-i18next'

import { KcEmptyState } from '../../ui'

import { useOpenSection } from './useSections'

/** Replaces a list that needs the network while the airplane switch is on. */
export function AirplaneNotice() {
  const { t } = useTranslation()
  const openSection = useOpenSection()

  return (
    <KcEmptyState
      icon="airplane"
      title={t('general.airplaneModeOn')}
      message={t('general.airplaneModeExplanation')}
      action={{
        title: t('general.openDownloads'),
        icon: 'tray-arrow-down',
        onPress: () => openSection('Downloads')
      }}
    />
  )
}
