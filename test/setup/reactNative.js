import '@shopify/flash-list/jestSetup'
// NativeWind registers no components by itself when NODE_ENV is 'test'.
import 'react-native-css-interop/dist/runtime/components'
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles'

import compiledStyles from '../styles.generated.json'

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

injectData(compiledStyles)
