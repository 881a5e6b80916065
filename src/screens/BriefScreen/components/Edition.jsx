import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { selectBriefStatus, selectBriefStories } from '../../../store/brief'
import { selectIsOnline } from '../../../store/runtime'
import { KcBanner, KcText } from '../../../ui'
import { OfflineBanner } from '../../components'

import { describeEditionDate } from './describeEditionDate'
import { EditionHeader } from './EditionHeader'
import { StoryRow } from './StoryRow'

export function Edition({ date, onRetry }) {
  const { t } = useTranslation()
  const stories = useSelector(selectBriefStories)
  const [expandedIds, setExpandedIds] = useState([])
  const areAllExpanded = expandedIds.length === stories.length

  const toggleStory = (storyId) =>
    setExpandedIds((ids) =>
      ids.includes(storyId) ? ids.filter((id) => id !== storyId) : [...ids, storyId]
    )

  return (
    <ScrollView indicatorStyle="white">
      <EditionBanner date={date} onRetry={onRetry} />
      <EditionHeader
        date={date}
        stories={stories}
        isTextShown={areAllExpanded}
        onToggleText={() => setExpandedIds(areAllExpanded ? [] : stories.map(({ id }) => id))}
      />
      {stories.map((story) => (
        <StoryRow
          key={story.id}
          story={story}
          isExpanded={expandedIds.includes(story.id)}
          onToggleText={() => toggleStory(story.id)}
        />
      ))}
      <KcText variant="caption" tone="secondary" className="px-4 py-5">
        {t('brief.footnote')}
      </KcText>
    </ScrollView>
  )
}

/** Says why the edition is not today's, or that the device is offline. */
function EditionBanner({ date, onRetry }) {
  const { t } = useTranslation()
  const status = useSelector(selectBriefStatus)
  const isOnline = useSelector(selectIsOnline)

  if (!isOnline) return <OfflineBanner message={t('brief.banner.offline')} />
  if (describeEditionDate(date).ageDayCount <= 0 || status === 'idle') return null
  if (status === 'loading') return <KcBanner icon="sync" message={t('brief.banner.checking')} />
  if (status === 'answered') {
    return <KcBanner icon="clock-outline" message={t('brief.banner.notPublished')} />
  }
  return (
    <KcBanner
      icon="cloud-alert"
      message={t('brief.banner.failed')}
      action={{ title: t('general.retry'), onPress: onRetry }}
    />
  )
}
