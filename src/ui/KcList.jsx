import { FlashList } from '@shopify/flash-list'

// By default the list keeps the first visible row in place, which hides rows inserted above it.
const SCROLL_ANCHORING = { disabled: true }

/** A recycling list for the dark panel, with FlashList's props. */
export function KcList(listProps) {
  return (
    <FlashList
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
    />
  )
}
