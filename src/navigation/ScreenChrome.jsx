import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MiniPlayer, SourceKeys, usePane } from '../screens/components'
import { shadows } from '../styles'
import { KcFaceplate, useKeyboardHeight } from '../ui'

import { NoticeBar } from './NoticeBar'

const DOCK_PADDING = 10

/** Draws what stands below a screen (see `routes`), or the space that the keyboard covers. */
export function ScreenChrome({ chrome, children }) {
  return (
    <View className="flex-1 bg-panel">
      <View className="flex-1">
        {children}
        {/* A faceplate has its controls at the bottom, which a notice must not cover. */}
        <NoticeBar edge={chrome === 'none' ? 'top' : 'bottom'} />
      </View>
      {chrome === 'none' ? null : <ScreenFooter hasDock={chrome === 'dock'} />}
    </View>
  )
}

function ScreenFooter({ hasDock }) {
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const { mode, width, height, hasReceiverPane } = usePane()

  if (!hasDock || hasReceiverPane || keyboardHeight > 0) {
    return <View style={{ height: Math.max(keyboardHeight, insets.bottom) }} />
  }

  const isRow = width > height && width >= 560
  const partClassName = isRow ? 'flex-1' : ''

  return (
    <KcFaceplate
      className={`gap-2 border-t border-white/70 ${isRow ? 'flex-row items-center' : ''}`}
      style={{
        paddingTop: isRow ? 4 : DOCK_PADDING - 2,
        paddingLeft: insets.left + DOCK_PADDING,
        paddingRight: insets.right + DOCK_PADDING,
        paddingBottom: Math.max(insets.bottom, isRow ? 4 : DOCK_PADDING),
        boxShadow: shadows.floating
      }}
    >
      {/* Half-folded, the dial above the hinge already shows the current item. */}
      {mode === 'tabletop' && !isRow ? null : <MiniPlayer className={partClassName} />}
      <SourceKeys className={partClassName} />
    </KcFaceplate>
  )
}
