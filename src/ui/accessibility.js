import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The props of a View that a screen reader steps up or down. `onAdjust` receives 1 or -1. */
export function getAdjustableProps(onAdjust) {
  return {
    accessible: true,
    // iOS maps role="slider" to no trait, and VoiceOver adjusts only a view with this one.
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
  }
}

/** Has the screen reader speak each new, non-empty `message`. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
