import { useTranslation } from 'react-i18next'
import { Text, View } from 'react-native'

import { splitTimestamps } from '../../../tools/timestamps'
import { KcText } from '../../../ui'
import { useOpenUrl } from '../../components'

/** Renders the API's note blocks. A link opens in another app; a timestamp calls `onSeek`. */
export function ShowNotes({ blocks, durationSec, onSeek }) {
  const openUrl = useOpenUrl()

  return (
    <View className="max-w-[680px] px-4">
      {blocks.map(({ kind, spans }, blockIndex) => (
        <NoteBlock key={blockIndex} kind={kind}>
          {spans.map((span, spanIndex) => (
            <NoteSpan
              key={spanIndex}
              span={span}
              durationSec={durationSec}
              onSeek={onSeek}
              onOpenUrl={openUrl}
            />
          ))}
        </NoteBlock>
      ))}
    </View>
  )
}

function NoteBlock({ kind, children }) {
  if (kind === 'heading') {
    return (
      <KcText role="heading" variant="heading" className="mb-1.5 mt-2">
        {children}
      </KcText>
    )
  }
  if (kind === 'listItem') {
    return (
      <View className="mb-2.5 flex-row gap-2.5">
        <KcText aria-hidden tone="overline">
          •
        </KcText>
        <KcText className="flex-1">{children}</KcText>
      </View>
    )
  }
  return <KcText className="mb-3">{children}</KcText>
}

function NoteSpan({ span, durationSec, onSeek, onOpenUrl }) {
  const { t } = useTranslation()
  const className = `${span.isBold ? 'font-strong' : ''} ${span.isItalic ? 'italic' : ''}`
  const segments = splitTimestamps(span.text, durationSec)
  // Some publishers link each timestamp to their web player. Seeking here serves that better.
  const isTimestampOnly = segments.every((segment) => segment.positionSec !== undefined)

  if (span.url && !isTimestampOnly) {
    return (
      <Text
        role="link"
        className={`text-amber underline ${className}`}
        onPress={() => onOpenUrl(span.url)}
      >
        {span.text}
      </Text>
    )
  }

  return segments.map(({ text, positionSec }, index) =>
    positionSec === undefined ? (
      <Text key={index} className={className}>
        {text}
      </Text>
    ) : (
      <Text
        key={index}
        role="link"
        aria-label={t('podcasts.notes.timestamp-a11y', { time: text })}
        className="font-strong text-amber"
        onPress={() => onSeek(positionSec)}
      >
        {text}
      </Text>
    )
  )
}
