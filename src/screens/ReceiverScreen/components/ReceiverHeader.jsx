import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { KcMetalButton, KcText, useLayoutSize } from '../../../ui'
import { useOpenSection } from '../../components'

const MAX_WORDMARK_FONT_SIZE = 19
// The wordmark is about 8.6 times as wide as its font size.
const WORDMARK_ASPECT_RATIO = 8.8

export function ReceiverHeader() {
  const { t } = useTranslation()
  const openSection = useOpenSection()
  const [{ width }, handleLayout] = useLayoutSize()
  const fontSize = Math.min(
    MAX_WORDMARK_FONT_SIZE,
    width / WORDMARK_ASPECT_RATIO || MAX_WORDMARK_FONT_SIZE
  )

  return (
    <View className="flex-row items-center gap-2 pl-1">
      <View className="flex-1" onLayout={handleLayout}>
        <KcText
          role="heading"
          variant="nameplate"
          tone="wordmark"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, letterSpacing: fontSize * 0.08 }}
        >
          {t('general.appName')}
        </KcText>
        <KcText
          variant="legend"
          tone="engraved"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: 9.5, letterSpacing: 2.2 }}
        >
          {t('receiver.tagline')}
        </KcText>
      </View>
      <KcMetalButton
        icon="history"
        label={t('radio.history.title')}
        onPress={() => openSection('History')}
      />
      <KcMetalButton
        icon="tray-arrow-down"
        label={t('receiver.downloads-a11y')}
        onPress={() => openSection('Downloads')}
      />
      <KcMetalButton
        icon="account-outline"
        label={t('receiver.account-a11y')}
        onPress={() => openSection('Account')}
      />
    </View>
  )
}
