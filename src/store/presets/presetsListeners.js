import { deleteRecord } from '../records'
import { customStationCreated, customStationDeleted } from '../stations'

import { addPresets } from './presets'

export function startPresetsListeners(startListening) {
  startListening({
    actionCreator: customStationCreated,
    effect: ({ payload: stationId }, { dispatch }) => dispatch(addPresets([stationId]))
  })

  startListening({
    actionCreator: customStationDeleted,
    effect: ({ payload: stationId }, { dispatch }) => dispatch(deleteRecord('presets', stationId))
  })
}
