import fc from 'fast-check'

import { buildItemLink, parseLink } from './links'

const PUBLIC_URL = 'https://kilocycle.example'

it.each([
  ['kilocycle://station/bbc-r4', { type: 'station', id: 'bbc-r4' }],
  ['KILOCYCLE://Station/Bbc-R4', { type: 'station', id: 'Bbc-R4' }],
  ['kilocycle:///episode/e1/', { type: 'episode', id: 'e1' }],
  ['https://kilocycle.example/episode/e1?utm_source=chat#top', { type: 'episode', id: 'e1' }],
  ['https://kilocycle.example/station/a%2Fb', { type: 'station', id: 'a/b' }],
  ['kilocycle://auth/email?token=t&request=r', { type: 'emailSignIn', token: 't', requestId: 'r' }],
  [
    'https://kilocycle.example/auth/email?token=t',
    { type: 'emailSignIn', token: 't', requestId: null }
  ]
])('parses %s', (url, expected) => {
  expect(parseLink(url, PUBLIC_URL)).toEqual(expected)
})

it.each([
  'trackplayer://notification.click',
  'https://kilocycle.example.attacker.test/station/a',
  'https://kilocycle.example@attacker.test/station/a',
  'kilocycle://station',
  'kilocycle://station/a/b',
  'kilocycle://station/%E0%A4',
  'kilocycle://auth/email?token=',
  'kilocycle://settings/a',
  ''
])('ignores "%s"', (url) => {
  expect(parseLink(url, PUBLIC_URL)).toBeNull()
})

it('accepts a public URL with a path and a trailing slash', () => {
  const link = parseLink('https://example.org/radio/station/a', 'https://example.org/radio/')

  expect(link).toEqual({ type: 'station', id: 'a' })
})

it('parses every link that it builds', () => {
  const itemArbitrary = fc.record(
    {
      type: fc.constantFrom('station', 'episode'),
      id: fc.string({ unit: 'grapheme', minLength: 1 })
    },
    { noNullPrototype: true }
  )

  fc.assert(
    fc.property(itemArbitrary, (item) => {
      expect(parseLink(buildItemLink(item, PUBLIC_URL), PUBLIC_URL)).toEqual(item)
    }),
    { seed: 1 }
  )
})

it('never throws on arbitrary text after a known prefix', () => {
  const prefixArbitrary = fc.constantFrom('kilocycle://station/', 'kilocycle://auth/email?token=')

  fc.assert(
    fc.property(prefixArbitrary, fc.string({ unit: 'binary' }), (prefix, text) => {
      expect(() => parseLink(prefix + text, PUBLIC_URL)).not.toThrow()
    }),
    { seed: 1 }
  )
})
