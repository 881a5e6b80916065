import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { colors } from '../../../styles'
import { KcIcon, KcText } from '../../../ui'
import { usePane } from '../AppContext'

import { DialWindow } from './DialWindow'

const MIN_HEIGHT_FOR_DIAL = 640

const BENEFITS = [
  { name: 'presets', icon: 'heart' },
  { name: 'shows', icon: 'podcast' },
  { name: 'progress', icon: 'progress-clock' },
  { name: 'downloads', icon: 'tray-arrow-down' }
]

/** What an account adds, printed on a dial, above a title and a sentence. */
export function SignInIntro({ title, message }) {
  const { t } = useTranslation()
  const { height } = usePane()

  return (
    <View className="gap-1.5">
      {height < MIN_HEIGHT_FOR_DIAL ? null : (
        <DialWindow needleRatio={0.625} className="mb-3.5">
          <View aria-hidden className="flex-row">
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} className="flex-1 items-center gap-1.5">
                <KcIcon name={icon} size={26} color={colors.glow} />
                <KcText
                  variant="legend"
                  tone="dial"
                  allowFontScaling={false}
                  style={{ letterSpacing: 0.5 }}
                >
                  {t(`account.benefits.${name}`)}
                </KcText>
              </View>
            ))}
          </View>
        </DialWindow>
      )}
      <KcText role="heading" variant="title" className="text-center">
        {title ?? t('account.benefits.title')}
      </KcText>
      <KcText tone="secondary" className="text-center">
        {message ?? t('account.benefits.message')}
      </KcText>
    </View>
  )
}
