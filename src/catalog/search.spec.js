import fc from 'fast-check'

import { buildStation } from '../../test/factories/stations'

import { createSearchEntry, createStationSearch } from './search'

/** `stations` are names or Station overrides, most popular first. */
function createNameSearch(stations) {
  const entries = stations
    .map((station) => buildStation(typeof station === 'string' ? { name: station } : station))
    .map(createSearchEntry)
  const searchStations = createStationSearch(entries)
  return (query) => searchStations(query).map(({ name }) => name)
}

function searchNames(stations, query) {
  return createNameSearch(stations)(query)
}

describe('matching', () => {
  it.each([
    ['lodz', 'Radio Łódź'],
    ['tromso', 'Radio Tromsø'],
    ['diyarbakir', 'TRT Diyarbakır'],
    ['istanbul', 'İSTANBUL FM'],
    ['sao paulo', 'CBN São Paulo'],
    ['weiss', 'Rot-Weiß-Rock'],
    ['da nang', 'Đà Nẵng FM'],
    ['русское радио', 'РУССКОЕ Радио'],
    ['κοσμος', 'ΚΌΣΜΟΣ 93.6'],
    ['nhk', 'ＮＨＫワールド'],
    ['ＮＨＫ', 'NHK World'],
    ['音乐', '江苏经典流行音乐广播'],
    ['اذاعة', 'إذاعة القرآن'],
    ['the groove', 'KGRV "The Groove"'],
    ["80's", '80s Hits'],
    ['radio4', 'BBC Radio 4'],
    ['soma fm', 'SomaFM'],
    ['101,5', 'Kiss 101.5'],
    ['jazz swiss', 'Radio Swiss Jazz'],
    ['  JAZZ  ', 'Radio Swiss Jazz']
  ])('finds %j in %j', (query, name) => {
    expect(searchNames([name, 'Other'], query)).toEqual([name])
  })

  it.each([
    ['a kana voicing mark', 'かん', 'がんばれラジオ'],
    ['an Indic vowel sign', 'किल', 'कुल रेडियो']
  ])('distinguishes %s', (_, query, name) => {
    expect(searchNames([name], query)).toEqual([])
  })

  it('matches one word in the name and another in the city', () => {
    expect(searchNames([{ name: 'TSF Jazz', city: 'Paris' }, 'Jazz FM'], 'paris jazz')).toEqual([
      'TSF Jazz'
    ])
  })

  it('does not match a word across the name and the city', () => {
    expect(searchNames([{ name: 'Radio Par', city: 'Istanbul' }], 'paris')).toEqual([])
  })

  it.each(['', '  ', '.*', '|'])('finds nothing for %j', (query) => {
    expect(searchNames(['Jazz FM'], query)).toEqual([])
  })
})

describe('ranking', () => {
  it('ranks exact names, name prefixes, word prefixes, then substrings', () => {
    expect(searchNames(['Smoothjazz', 'Swiss Jazz', 'Jazz FM', 'Jazz'], 'jazz')).toEqual([
      'Jazz',
      'Jazz FM',
      'Swiss Jazz',
      'Smoothjazz'
    ])
  })

  it('does not rank part of a number as a name prefix', () => {
    expect(searchNames(['BBC Radio 4', 'Radio 47'], 'radio 4')).toEqual(['BBC Radio 4', 'Radio 47'])
  })

  it('keeps the order of popularity within a rank', () => {
    expect(searchNames(['Jazz Radio', 'Jazz FM'], 'jazz')).toEqual(['Jazz Radio', 'Jazz FM'])
  })
})

describe('properties', () => {
  const options = { seed: 1974, numRuns: 200 }
  const wordArbitrary = fc.string({
    unit: fc.constantFrom(...'abcÉłß1ж音'),
    minLength: 1,
    maxLength: 4
  })
  const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 3 })
  const namesArbitrary = fc.array(wordsArbitrary.map((words) => words.join(' ')))

  it('finds a station by its own name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (suffix) => {
        const name = `Radio ${suffix}`
        expect(searchNames([name], name)).toEqual([name])
      }),
      options
    )
  })

  it('finds the same stations for any order of words', () => {
    fc.assert(
      fc.property(namesArbitrary, wordsArbitrary, (names, words) => {
        const expected = searchNames(names, words.join(' ')).sort()
        expect(searchNames(names, [...words].reverse().join(' ')).sort()).toEqual(expected)
      }),
      options
    )
  })

  it('gives the same results whatever was searched before', () => {
    const queriesArbitrary = fc.array(fc.string({ unit: fc.constantFrom(...'ab '), maxLength: 4 }))

    fc.assert(
      fc.property(namesArbitrary, queriesArbitrary, (names, queries) => {
        expect(queries.map(createNameSearch(names))).toEqual(
          queries.map((query) => searchNames(names, query))
        )
      }),
      options
    )
  })

  it('never gains a station when the query is extended', () => {
    fc.assert(
      fc.property(namesArbitrary, wordArbitrary, wordArbitrary, (names, query, suffix) => {
        expect(searchNames(names, query)).toEqual(
          expect.arrayContaining(searchNames(names, query + suffix))
        )
      }),
      options
    )
  })
})
