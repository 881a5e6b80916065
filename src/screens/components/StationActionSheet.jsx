import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { movePreset, selectPresetStationIds, togglePreset } from '../../store/presets'
import { KcActionSheet } from '../../ui'

import { useShareActions } from './ShareSheet'

export function StationActionSheet({ station, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const stationId = station.id
  const presetIds = useSelector(selectPresetStationIds)
  const shareActions = useShareActions({
    item: { type: 'station', id: stationId },
    title: station.name
  })
  const presetIndex = presetIds.indexOf(stationId)
  const isPreset = presetIndex >= 0

  const createMoveAction = (titleKey, icon, toIndex) => ({
    title: t(titleKey),
    icon,
    onPress: () => dispatch(movePreset({ stationId, toIndex }))
  })
  const editAction = {
    title: t('radio.editor.editTitle'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('StationEditor', { stationId })
  }

  const actions = [
    ...(station.isCustom ? [editAction] : shareActions),
    presetIndex > 0 && createMoveAction('radio.presets.moveUp', 'arrow-up', presetIndex - 1),
    isPreset &&
      presetIndex < presetIds.length - 1 &&
      createMoveAction('radio.presets.moveDown', 'arrow-down', presetIndex + 1),
    {
      title: t(isPreset ? 'radio.presets.remove' : 'radio.presets.add'),
      icon: isPreset ? 'heart-off-outline' : 'heart-outline',
      onPress: () => dispatch(togglePreset(stationId))
    }
  ]

  return <KcActionSheet title={station.name} actions={actions} onDismiss={onDismiss} />
}
