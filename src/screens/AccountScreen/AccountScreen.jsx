import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { requestSignIn, selectAccount } from '../../store/account'
import { colors } from '../../styles'
import { KcButton, KcIcon, KcListRow, KcRowBadge, KcSectionHeader, KcText } from '../../ui'
import { ListScreen } from '../components'
import { AccountPage, SignInIntro } from '../components/account'

import { DeleteAccountSheet } from './components/DeleteAccountSheet'
import { ProfileDial } from './components/ProfileDial'
import { SignOutSheet } from './components/SignOutSheet'
import { SyncStatusRow } from './components/SyncStatusRow'

export default function AccountScreen() {
  const { t } = useTranslation()
  const account = useSelector(selectAccount)

  return (
    <ListScreen title={t('account.title')}>
      <AccountPage>
        {account ? <SignedInContent account={account} /> : <GuestContent />}
      </AccountPage>
    </ListScreen>
  )
}

function GuestContent() {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <>
      <View className="gap-5 border-b border-divider px-4 py-5">
        <SignInIntro />
        <KcButton
          icon="login"
          title={t('account.signIn.title')}
          onPress={() => dispatch(requestSignIn())}
        />
        <KcText variant="caption" tone="secondary" className="text-center">
          {t('account.benefits.optional')}
        </KcText>
      </View>
      <AboutRow />
    </>
  )
}

function SignedInContent({ account }) {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState(null)
  const handleDismiss = () => setOpenSheet(null)

  return (
    <>
      <View className="px-4 pb-3 pt-5">
        <ProfileDial account={account} />
      </View>
      <KcSectionHeader title={t('account.sync.heading')} />
      <SyncStatusRow />
      <KcSectionHeader title={t('general.appName')} />
      <AboutRow />
      <KcListRow
        leading={<KcRowBadge icon="logout" />}
        title={t('account.signOut.title')}
        onPress={() => setOpenSheet('signOut')}
      />
      <KcListRow
        leading={<KcRowBadge icon="delete-outline" color={colors.danger} />}
        title={t('account.delete.title')}
        titleLineCount={2}
        subtitle={t('account.delete.subtitle')}
        subtitleLineCount={2}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'signOut' ? <SignOutSheet onDismiss={handleDismiss} /> : null}
      {openSheet === 'delete' ? <DeleteAccountSheet onDismiss={handleDismiss} /> : null}
    </>
  )
}

function AboutRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <KcListRow
      leading={<KcRowBadge icon="information-outline" />}
      title={t('account.about.rowTitle')}
      titleLineCount={2}
      subtitle={t('account.about.rowSubtitle')}
      subtitleLineCount={2}
      accessory={<KcIcon name="chevron-right" />}
      onPress={() => navigation.navigate('About')}
    />
  )
}
