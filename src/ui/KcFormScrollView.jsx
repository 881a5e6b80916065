import { useRef, useState } from 'react'
import { ScrollView } from 'react-native'

import { FieldFocusContext } from './contexts'

const FIELD_TOP_MARGIN = 8

/** A ScrollView that keeps its focused KcTextField visible when the keyboard shrinks it. */
export function KcFormScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null)
  const [focusedField, setFocusedField] = useState(null)

  function scrollToFocusedField() {
    const scrollView = scrollViewRef.current
    focusedField?.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
      scrollView.scrollTo({ y: Math.max(0, top - FIELD_TOP_MARGIN) })
    )
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
      onContentSizeChange={scrollToFocusedField}
      {...scrollViewProps}
    >
      <FieldFocusContext value={setFocusedField}>{children}</FieldFocusContext>
    </ScrollView>
  )
}
