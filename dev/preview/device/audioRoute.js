import { createFakeAudioRoute, SPEAKER_ROUTE } from '../../../test/device/audioRoute'

const CAST_ROUTE = { type: 'airPlay', name: 'Living Room', isCasting: true }

/** A browser has no route picker, so the Cast key alternates between two simulated routes. */
export function createPreviewAudioRoute() {
  const audioRoute = createFakeAudioRoute()

  return {
    ...audioRoute,
    showPicker: () =>
      audioRoute.simulateRoute(audioRoute.getRoute().isCasting ? SPEAKER_ROUTE : CAST_ROUTE)
  }
}
