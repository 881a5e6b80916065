import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  selectAccount,
  selectSignInError,
  selectSignInStep,
  sendEmailLink,
  signInWithApple,
  signInWithGoogle
} from '../../../store/account'
import { KcButton, KcText, KcTextField } from '../../../ui'
import { useConfig, useDevice } from '../../components'
import { AccountPage, InlineError, SignInIntro, getErrorKeys } from '../../components/account'

import { ProviderButton } from './ProviderButton'

const SIGN_IN_ACTIONS = { apple: signInWithApple, google: signInWithGoogle }

export function MethodStep() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const config = useConfig()
  const providers = useDevice().identityProvider.listProviders(config)
  const expiredAccount = useSelector(selectAccount)
  const step = useSelector(selectSignInStep)
  const error = useSelector(selectSignInError)
  const [email, setEmail] = useState(expiredAccount?.email ?? '')

  const handleSendLink = () => dispatch(sendEmailLink(email))

  return (
    <AccountPage className="gap-5 px-4 pt-5">
      {expiredAccount ? <ExpiredSessionIntro email={expiredAccount.email} /> : <SignInIntro />}
      {error && error.step !== 'email' ? <InlineError code={error.code} /> : null}
      {providers.length > 0 ? (
        <View className="gap-3">
          {providers.map((provider) => (
            <ProviderButton
              key={provider}
              provider={provider}
              isLoading={step === provider}
              disabled={step !== null}
              onPress={() => dispatch(SIGN_IN_ACTIONS[provider]())}
            />
          ))}
          <View className="mt-2 flex-row items-center gap-3">
            <View className="h-px flex-1 bg-raised" />
            <KcText variant="overline" tone="secondary">
              {t('account.signIn.or')}
            </KcText>
            <View className="h-px flex-1 bg-raised" />
          </View>
        </View>
      ) : null}
      <View className="-mt-2 gap-5">
        <KcTextField
          label={t('account.signIn.emailLabel')}
          placeholder={t('account.signIn.emailPlaceholder')}
          hint={t('account.signIn.noPassword')}
          error={error?.step === 'email' ? t(getErrorKeys(error.code)) : null}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={handleSendLink}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <KcButton
          icon="email-outline"
          title={t('account.signIn.sendLink')}
          isLoading={step === 'email'}
          disabled={step !== null && step !== 'email'}
          onPress={handleSendLink}
        />
      </View>
    </AccountPage>
  )
}

function ExpiredSessionIntro({ email }) {
  const { t } = useTranslation()
  const message = email
    ? t('account.signIn.expiredMessageWithEmail', { email })
    : t('account.signIn.expiredMessage')

  return <SignInIntro title={t('account.signIn.expiredTitle')} message={message} />
}
