const colors = require('./src/styles/colors.json')
const fonts = require('./src/styles/fonts.json')

module.exports = {
  content: { relative: true, files: ['./src/**/*.{js,jsx}', './dev/preview/**/*.jsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, fontFamily: fonts } },
  plugins: [
    ({ addUtilities }) =>
      addUtilities({
        '.shadow-text-lit': { textShadow: '0 0 9px rgba(255, 160, 40, 0.45)' },
        '.shadow-text-engraved': { textShadow: '0 1px 0.5px rgba(255, 255, 255, 0.7)' }
      })
  ]
}
