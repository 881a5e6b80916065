import { useState } from 'react'

/** Returns the size of a view, 0 x 0 before its first layout, and the view's `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 })

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
  }

  return [size, handleLayout]
}
