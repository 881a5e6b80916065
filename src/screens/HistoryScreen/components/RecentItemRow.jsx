import { useDispatch, useSelector } from 'react-redux'

import { playItem, selectCurrentItem } from '../../../store/player'
import { selectKnownStation } from '../../../store/stations'
import { formatRecentTime } from '../../../tools/formatTime'
import { KcArtwork, KcListRow } from '../../../ui'
import { StationRow } from '../../components'

export function RecentItemRow({ entry }) {
  const dispatch = useDispatch()
  const { type, id, title, subtitle, artworkUrl, showId, playedAt } = entry
  const station = useSelector((state) => type === 'station' && selectKnownStation(state, id))
  const isCurrent = useSelector((state) => selectCurrentItem(state)?.id === id)
  const timeText = formatRecentTime(playedAt)

  if (station) return <StationRow station={station} detail={timeText} />

  return (
    <KcListRow
      title={title}
      subtitle={[timeText, subtitle].filter(Boolean).join(' · ')}
      isActive={isCurrent}
      leading={
        <KcArtwork
          id={showId ?? id}
          uri={artworkUrl}
          icon={type === 'episode' ? 'podcast' : 'radio-off'}
        />
      }
      onPress={() => dispatch(playItem({ type, id }))}
    />
  )
}
