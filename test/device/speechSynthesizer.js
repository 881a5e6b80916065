export function createFakeSpeechSynthesizer() {
  let failure = null

  const speechSynthesizer = {
    spokenTexts: [],
    async synthesizeToFile({ text }) {
      if (failure) throw failure

      speechSynthesizer.spokenTexts.push(text)
      return `file:///cache/speech/${speechSynthesizer.spokenTexts.indexOf(text)}.wav`
    },
    simulateFailure(error = new Error('No voice is installed')) {
      failure = error
    }
  }
  return speechSynthesizer
}
