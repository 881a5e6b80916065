import fc from 'fast-check'

import { splitTimestamps } from './timestamps'

function listPositions(text, durationSec = 0) {
  return splitTimestamps(text, durationSec).flatMap((segment) => segment.positionSec ?? [])
}

describe('splitTimestamps', () => {
  it('separates a timestamp from the text around it', () => {
    expect(splitTimestamps('Intro (12:30) rails', 3600)).toEqual([
      { text: 'Intro (' },
      { text: '12:30', positionSec: 750 },
      { text: ') rails' }
    ])
  })

  it.each([
    ['0:00 Intro', [0]],
    ['[01:02:03] Mail', [3723]],
    ['105:10 Outro', [6310]],
    ['02:10-04:20', [130, 260]],
    ['03:15: Tides', [195]],
    ['10:00 America', [600]],
    ['话题03:15开始', [195]]
  ])('finds the positions in "%s"', (text, expectedPositions) => {
    expect(listPositions(text)).toEqual(expectedPositions)
  })

  it.each([
    'Live at 9:30 pm',
    '9:30PM',
    '8:00 ET',
    'a 16:9 screen',
    '12:75',
    'host:8080',
    '2027:10'
  ])('finds no position in "%s"', (text) => {
    expect(listPositions(text)).toEqual([])
  })

  it('ignores a timestamp past the end of the episode', () => {
    expect(listPositions('05:00 and 45:00', 1800)).toEqual([300])
  })

  it('never changes the text', () => {
    const texts = fc.string({ unit: fc.constantFrom('0', '1', '30', ':', ' ', 'a', '(', '\n') })

    fc.assert(
      fc.property(texts, fc.nat(4000), (text, durationSec) => {
        const segments = splitTimestamps(text, durationSec)
        expect(segments.map((segment) => segment.text).join('')).toBe(text)
      }),
      { seed: 1, numRuns: 300 }
    )
  })
})
