import { DarkTheme, NavigationContainer, useNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { StackRoutesContext, useDevice, usePane } from '../screens/components'
import { togglePlayback } from '../store/player'
import { navigationHandled, selectNavigationRequest } from '../store/ui'
import { colors } from '../styles'

import { PaneLayout } from './PaneLayout'
import { routes } from './routes'
import { ScreenChrome } from './ScreenChrome'
import { useListPane } from './useListPane'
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
          {stackRoutes ? <RequestedNavigation /> : null}
        </PaneLayout>
      </StackRoutesContext>
    </NavigationContainer>
  )
}

function ScreenStack() {
  const handleTouchCapture = useListPane()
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
    <View className="flex-1" onStartShouldSetResponderCapture={handleTouchCapture}>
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
    </View>
  )
}

/** Opens the route that the store asks for, such as after a link or a sign-in. */
function RequestedNavigation() {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { hasReceiverPane } = usePane()
  const request = useSelector(selectNavigationRequest)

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
