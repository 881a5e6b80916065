import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsAirplaneModeOn, toggleAirplaneMode } from '../../../store/settings'
import { KcEmptyState } from '../../../ui'
import { useOpenSection } from '../useSections'

export function NoDownloads() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const openSection = useOpenSection()
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  const airplaneAction = {
    title: t('downloads.empty.airplaneAction'),
    icon: 'airplane-off',
    onPress: () => dispatch(toggleAirplaneMode())
  }
  const browseAction = {
    title: t('downloads.empty.action'),
    icon: 'podcast',
    onPress: () => openSection('Podcasts')
  }

  return (
    <KcEmptyState
      icon={isAirplaneModeOn ? 'airplane' : 'tray-arrow-down'}
      title={t('downloads.empty.title')}
      message={t(`downloads.empty.${isAirplaneModeOn ? 'airplaneMessage' : 'message'}`)}
      action={isAirplaneModeOn ? airplaneAction : browseAction}
    />
  )
}
