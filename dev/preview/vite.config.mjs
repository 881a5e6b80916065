import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { transformAsync } from '@babel/core'
import tailwindcss from 'tailwindcss'
import { defineConfig } from 'vite'
import { rnw } from 'vite-plugin-rnw'

import { ROOT_DIRECTORY } from '../paths.mjs'

const WORKLET_PATTERN = /worklet|useAnimated|react-native-(gesture-handler|reanimated)/

// Babel is most of the build time, so it skips the files that cannot contain a worklet.
function getBabelOptions(moduleId) {
  const [filePath] = moduleId.split('?')
  const mayHaveWorklets =
    existsSync(filePath) && WORKLET_PATTERN.test(readFileSync(filePath, 'utf8'))
  return { plugins: mayHaveWorklets ? ['react-native-worklets/plugin'] : [] }
}

// The development server prebundles dependencies without Babel, and Swipeable has worklets.
const swipeableWorkletsPlugin = {
  name: 'swipeable-worklets',
  transform: {
    filter: { id: /ReanimatedSwipeable/ },
    async handler(source, filename) {
      const options = { filename, configFile: false, parserOpts: { plugins: ['jsx'] } }
      return (await transformAsync(source, { ...options, ...getBabelOptions(filename) })).code
    }
  }
}

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  clearScreen: false,
  css: { postcss: { plugins: [tailwindcss(path.join(ROOT_DIRECTORY, 'tailwind.config.js'))] } },
  plugins: [rnw({ jsxImportSource: 'nativewind', babel: getBabelOptions })],
  optimizeDeps: { rolldownOptions: { plugins: [swipeableWorkletsPlugin] } },
  // Unminified names keep the stack traces of failed tests readable.
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { pluginTimings: false } }
  }
})
