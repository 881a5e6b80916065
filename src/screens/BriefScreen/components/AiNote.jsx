import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors } from '../../../styles'
import { KcIcon, KcText } from '../../../ui'
import { usePane } from '../../components'

// The back button, the title and the note at the default text size.
const MIN_HEADER_WIDTH = 390

/** False when the note needs a strip of its own below the header to stay whole. */
export function useIsAiNoteInHeader() {
  const { width } = usePane()
  const { left, right } = useSafeAreaInsets()
  const { fontScale } = useWindowDimensions()
  return width - left - right >= MIN_HEADER_WIDTH * fontScale
}

export function AiNote({ isOnMetal = false }) {
  const { t } = useTranslation()
  const tone = isOnMetal ? 'engraved' : 'secondary'

  return (
    <View className={`flex-row items-center gap-1 ${isOnMetal ? '' : 'bg-field px-4 py-1.5'}`}>
      <KcIcon name="creation" size={15} color={colors[tone]} />
      <KcText
        variant="label"
        tone={tone}
        className="shrink"
        style={{ fontSize: 12.5, lineHeight: 17 }}
      >
        {t('brief.aiNote')}
      </KcText>
    </View>
  )
}
