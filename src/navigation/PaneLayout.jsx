import { useMemo, useSyncExternalStore } from 'react'
import { View } from 'react-native'
import {
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets
} from 'react-native-safe-area-context'

import { PaneContext, useDevice } from '../screens/components'
import { ReceiverPane } from '../screens/ReceiverScreen'
import { computeLayout } from '../styles'
import { KcSheetHost } from '../ui'

const MIN_REGULAR_PANE_WIDTH = 360
const MAX_SHORT_PANE_HEIGHT = 500

/**
 * Places `children`, the screen stack, alone or next to the receiver. They keep their position in
 * the tree in every layout, so navigation and scroll state survive a rotation or a fold.
 */
export function PaneLayout({ children }) {
  const { foldPosture } = useDevice()
  const fold = useSyncExternalStore(foldPosture.subscribe, foldPosture.getFold)
  const { width, height } = useSafeAreaFrame()
  const { mode, receiverLength, hingeLength } = computeLayout({ width, height, fold })

  const isRow = mode === 'sideBySide'
  const stackLeft = isRow ? receiverLength + hingeLength : 0
  const stackTop = isRow ? 0 : receiverLength + hingeLength

  return (
    <KcSheetHost left={stackLeft} top={stackTop}>
      <View
        className="flex-1"
        style={{ flexDirection: isRow ? 'row' : 'column', gap: hingeLength }}
      >
        {mode === 'single' ? null : (
          <Pane
            testID="receiver-pane"
            mode={mode}
            width={isRow ? receiverLength : width}
            height={isRow ? height : receiverLength}
            innerEdge={isRow ? 'right' : 'bottom'}
          >
            <ReceiverPane />
          </Pane>
        )}
        <Pane
          testID="stack-pane"
          mode={mode}
          width={width - stackLeft}
          height={height - stackTop}
          innerEdge={mode === 'single' ? null : isRow ? 'left' : 'top'}
        >
          {children}
        </Pane>
      </View>
    </KcSheetHost>
  )
}

// `innerEdge` faces the other pane, so the window's inset does not apply there.
function Pane({ testID, mode, width, height, innerEdge, children }) {
  const windowInsets = useSafeAreaInsets()
  const insets = useMemo(
    () => (innerEdge ? { ...windowInsets, [innerEdge]: 0 } : windowInsets),
    [windowInsets, innerEdge]
  )
  const pane = useMemo(
    () => ({
      mode,
      width,
      height,
      isNarrow: width < MIN_REGULAR_PANE_WIDTH,
      isShort: height <= MAX_SHORT_PANE_HEIGHT,
      hasReceiverPane: mode === 'sideBySide' || mode === 'stacked'
    }),
    [mode, width, height]
  )

  return (
    <PaneContext value={pane}>
      <SafeAreaInsetsContext value={insets}>
        <View testID={testID} className="overflow-hidden" style={{ width, height }}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </PaneContext>
  )
}
