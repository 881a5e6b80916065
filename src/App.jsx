import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useSelector } from 'react-redux'

import '../global.css'
import { i18n } from './i18n'
import { AppNavigator } from './navigation/AppNavigator'
import { DependenciesContext, RootErrorBoundary } from './screens/components'
import { getServices } from './store'
import { selectIsNetworkAllowed, selectIsStarted } from './store/runtime'
import { colors, paperTheme } from './styles'
import { KcCabinet, RemoteImagesAllowedContext } from './ui'

export default function App({ store }) {
  const dependencies = useMemo(() => store.dispatch(getServices()), [store])

  return (
    <StoreProvider store={store}>
      <DependenciesContext value={dependencies}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.slot }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider theme={paperTheme}>
                <StatusBar barStyle="dark-content" />
                <RootErrorBoundary>
                  <AppContent />
                </RootErrorBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </DependenciesContext>
    </StoreProvider>
  )
}

function AppContent() {
  const isStarted = useSelector(selectIsStarted)
  const isNetworkAllowed = useSelector(selectIsNetworkAllowed)

  // The empty cabinet continues the launch screen until the stored state has been read.
  if (!isStarted) return <KcCabinet />

  return (
    <RemoteImagesAllowedContext value={isNetworkAllowed}>
      <AppNavigator />
    </RemoteImagesAllowedContext>
  )
}
