import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { playItem } from '../../../store/player'
import { selectPresetStationIds } from '../../../store/presets'
import { selectKnownStation } from '../../../store/stations'
import { shortenStationName } from '../../../tools/formatStation'
import { KcPresetScale, KcPresetSlot, KcText } from '../../../ui'

import { usePresetIndex } from './usePresetIndex'

export function DialPresets({ dialWidth }) {
  const { t } = useTranslation()
  const stationIds = useSelector(selectPresetStationIds)
  const currentIndex = usePresetIndex()

  return (
    <View className="h-[68px]">
      {/* Absolute, so that the measured width cannot keep the dial from shrinking. */}
      <View className="absolute">
        <KcPresetScale
          width={dialWidth}
          presetCount={stationIds.length}
          currentIndex={currentIndex}
          renderSlot={(index) => (
            <PresetSlot
              stationId={stationIds[index]}
              number={index + 1}
              isCurrent={index === currentIndex}
            />
          )}
        />
      </View>
      {stationIds.length === 0 ? (
        <KcText
          variant="caption"
          tone="glow"
          isOnHardware
          numberOfLines={1}
          className="absolute -bottom-0.5 left-0 right-0 text-center"
        >
          {t('receiver.noPresets')}
        </KcText>
      ) : null}
    </View>
  )
}

function PresetSlot({ stationId, number, isCurrent }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const station = useSelector((state) =>
    stationId ? selectKnownStation(state, stationId) : undefined
  )
  if (!station) return <KcPresetSlot number={number} />

  return (
    <KcPresetSlot
      number={number}
      name={shortenStationName(station.name)}
      label={t('receiver.preset-a11y', { number, name: station.name })}
      isCurrent={isCurrent}
      onPress={() => dispatch(playItem({ type: 'station', id: stationId }))}
    />
  )
}
