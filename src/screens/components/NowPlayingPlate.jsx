import { useSelector } from 'react-redux'

import { selectNowPlaying } from '../../store/player'
import { KcDialPlate } from '../../ui'

import { StationPlate } from './StationPlate'

/** The dial plate of the current item: a station's logo, a show's artwork, or a story's number. */
export function NowPlayingPlate({ size }) {
  const nowPlaying = useSelector(selectNowPlaying)

  if (!nowPlaying) return <KcDialPlate id="" size={size} />
  if (nowPlaying.station) return <StationPlate station={nowPlaying.station} size={size} />

  const { item, showId, storyOrder, artworkUrl } = nowPlaying
  return (
    <KcDialPlate
      id={showId ?? item.type}
      initials={storyOrder?.toString()}
      icon={item.type === 'episode' ? 'podcast' : 'newspaper-variant-outline'}
      logoUrl={artworkUrl}
      size={size}
    />
  )
}
