import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { exportPresets, importPresets, selectPresetStationIds } from '../../../store/presets'
import { KcActionSheet, KcMetalButton } from '../../../ui'

export function AddStationButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const hasPresets = useSelector((state) => selectPresetStationIds(state).length > 0)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const actions = [
    {
      title: t('radio.menu.addByUrl'),
      icon: 'link-plus',
      onPress: () => navigation.navigate('StationEditor')
    },
    {
      title: t('radio.menu.import'),
      icon: 'file-import-outline',
      onPress: () => dispatch(importPresets())
    },
    hasPresets && {
      title: t('radio.menu.export'),
      icon: 'file-export-outline',
      onPress: () => dispatch(exportPresets())
    }
  ]

  return (
    <>
      <KcMetalButton
        icon="plus"
        label={t('radio.menu.title')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen ? (
        <KcActionSheet
          title={t('radio.menu.title')}
          actions={actions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      ) : null}
    </>
  )
}
