import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useSelector } from 'react-redux'

import { selectChapters, selectCurrentChapterIndex } from '../../../store/chapters'
import { selectCurrentEpisodeId } from '../../../store/player'
import { gradients } from '../../../styles'
import { formatClockTime } from '../../../tools/formatTime'
import { KcGradient, KcText } from '../../../ui'

/** One row for each chapter of the episode. `onSelect` receives its `startSec`. */
export function ChapterRows({ episodeId, onSelect }) {
  const { t } = useTranslation()
  const chapters = useSelector((state) => selectChapters(state, episodeId))
  const currentIndex = useSelector((state) =>
    selectCurrentEpisodeId(state) === episodeId ? selectCurrentChapterIndex(state) : -1
  )

  return chapters.map(({ startSec, title }, index) => {
    const isCurrent = index === currentIndex
    const time = formatClockTime(startSec)

    return (
      <Pressable
        key={index}
        role="button"
        aria-label={t('podcasts.chapters.row-a11y', { number: index + 1, title, time })}
        aria-selected={isCurrent}
        className="min-h-[48px] flex-row items-center gap-3 border-b border-divider px-4 py-2 active:opacity-60"
        onPress={() => onSelect(startSec)}
      >
        {isCurrent ? <KcGradient stops={gradients.activeRow} direction="horizontal" /> : null}
        <KcText variant="numeral" tone={isCurrent ? 'amber' : 'overline'} className="min-w-[26px]">
          {index + 1}
        </KcText>
        <KcText
          variant="emphasis"
          tone={isCurrent ? 'amber' : 'primary'}
          className="flex-1 text-left"
        >
          {title}
        </KcText>
        <KcText variant="caption" tone="secondary">
          {time}
        </KcText>
      </Pressable>
    )
  })
}
