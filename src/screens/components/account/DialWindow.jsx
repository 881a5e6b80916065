import { View } from 'react-native'

import { KcGlass, KcTickScale, useLayoutSize } from '../../../ui'

/** A lit dial, with `children` above the scale and `footer` below. `needleRatio` is 0 to 1. */
export function DialWindow({ needleRatio, footer, className, children }) {
  const [{ width: scaleWidth }, handleLayout] = useLayoutSize()

  return (
    <KcGlass className={className}>
      <View className="px-4 pb-3 pt-4">
        {children}
        <View className="mt-1 h-11" onLayout={handleLayout}>
          {scaleWidth > 0 ? <KcTickScale width={scaleWidth} ratio={needleRatio} /> : null}
        </View>
        {footer}
      </View>
    </KcGlass>
  )
}
