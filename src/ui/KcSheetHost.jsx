import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Portal } from 'react-native-paper'

import { SheetHostContext } from './contexts'

/** Draws the sheets of `children` above them, right of `left` and below `top`, off any hinge. */
export function KcSheetHost({ left, top, children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0)
  const host = useMemo(() => ({ left, top, setOpenSheetCount }), [left, top])

  return (
    <SheetHostContext value={host}>
      <Portal.Host>
        {/* Paper's Modal confines VoiceOver to the sheet, but not TalkBack. */}
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </Portal.Host>
    </SheetHostContext>
  )
}
