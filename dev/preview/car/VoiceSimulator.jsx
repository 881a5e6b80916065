import { useState } from 'react'
import { View } from 'react-native'

import { KcButton, KcSwitchRow, KcText, KcTextField } from '../../../src/ui'

/** Sends typed text to `device.voiceAssistant`, as Siri or Android sends a transcript. */
export function VoiceSimulator({ voiceAssistant }) {
  const [query, setQuery] = useState('')
  const [canAsk, setCanAsk] = useState(true)
  const [reply, setReply] = useState(null)
  const choices = canAsk && reply?.outcome === 'choice' ? reply.matches : []

  async function handleSubmit() {
    setReply(await voiceAssistant.simulateRequest({ query, canAsk }))
  }

  async function handleChoose(matchId) {
    setReply(await voiceAssistant.simulateChoice(matchId))
  }

  return (
    <View testID="voice" className="gap-2 p-4">
      <KcTextField
        label="Voice request"
        placeholder="Play some jazz"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={handleSubmit}
      />
      <KcSwitchRow title="The assistant can ask (Siri)" value={canAsk} onValueChange={setCanAsk} />
      <KcText tone="amber">
        {choices.length > 0 ? 'Which one?' : (reply?.errorMessage ?? reply?.message)}
      </KcText>
      {choices.map(({ id, title, subtitle }) => (
        <KcButton
          key={id}
          variant="secondary"
          title={`${title} (${subtitle})`}
          onPress={() => handleChoose(id)}
        />
      ))}
    </View>
  )
}
