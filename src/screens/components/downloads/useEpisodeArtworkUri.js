import { useSelector } from 'react-redux'

import { selectDownload } from '../../../store/downloads'
import { useDevice } from '../AppContext'

/** The artwork file of the episode's download, else the published URL. */
export function useEpisodeArtworkUri({ episode, show }) {
  const { fileSystem } = useDevice()
  const artworkPath = useSelector((state) => selectDownload(state, episode?.id)?.artworkPath)

  return artworkPath ? fileSystem.getUri(artworkPath) : episode?.artworkUrl || show?.artworkUrl
}
