import { View } from 'react-native'
import { ThemeProvider } from 'react-native-paper'
import { Provider as StoreProvider } from 'react-redux'

import App from '../../../src/App'
import { paperTheme } from '../../../src/styles'

import { CarSimulator } from './CarSimulator'

/** The preview with `?car=1`: the phone beside a car display and a voice input. */
export function AppWithCar({ store, device }) {
  return (
    <View className="flex-1 flex-row">
      <View testID="phone" className="w-[390px]">
        <App store={store} />
      </View>
      <StoreProvider store={store}>
        <ThemeProvider theme={paperTheme}>
          <CarSimulator device={device} />
        </ThemeProvider>
      </StoreProvider>
    </View>
  )
}
