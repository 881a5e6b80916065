import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNowPlaying } from '../../../store/player'
import { colors } from '../../../styles'
import { KcGlass, KcIcon, KcText, useAnnouncement, useLayoutSize } from '../../../ui'
import { useAudioRoute, useOpenSection, usePlaybackNote } from '../../components'

import { DialIndicators } from './DialIndicators'
import { DialPresets } from './DialPresets'
import { DialProgress } from './DialProgress'

// A title of up to this many characters fits one line in the large size.
const MAX_LARGE_TITLE_LENGTH = 20
// Holds a title of two lines, so that the wheel does not move while it passes long names.
const REGULAR_DIAL_HEIGHT = 232

export function ReceiverDial({ isCompact }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openSection = useOpenSection()
  const nowPlaying = useSelector(selectNowPlaying)
  const [{ width }, handleLayout] = useLayoutSize()
  const hasTimeline = Boolean(nowPlaying) && nowPlaying.item.type !== 'station'

  const readout = (
    <View className={`grow ${isCompact ? 'px-3 pt-2' : 'px-4 pt-3.5'}`}>
      <DialIndicators />
      <DialText nowPlaying={nowPlaying} isCompact={isCompact} />
    </View>
  )

  return (
    <KcGlass className="grow" style={{ minHeight: isCompact ? 0 : REGULAR_DIAL_HEIGHT }}>
      <View
        testID="dial"
        className={`grow ${isCompact ? 'pb-1.5' : 'pb-2.5'}`}
        onLayout={handleLayout}
      >
        {hasTimeline ? (
          <Pressable
            role="button"
            aria-label={t('receiver.nowPlaying-a11y', { title: nowPlaying.title })}
            className="grow active:opacity-70"
            onPress={() =>
              nowPlaying.item.type === 'episode'
                ? navigation.navigate('EpisodePlayer')
                : openSection('Brief')
            }
          >
            {readout}
            <DialProgress dialWidth={width} />
          </Pressable>
        ) : (
          <>
            {readout}
            <DialPresets dialWidth={width} />
          </>
        )}
      </View>
    </KcGlass>
  )
}

function DialText({ nowPlaying, isCompact }) {
  const { t } = useTranslation()
  const audioRoute = useAudioRoute()
  const title = nowPlaying?.title ?? t('receiver.welcome.title')
  const subtitle = nowPlaying ? nowPlaying.subtitle : t('receiver.welcome.subtitle')
  const isTitleLarge = !isCompact && title.length <= MAX_LARGE_TITLE_LENGTH
  const lineVariant = isCompact ? 'caption' : 'emphasis'

  return (
    <View className="grow justify-center">
      <KcText
        role="heading"
        variant={isTitleLarge ? 'display' : 'title'}
        tone="glow"
        isOnHardware
        numberOfLines={isCompact ? 1 : 2}
        className="-mx-2 px-2 text-left"
      >
        {title}
      </KcText>
      <View className="flex-row items-center gap-1.5">
        <KcText
          variant={lineVariant}
          tone="dial"
          isOnHardware
          numberOfLines={1}
          className="flex-1 text-left"
        >
          {subtitle}
        </KcText>
        {audioRoute.isCasting ? (
          <>
            <KcIcon name="cast-connected" size={15} color={colors.dial} />
            <KcText
              variant="caption"
              tone="dial"
              isOnHardware
              numberOfLines={1}
              className="max-w-[40%]"
            >
              {audioRoute.name}
            </KcText>
          </>
        ) : null}
      </View>
      <DialNote
        variant={lineVariant}
        className={isCompact ? 'min-h-[19px]' : 'mt-1 min-h-[22px]'}
      />
    </View>
  )
}

function DialNote({ variant, className }) {
  const note = usePlaybackNote()
  useAnnouncement(note?.isError && note.text)

  return (
    <View role="status" className={`flex-row items-center gap-1.5 ${className}`}>
      {note ? (
        <>
          <KcIcon name={note.icon} size={17} color={note.isError ? colors.heart : colors.glow} />
          <KcText
            variant={variant}
            tone={note.isError ? 'live' : 'glow'}
            isOnHardware
            numberOfLines={note.isError ? 2 : 1}
            className="flex-1 text-left"
          >
            {note.text}
          </KcText>
        </>
      ) : null}
    </View>
  )
}
