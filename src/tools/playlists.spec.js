import fc from 'fast-check'

import {
  detectStreamFormat,
  formatM3u,
  hasPlaylistExtension,
  isHttpUrl,
  listStreamUrls,
  parsePlaylist
} from './playlists'

const BASE_URL = 'https://radio.example/lists/listen.m3u'
const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 }

describe('hasPlaylistExtension', () => {
  it.each([
    ['https://radio.example/listen.PLS', true],
    ['https://radio.example/listen.m3u8?token=1', true],
    ['https://radio.example/live?name=listen.m3u', false],
    ['https://radio.example/listen.m3u/live.mp3', false]
  ])('of %s is %s', (url, expected) => {
    expect(hasPlaylistExtension(url)).toBe(expected)
  })
})

describe('detectStreamFormat', () => {
  it.each([
    [{ text: '[Playlist]\nFile1=a', contentType: 'text/html' }, 'playlist'],
    [{ text: '\n<!DOCTYPE html>', contentType: 'audio/x-scpls' }, 'html'],
    [{ text: 'ID3\x04\0\0', contentType: 'audio/x-mpegurl' }, 'audio'],
    [{ text: 'live.mp3', contentType: 'Audio/X-MpegURL; charset=utf-8' }, 'playlist'],
    [{ text: 'live.mp3', url: BASE_URL }, 'playlist'],
    [{ contentType: 'audio/aac', url: BASE_URL }, 'audio']
  ])('identifies %j as %s', (response, expected) => {
    expect(detectStreamFormat({ text: '', contentType: '', url: '', ...response })).toBe(expected)
  })
})

describe('parsePlaylist', () => {
  it('orders PLS entries by their number', () => {
    const actual = parsePlaylist('[playlist]\nFile10=c\nfile2 = b?x=1\nTitle2=Second\nTitle3=None')

    expect(actual).toEqual([{ location: 'b?x=1', title: 'Second' }, { location: 'c' }])
  })

  it('reads the title and the logo after attributes that contain commas', () => {
    const actual = parsePlaylist('#EXTINF:-1 tvg-logo="l.png" group-title="a,b",One, Two\rurl')

    expect(actual).toEqual([{ location: 'url', title: 'One, Two', logoUrl: 'l.png' }])
  })

  it('reads back every list that formatM3u writes, whatever the line ending', () => {
    const titles = fc.string({ unit: 'grapheme', minLength: 1 }).filter((t) => t === t.trim())
    const entries = fc.array(fc.record({ location: fc.webUrl(), title: titles }))

    const property = fc.property(entries, fc.constantFrom('\n', '\r\n', '\r'), (list, ending) => {
      expect(parsePlaylist(formatM3u(list).replaceAll('\n', ending))).toEqual(list)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('formatM3u', () => {
  it('keeps a line break in a name from starting an entry', () => {
    const text = formatM3u([{ location: 'https://a.example', title: 'A\nhttps://b.example' }])

    expect(parsePlaylist(text)).toHaveLength(1)
  })
})

describe('listStreamUrls', () => {
  it('resolves relative entries', () => {
    const actual = listStreamUrls({ text: 'live.mp3\n/root.aac', url: BASE_URL })

    expect(actual).toEqual([
      'https://radio.example/lists/live.mp3',
      'https://radio.example/root.aac'
    ])
  })

  it('returns only http and https URLs for any text', () => {
    const prefixes = fc.constantFrom('', 'file://', 'http://', 'File1=', '[playlist]', '#', 'data:')
    const lines = fc.tuple(prefixes, fc.string({ unit: 'binary' })).map((parts) => parts.join(''))

    const property = fc.property(fc.array(lines), (textLines) => {
      const urls = listStreamUrls({ text: textLines.join('\n'), url: BASE_URL })
      expect(urls.filter((url) => !isHttpUrl(url))).toEqual([])
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})
