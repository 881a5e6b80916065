import fc from 'fast-check'

import { cleanStationName } from './names.mjs'

it.each([
  ['white space', '\t Polka\r\n Radio ', 'Polka Radio'],
  ['emoji', '🕺 Velvet R&B ❤️', 'Velvet R&B'],
  ['ornaments around Arabic', '۞ إذاعة النور ۞', 'إذاعة النور'],
  ['a sort prefix', '- 0 N - Gothic Hour', 'Gothic Hour'],
  ['leading punctuation', ' # __Club Mix__', 'Club Mix'],
  ['a keyword list', 'CLUB CHARTS ---> Remixes, Mashups, DJ Sets, Rave, Lounge', 'CLUB CHARTS'],
  ['a slogan', 'Lantern: The greatest station in the galaxy', 'Lantern'],
  ['a format in brackets', 'Meridian 4 (128k MP3)', 'Meridian 4'],
  ['a format after separators', 'Meridian | MDN | AAC 192k', 'Meridian'],
  ['a trailing format', 'Meridian Mix 320 kbps aac+', 'Meridian Mix'],
  ['a URL scheme', 'https://www.lantern.example/', 'lantern.example'],
  ['license details', 'La Sonora (León) - 95.5 FM - XHABC-FM - Grupo Uno', 'La Sonora (León)'],
  ['the hyphens of a slug', 'harbor-light-fm', 'Harbor Light FM']
])('removes %s', (_, rawName, expected) => {
  expect(cleanStationName(rawName).name).toBe(expected)
})

it.each([
  'Radio BOB!',
  '181.FM - Acid Jazz',
  'Tropicana (Medellín) 98.9 FM',
  'Kiss (96.3)',
  '100% NL',
  'Studio 96',
  '¡Qué Buena!',
  '中国之声'
])('leaves %j unchanged', (name) => {
  expect(cleanStationName(name).name).toBe(name)
})

it.each(['     ', '***', 'L\ufffdder FM', 'RÃ¡dio Sol', '(128k)'])('rejects %j', (rawName) => {
  expect(cleanStationName(rawName)).toBeNull()
})

it('shortens a long name at a word boundary', () => {
  expect(cleanStationName('Radio Misión 91.1 FM la voz de la diócesis de San Pedro').name).toBe(
    'Radio Misión 91.1 FM la voz de la diócesis'
  )
})

it('always returns null or one trimmed line of at most 48 characters', () => {
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 12 }),
    fc.constantFrom(' - ', ' | ', '(', ')', ' ', 'MP3', '128k', 'Radio', ', ', '\n', '𠮷')
  )

  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 30, size: 'max' }), (fragments) => {
      const name = cleanStationName(fragments.join(''))?.name ?? 'Rejected'
      expect(name).toMatch(/^(?! )[^\p{Cc}\p{Cs}]{1,48}(?<! )$/u)
    }),
    { seed: 1974, numRuns: 1000 }
  )
})
