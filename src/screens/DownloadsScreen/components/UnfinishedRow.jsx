import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  downloadsRemoved,
  downloadsRetried,
  selectDownloadProgress
} from '../../../store/downloads'
import { colors } from '../../../styles'
import { formatBytes } from '../../../tools/byteSizes'
import { KcButton, KcIcon, KcIconButton, KcListRow, KcProgressBar, KcText } from '../../../ui'
import { DOWNLOAD_STATUS_ICONS, useDownloadStatus } from '../../components/downloads'
import { EpisodeActionSheet, EpisodeArtwork } from '../../components/podcasts'

export const UnfinishedRow = memo(function UnfinishedRow({ download: { episode, show, error } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  // The list can recycle this row for another episode while the menu is open.
  const [menuEpisodeId, setMenuEpisodeId] = useState(null)
  const status = useDownloadStatus(episode.id)
  const { id, title } = episode
  const hasFailed = status === 'failed'
  const statusText = t(hasFailed ? `downloads.errors.${error}` : `downloads.status.${status}`)

  return (
    <>
      <KcListRow
        overline={show.title}
        title={title}
        titleLineCount={2}
        aria-label={[title, show.title, statusText].join(', ')}
        leading={<EpisodeArtwork episode={episode} show={show} size={56} />}
        trailing={
          hasFailed ? (
            <KcButton
              variant="text"
              title={t('general.retry')}
              aria-label={t('downloads.actions.retry-a11y', { title })}
              onPress={() => dispatch(downloadsRetried([id]))}
            />
          ) : (
            <View className="pr-2">
              <KcIconButton
                icon="close"
                label={t('downloads.actions.cancel-a11y', { title })}
                onPress={() => dispatch(downloadsRemoved([id]))}
              />
            </View>
          )
        }
        onPress={() => setMenuEpisodeId(id)}
      >
        {status === 'downloading' ? (
          <TransferProgress episodeId={id} />
        ) : (
          <StatusLine status={status} text={statusText} />
        )}
      </KcListRow>
      {menuEpisodeId ? (
        <EpisodeActionSheet episodeId={menuEpisodeId} onDismiss={() => setMenuEpisodeId(null)} />
      ) : null}
    </>
  )
})

function StatusLine({ status, text }) {
  const tone = status === 'failed' ? 'danger' : 'secondary'

  return (
    <View className="mt-0.5 flex-row items-center gap-1.5">
      <KcIcon name={DOWNLOAD_STATUS_ICONS[status]} size={16} color={colors[tone]} />
      <KcText variant="caption" tone={tone} className="shrink">
        {text}
      </KcText>
    </View>
  )
}

function TransferProgress({ episodeId }) {
  const { t } = useTranslation()
  const progress = useSelector((state) => selectDownloadProgress(state, episodeId))
  const { receivedBytes, totalBytes } = progress ?? {}

  const text = totalBytes
    ? t('downloads.status.progress', {
        received: formatBytes(receivedBytes),
        total: formatBytes(totalBytes)
      })
    : t(`downloads.status.${progress ? 'downloading' : 'starting'}`)

  return (
    <View className="mt-0.5 flex-row items-center gap-2">
      <KcProgressBar
        ratio={totalBytes ? receivedBytes / totalBytes : 0}
        className="min-w-[16px] max-w-[72px] flex-1"
      />
      <KcText variant="caption" tone="secondary" className="shrink">
        {text}
      </KcText>
    </View>
  )
}
