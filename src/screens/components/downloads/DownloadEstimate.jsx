import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { RESERVED_BYTES, selectDownloadsById } from '../../../store/downloads'
import { estimateAudioBytes, formatBytes } from '../../../tools/byteSizes'
import { KcErrorText, KcGlass, KcText } from '../../../ui'

import { useFreeBytes } from './useFreeBytes'

/** What confirming the sheet would download and delete. `episodes` is null while they load. */
export function DownloadEstimate({ showId, episodes, count, mode }) {
  const { t } = useTranslation()
  const freeBytes = useFreeBytes()
  const downloadsById = useSelector(selectDownloadsById)

  const chosenEpisodes = episodes?.slice(0, count) ?? []
  const missingEpisodes = chosenEpisodes.filter(({ id }) => downloadsById[id]?.state !== 'done')
  const bytes = missingEpisodes.reduce((sum, episode) => sum + estimateAudioBytes(episode), 0)
  const isTooLarge = bytes > 0 && freeBytes !== null && bytes > freeBytes - RESERVED_BYTES

  const automaticCount =
    Object.values(downloadsById).filter(
      (download) => download.isAutomatic && download.show.id === showId && download.state === 'done'
    ).length + missingEpisodes.filter(({ id }) => downloadsById[id]?.isAutomatic ?? true).length
  const removedCount = mode === 'keepUpdated' ? automaticCount - count : 0

  function getHeadline() {
    if (!episodes) return t('general.loading')
    if (episodes.length === 0) return t('downloads.sheet.noEpisodes')
    if (bytes === 0) return t('downloads.sheet.nothingNew')
    return t('downloads.sheet.estimate', { size: formatBytes(bytes) })
  }

  const details = [
    bytes > 0 && t('downloads.sheet.toDownload', { count: missingEpisodes.length }),
    freeBytes !== null && t('downloads.storage.free', { size: formatBytes(freeBytes) })
  ]
  const warnings = [
    isTooLarge && t('downloads.errors.no_space'),
    removedCount > 0 && t('downloads.sheet.removes', { count: removedCount })
  ].filter(Boolean)

  return (
    <View role="status" className="gap-2">
      <KcGlass>
        <View className="items-center px-4 py-2.5">
          <KcText variant="title" tone="glow" isOnHardware>
            {getHeadline()}
          </KcText>
          <KcText variant="caption" tone="glow" isOnHardware className="text-center">
            {details.filter(Boolean).join(' · ')}
          </KcText>
        </View>
      </KcGlass>
      {warnings.length > 0 ? (
        <KcErrorText message={warnings.join(' ')} className="text-center" />
      ) : null}
    </View>
  )
}
