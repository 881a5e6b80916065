import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { KcButton, KcText } from '../../../ui'
import { useOpenUrl } from '../../components'

const COLLAPSED_LINE_COUNT = 2

/** Two lines of the description. A tap shows all of it, with a link to the show's website. */
export function ShowDescription({ show: { description, websiteUrl } }) {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  const [isExpanded, setIsExpanded] = useState(false)
  if (!description) return null

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        hitSlop={4}
        className={`active:opacity-60 ${isExpanded ? 'gap-1' : 'flex-row items-end gap-2'}`}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <KcText
          variant="caption"
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          className="shrink text-left"
        >
          {isExpanded ? description : description.replace(/\s+/g, ' ')}
        </KcText>
        <KcText variant="caption" tone="amber" className="text-left">
          {t(isExpanded ? 'podcasts.show.less' : 'podcasts.show.more')}
        </KcText>
      </Pressable>
      {isExpanded && websiteUrl ? (
        <KcButton
          variant="text"
          role="link"
          icon="open-in-new"
          title={t('podcasts.show.website')}
          className="-ml-4 self-start"
          onPress={() => openUrl(websiteUrl)}
        />
      ) : null}
    </View>
  )
}
