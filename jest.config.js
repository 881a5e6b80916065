const UNTRANSPILED_APP_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@invertase',
  '@open-draft',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async'
]
const UNTRANSPILED_NODE_PACKAGES = [
  'geokdbush',
  'get-port',
  'is-network-error',
  'jose',
  'kdbush',
  'p-retry',
  'tinyqueue'
]

const OUTPUT_DIRECTORY_PATTERNS = ['<rootDir>/.cache/', '<rootDir>/build/']

function ignoreAllPackagesExcept(packagePatterns) {
  return [`node_modules/(?!(${packagePatterns.join('|')})/)`]
}

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,test,modules}/**/*.spec.{js,jsx}'],
  modulePathIgnorePatterns: OUTPUT_DIRECTORY_PATTERNS,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: ignoreAllPackagesExcept(UNTRANSPILED_APP_PACKAGES),
  moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyModule.js' },
  globalSetup: '<rootDir>/test/setup/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/failOnConsoleOutput.js',
    '<rootDir>/test/setup/reactNative.js',
    '<rootDir>/test/setup/interceptRequests.js'
  ]
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{dev,scripts}/**/*.spec.{js,mjs}'],
  modulePathIgnorePatterns: OUTPUT_DIRECTORY_PATTERNS,
  transform: {
    '^.+\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          'babel-plugin-transform-import-meta',
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs'
        ]
      }
    ]
  },
  transformIgnorePatterns: ignoreAllPackagesExcept(UNTRANSPILED_NODE_PACKAGES),
  globalSetup: '<rootDir>/test/setup/fillAudioCache.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.js']
}

module.exports = {
  projects: [appProject, nodeProject],
  // The first render in a worker transforms React Native's lazily required modules.
  testTimeout: 60_000
}
