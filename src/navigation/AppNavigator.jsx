import { DarkTheme, NavigationContainer, useNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { StackRoutesContext, useDevice, usePane } from '../screens/components'
import { togglePlayback } from '../store/player'
import { navigationHandled, selectNavigationRequest } from '../store/ui'
import { colors } from '../styles'

import { PaneLayout } from './PaneLayout'
import { routes } from './routes'
import { ScreenChrome } from './ScreenChrome'
import { VoiceChoiceSheet } from './VoiceChoiceSheet'

const Stack = createNativeStackNavigator()

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.panel } }

export function AppNavigator() {
  const [stackRoutes, setStackRoutes] = useState(null)
  useSpaceKey()

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setStackRoutes((current) => current ?? [{ name: 'Receiver' }])}
      onStateChange={(state) => setStackRoutes(state.routes)}
    >
      <StackRoutesContext value={stackRoutes ?? []}>
        <PaneLayout>
          <ScreenStack />
          <VoiceChoiceSheet />
          {stackRoutes ? <NavigationEffects routeCount={stackRoutes.length} /> : null}
        </PaneLayout>
      </StackRoutesContext>
    </NavigationContainer>
  )
}

function ScreenStack() {
  const { hasReceiverPane } = usePane()

  function getScreenOptions({ route, navigation }) {
    const isPaneRoot = hasReceiverPane && navigation.getState().routes[1]?.key === route.key
    return {
      headerShown: false,
      gestureEnabled: !isPaneRoot,
      animation: isPaneRoot ? 'none' : 'default'
    }
  }

  return (
    <Stack.Navigator screenOptions={getScreenOptions}>
      {routes.map(({ name, component, chrome }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={({ children }) => <ScreenChrome chrome={chrome}>{children}</ScreenChrome>}
        />
      ))}
    </Stack.Navigator>
  )
}

function NavigationEffects({ routeCount }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { hasReceiverPane } = usePane()
  const request = useSelector(selectNavigationRequest)

  // Beside the receiver, the list pane is never empty.
  useEffect(() => {
    // `routeCount` lags the navigator by a render, in which a key can have opened a section.
    if (hasReceiverPane && navigation.getCurrentRoute().name === 'Receiver')
      navigation.navigate('Radio')
  }, [navigation, hasReceiverPane, routeCount])

  useEffect(() => {
    if (Platform.OS !== 'android' || !hasReceiverPane || routeCount !== 2) return

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp()
      return true
    })
    return () => subscription.remove()
  }, [hasReceiverPane, routeCount])

  useEffect(() => {
    if (!request) return
    dispatch(navigationHandled())
    const isVisible = request.name === 'Receiver' && hasReceiverPane
    if (!isVisible) navigation.navigate(request.name, request.params, { pop: true })
  }, [dispatch, navigation, request, hasReceiverPane])

  return null
}

function useSpaceKey() {
  const dispatch = useDispatch()
  const { hardwareKeyboard } = useDevice()

  useEffect(
    () => hardwareKeyboard.subscribeToSpaceKey(() => dispatch(togglePlayback())),
    [dispatch, hardwareKeyboard]
  )
}
