import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCurrentChapters, selectCurrentChapterIndex } from '../../../store/chapters'
import { seekTo, selectPlayerStatus } from '../../../store/player'
import { colors } from '../../../styles'
import { KcIcon, KcSheet, KcText } from '../../../ui'
import { usePlaybackNote } from '../../components'
import { ChapterRows } from '../../components/podcasts'

// A longer show title would push the chapter off the line.
const MAX_SHOW_TITLE_LENGTH = 16
const STATUSES_WITH_NOTE = ['loading', 'reconnecting', 'error']

/** The playback status, else the show and the chapter. A tap opens the chapters, else the show. */
export function DialSubtitle({ episodeId, showId, showTitle, isCompact }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const playbackNote = usePlaybackNote()
  const status = useSelector(selectPlayerStatus)
  const note = STATUSES_WITH_NOTE.includes(status) ? playbackNote : null
  const chapters = useSelector(selectCurrentChapters)
  const chapterIndex = useSelector(selectCurrentChapterIndex)
  const hasChapters = chapters.length > 0

  const chapterText =
    chapterIndex !== -1 &&
    t('podcasts.chapters.current', {
      number: chapterIndex + 1,
      title: chapters[chapterIndex].title
    })
  const isShowTitleVisible = !chapterText || showTitle.length <= MAX_SHOW_TITLE_LENGTH
  const text =
    note?.text ?? [isShowTitleVisible && showTitle, chapterText].filter(Boolean).join(' · ')

  function handlePress() {
    if (hasChapters) setIsSheetOpen(true)
    else navigation.navigate('Show', { showId }, { pop: true })
  }

  function handleChapterSelect(startSec) {
    setIsSheetOpen(false)
    dispatch(seekTo(startSec))
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${text}, ${t(hasChapters ? 'podcasts.chapters.title' : 'podcasts.episode.openShow')}`}
        hitSlop={{ top: 20 }}
        className="min-h-[24px] flex-row items-center justify-center active:opacity-60"
        onPress={handlePress}
      >
        <KcText
          variant={isCompact ? 'caption' : 'body'}
          tone={note?.isError ? 'live' : 'dial'}
          isOnHardware
          numberOfLines={note?.isError ? 2 : 1}
          className="shrink text-center"
        >
          {text}
        </KcText>
        {note ? null : (
          <KcIcon
            name={hasChapters ? 'chevron-down' : 'chevron-right'}
            size={18}
            color={colors.dial}
          />
        )}
      </Pressable>
      {isSheetOpen ? (
        <KcSheet title={t('podcasts.chapters.title')} onDismiss={() => setIsSheetOpen(false)}>
          <ChapterRows episodeId={episodeId} onSelect={handleChapterSelect} />
        </KcSheet>
      ) : null}
    </>
  )
}
