import { useSelector } from 'react-redux'

import { selectDownload, selectWaitReason } from '../../../store/downloads'

/**
 * 'queued', 'airplaneMode', 'offline', 'wifiOnly', 'downloading', 'failed', 'done', or null without
 * a download. Each has a text under `downloads.status`.
 */
export const useDownloadStatus = (episodeId) =>
  useSelector((state) => {
    const download = selectDownload(state, episodeId)
    if (download?.state !== 'queued') return download?.state ?? null
    return selectWaitReason(state, download) ?? 'queued'
  })
