import { useSelector } from 'react-redux'

import { selectNowPlaying } from '../../../store/player'
import { selectPresetStationIds } from '../../../store/presets'

/** The index of the preset that the wheel is on, or -1. */
export function usePresetIndex() {
  const stationIds = useSelector(selectPresetStationIds)
  const stationId = useSelector((state) => selectNowPlaying(state)?.station?.id)

  return stationIds.indexOf(stationId)
}
