// A stack frame's location is a URL or a path followed by :line:column, and those numbers are kept.
const FRAME_POSITION = /:\d+:\d+$/

// Every repetition is bounded or cannot backtrack, so the time is linear in the text's length.
const REPLACEMENTS = [
  [
    /\b[a-z][a-z\d+.-]{0,20}:\/\/[^\s"<>]*[^\s"'<>)]/gi,
    (url) => `[url]${url.match(FRAME_POSITION)?.[0] ?? ''}`
  ],
  [/[^\s"<>(),;:@]{1,64}(?:@|%40)[^\s"'<>(),;:@]+/g, '[email]'],
  [/\bBearer\s+\S+/gi, 'Bearer [token]'],
  [/\beyJ[\w.-]+/g, '[token]'],
  [/(token|nonce|password|secret)(["']?\s?[=:]\s?["']?)[^\s"'&,]+/gi, '$1$2[token]'],
  // Random tokens and ids, such as a UUID. Function names of this length rarely contain a digit.
  [/[\w-]{16,}/g, (word) => (/\d/.test(word) ? '[token]' : word)],
  [/-?\b\d{1,3}\.\d{2,}\b/g, '[number]'],
  // Native network errors name the host without a scheme.
  [/\b(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}\/\S*/gi, '[url]'],
  [/\b(host(?:name)?[ =:]{1,2}["']?)[\w-]+\.[\w.-]+/gi, '$1[url]']
]

/** Removes URLs, tokens, ids, email addresses and coordinates, and limits the length. */
export function scrubText(text, maxLength) {
  // A value that the limit cuts in two might no longer match its pattern, so the last word goes.
  const boundedText =
    text.length > maxLength ? text.slice(0, text.lastIndexOf(' ', maxLength) + 1) : text
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    boundedText
  ).slice(0, maxLength)
}
