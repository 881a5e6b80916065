import { MD3DarkTheme, configureFonts } from 'react-native-paper'

import { colors, fonts } from './tokens'

export const paperTheme = {
  ...MD3DarkTheme,
  roundness: 10,
  fonts: configureFonts({ config: { fontFamily: fonts.emphasis, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.amber,
    onPrimary: colors.ink,
    background: colors.panel,
    surface: colors.panel,
    onSurface: colors.primary,
    error: colors.danger,
    backdrop: 'rgba(6, 4, 2, 0.72)'
  }
}
