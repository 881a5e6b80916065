import fc from 'fast-check'

import { scrubText } from './scrubText'

const MAX_LENGTH = 2000

it.each([
  ['GET https://feeds.example/rss?auth=abc failed', 'GET [url] failed'],
  ['Opened kilocycle://auth/email?token=abc', 'Opened [url]'],
  ['Cannot load feeds.example.com/private/abc', 'Cannot load [url]'],
  ['Unable to resolve host "radio.example.org"', 'Unable to resolve host "[url]"'],
  ["No user <o'neil+x@example.co.uk>", 'No user <[email]>'],
  ['to=name%40example.com', '[email]'],
  ['Authorization: Bearer abc.def', 'Authorization: Bearer [token]'],
  ['Bad eyJhbGciOi.eyJzdWIi.c2ln', 'Bad [token]'],
  ['{"sessionToken":"abc"}', '{"sessionToken":"[token]"}'],
  ['user 3f2b8c1e-5a47-4d09-9c3e-7b1a2d4e6f80', 'user [token]'],
  ['at {"lat":51.5072,"lon":-0.1276}', 'at {"lat":[number],"lon":[number]}'],
  ['at play (http://localhost:8081/index.bundle?dev=true:120:45)', 'at play ([url]:120:45)']
])('scrubs %s', (text, expected) => {
  expect(scrubText(text, MAX_LENGTH)).toBe(expected)
})

it.each([
  "TypeError: Cannot read property 'streamUrl' of undefined",
  'at selectDownloadedEpisode (address at index.android.bundle:1:2345678)'
])('keeps %s', (text) => {
  expect(scrubText(text, MAX_LENGTH)).toBe(text)
})

it('drops a value that the length limit would cut', () => {
  expect(scrubText('Failed for listener@example.com', 18)).toBe('Failed for ')
})

it('leaves no address or URL in any surrounding text', () => {
  const secret = fc.oneof(fc.emailAddress(), fc.webUrl({ withQueryParameters: true }))

  fc.assert(
    fc.property(fc.string(), secret, fc.string(), (prefix, value, suffix) => {
      expect(scrubText(`${prefix} ${value} ${suffix}`, MAX_LENGTH)).not.toContain(value)
    }),
    { seed: 1, numRuns: 300 }
  )
})
