import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useSelector } from 'react-redux'

import { selectDownload, selectDownloadProgress } from '../../../store/downloads'
import { colors } from '../../../styles'
import { KcIcon, KcText } from '../../../ui'

import { useDownloadStatus } from './useDownloadStatus'

const ICON_SIZE = 18
const RING_RADIUS = 6.5
const RING_LENGTH = 2 * Math.PI * RING_RADIUS

export const DOWNLOAD_STATUS_ICONS = {
  queued: 'clock-outline',
  airplaneMode: 'airplane',
  offline: 'wifi-off',
  wifiOnly: 'wifi-strength-outline',
  downloading: 'progress-download',
  failed: 'alert-circle-outline',
  done: 'arrow-down-circle'
}

/** The state of an episode's download, for the line below its title. */
export function DownloadStatus({ episodeId }) {
  const { t } = useTranslation()
  const status = useDownloadStatus(episodeId)
  const error = useSelector((state) => selectDownload(state, episodeId)?.error)

  if (status === null) return null
  if (status === 'downloading') return <DownloadPercent episodeId={episodeId} />
  if (status === 'done') {
    return <KcIcon name={DOWNLOAD_STATUS_ICONS.done} size={ICON_SIZE} color={colors.success} />
  }

  const tone = status === 'failed' ? 'danger' : 'secondary'
  return (
    <View className="shrink flex-row items-center gap-1">
      <KcIcon name={DOWNLOAD_STATUS_ICONS[status]} size={16} color={colors[tone]} />
      <KcText variant="caption" tone={tone} className="shrink">
        {t(error === 'no_space' ? 'downloads.errors.no_space' : `downloads.status.${status}`)}
      </KcText>
    </View>
  )
}

function DownloadPercent({ episodeId }) {
  const { t } = useTranslation()
  const percent = useSelector((state) => {
    const progress = selectDownloadProgress(state, episodeId)
    if (!progress?.totalBytes) return null
    return Math.floor((100 * progress.receivedBytes) / progress.totalBytes)
  })
  const ringProps = { cx: 9, cy: 9, r: RING_RADIUS, fill: 'none', strokeWidth: 2.5 }

  return (
    <View className="flex-row items-center gap-1">
      <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 18 18">
        <Circle {...ringProps} stroke={colors.unlit} />
        <Circle
          {...ringProps}
          stroke={colors.amber}
          strokeDasharray={[(RING_LENGTH * (percent ?? 0)) / 100, RING_LENGTH]}
          transform="rotate(-90 9 9)"
        />
      </Svg>
      <KcText variant="caption" tone="amber">
        {percent === null
          ? t('downloads.status.downloading')
          : t('downloads.status.percent', { percent })}
      </KcText>
    </View>
  )
}
