import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNowPlaying, selectPlayerStatus, selectSleepTimer } from '../../../store/player'
import { KcText } from '../../../ui'
import { useAudioRoute } from '../../components'

import { usePresetIndex } from './usePresetIndex'

export function DialIndicators() {
  const { t } = useTranslation()
  const status = useSelector(selectPlayerStatus)
  const isStation = useSelector((state) => Boolean(selectNowPlaying(state)?.station))
  const hasSleepTimer = useSelector((state) => Boolean(selectSleepTimer(state)))
  const { isCasting } = useAudioRoute()
  const presetIndex = usePresetIndex()
  const isLive = isStation && status === 'playing'

  return (
    <View className="flex-row items-center gap-2.5">
      <View className={`-mr-1.5 h-1.5 w-1.5 rounded-full ${isLive ? 'bg-heart' : 'bg-unlit'}`} />
      <Indicator title={t('receiver.indicators.live')} isLit={isLive} litTone="live" />
      <Indicator
        title={t('receiver.indicators.tuning')}
        isLit={status === 'loading' || status === 'reconnecting'}
      />
      <Indicator title={t('receiver.indicators.sleep')} isLit={hasSleepTimer} />
      <Indicator title={t('receiver.indicators.cast')} isLit={isCasting} />
      {presetIndex >= 0 ? (
        <Indicator
          title={t('receiver.indicators.preset', { number: presetIndex + 1 })}
          isLit
          className="flex-1 text-right"
        />
      ) : null}
    </View>
  )
}

// An unlit indicator is only a marking on the glass, so screen readers skip it.
function Indicator({ title, isLit, litTone = 'amber', className }) {
  return (
    <KcText
      aria-hidden={!isLit}
      variant="legend"
      tone={isLit ? litTone : 'unlit'}
      allowFontScaling={false}
      numberOfLines={1}
      className={className}
      style={{ letterSpacing: 1 }}
    >
      {title}
    </KcText>
  )
}
