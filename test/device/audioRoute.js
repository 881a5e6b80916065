import { createObservableValue } from '../../src/device/observableValue'

export const SPEAKER_ROUTE = { type: 'speaker', name: 'Speaker', isCasting: false }

export function createFakeAudioRoute() {
  const route = createObservableValue(SPEAKER_ROUTE)
  const loss = createObservableValue()

  const audioRoute = {
    pickerOpenCount: 0,
    getRoute: route.get,
    subscribe: route.subscribe,
    subscribeToLoss: loss.subscribe,
    showPicker() {
      audioRoute.pickerOpenCount += 1
    },
    simulateRoute: route.set,
    simulateLoss() {
      loss.set()
      route.set(SPEAKER_ROUTE)
    }
  }
  return audioRoute
}
