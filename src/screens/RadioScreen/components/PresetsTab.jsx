import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { movePreset, selectPresetStationIds } from '../../../store/presets'
import {
  selectCatalogStatus,
  selectCustomStations,
  selectKnownStation,
  selectRemovedStation
} from '../../../store/stations'
import {
  KcButton,
  KcDialPlate,
  KcEmptyState,
  KcList,
  KcListRow,
  KcReorderList,
  KcSectionHeader
} from '../../../ui'
import { PresetHeart, StationRow } from '../../components'

export function PresetsTab({ navigation }) {
  const { t } = useTranslation()
  const stationIds = useSelector(selectPresetStationIds)
  const customStations = useSelector(selectCustomStations)
  const [isReordering, setIsReordering] = useState(false)
  const unsavedStations = customStations.filter((station) => !stationIds.includes(station.id))

  if (stationIds.length === 0 && unsavedStations.length === 0) {
    return (
      <KcEmptyState
        icon="heart-outline"
        title={t('receiver.noPresets')}
        message={t('radio.presets.emptyMessage')}
        action={{
          title: t('radio.presets.browsePopular'),
          onPress: () => navigation.navigate('popular')
        }}
      />
    )
  }

  return (
    <View testID="preset-list" className="flex-1">
      <KcSectionHeader title={t('radio.presets.count', { count: stationIds.length })}>
        {stationIds.length > 1 || isReordering ? (
          <KcButton
            variant="text"
            className="-mr-3"
            title={t(isReordering ? 'general.done' : 'radio.presets.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        ) : null}
      </KcSectionHeader>
      {isReordering ? (
        <PresetReorderList stationIds={stationIds} />
      ) : (
        <KcList
          data={stationIds}
          keyExtractor={(stationId) => stationId}
          renderItem={({ item: stationId }) => <PresetRow stationId={stationId} />}
          ListFooterComponent={<UnsavedCustomStations stations={unsavedStations} />}
        />
      )}
    </View>
  )
}

function PresetReorderList({ stationIds }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const store = useStore()

  return (
    <KcReorderList
      ids={stationIds}
      getTitle={(stationId) =>
        selectKnownStation(store.getState(), stationId)?.name ?? t('radio.presets.unavailable')
      }
      renderRow={(stationId, handle) => <PresetRow stationId={stationId} trailing={handle} />}
      onMove={({ id, toIndex }) => dispatch(movePreset({ stationId: id, toIndex }))}
    />
  )
}

function PresetRow({ stationId, trailing }) {
  const { t } = useTranslation()
  const station = useSelector((state) => selectKnownStation(state, stationId))
  const removedStation = useSelector((state) => selectRemovedStation(state, stationId))
  const isCatalogLoading = useSelector((state) => selectCatalogStatus(state) === 'loading')
  if (station) return <StationRow station={station} trailing={trailing} />

  const title =
    removedStation?.name ?? t(isCatalogLoading ? 'general.loading' : 'radio.presets.unavailable')
  return (
    <KcListRow
      title={title}
      subtitle={isCatalogLoading ? undefined : t('radio.presets.unavailableReason')}
      isDimmed
      leading={<KcDialPlate id={stationId} icon="radio-off" />}
      trailing={trailing ?? <PresetHeart stationId={stationId} name={title} />}
    />
  )
}

// A station that the user added is in no other list, so it stays reachable without its heart.
function UnsavedCustomStations({ stations }) {
  const { t } = useTranslation()
  if (stations.length === 0) return null

  return (
    <View>
      <KcSectionHeader title={t('radio.customStation')} />
      {stations.map((station) => (
        <StationRow key={station.id} station={station} />
      ))}
    </View>
  )
}
