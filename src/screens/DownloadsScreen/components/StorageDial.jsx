import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectDownloadedBytes, selectDownloadedEpisodes } from '../../../store/downloads'
import { formatBytes } from '../../../tools/byteSizes'
import { formatDuration } from '../../../tools/formatEpisode'
import { KcText } from '../../../ui'
import { DialWindow } from '../../components/account'
import { useFreeBytes } from '../../components/downloads'

/** The needle shows the downloads' share of the space that is open to them. */
export function StorageDial() {
  const { t } = useTranslation()
  const downloads = useSelector(selectDownloadedEpisodes)
  const usedBytes = useSelector(selectDownloadedBytes)
  const freeBytes = useFreeBytes()
  const durationSec = downloads.reduce((sum, { episode }) => sum + episode.durationSec, 0)

  return (
    <View testID="storage-dial" className="px-4 pb-1 pt-4">
      <DialWindow
        needleRatio={freeBytes ? usedBytes / (usedBytes + freeBytes) : 0}
        footer={
          <View className="flex-row justify-between">
            <KcText variant="overline" tone="glow" isOnHardware>
              {t('podcasts.show.episodeCount', { count: downloads.length })}
            </KcText>
            {freeBytes === null ? null : (
              <KcText variant="overline" tone="glow" isOnHardware>
                {t('downloads.storage.free', { size: formatBytes(freeBytes) })}
              </KcText>
            )}
          </View>
        }
      >
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Readout label={t('downloads.storage.used')} value={formatBytes(usedBytes)} />
          <Readout
            label={t('downloads.storage.listeningTime')}
            value={formatDuration(durationSec)}
            className="items-end"
          />
        </View>
      </DialWindow>
    </View>
  )
}

function Readout({ label, value, className }) {
  return (
    <View accessible className={className}>
      <KcText variant="overline" tone="dial" isOnHardware>
        {label}
      </KcText>
      <KcText variant="title" tone="glow" isOnHardware>
        {value}
      </KcText>
    </View>
  )
}
