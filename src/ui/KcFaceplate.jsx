import { View } from 'react-native'

import grainImage from '../../assets/images/grain.png'
import walnutImage from '../../assets/images/walnut.png'
import { gradients } from '../styles'

import { KcGradient } from './KcGradient'
import { KcTexture } from './KcTexture'

// Taller than any window, so that the grain has the same pitch on every faceplate.
const GRAIN_HEIGHT = 1400

/** A brushed aluminium surface. */
export function KcFaceplate({ className = '', children, ...viewProps }) {
  return (
    <View className={`bg-metal ${className}`} {...viewProps}>
      <KcGradient stops={gradients.faceplate} direction="horizontal" />
      <KcTexture source={grainImage} height={GRAIN_HEIGHT} />
      {children}
    </View>
  )
}

/** A faceplate that fills its parent, between two walnut side panels. */
export function KcCabinet({ className = '', children, ...viewProps }) {
  return (
    <View className="flex-1 flex-row bg-slot">
      <SidePanel />
      <KcFaceplate className={`mx-px flex-1 ${className}`} {...viewProps}>
        {children}
      </KcFaceplate>
      <SidePanel />
    </View>
  )
}

function SidePanel() {
  return (
    <View className="w-[10px]">
      <KcTexture source={walnutImage} />
    </View>
  )
}
