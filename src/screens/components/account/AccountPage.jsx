import { View } from 'react-native'

import { gradients } from '../../../styles'
import { KcFormScrollView, KcGradient } from '../../../ui'

/** A scrolling column of readable width, under the warm light of a page header. */
export function AccountPage({ className = '', children }) {
  return (
    <KcFormScrollView contentContainerClassName="pb-6">
      <View className="absolute inset-x-0 top-0 h-52">
        <KcGradient stops={gradients.pageHeader} />
      </View>
      <View className={`w-full max-w-[520px] self-center ${className}`}>{children}</View>
    </KcFormScrollView>
  )
}
