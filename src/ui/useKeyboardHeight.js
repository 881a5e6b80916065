import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height that the on-screen keyboard covers, from the window's bottom edge; 0 when closed. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets()
  // A sheet or a screen can mount while the keyboard is open.
  const [reportedHeight, setReportedHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0
  )

  useEffect(() => {
    const handleShow = (event) => setReportedHeight(event.endCoordinates.height)
    const handleHide = () => setReportedHeight(0)
    // Only iOS sends the "will" events, and a component that mounts during the move misses them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide)
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  // Android leaves the navigation bar out of the height, and the app draws behind that bar.
  const isInsetExcluded = Platform.OS === 'android' && reportedHeight > 0
  return isInsetExcluded ? reportedHeight + insets.bottom : reportedHeight
}
