import fc from 'fast-check'

import { formatSongTitle } from './songTitles'

const STATION_NAME = 'Blue Hour Jazz'

const formatTitle = (title) => formatSongTitle({ title }, STATION_NAME)

describe('formatSongTitle', () => {
  it.each([
    'Mara Lune - Low Tide',
    "Rock 'n' Roll Owls - Don't Look",
    'Mara Lune; The Owls - Low Tide',
    'Mara Lune - E=MC2',
    '月光 ~Moonlight~',
    'Ad Astra - Commercial Street',
    '<3 - Low Tide'
  ])('keeps "%s"', (title) => {
    expect(formatTitle(title)).toBe(title)
  })

  it.each([
    'Mara Lune - Low Tide\n',
    ' - Mara Lune  -  Low Tide - ',
    'title="Low Tide",artist="Mara Lune",url="song_spot=\'M\'"',
    'Mara Lune - text="Low Tide" song_spot="M" MediaBaseId="123"',
    'Low Tide~Mara Lune~Harbour~2021~~214~2026-03-01T10:00:00~Blue Hour',
    'Mara Lune - Low Tide - https://radio.example/now'
  ])('extracts the artist and the title from %j', (title) => {
    expect(formatTitle(title)).toBe('Mara Lune - Low Tide')
  })

  it('joins the separate fields of ID3 and Vorbis tags', () => {
    const actual = formatSongTitle({ title: 'Low Tide', artist: 'Mara Lune' }, STATION_NAME)

    expect(actual).toBe('Mara Lune - Low Tide')
  })

  it.each([
    '',
    '-',
    ' - ',
    'Unknown - Unknown',
    'blue hour jazz',
    'ADBREAK_120000',
    'AD|main|30',
    "adw_ad='true';durationMilliseconds='30000'",
    'Sofa Store - text="Spring Sale" song_spot="T"',
    'text="Spot Block End" amgTrackId="9876543"',
    '{"status":1,"message":"Ok"}',
    '<?xml version="1.0"?><song/>',
    'id=4&cart=A12&type=spot',
    'a'.repeat(201)
  ])('finds no song in %j', (title) => {
    expect(formatTitle(title)).toBeNull()
  })

  it('returns null or one short, trimmed line for any text', () => {
    const fragments = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(' - ', '~', 'text="', '"', '\n', 'Song')
    )

    const property = fc.property(fc.array(fragments), (parts) => {
      expect(formatTitle(parts.join('')) ?? 'none').toMatch(/^(?!\s)[^\p{Cc}]{1,200}(?<!\s)$/u)
    })
    fc.assert(property, { seed: 9, numRuns: 500 })
  })
})
