import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { useDispatch } from 'react-redux'

import { addShowByFeedUrl } from '../../../store/podcasts'
import { colors } from '../../../styles'
import { KcArtwork, KcErrorText, KcIcon, KcListRow } from '../../../ui'
import { formatFeedError } from '../../components/podcasts'

/** A result of the external directory. The server reads its feed before its page can open. */
export function ExternalShowRow({ show }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [request, setRequest] = useState({})

  async function openShow() {
    setRequest({ isLoading: true })
    try {
      const { id } = await dispatch(addShowByFeedUrl(show.feedUrl))
      setRequest({})
      if (navigation.isFocused()) navigation.navigate('Show', { showId: id })
    } catch (error) {
      setRequest({ errorMessage: formatFeedError(error.code) })
    }
  }

  return (
    <KcListRow
      title={show.title}
      subtitle={show.publisher}
      leading={<KcArtwork id={show.feedUrl} uri={show.artworkUrl} />}
      accessory={
        request.isLoading ? (
          <ActivityIndicator aria-hidden color={colors.amber} />
        ) : (
          <KcIcon name="chevron-right" />
        )
      }
      aria-busy={request.isLoading}
      disabled={request.isLoading}
      onPress={openShow}
    >
      {request.errorMessage ? (
        <KcErrorText message={request.errorMessage} className="text-left" />
      ) : null}
    </KcListRow>
  )
}
