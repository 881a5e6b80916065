import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCurrentChapterIndex, selectCurrentChapters } from '../../../store/chapters'
import { seekTo, selectDurationSec } from '../../../store/player'
import { MIN_TOUCH_SIZE } from '../../../styles'
import { layOutChapterMarks } from '../../../tools/chapters'
import { formatClockTime } from '../../../tools/formatTime'
import { KcText } from '../../../ui'

/** Chapter numbers above the scale, as the receiver's dial numbers its presets. */
export function ChapterMarks({ width }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const chapters = useSelector(selectCurrentChapters)
  const currentIndex = useSelector(selectCurrentChapterIndex)
  const durationSec = useSelector(selectDurationSec)
  const marks = layOutChapterMarks(chapters, {
    durationSec,
    width,
    minLabelSpacing: MIN_TOUCH_SIZE
  })
  if (marks.length === 0) return <View className="h-2" />

  function renderMark({ index, x, isLabelled }) {
    const { startSec, title } = chapters[index]
    const isCurrent = index === currentIndex
    const dot = <View className={`h-1 w-1 rounded-full ${isCurrent ? 'bg-glow' : 'bg-dial'}`} />

    if (!isLabelled) {
      return (
        <View key={index} className="pointer-events-none absolute bottom-3" style={{ left: x - 2 }}>
          {dot}
        </View>
      )
    }

    const values = { number: index + 1, title, time: formatClockTime(startSec) }
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={t('podcasts.chapters.row-a11y', values)}
        aria-selected={isCurrent}
        className="absolute bottom-0 top-0 items-center justify-end pb-3 active:opacity-60"
        style={{ left: x - MIN_TOUCH_SIZE / 2, width: MIN_TOUCH_SIZE }}
        onPress={() => dispatch(seekTo(startSec))}
      >
        <KcText
          variant="numeral"
          tone={isCurrent ? 'glow' : 'dial'}
          maxFontSizeMultiplier={1}
          style={{ fontSize: 12 }}
        >
          {index + 1}
        </KcText>
        {dot}
      </Pressable>
    )
  }

  // The marks reach their touch height by overlapping the top of the scrubber.
  return <View className="z-10 -mb-3 h-11">{marks.map(renderMark)}</View>
}
