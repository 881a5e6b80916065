import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  pausePlayback,
  playItem,
  selectCurrentItem,
  selectIsPlaybackIntended,
  selectPlayerStatus
} from '../../../store/player'
import { colors } from '../../../styles'
import { KcButton, KcIconButton, KcPageHeader, KcText } from '../../../ui'

import { describeEditionDate } from './describeEditionDate'

function HeaderFrame({ children }) {
  return (
    <KcPageHeader className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-3 px-4 py-5">
      {children}
    </KcPageHeader>
  )
}

export function EditionHeader({ date, stories, isTextShown, onToggleText }) {
  const { t } = useTranslation()
  const { overline, title } = describeEditionDate(date)
  const totalSec = stories.reduce((sum, story) => sum + story.durationSec, 0)
  const summary = [
    t('brief.storyCount', { count: stories.length }),
    t('brief.minutes', { count: Math.max(1, Math.round(totalSec / 60)) })
  ].join(' · ')

  return (
    <HeaderFrame>
      {/* The date takes the spare width, unless the buttons wrap to a line of their own. */}
      <View className="shrink grow-[1000]">
        <KcText variant="overline" tone="overline">
          {overline}
        </KcText>
        <KcText role="heading" variant="display">
          {title}
        </KcText>
        <KcText variant="caption" tone="secondary">
          {summary}
        </KcText>
      </View>
      <View className="grow flex-row items-center gap-1">
        <PlayAllButton date={date} />
        <KcIconButton
          icon={isTextShown ? 'text-box' : 'text-box-outline'}
          color={isTextShown ? colors.amber : colors.secondary}
          label={t(isTextShown ? 'brief.hideText-a11y' : 'brief.showText-a11y')}
          onPress={onToggleText}
        />
      </View>
    </HeaderFrame>
  )
}

function PlayAllButton({ date }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const item = useSelector(selectCurrentItem)
  const status = useSelector(selectPlayerStatus)
  const isPlaybackIntended = useSelector(selectIsPlaybackIntended)
  const isCurrent = item?.type === 'brief' && item.id === date

  const isPlaying = isCurrent && isPlaybackIntended
  const idleTitleKey = isCurrent && status === 'paused' ? 'brief.resume' : 'brief.playAll'

  return (
    <KcButton
      icon={isPlaying ? 'pause' : 'play'}
      title={t(isPlaying ? 'general.pause' : idleTitleKey)}
      className="min-w-[120px] grow"
      onPress={() => dispatch(isPlaying ? pausePlayback() : playItem({ type: 'brief', id: date }))}
    />
  )
}

export function EditionHeaderSkeleton() {
  return (
    <HeaderFrame>
      <View className="h-[71px] justify-between">
        <View className="h-3 w-16 rounded bg-raised" />
        <View className="h-7 w-36 rounded bg-raised" />
        <View className="h-3 w-24 rounded bg-raised" />
      </View>
      <View className="h-[46px] w-[120px] rounded-[10px] bg-raised" />
    </HeaderFrame>
  )
}
