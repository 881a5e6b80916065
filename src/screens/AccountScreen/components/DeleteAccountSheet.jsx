import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { deleteAccount } from '../../../store/account'
import { KcButton, KcSheet, KcText, KcTextField } from '../../../ui'
import { InlineError } from '../../components/account'

const CONFIRMATION_WORD = 'DELETE'

export function DeleteAccountSheet({ onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [typedText, setTypedText] = useState('')
  const [isDeleting, setIsDeleting] = useState(false)
  const [errorCode, setErrorCode] = useState(null)

  async function handleDelete() {
    setIsDeleting(true)
    setErrorCode(null)
    setErrorCode(await dispatch(deleteAccount()))
    setIsDeleting(false)
  }

  return (
    <KcSheet title={t('account.delete.title')} onDismiss={onDismiss}>
      <View className="gap-4 px-5 pt-1">
        <KcText tone="secondary">{t('account.delete.message')}</KcText>
        <KcTextField
          label={t('account.delete.label', { word: CONFIRMATION_WORD })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {errorCode ? <InlineError code={errorCode} /> : null}
        <KcButton
          variant="danger"
          icon="delete-outline"
          title={t('account.delete.confirm')}
          disabled={typedText.trim() !== CONFIRMATION_WORD}
          isLoading={isDeleting}
          onPress={handleDelete}
        />
      </View>
    </KcSheet>
  )
}
