import { useAnnouncement } from './accessibility'
import { KcText } from './KcText'

/** An error that the screen reader speaks when it appears. */
export function KcErrorText({ message, ...textProps }) {
  useAnnouncement(message)

  return (
    <KcText role="alert" variant="caption" tone="danger" {...textProps}>
      {message}
    </KcText>
  )
}
