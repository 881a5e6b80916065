import { useEffect, useEffectEvent } from 'react'
import { View } from 'react-native'

import { shadows } from '../styles'

import { useAnnouncement } from './accessibility'
import { KcButton } from './KcButton'
import { KcText } from './KcText'

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 7000

/** A message that dismisses itself. `action` is `{ title, onPress }`. */
export function KcSnackbar({ message, action, onDismiss }) {
  const durationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS
  const handleTimeout = useEffectEvent(onDismiss)
  useAnnouncement(message)

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), durationMs)
    return () => clearTimeout(timeoutId)
  }, [durationMs])

  function handleActionPress() {
    onDismiss()
    action.onPress()
  }

  return (
    <View
      testID="snackbar"
      className="min-h-[50px] w-full max-w-[480px] flex-row items-center rounded-xl border border-unlit bg-raised pl-4"
      style={{ boxShadow: shadows.floating }}
    >
      <KcText variant="emphasis" className="flex-1 py-3 pr-3">
        {message}
      </KcText>
      {action ? <KcButton variant="text" title={action.title} onPress={handleActionPress} /> : null}
    </View>
  )
}
