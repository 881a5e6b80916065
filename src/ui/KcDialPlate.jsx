import { View } from 'react-native'

import largePlateImage from '../../assets/images/plate-large.png'
import smallPlateImage from '../../assets/images/plate-small.png'
import { colors } from '../styles'
import { getPlateColor } from '../tools/plateColors'

import { KcIcon } from './KcIcon'
import { KcRemoteImage } from './KcRemoteImage'
import { KcText } from './KcText'
import { KcTexture } from './KcTexture'

const MIN_LARGE_SIZE = 80
const CENTER_RATIO = 0.68

/** A ring of ticks around a logo, which replaces `initials` or `icon` once it has decoded. */
export function KcDialPlate({ id, initials, icon, logoUrl, size = 48 }) {
  const isLarge = size >= MIN_LARGE_SIZE
  const centerSize = size * CENTER_RATIO
  const fontSize = size * (isLarge ? 0.19 : 0.29)

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="absolute inset-1 rounded-full"
        style={{ backgroundColor: getPlateColor(id) }}
      />
      <KcTexture source={isLarge ? largePlateImage : smallPlateImage} />
      <View
        className="items-center justify-center overflow-hidden rounded-full"
        style={{ width: centerSize, height: centerSize }}
      >
        {initials ? (
          <KcText
            variant={isLarge ? 'numeral' : 'label'}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.4 }}
          >
            {initials}
          </KcText>
        ) : (
          <KcIcon name={icon ?? 'radio-tower'} size={size * 0.36} color={colors.primary} />
        )}
        <KcRemoteImage uri={logoUrl} resizeMode="contain" className="bg-primary" />
      </View>
    </View>
  )
}
