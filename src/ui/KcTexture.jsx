import { Image, View } from 'react-native'

/** Stretches a bundled image over its parent, or over `height` points from the parent's top. */
export function KcTexture({ source, height = '100%' }) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Image
        source={source}
        resizeMode="stretch"
        fadeDuration={0}
        style={{ width: '100%', height }}
      />
    </View>
  )
}
