import { normalizeSearchText } from '../../catalog'

const SMALL_NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' '
  )
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const NUMBER_HOMOPHONES = { won: 'one', to: 'two', too: 'two', for: 'four', ate: 'eight' }

const COMMAND_PREFIX = /^(please )?(play|listen to|tune (in )?to|put on)( |$)/
const COMMAND_SUFFIX = /( |^)(please|((on|in|with|using) )?kilocycle)$/
const KIND_WORDS = /^the (podcast|show|station|radio station) | (podcast|station|radio station)$/

/** The normalized words of a request, without the command words that some assistants pass on. */
export function extractRequestText(query) {
  return normalizeSearchText(query).replace(COMMAND_PREFIX, '').replace(COMMAND_SUFFIX, '')
}

/** "k e x p" becomes "kexp". */
function joinSpelledLetters(text) {
  return text.replace(/\b[a-z]( [a-z])+\b/g, (letters) => letters.replaceAll(' ', ''))
}

/** "ninety five point five" becomes "95 5", and "one oh one" becomes "101". */
function writeNumbersAsDigits(text) {
  return text
    .split(' ')
    .map((word, index) => {
      // "Radio for" means "Radio 4", while "For the Record" keeps its word.
      const numberWord = (index > 0 && NUMBER_HOMOPHONES[word]) || word
      if (SMALL_NUMBER_WORDS.includes(numberWord)) return SMALL_NUMBER_WORDS.indexOf(numberWord)
      return TENS_WORDS.includes(word) ? (TENS_WORDS.indexOf(word) + 2) * 10 : word
    })
    .join(' ')
    .replace(/\b([2-9])0 ([1-9])\b/g, '$1$2')
    .replace(
      /\b([1-9]) (?:oh|o|0|hundred(?: and)?) (\d)\b/g,
      (_, hundreds, ones) => `${hundreds}0${ones}`
    )
    .replace(/\b([1-9]) hundred\b/g, (_, hundreds) => `${hundreds}00`)
    .replace(/(\d) point (\d)/g, '$1 $2')
}

function writeDigitsAsWords(text) {
  return text.replace(/\b\d{1,2}\b/g, (digits) => SMALL_NUMBER_WORDS[Number(digits)] ?? digits)
}

/** The ways in which a spoken name can be written, the literal one first. */
export function listSpellings(requestText) {
  const names = [requestText, requestText.replace(KIND_WORDS, '').replace(/^the /, '')]
  const spellings = names.flatMap((name) => [
    name,
    writeNumbersAsDigits(name),
    writeDigitsAsWords(name),
    name.replaceAll(' and ', ' ')
  ])

  return [...new Set(spellings.map(joinSpelledLetters))]
}
