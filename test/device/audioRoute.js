import { createObservableValue } from '../../src/device/observableValue'
import { createEmitter } from '../../src/tools/createEmitter'

export const SPEAKER_ROUTE = { type: 'local', name: 'Speaker', isCasting: false }

export function createFakeAudioRoute() {
  const route = createObservableValue(SPEAKER_ROUTE)
  const loss = createEmitter()

  const audioRoute = {
    pickerOpenCount: 0,
    getRoute: route.get,
    subscribe: route.subscribe,
    subscribeToRouteLoss: loss.subscribe,
    showPicker() {
      audioRoute.pickerOpenCount += 1
    },
    simulateRoute: route.set,
    simulateRouteLoss() {
      loss.emit()
      route.set(SPEAKER_ROUTE)
    }
  }
  return audioRoute
}
