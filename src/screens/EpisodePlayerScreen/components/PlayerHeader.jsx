import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNowPlaying } from '../../../store/player'
import { selectIsShowShareable } from '../../../store/podcasts'
import { KcMetalButton } from '../../../ui'
import { ShareSheet } from '../../components'

export function PlayerHeader({ episodeId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSharing, setIsSharing] = useState(false)
  const { title, showId } = useSelector(selectNowPlaying)
  const isShareable = useSelector((state) => selectIsShowShareable(state, showId))

  return (
    <View className="h-14 flex-row items-center gap-2.5">
      <KcMetalButton
        icon="chevron-down"
        label={t('podcasts.player.close-a11y')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1" />
      <KcMetalButton
        icon="text"
        label={t('podcasts.notes.title')}
        onPress={() => navigation.navigate('EpisodeNotes', { episodeId })}
      />
      <KcMetalButton
        icon="playlist-play"
        label={t('podcasts.upNext.title')}
        onPress={() => navigation.navigate('UpNext')}
      />
      {isShareable ? (
        <KcMetalButton
          icon="share-variant-outline"
          label={t('general.share')}
          onPress={() => setIsSharing(true)}
        />
      ) : null}
      {isSharing && isShareable ? (
        <ShareSheet
          item={{ type: 'episode', id: episodeId }}
          title={title}
          onDismiss={() => setIsSharing(false)}
        />
      ) : null}
    </View>
  )
}
