import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import { createNodeResolver, importX } from 'eslint-plugin-import-x'
import jest from 'eslint-plugin-jest'
import playwright from 'eslint-plugin-playwright'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

import {
  missingHermesGlobals,
  missingHermesProperties,
  nativeCapabilityImports,
  networkGlobals,
  networkImports,
  reactNativeGlobals,
  remoteImageSyntax,
  webBranchSyntax
} from './scripts/eslint/appRestrictions.mjs'
import { dependencyZones } from './scripts/eslint/dependencyZones.mjs'

const EXTENSIONS = ['.js', '.jsx', '.mjs']
const APP_FILES = ['index.js', '{src,modules}/**/*.{js,jsx}']
const JEST_FILES = ['{src,modules,dev,scripts}/**/*.spec.{js,jsx,mjs}', 'test/**']

export default defineConfig([
  globalIgnores([
    '.cache/',
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'test-results/',
    'src/store/apis/generated/',
    // React Native's codegen reads these files, which have Flow annotations.
    'modules/*/src/specs/'
  ]),

  {
    name: 'all files',
    files: ['**/*.{js,jsx,mjs}'],
    extends: [js.configs.recommended],
    plugins: { 'import-x': importX },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/ignore': ['node_modules', 'modules/.*/specs/'],
      'import-x/resolver-next': [createNodeResolver({ extensions: [...EXTENSIONS, '.json'] })]
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/export': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: 'kilocycle-*', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true }
        }
      ]
    }
  },

  {
    name: 'React',
    files: ['index.js', '{src,test,dev/preview}/**/*.{js,jsx}'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/prop-types': 'off',
      'react/jsx-filename-extension': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },

  {
    name: 'app',
    files: APP_FILES,
    ignores: JEST_FILES,
    languageOptions: { globals: reactNativeGlobals },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: dependencyZones }
      ],
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-globals': ['error', ...missingHermesGlobals, ...networkGlobals],
      'no-restricted-imports': [
        'error',
        { ...nativeCapabilityImports, paths: [...nativeCapabilityImports.paths, ...networkImports] }
      ],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-syntax': ['error', ...webBranchSyntax, ...remoteImageSyntax]
    }
  },
  {
    name: 'app: native capabilities',
    files: ['index.js', 'src/device/**', 'modules/**'],
    rules: {
      'no-restricted-globals': ['error', ...missingHermesGlobals],
      'no-restricted-imports': 'off'
    }
  },
  {
    name: 'app: API base query',
    files: ['src/store/apis/base*.js'],
    ignores: JEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...missingHermesGlobals],
      'no-restricted-imports': ['error', { ...nativeCapabilityImports }]
    }
  },
  {
    name: 'app: remote images',
    files: ['src/ui/KcRemoteImage.jsx'],
    rules: { 'no-restricted-syntax': ['error', ...webBranchSyntax] }
  },

  {
    name: 'Node',
    files: ['**/*.mjs', '*.config.js', '.prettierrc.js', 'e2e/**', ...JEST_FILES],
    languageOptions: { globals: globals.node }
  },
  {
    name: 'browser',
    files: ['dev/preview/**/*.{js,jsx}', 'e2e/**', 'server/internal/website/assets/*.js'],
    languageOptions: { globals: globals.browser }
  },
  {
    name: 'Jest',
    files: JEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }]
    }
  },
  {
    name: 'Jest: setup and helpers',
    files: ['test/**'],
    ignores: ['**/*.spec.*'],
    rules: { 'jest/no-export': 'off' }
  },
  {
    name: 'Playwright',
    files: ['e2e/**'],
    extends: [playwright.configs['flat/recommended']],
    rules: {
      'playwright/expect-expect': ['error', { assertFunctionPatterns: ['^expect', '^save'] }]
    }
  }
])
