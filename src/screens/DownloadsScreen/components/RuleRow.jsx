import { useNavigation } from '@react-navigation/native'
import { useRecyclingState } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { answerDownloadRule, stopDownloadRule } from '../../../store/downloadRules'
import { colors } from '../../../styles'
import { KcActionSheet, KcArtwork, KcButton, KcIcon, KcListRow, KcText } from '../../../ui'

export function RuleRow({ entry: { rule, show, status } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [rule.showId])
  const { showId } = rule
  const isActive = status === 'active'
  const answerRule = (isAccepted) => dispatch(answerDownloadRule({ rule, isAccepted }))

  const title = show?.title ?? t('downloads.rules.unknownShow')
  const subtitle = [
    t('downloads.rules.summary', { count: rule.count }),
    rule.wifiOnly && t('downloads.rules.wifiOnly'),
    status === 'declined' && t('downloads.rules.declined')
  ]
    .filter(Boolean)
    .join(' · ')

  const actions = [
    {
      title: t('downloads.rules.change'),
      icon: 'tune-variant',
      onPress: () => navigation.navigate('Show', { showId, isDownloadSheetOpen: true })
    },
    {
      title: t(isActive ? 'downloads.rules.turnOff' : 'downloads.rules.turnOn'),
      icon: isActive ? 'cellphone-off' : 'cellphone-arrow-down',
      onPress: () => answerRule(!isActive)
    },
    {
      title: t('downloads.sheet.stop'),
      icon: 'stop-circle-outline',
      isDestructive: true,
      onPress: () => dispatch(stopDownloadRule(showId))
    }
  ]

  return (
    <>
      <KcListRow
        title={title}
        subtitle={subtitle}
        subtitleLineCount={2}
        isDimmed={status === 'declined'}
        leading={<KcArtwork id={showId} uri={show?.artworkUrl} size={56} />}
        accessory={
          <View className="w-11 items-center">
            <KcIcon
              name={isActive ? 'autorenew' : 'autorenew-off'}
              color={isActive ? colors.amber : colors.secondary}
            />
          </View>
        }
        onPress={() => setIsMenuOpen(true)}
      />
      {status === 'pending' ? <RuleQuestion onAnswer={answerRule} /> : null}
      {isMenuOpen ? (
        <KcActionSheet
          title={title}
          subtitle={subtitle}
          actions={actions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      ) : null}
    </>
  )
}

function RuleQuestion({ onAnswer }) {
  const { t } = useTranslation()

  return (
    <View className="gap-3 bg-raised px-4 py-3">
      <KcText variant="caption">{t('downloads.rules.question')}</KcText>
      <View className="max-w-[400px] flex-row flex-wrap gap-2.5">
        <KcButton
          title={t('downloads.rules.accept')}
          className="grow basis-[130px]"
          onPress={() => onAnswer(true)}
        />
        <KcButton
          variant="text"
          title={t('downloads.rules.decline')}
          className="grow basis-[130px]"
          onPress={() => onAnswer(false)}
        />
      </View>
    </View>
  )
}
