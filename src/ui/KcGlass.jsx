import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { gradients, shadows } from '../styles'

import { KcGradient } from './KcGradient'

const GLOW_RADII = { x: 0.95, y: 0.75 }

/** A recessed window in the faceplate. `className` and `style` lay out the frame. */
export function KcBezel({ radius = 14, className = '', style, children }) {
  return (
    <View className={`overflow-hidden p-1 ${className}`} style={[{ borderRadius: radius }, style]}>
      <KcGradient stops={gradients.bezel} />
      <View className="shrink grow overflow-hidden bg-slot" style={{ borderRadius: radius - 4 }}>
        {children}
        <View
          className="pointer-events-none absolute inset-0"
          style={{ borderRadius: radius - 4, boxShadow: shadows.recess }}
        >
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Path d="M0 0H46L24 100H0Z" fill="#FFFFFF" opacity={0.04} />
          </Svg>
        </View>
      </View>
    </View>
  )
}

/** Black glass lit from below, in a bezel. */
export function KcGlass({ children, ...bezelProps }) {
  return (
    <KcBezel {...bezelProps}>
      <KcGradient stops={gradients.glass} />
      <KcGradient stops={gradients.glassGlow} direction="radial" radii={GLOW_RADII} />
      {children}
    </KcBezel>
  )
}
