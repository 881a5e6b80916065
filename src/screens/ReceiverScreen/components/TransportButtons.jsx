import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsFollowing, toggleFollow } from '../../../store/follows'
import { selectNowPlaying, selectSleepTimer } from '../../../store/player'
import { selectIsShowShareable } from '../../../store/podcasts'
import { selectIsPreset, togglePreset } from '../../../store/presets'
import { colors } from '../../../styles'
import { KcMetalButton } from '../../../ui'
import { PlayPauseButton, ShareSheet, usePane } from '../../components'

import { SleepTimerSheet } from './SleepTimerSheet'

// A station or a show that the user added is private, and a story has no link.
function selectIsNowPlayingShareable(state) {
  const { station, showId } = selectNowPlaying(state) ?? {}
  if (station) return !station.isCustom
  return Boolean(showId) && selectIsShowShareable(state, showId)
}

export function TransportButtons({ isCompact }) {
  const { t } = useTranslation()
  const nowPlaying = useSelector(selectNowPlaying)
  const hasSleepTimer = useSelector((state) => Boolean(selectSleepTimer(state)))
  const isShareable = useSelector(selectIsNowPlayingShareable)
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const { isNarrow } = usePane()
  const size = isCompact || isNarrow ? 42 : 50

  return (
    <View className="w-full max-w-[460px] flex-row justify-between self-center px-1.5">
      <HeartButton nowPlaying={nowPlaying} size={size} />
      <KcMetalButton
        icon="weather-night"
        iconColor={hasSleepTimer ? colors.heartOnMetal : undefined}
        label={t('receiver.sleep.title')}
        caption={t('receiver.indicators.sleep')}
        size={size}
        disabled={!nowPlaying}
        onPress={() => setOpenSheet('sleep')}
      />
      <KcMetalButton
        icon="share-variant-outline"
        label={t('general.share')}
        caption={t('general.share')}
        size={size}
        disabled={!isShareable}
        onPress={() => setOpenSheet('share')}
      />
      <PlayPauseButton hasCaption size={size} width={size * 2.1} />
      {openSheet === 'sleep' ? <SleepTimerSheet onDismiss={closeSheet} /> : null}
      {openSheet === 'share' && isShareable ? (
        <ShareSheet item={nowPlaying.item} title={nowPlaying.title} onDismiss={closeSheet} />
      ) : null}
    </View>
  )
}

// Saves the station, or follows the show of an episode.
function HeartButton({ nowPlaying, size }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const stationId = nowPlaying?.station?.id
  const showId = nowPlaying?.showId
  const isSaved = useSelector((state) => {
    if (showId) return selectIsFollowing(state, showId)
    return Boolean(stationId) && selectIsPreset(state, stationId)
  })
  const caption = t(showId ? 'receiver.follow' : 'receiver.preset')

  return (
    <KcMetalButton
      role="switch"
      aria-checked={isSaved}
      icon={isSaved ? 'heart' : 'heart-outline'}
      iconColor={isSaved ? colors.heartOnMetal : undefined}
      label={caption}
      caption={caption}
      size={size}
      disabled={!stationId && !showId}
      onPress={() => dispatch(showId ? toggleFollow(showId) : togglePreset(stationId))}
    />
  )
}
