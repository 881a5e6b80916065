import { View } from 'react-native'

import { colors } from '../../../styles'
import { KcIcon, KcText } from '../../../ui'
import { DialWindow } from '../../components/account'

/** A dial that shows `readout`, such as an address, with the step's title and message below. */
export function StepHeader({ icon, overline, readout, needleRatio, title, message }) {
  return (
    <View>
      <DialWindow needleRatio={needleRatio}>
        <View className="items-center gap-1">
          <KcIcon name={icon} size={40} color={colors.glow} />
          <KcText variant="overline" tone="dial" isOnHardware>
            {overline}
          </KcText>
          <KcText variant="heading" tone="glow" isOnHardware className="max-w-full text-center">
            {readout}
          </KcText>
        </View>
      </DialWindow>
      {title ? (
        <>
          <KcText role="heading" variant="title" className="mt-5 text-center">
            {title}
          </KcText>
          <KcText tone="secondary" className="mt-1.5 text-center">
            {message}
          </KcText>
        </>
      ) : null}
    </View>
  )
}
