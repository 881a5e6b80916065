import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getCountryName, getGenreName } from '../../catalog'
import { playItem, selectCurrentItem, selectIsPlaybackIntended } from '../../store/player'
import { selectIsPreset, togglePreset } from '../../store/presets'
import { colors } from '../../styles'
import { KcIcon, KcIconButton, KcListRow } from '../../ui'

import { StationActionSheet } from './StationActionSheet'
import { StationPlate } from './StationPlate'

const MAX_GENRE_COUNT = 2

function describeStation({ city, countryCode, genres = [] }) {
  const location = city ?? (countryCode && getCountryName(countryCode))
  const genreNames = genres.slice(0, MAX_GENRE_COUNT).map(getGenreName).join(', ')
  return [location, genreNames].filter(Boolean).join(' · ')
}

/**
 * A tap plays the station, and a long press lists its actions. `detail`, such as a distance,
 * precedes the location. `trailing` replaces the heart.
 */
export const StationRow = memo(function StationRow({ station, detail, trailing }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isCurrent = useSelector((state) => selectCurrentItem(state)?.id === station.id)
  const isPlaying = useSelector((state) => isCurrent && selectIsPlaybackIntended(state))
  const [menuStation, setMenuStation] = useState(null)
  const description = describeStation(station) || t('radio.customStation')

  function handlePress() {
    Keyboard.dismiss()
    dispatch(playItem({ type: 'station', id: station.id }))
  }

  return (
    <>
      <KcListRow
        title={station.name}
        subtitle={detail ? `${detail} · ${description}` : description}
        isActive={isCurrent}
        leading={<StationPlate station={station} />}
        accessory={isPlaying ? <KcIcon name="equalizer" size={20} color={colors.amber} /> : null}
        trailing={trailing ?? <PresetHeart stationId={station.id} name={station.name} />}
        onPress={handlePress}
        onLongPress={() => setMenuStation(station)}
      />
      {menuStation ? (
        <StationActionSheet station={menuStation} onDismiss={() => setMenuStation(null)} />
      ) : null}
    </>
  )
})

export function PresetHeart({ stationId, name }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isPreset = useSelector((state) => selectIsPreset(state, stationId))

  return (
    <KcIconButton
      role="switch"
      aria-checked={isPreset}
      icon={isPreset ? 'heart' : 'heart-outline'}
      color={isPreset ? colors.heart : colors.secondary}
      label={t('radio.heart-a11y', { name })}
      onPress={() => dispatch(togglePreset(stationId))}
    />
  )
}
