import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'

import { useCatalog, useDevice } from '../../components'

async function findNearbyStations({ locationProvider, catalog }) {
  try {
    if (!(await locationProvider.requestPermission())) return { status: 'denied' }
    const entries = catalog.listNearbyStations(await locationProvider.getCoordinates())
    return { status: 'ready', entries }
  } catch (error) {
    return { status: error.code === 'location_off' ? 'denied' : 'failed' }
  }
}

/**
 * Takes one location fix each time the user chooses the tab, and never when the pager only mounts
 * it. The fix is dropped as soon as the distances are computed.
 *
 * @returns {{ status: 'loading' | 'denied' | 'failed' | 'ready', entries?: object[], retry: Function }}
 */
export function useNearbyStations() {
  const { locationProvider, appState } = useDevice()
  const catalog = useCatalog()
  const navigation = useNavigation()
  const { key } = useRoute()
  const isTabSelected = useNavigationState((state) => state.routes[state.index].key === key)
  const [result, setResult] = useState({ status: 'loading' })
  const [attemptCount, setAttemptCount] = useState(0)

  const retry = useCallback(() => {
    setResult({ status: 'loading' })
    setAttemptCount((count) => count + 1)
  }, [])

  useEffect(() => {
    if (!isTabSelected) return

    let isCurrent = true
    findNearbyStations({ locationProvider, catalog }).then((next) => isCurrent && setResult(next))
    return () => {
      isCurrent = false
    }
  }, [isTabSelected, attemptCount, locationProvider, catalog])

  useEffect(() => {
    if (isTabSelected) return navigation.addListener('tabPress', retry)
  }, [isTabSelected, navigation, retry])

  // Continues when the user returns from Settings with the permission granted.
  useEffect(() => {
    if (!isTabSelected || result.status !== 'denied') return

    return appState.subscribe(async (isActive) => {
      if (isActive && (await locationProvider.hasPermission())) retry()
    })
  }, [isTabSelected, result.status, appState, locationProvider, retry])

  return { ...result, retry }
}
