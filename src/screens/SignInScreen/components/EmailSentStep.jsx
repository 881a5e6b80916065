import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  emailSignInCancelled,
  selectSignInError,
  selectSignInStep,
  sendEmailLink
} from '../../../store/account'
import { KcButton } from '../../../ui'
import { AccountPage, InlineError } from '../../components/account'

import { StepHeader } from './StepHeader'

// The server sends five links an hour, which repeated taps would exhaust.
const RESEND_DELAY_SEC = 30

export function EmailSentStep({ request }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const error = useSelector(selectSignInError)

  return (
    <AccountPage className="gap-5 px-4 pt-5">
      <StepHeader
        icon="email-fast-outline"
        overline={t('account.signIn.sentTo')}
        readout={request.email}
        needleRatio={0.5}
        title={t('account.signIn.checkEmailTitle')}
        message={t('account.signIn.checkEmailMessage')}
      />
      {error ? <InlineError code={error.code} /> : null}
      <View className="gap-2">
        <ResendButton key={request.sentAtMs} request={request} />
        <KcButton
          variant="text"
          title={t('account.signIn.changeMethod')}
          onPress={() => dispatch(emailSignInCancelled())}
        />
      </View>
    </AccountPage>
  )
}

function getRemainingSec(sentAtMs) {
  const elapsedSec = Math.floor((Date.now() - sentAtMs) / 1000)
  // Negative after the device clock was set back.
  return elapsedSec < 0 ? 0 : Math.max(0, RESEND_DELAY_SEC - elapsedSec)
}

function ResendButton({ request: { email, sentAtMs } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const step = useSelector(selectSignInStep)
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(sentAtMs))
  const isWaiting = remainingSec > 0

  useEffect(() => {
    if (!isWaiting) return undefined
    const timer = setInterval(() => setRemainingSec(getRemainingSec(sentAtMs)), 1000)
    return () => clearInterval(timer)
  }, [isWaiting, sentAtMs])

  return (
    <KcButton
      variant="secondary"
      icon="email-sync-outline"
      title={
        isWaiting
          ? t('account.signIn.resendIn', { count: remainingSec })
          : t('account.signIn.resend')
      }
      disabled={isWaiting}
      isLoading={step === 'email'}
      onPress={() => dispatch(sendEmailLink(email))}
    />
  )
}
