/**
 * Returns the entries of `valuesByPhrase` whose phrase occurs in `normalizedText`, as
 * `{ phrase, value }`. The longest phrase wins, so "classic rock" does not also match "rock".
 */
export function findPhrases(normalizedText, valuesByPhrase, maxWordCount) {
  const words = normalizedText.split(' ')
  const matches = []

  for (let startIndex = 0; startIndex < words.length; ) {
    let wordCount = Math.min(maxWordCount, words.length - startIndex)
    for (; wordCount > 0; wordCount -= 1) {
      const phrase = words.slice(startIndex, startIndex + wordCount).join(' ')
      if (valuesByPhrase.has(phrase)) {
        matches.push({ phrase, value: valuesByPhrase.get(phrase) })
        break
      }
    }
    startIndex += Math.max(wordCount, 1)
  }

  return matches
}
