const NATIVE_CAPABILITY_PACKAGES = [
  '@invertase/react-native-apple-authentication',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-google-signin/google-signin',
  'kilocycle-*',
  'react-native-blob-util',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
  'react-native-track-player'
]
const NATIVE_CAPABILITY_EXPORTS = [
  'AppState',
  'Linking',
  'NativeEventEmitter',
  'NativeModules',
  'PermissionsAndroid',
  'Share',
  'TurboModuleRegistry',
  'Vibration'
]

const REACT_NATIVE_GLOBAL_NAMES = [
  '__DEV__',
  'AbortController',
  'AbortSignal',
  'Blob',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'ErrorUtils',
  'fetch',
  'FileReader',
  'FormData',
  'Headers',
  'performance',
  'queueMicrotask',
  'Request',
  'requestAnimationFrame',
  'requestIdleCallback',
  'require',
  'Response',
  'setInterval',
  'setTimeout',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'XMLHttpRequest'
]

const DEVICE_MESSAGE = 'Only src/device uses native capabilities; call a member of `device`.'
const NETWORK_MESSAGE = 'Requests go through the API base query, which enforces airplane mode.'
const IMAGE_MESSAGE = 'Use KcRemoteImage, which enforces airplane mode.'
const HERMES_MESSAGE = 'Hermes lacks this, although Node and browsers have it.'

export const reactNativeGlobals = Object.fromEntries(
  REACT_NATIVE_GLOBAL_NAMES.map((name) => [name, 'readonly'])
)

export const nativeCapabilityImports = {
  patterns: [{ group: NATIVE_CAPABILITY_PACKAGES, message: DEVICE_MESSAGE }],
  paths: [{ name: 'react-native', importNames: NATIVE_CAPABILITY_EXPORTS, message: DEVICE_MESSAGE }]
}

export const networkImports = ['@reduxjs/toolkit/query', '@reduxjs/toolkit/query/react'].map(
  (name) => ({ name, importNames: ['fetchBaseQuery'], message: NETWORK_MESSAGE })
)

export const networkGlobals = ['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
  name,
  message: NETWORK_MESSAGE
}))

export const missingHermesGlobals = ['structuredClone', 'TextDecoder'].map((name) => ({
  name,
  message: HERMES_MESSAGE
}))

export const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'URL', property: 'parse' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property })
  )
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }))

export const webBranchSyntax = [
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name='web']"
].map((selector) => ({ selector, message: 'src/ has no code for the browser preview.' }))

export const remoteImageSyntax = [
  "JSXAttribute[name.name='source'] Property[key.name='uri']",
  "JSXAttribute[name.name='src']",
  'JSXOpeningElement[name.name=/^Svg(Css)?Uri$/]',
  "CallExpression[callee.object.name='Image'][callee.property.name=/^(getSize|prefetch)/]"
].map((selector) => ({ selector, message: IMAGE_MESSAGE }))
