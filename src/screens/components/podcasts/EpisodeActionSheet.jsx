import { useNavigation, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsShowShareable } from '../../../store/podcasts'
import {
  markEpisodePlayed,
  markEpisodeUnplayed,
  selectEpisodePosition
} from '../../../store/positions'
import { showNotice } from '../../../store/ui'
import {
  addToUpNext,
  playNext,
  removeFromUpNext,
  selectUpNextEpisodeIds
} from '../../../store/upNext'
import { KcActionSheet } from '../../../ui'
import { useDownloadActions } from '../downloads'
import { useShareActions } from '../ShareSheet'

import { useEpisode, useEpisodePlayback } from './useEpisode'

export function EpisodeActionSheet({ episodeId, onDismiss }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnShowPage = useRoute().name === 'Show'
  const { episode, show } = useEpisode(episodeId)
  const title = episode?.title ?? t('podcasts.episode.unknown')
  const downloadActions = useDownloadActions({ episode, show })
  const queueActions = useQueueActions(episodeId)
  const playedActions = usePlayedActions(episodeId)
  const shareActions = useShareActions({ item: { type: 'episode', id: episodeId }, title })
  const isShareable = useSelector((state) => selectIsShowShareable(state, show?.id))

  const showAction = {
    title: t('podcasts.episode.openShow'),
    icon: 'podcast',
    onPress: () => navigation.navigate('Show', { showId: show.id }, { pop: true })
  }

  return (
    <KcActionSheet
      title={title}
      subtitle={show?.title}
      actions={[
        ...downloadActions,
        ...queueActions,
        ...playedActions,
        show && !isOnShowPage && showAction,
        ...(isShareable ? shareActions : [])
      ]}
      onDismiss={onDismiss}
    />
  )
}

function useQueueActions(episodeId) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isPlaying } = useEpisodePlayback(episodeId)
  const queueIndex = useSelector((state) => selectUpNextEpisodeIds(state).indexOf(episodeId))
  if (isPlaying) return []

  const createAction = (name, icon, action) => ({
    title: t(`podcasts.upNext.${name}.action`),
    icon,
    onPress() {
      dispatch(action)
      dispatch(showNotice({ messageKey: `podcasts.upNext.${name}.notice` }))
    }
  })

  return [
    queueIndex !== 0 && createAction('playNext', 'skip-next', playNext(episodeId)),
    queueIndex === -1
      ? createAction('add', 'playlist-plus', addToUpNext(episodeId))
      : createAction('remove', 'playlist-remove', removeFromUpNext(episodeId))
  ]
}

function usePlayedActions(episodeId) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isPlaying } = useEpisodePlayback(episodeId)
  const position = useSelector((state) => selectEpisodePosition(state, episodeId))
  const isStarted = position?.completed || position?.positionSec > 0

  return [
    !position?.completed && {
      title: t('podcasts.episode.markPlayed'),
      icon: 'check-circle-outline',
      onPress: () => dispatch(markEpisodePlayed(episodeId))
    },
    isStarted &&
      !isPlaying && {
        title: t('podcasts.episode.markUnplayed'),
        icon: 'circle-outline',
        onPress: () => dispatch(markEpisodeUnplayed(episodeId))
      }
  ]
}
