import fc from 'fast-check'

import { normalizeSearchText } from './searchText'

const options = { seed: 1974, numRuns: 500 }

it('returns lowercase words without accents or punctuation', () => {
  expect(normalizeSearchText('  Rádio™ “L’Été” – 101.5! ')).toBe('radio lete 101 5')
})

it('treats ASCII the same alone and beside other scripts', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(normalizeSearchText(`${text} é`)).toBe(normalizeSearchText(`${text} e`))
    }),
    options
  )
})

it('gives the same result for composed and decomposed text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeSearchText(text.normalize('NFD'))).toBe(
        normalizeSearchText(text.normalize('NFC'))
      )
    }),
    options
  )
})
