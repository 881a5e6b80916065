import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectRecords } from '../../../store/records'
import { KcDialPlate, KcText } from '../../../ui'
import { usePane } from '../../components'
import { DialWindow } from '../../components/account'

const PROVIDER_ICONS = { apple: 'apple', google: 'google', email: 'email-outline' }

export function ProfileDial({ account }) {
  const { isNarrow } = usePane()
  const { t } = useTranslation()

  return (
    <DialWindow
      needleRatio={0.5}
      footer={
        <View className="flex-row">
          <RecordCount type="presets" labelKey="account.profile.presetCount" />
          <RecordCount type="follows" labelKey="account.profile.followCount" />
        </View>
      }
    >
      <View className="flex-row items-center gap-3.5">
        <KcDialPlate id={account.userId} icon={PROVIDER_ICONS[account.provider]} size={60} />
        <View className="flex-1">
          <KcText variant="overline" tone="dial" isOnHardware>
            {t(`account.profile.${account.provider}`)}
          </KcText>
          <KcText
            variant={isNarrow ? 'label' : 'heading'}
            tone="glow"
            isOnHardware
            numberOfLines={3}
          >
            {account.email ?? t('account.profile.noEmail')}
          </KcText>
        </View>
      </View>
    </DialWindow>
  )
}

function RecordCount({ type, labelKey }) {
  const { t } = useTranslation()
  const count = useSelector((state) => selectRecords(state, type).length)

  return (
    <View accessible className="flex-1 flex-row items-baseline justify-center gap-2">
      <KcText variant="heading" tone="glow" isOnHardware>
        {count}
      </KcText>
      <KcText variant="overline" tone="glow" isOnHardware>
        {t(labelKey, { count })}
      </KcText>
    </View>
  )
}
