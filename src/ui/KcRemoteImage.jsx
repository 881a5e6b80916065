import { useContext, useState } from 'react'
import { Image, View } from 'react-native'

import { RemoteImagesAllowedContext } from './contexts'

// Smaller images are tracking pixels or favicons, which look worse than initials.
const MIN_IMAGE_WIDTH = 24

const isRemoteUri = (uri) => /^https?:/i.test(uri)

/**
 * Covers its parent with the image at `uri`, but only once that has decoded, so that whatever the
 * parent draws remains as the fallback. It makes no request in airplane mode.
 */
export function KcRemoteImage({ uri, resizeMode = 'cover', className = '' }) {
  const areRemoteImagesAllowed = useContext(RemoteImagesAllowedContext)
  // A recycled row changes `uri` without mounting again, so the state names the decoded image.
  const [decodedUri, setDecodedUri] = useState(null)

  if (!uri || (isRemoteUri(uri) && !areRemoteImagesAllowed)) return null

  function handleLoad({ nativeEvent }) {
    const isTooSmall = nativeEvent.source?.width < MIN_IMAGE_WIDTH
    if (!isTooSmall) setDecodedUri(uri)
  }

  return (
    <View
      aria-hidden
      className={`absolute inset-0 ${decodedUri === uri ? 'opacity-100' : 'opacity-0'} ${className}`}
    >
      <Image
        key={uri}
        testID="remote-image"
        source={{ uri }}
        resizeMode={resizeMode}
        resizeMethod="resize"
        className="flex-1"
        onLoad={handleLoad}
      />
    </View>
  )
}
