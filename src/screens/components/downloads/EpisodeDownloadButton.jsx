import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { downloadEpisode } from '../../../store/downloads'
import { KcButton } from '../../../ui'

import { DOWNLOAD_STATUS_ICONS } from './DownloadStatus'
import { useDownloadActions } from './useDownloadActions'
import { useDownloadStatus } from './useDownloadStatus'

/**
 * For the episode's page. Once there is a download, it shows the state and calls `onManage`. The
 * route param `shouldDownload`, with which a guest returns from signing in, starts the download.
 */
export function EpisodeDownloadButton({ episode, show, className, onManage }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { shouldDownload } = useRoute().params
  const status = useDownloadStatus(episode.id)
  const [action] = useDownloadActions({ episode, show })

  useEffect(() => {
    if (!shouldDownload || !show) return
    navigation.setParams({ shouldDownload: false })
    dispatch(downloadEpisode({ episode, show }))
  }, [dispatch, episode, navigation, shouldDownload, show])

  const buttonProps = status
    ? {
        title: t(`downloads.status.${status}`),
        icon: DOWNLOAD_STATUS_ICONS[status],
        onPress: onManage
      }
    : action
  return buttonProps ? (
    <KcButton variant="secondary" className={className} {...buttonProps} />
  ) : null
}
