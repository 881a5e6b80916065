import fc from 'fast-check'

import { cleanLogoUrl, cleanUrl } from './urls.mjs'

describe('cleanUrl', () => {
  it.each([
    'http://streams.example.com:8000/;stream.mp3',
    'https://streams.example.com/live?mount=/a%20b&type=.mp3',
    'https://10.streams.example.com/live'
  ])('keeps %s', (url) => {
    expect(cleanUrl(url)).toBe(url)
  })

  it('removes tracking parameters', () => {
    expect(cleanUrl('https://example.com/live?listenerid=abc&id=4&aw_0_1st.skey=1&lat=51.5')).toBe(
      'https://example.com/live?id=4'
    )
  })

  it.each([
    'http://192.168.1.20:8000/live',
    'http://2130706433/live',
    'http://[::ffff:10.0.0.1]/live',
    'http://localhost./live',
    'http://studio/live',
    'http://studio.local/live',
    'http://10.0.0.1.nip.io/live'
  ])('rejects the private host of %s', (url) => {
    expect(cleanUrl(url)).toBeNull()
  })

  it.each([
    'https://example.com/live?token=abc',
    'https://example.com/live?id=1&auth_key=abc',
    'https://example.com/live?zt=abc',
    'https://example.com/playlist?url=http://example.com/live?token=abc',
    'https://example.com/hdntl=exp=1/live.m3u8',
    'https://listener:secret@example.com/live'
  ])('rejects the credential in %s', (url) => {
    expect(cleanUrl(url)).toBeNull()
  })

  it.each(['', 'example.com/live', 'rtmp://example.com/live', 'file:///music.mp3'])(
    'rejects %j, which is not an HTTP URL',
    (url) => {
      expect(cleanUrl(url)).toBeNull()
    }
  )

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (url) => {
        const cleanedUrl = cleanUrl(url)
        fc.pre(cleanedUrl !== null)
        expect(cleanUrl(cleanedUrl)).toBe(cleanedUrl)
      }),
      { seed: 1974 }
    )
  })
})

describe('cleanLogoUrl', () => {
  it.each([
    'https://example.com/logo.svg?v=2',
    'https://example.com/favicon.ico',
    'https://example.com/',
    'http://10.0.0.1/logo.png'
  ])('rejects %s', (url) => {
    expect(cleanLogoUrl(url)).toBeNull()
  })
})
