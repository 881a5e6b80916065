import { View } from 'react-native'

import { colors, gradients } from '../styles'
import { getPlateColor } from '../tools/plateColors'

import { KcGradient } from './KcGradient'
import { KcIcon } from './KcIcon'
import { KcRemoteImage } from './KcRemoteImage'
import { KcText } from './KcText'

const MIN_TITLED_SIZE = 96

/** Square artwork. Until `uri` has decoded it shows an icon, and `title` when there is room. */
export function KcArtwork({ id, title, uri, size = 48, icon = 'podcast' }) {
  const hasTitle = Boolean(title) && size >= MIN_TITLED_SIZE

  return (
    <View
      aria-hidden
      className="items-center justify-center gap-1.5 overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: Math.min(12, size / 8),
        backgroundColor: getPlateColor(id)
      }}
    >
      <KcGradient stops={gradients.artworkShade} />
      <KcIcon name={icon} size={size * (hasTitle ? 0.28 : 0.5)} color={colors.primary} />
      {hasTitle ? (
        <KcText
          variant="overline"
          allowFontScaling={false}
          numberOfLines={2}
          className="px-2 text-center"
        >
          {title}
        </KcText>
      ) : null}
      <KcRemoteImage uri={uri} />
    </View>
  )
}
