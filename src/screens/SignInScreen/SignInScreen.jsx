import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import {
  selectContinueTo,
  selectEmailLink,
  selectEmailRequest,
  selectHasValidSession
} from '../../store/account'
import { ListScreen } from '../components'

import { EmailLinkStep } from './components/EmailLinkStep'
import { EmailSentStep } from './components/EmailSentStep'
import { MethodStep } from './components/MethodStep'

export default function SignInScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const hasValidSession = useSelector(selectHasValidSession)
  const continueTo = useSelector(selectContinueTo)

  // popTo returns to the route if it is in the stack, and otherwise replaces this screen with it.
  useEffect(() => {
    if (hasValidSession && isFocused) {
      navigation.popTo(continueTo?.name ?? 'Account', continueTo?.params)
    }
  }, [continueTo, hasValidSession, isFocused, navigation])

  return (
    <ListScreen title={t('account.signIn.title')}>
      {hasValidSession ? null : <CurrentStep />}
    </ListScreen>
  )
}

function CurrentStep() {
  const emailLink = useSelector(selectEmailLink)
  const emailRequest = useSelector(selectEmailRequest)

  if (emailLink) return <EmailLinkStep link={emailLink} />
  if (emailRequest) return <EmailSentStep request={emailRequest} />
  return <MethodStep />
}
