import fc from 'fast-check'

import { extractRequestText, listSpellings } from './spokenForms'

describe('extractRequestText', () => {
  it.each([
    ['Play BBC Radio 4 on Kilocycle', 'bbc radio 4'],
    ['play Kilocycle', ''],
    ['Playground Radio', 'playground radio']
  ])('reduces %p to %p', (query, expected) => {
    expect(extractRequestText(query)).toBe(expected)
  })
})

describe('listSpellings', () => {
  it.each([
    ['bbc radio four', 'bbc radio 4'],
    ['bbc radio for', 'bbc radio 4'],
    ['radio 1', 'radio one'],
    ['k e x p', 'kexp'],
    ['kiss ninety five point five', 'kiss 95 5'],
    ['one oh one smooth jazz', '101 smooth jazz'],
    ['the podcast slow tides', 'slow tides']
  ])('spells %p as %p', (text, expected) => {
    expect(listSpellings(text)).toContain(expected)
  })

  it('never loses every word of a request', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (query) => {
        const text = extractRequestText(query)
        fc.pre(text !== '')
        expect(listSpellings(text)).not.toContain('')
      }),
      { seed: 1 }
    )
  })
})
