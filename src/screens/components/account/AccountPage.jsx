import { ScrollView, View } from 'react-native'

import { gradients } from '../../../styles'
import { KcGradient } from '../../../ui'

/** A scrolling column of readable width, under the warm light of a page header. */
export function AccountPage({ className = '', children, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="pb-6"
      {...scrollViewProps}
    >
      <View className="absolute inset-x-0 top-0 h-52">
        <KcGradient stops={gradients.pageHeader} />
      </View>
      <View className={`w-full max-w-[520px] self-center ${className}`}>{children}</View>
    </ScrollView>
  )
}
