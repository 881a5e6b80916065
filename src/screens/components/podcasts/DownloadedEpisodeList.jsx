import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { selectDownloadedEpisodes } from '../../../store/downloads'
import { KcList } from '../../../ui'
import { AirplaneBanner, NoDownloads } from '../downloads'

import { EpisodeRow } from './EpisodeRow'

/** Replaces a podcast list in airplane mode. With `showId` it lists that show only. */
export function DownloadedEpisodeList({ showId }) {
  const allDownloads = useSelector(selectDownloadedEpisodes)
  const downloads = useMemo(
    () => allDownloads.filter(({ show }) => show.id === (showId ?? show.id)),
    [allDownloads, showId]
  )

  return (
    <>
      <AirplaneBanner />
      {downloads.length === 0 ? (
        <NoDownloads />
      ) : (
        <KcList
          testID="downloaded-episodes"
          data={downloads}
          keyExtractor={({ episode }) => episode.id}
          renderItem={({ item }) => <EpisodeRow episode={item.episode} show={item.show} />}
        />
      )}
    </>
  )
}
