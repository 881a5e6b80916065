import { useSyncExternalStore } from 'react'

import { useDevice } from './AppContext'

/** The current audio output: `{ name, isCasting }`. */
export function useAudioRoute() {
  const { audioRoute } = useDevice()
  return useSyncExternalStore(audioRoute.subscribe, audioRoute.getRoute)
}
