import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height that the on-screen keyboard covers, from the window's bottom edge; 0 when closed. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets()
  const [reportedHeight, setReportedHeight] = useState(0)

  useEffect(() => {
    // Only iOS announces the keyboard before it moves.
    const eventPrefix = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid'
    const subscriptions = [
      Keyboard.addListener(`${eventPrefix}Show`, (event) =>
        setReportedHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(`${eventPrefix}Hide`, () => setReportedHeight(0))
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  // Android leaves the navigation bar out of the height, and the app draws behind that bar.
  const isInsetExcluded = Platform.OS === 'android' && reportedHeight > 0
  return isInsetExcluded ? reportedHeight + insets.bottom : reportedHeight
}
