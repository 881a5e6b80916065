import { View } from 'react-native'

import { gradients } from '../styles'

import { KcGradient } from './KcGradient'

/** The lit block at the top of a page. `className` lays out `children`. */
export function KcPageHeader({ className, children }) {
  return (
    <View className="border-b border-divider">
      <KcGradient stops={gradients.pageHeader} />
      <View className={className}>{children}</View>
    </View>
  )
}
