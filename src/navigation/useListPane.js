import { useNavigation } from '@react-navigation/native'
import { useContext, useEffect, useRef } from 'react'
import { BackHandler, Platform } from 'react-native'

import { StackRoutesContext, usePane } from '../screens/components'

/**
 * Keeps the pane beside the receiver filled, with the radio list by default. When the window has
 * one pane again, a default list that was never touched gives way to the receiver.
 *
 * @returns {() => boolean} The pane's `onStartShouldSetResponderCapture`, which notes a touch.
 */
export function useListPane() {
  const navigation = useNavigation()
  const { hasReceiverPane } = usePane()
  const routeCount = useContext(StackRoutesContext).length
  const isDefaultListUntouchedRef = useRef(false)

  useEffect(() => {
    if (routeCount === 0) return

    // `routeCount` lags the navigator by a render, in which a key can have opened a section.
    const [, sectionRoute, ...deeperRoutes] = navigation.getRootState().routes
    if (hasReceiverPane && !sectionRoute) {
      isDefaultListUntouchedRef.current = true
      navigation.navigate('Radio')
    } else if (!hasReceiverPane && isDefaultListUntouchedRef.current) {
      isDefaultListUntouchedRef.current = false
      if (sectionRoute?.name === 'Radio' && deeperRoutes.length === 0)
        navigation.navigate('Receiver', undefined, { pop: true })
    }
  }, [navigation, hasReceiverPane, routeCount])

  // Going back from the first list would only open the default one.
  useEffect(() => {
    if (Platform.OS !== 'android' || !hasReceiverPane || routeCount !== 2) return

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp()
      return true
    })
    return () => subscription.remove()
  }, [hasReceiverPane, routeCount])

  return () => {
    isDefaultListUntouchedRef.current = false
    return false
  }
}
