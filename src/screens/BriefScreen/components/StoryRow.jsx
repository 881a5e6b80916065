import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectDurationSec, selectPositionSec } from '../../../store/player'
import { colors } from '../../../styles'
import { formatClockTime } from '../../../tools/formatTime'
import { KcIcon, KcListRow, KcPlayButton, KcProgressBar, KcText } from '../../../ui'
import { useOpenUrl } from '../../components'

import { useStoryPlayback } from './useStoryPlayback'

const COLLAPSED_LINE_COUNT = 4

/** A tap plays the story and shows its text; the next tap only hides the text. */
export function StoryRow({ story, isExpanded, onToggleText }) {
  const { t } = useTranslation()
  const { isCurrent, isPlaying, playStory, pauseStory } = useStoryPlayback(story.id)
  const { order, headline } = story
  const details = `${story.sourceName} · ${formatClockTime(story.durationSec)}`

  function handleRowPress() {
    if (!isExpanded && !isPlaying) playStory()
    onToggleText()
  }

  return (
    <View>
      <View>
        <KcListRow
          title={headline}
          // 0 removes the limit.
          titleLineCount={isExpanded ? 0 : COLLAPSED_LINE_COUNT}
          subtitle={details}
          subtitleLineCount={2}
          aria-label={t('brief.story.row-a11y', { order, headline, details })}
          aria-expanded={isExpanded}
          isActive={isCurrent}
          leading={
            <KcText
              variant="numeral"
              tone={isCurrent ? 'amber' : 'overline'}
              isOnHardware
              className="w-5"
            >
              {order}
            </KcText>
          }
          trailing={
            <View className="px-2">
              <KcPlayButton
                icon={isPlaying ? 'pause' : 'play'}
                label={t(`brief.story.${isPlaying ? 'pause' : 'play'}-a11y`, { order })}
                isActive={isPlaying}
                onPress={isPlaying ? pauseStory : playStory}
              />
            </View>
          }
          onPress={handleRowPress}
        />
        {isCurrent ? <StoryProgress /> : null}
      </View>
      {isExpanded ? <StoryText story={story} /> : null}
    </View>
  )
}

function StoryProgress() {
  const ratio = useSelector((state) => selectPositionSec(state) / (selectDurationSec(state) || 1))

  return <KcProgressBar ratio={ratio} className="absolute inset-x-0 bottom-0" />
}

function StoryText({ story }) {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  const linkText = t('brief.story.readSource', { sourceName: story.sourceName })

  return (
    <View className="border-b border-divider bg-field px-4 pb-1 pt-3.5">
      <KcText selectable className="max-w-[620px]">
        {story.summaryText}
      </KcText>
      <Pressable
        role="link"
        aria-label={linkText}
        className="min-h-[48px] flex-row items-center gap-1.5 self-start py-2 active:opacity-60"
        onPress={() => openUrl(story.sourceUrl)}
      >
        <KcText variant="label" tone="amber" className="shrink">
          {linkText}
        </KcText>
        <KcIcon name="open-in-new" size={16} color={colors.amber} />
      </Pressable>
    </View>
  )
}
