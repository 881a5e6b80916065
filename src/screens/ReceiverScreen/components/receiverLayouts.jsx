import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { KcCabinet } from '../../../ui'
import { SourceKeys, usePane } from '../../components'

import { ReceiverDial } from './ReceiverDial'
import { ReceiverHeader } from './ReceiverHeader'
import { TransportButtons } from './TransportButtons'
import { TuningControls } from './TuningControls'
import { VuMeters } from './VuMeters'

const MIN_WIDE_WIDTH = 540
const MIN_REGULAR_HEIGHT = 700
const MIN_REGULAR_HALF_HEIGHT = 390
const EDGE_PADDING = 12

/** The whole receiver, in one column, or in two when its pane is wider than tall. */
export function Receiver({ isVisible }) {
  const { isWide, height } = useContentArea()
  const isCompact = height < (isWide ? MIN_REGULAR_HALF_HEIGHT : MIN_REGULAR_HEIGHT)

  if (isWide) {
    return (
      <ReceiverFrame>
        <View className="grow flex-row gap-4">
          <View className="flex-1 gap-2">
            <ReceiverDial isCompact={isCompact} />
            <VuMeters isVisible={isVisible} />
          </View>
          <View className="flex-1 gap-2">
            <ReceiverHeader />
            <Controls isCompact={isCompact} />
          </View>
        </View>
      </ReceiverFrame>
    )
  }

  return (
    <ReceiverFrame isCompact={isCompact}>
      <ReceiverHeader />
      <ReceiverDial isCompact={isCompact} />
      <VuMeters isVisible={isVisible} />
      <Controls isCompact={isCompact} />
    </ReceiverFrame>
  )
}

/** The half above the hinge of a half-folded phone. */
export function TabletopDisplay() {
  const { height } = useContentArea()

  return (
    <ReceiverFrame>
      <ReceiverDial isCompact={height < MIN_REGULAR_HALF_HEIGHT} />
      <VuMeters isVisible />
    </ReceiverFrame>
  )
}

/** The half below the hinge of a half-folded phone. */
export function TabletopControls() {
  const { height } = useContentArea()

  return (
    <ReceiverFrame>
      <ReceiverHeader />
      <Controls isCompact={height < MIN_REGULAR_HALF_HEIGHT} />
    </ReceiverFrame>
  )
}

function Controls({ isCompact }) {
  return (
    <>
      <TuningControls />
      <TransportButtons isCompact={isCompact} />
      <SourceKeys hasIcons={!isCompact} />
    </>
  )
}

// Scrolls only in a window that is too small for the parts at their minimum sizes.
function ReceiverFrame({ isCompact = true, children }) {
  const insets = useSafeAreaInsets()
  const gap = isCompact ? 7 : 12

  return (
    <KcCabinet style={{ paddingTop: insets.top }}>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          flexGrow: 1,
          gap,
          paddingTop: insets.top > 0 ? 4 : EDGE_PADDING,
          paddingBottom: Math.max(insets.bottom, EDGE_PADDING),
          paddingLeft: Math.max(insets.left, EDGE_PADDING),
          paddingRight: Math.max(insets.right, EDGE_PADDING)
        }}
      >
        {children}
      </ScrollView>
    </KcCabinet>
  )
}

function useContentArea() {
  const { width, height } = usePane()
  const insets = useSafeAreaInsets()

  return {
    isWide: width >= MIN_WIDE_WIDTH && width > height,
    height: height - insets.top - insets.bottom
  }
}
