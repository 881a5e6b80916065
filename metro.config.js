const { getDefaultConfig } = require('@react-native/metro-config')
const { withNativeWind } = require('nativewind/metro')

// inlineRem defaults to 14; with 16, `p-4` compiles to 16 points.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16
})
