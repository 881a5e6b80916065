import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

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

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  clearScreen: false,
  css: { postcss: { plugins: [tailwindcss(path.join(ROOT_DIRECTORY, 'tailwind.config.js'))] } },
  plugins: [rnw({ jsxImportSource: 'nativewind', babel: getBabelOptions })],
  // Unminified names keep the stack traces of failed tests readable.
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { pluginTimings: false } }
  }
})
