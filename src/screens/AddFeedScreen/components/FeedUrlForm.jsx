import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { followShow } from '../../../store/follows'
import { addShowByFeedUrl } from '../../../store/podcasts'
import { showNotice } from '../../../store/ui'
import { KcButton, KcTextField } from '../../../ui'
import { DiscardChangesGuard } from '../../components'
import { formatFeedError, getFeedErrorKey } from '../../components/podcasts'

export function FeedUrlForm({ initialFeedUrl }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [feedUrl, setFeedUrl] = useState(initialFeedUrl)
  const [errorMessage, setErrorMessage] = useState(null)
  const [isLoading, setIsLoading] = useState(false)

  async function handleSubmit() {
    if (isLoading) return
    setErrorMessage(null)
    setIsLoading(true)
    // A slow publisher can take a minute. A listener who has left by then gets a notice.
    try {
      const { id, title } = await dispatch(addShowByFeedUrl(feedUrl))
      dispatch(followShow(id))
      if (navigation.isFocused()) navigation.replace('Show', { showId: id })
      else dispatch(showNotice({ messageKey: 'podcasts.follow.added', values: { title } }))
    } catch (error) {
      if (navigation.isFocused()) setErrorMessage(formatFeedError(error.code))
      else dispatch(showNotice({ messageKey: getFeedErrorKey(error.code) }))
    } finally {
      setIsLoading(false)
    }
  }

  function handleChangeText(text) {
    setFeedUrl(text)
    setErrorMessage(null)
  }

  return (
    <View className="gap-4 p-4 pt-5">
      <KcTextField
        label={t('podcasts.addFeed.label')}
        hint={t('podcasts.addFeed.hint')}
        error={errorMessage}
        placeholder={t('podcasts.addFeed.placeholder')}
        value={feedUrl}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <KcButton
        icon="plus"
        title={t('podcasts.addFeed.submit')}
        isLoading={isLoading}
        onPress={handleSubmit}
      />
      <DiscardChangesGuard
        hasChanges={!isLoading && feedUrl.trim() !== initialFeedUrl}
        message={t('podcasts.addFeed.discardMessage')}
      />
    </View>
  )
}
