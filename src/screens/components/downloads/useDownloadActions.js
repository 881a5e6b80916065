import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { requestSignIn, selectIsSignedIn } from '../../../store/account'
import {
  downloadEpisode,
  downloadsRemoved,
  downloadsRetried,
  wifiOnlyChanged
} from '../../../store/downloads'

import { useDownloadStatus } from './useDownloadStatus'

/** The entries of a KcActionSheet that fit the episode's download. The first is the main one. */
export function useDownloadActions({ episode, show }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isSignedIn = useSelector(selectIsSignedIn)
  const status = useDownloadStatus(episode?.id)
  if (!episode || !show) return []

  const episodeIds = [episode.id]
  const createEntry = (titleKey, icon, action) => ({
    title: t(`downloads.${titleKey}`),
    icon,
    onPress: () => dispatch(action)
  })
  const createRemoval = (titleKey, icon) =>
    createEntry(titleKey, icon, downloadsRemoved(episodeIds))

  switch (status) {
    case null: {
      const route = {
        name: 'EpisodeNotes',
        params: { episodeId: episode.id, shouldDownload: true }
      }
      const action = isSignedIn ? downloadEpisode({ episode, show }) : requestSignIn(route)
      return [createEntry('download', 'tray-arrow-down', action)]
    }
    case 'done':
      return [{ ...createRemoval('actions.delete', 'trash-can-outline'), isDestructive: true }]
    case 'failed':
      return [
        createEntry('actions.retry', 'refresh', downloadsRetried(episodeIds)),
        createRemoval('actions.remove', 'close')
      ]
    case 'wifiOnly':
      return [
        createEntry(
          'actions.useMobileData',
          'signal',
          wifiOnlyChanged({ episodeIds, wifiOnly: false })
        ),
        createRemoval('actions.cancel', 'close')
      ]
    default:
      return [createRemoval('actions.cancel', 'close')]
  }
}
