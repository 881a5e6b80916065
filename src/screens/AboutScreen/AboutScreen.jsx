import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { KcIcon, KcListRow, KcRowBadge, KcSectionHeader, KcText } from '../../ui'
import { ListScreen, useConfig, useOpenUrl } from '../components'
import { AccountPage, DialWindow } from '../components/account'

const UNLIMITED_LINE_COUNT = 0

const PRIVACY_TOPICS = [
  { name: 'noTracking', icon: 'eye-off-outline' },
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'direct', icon: 'radio-tower' },
  { name: 'account', icon: 'account-lock-outline' },
  { name: 'crashes', icon: 'bug-outline' }
]

const CREDITS = [
  { name: 'radioBrowser', icon: 'radio', url: 'https://www.radio-browser.info/' },
  { name: 'geoNames', icon: 'earth', url: 'https://www.geonames.org/' },
  { name: 'fonts', icon: 'format-font', url: 'https://openfontlicense.org/' },
  { name: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/library/mdi/' }
]

export default function AboutScreen() {
  const { t } = useTranslation()
  const { appVersion, publicUrl } = useConfig()

  return (
    <ListScreen title={t('account.about.title')}>
      <AccountPage>
        <View className="px-4 pb-3 pt-5">
          <DialWindow
            needleRatio={0.35}
            footer={
              <KcText variant="overline" tone="glow" isOnHardware className="text-center">
                {t('account.about.version', { version: appVersion })}
              </KcText>
            }
          >
            <KcText
              variant="nameplate"
              tone="glow"
              allowFontScaling={false}
              className="text-center"
              style={{ fontSize: 24, lineHeight: 36 }}
            >
              {t('general.appName')}
            </KcText>
            <KcText variant="caption" tone="dial" className="text-center">
              {t('account.about.tagline')}
            </KcText>
          </DialWindow>
        </View>
        <KcSectionHeader title={t('account.about.privacy')} />
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <TopicRow key={name} name={name} icon={icon} />
        ))}
        <LinkRow
          name="privacyPolicy"
          icon="shield-lock-outline"
          url={`${publicUrl.replace(/\/$/, '')}/privacy`}
        />
        <KcSectionHeader title={t('account.about.website')} />
        <LinkRow name="webBrief" icon="newspaper-variant-outline" url={publicUrl} />
        <KcSectionHeader title={t('account.about.credits')} />
        {CREDITS.map((credit) => (
          <LinkRow key={credit.name} {...credit} />
        ))}
      </AccountPage>
    </ListScreen>
  )
}

function LinkRow({ url, ...topicProps }) {
  const openUrl = useOpenUrl()

  return (
    <TopicRow
      role="link"
      accessory={<KcIcon name="open-in-new" size={18} />}
      onPress={() => openUrl(url)}
      {...topicProps}
    />
  )
}

function TopicRow({ name, icon, ...rowProps }) {
  const { t } = useTranslation()

  return (
    <KcListRow
      leading={<KcRowBadge icon={icon} />}
      title={t(`account.about.${name}.title`)}
      titleLineCount={UNLIMITED_LINE_COUNT}
      subtitle={t(`account.about.${name}.text`)}
      subtitleLineCount={UNLIMITED_LINE_COUNT}
      {...rowProps}
    />
  )
}
