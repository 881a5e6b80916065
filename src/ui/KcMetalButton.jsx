import { Pressable, View } from 'react-native'

import buttonImage from '../../assets/images/button.png'
import { colors, getHitSlop, gradients, shadows } from '../styles'

import { KcGradient } from './KcGradient'
import { KcIcon } from './KcIcon'
import { KcText } from './KcText'
import { KcTexture } from './KcTexture'

/**
 * A round button of spun metal for the faceplate; with `width`, a pill. `label` is for screen
 * readers, and `caption` is engraved below.
 */
export function KcMetalButton({
  icon,
  label,
  caption,
  size = 40,
  width,
  iconColor = colors.wordmark,
  disabled = false,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      hitSlop={getHitSlop(size)}
      className="items-center gap-1.5"
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View
            className="items-center justify-center rounded-full bg-engraved"
            style={{
              width: width ?? size,
              height: size,
              boxShadow: pressed ? shadows.pressedControl : shadows.control,
              transform: [{ scale: pressed ? 0.95 : 1 }]
            }}
          >
            {width ? <PillFace /> : <KcTexture source={buttonImage} />}
            <View className={disabled ? 'opacity-30' : 'opacity-100'}>
              <KcIcon name={icon} size={Math.round(size * 0.52)} color={iconColor} />
            </View>
          </View>
          {caption ? (
            <KcText variant="legend" tone="engraved" isOnHardware numberOfLines={1}>
              {caption}
            </KcText>
          ) : null}
        </>
      )}
    </Pressable>
  )
}

function PillFace() {
  return (
    <View className="absolute inset-[1.5px] overflow-hidden rounded-full">
      <KcGradient stops={gradients.pill} />
    </View>
  )
}
