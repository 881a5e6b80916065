import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  continueWithEmailLink,
  emailSignInCancelled,
  selectSignInError,
  selectSignInStep
} from '../../../store/account'
import { colors } from '../../../styles'
import { KcButton } from '../../../ui'
import { AccountPage, InlineError } from '../../components/account'

import { StepHeader } from './StepHeader'

/** An opened link: being checked, awaiting confirmation of its address, or awaiting a retry. */
export function EmailLinkStep({ link }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isBusy = useSelector(selectSignInStep) !== null
  const error = useSelector(selectSignInError)

  return (
    <AccountPage className="gap-5 px-4 pt-5">
      {link.email ? (
        <StepHeader
          icon="account-question-outline"
          overline={t('account.signIn.confirmOverline')}
          readout={link.email}
          needleRatio={0.75}
          title={t('account.signIn.confirmTitle')}
          message={t('account.signIn.confirmMessage')}
        />
      ) : (
        <StepHeader
          icon="email-open-outline"
          overline={t('account.signIn.linkOverline')}
          readout={t(isBusy ? 'account.signIn.signingIn' : 'account.signIn.linkFailedTitle')}
          needleRatio={0.75}
        />
      )}
      {error ? <InlineError code={error.code} /> : null}
      {isBusy ? (
        <ActivityIndicator aria-label={t('general.loading')} size="large" color={colors.amber} />
      ) : (
        <View className="gap-2">
          <KcButton
            title={t(link.email ? 'account.signIn.confirm' : 'general.retry')}
            onPress={() => dispatch(continueWithEmailLink())}
          />
          <KcButton
            variant="text"
            title={t('general.cancel')}
            onPress={() => dispatch(emailSignInCancelled())}
          />
        </View>
      )}
    </AccountPage>
  )
}
