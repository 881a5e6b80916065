import fc from 'fast-check'

import { formatOpml, MAX_OPML_FEED_COUNT, parseOpml } from './opml'

function wrapOutlines(outlines) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<opml version="1.0"><head/><body>${outlines}</body></opml>`
}

function createOutlines(count) {
  return Array.from(
    { length: count },
    (_, index) => `<outline text="Q &amp; A ${index}" xmlUrl="https://a.example/${index}"/>`
  ).join('')
}

function getErrorCode(text) {
  try {
    parseOpml(text)
  } catch (error) {
    return error.code
  }
}

const TIDES_OUTLINE = '<outline text="Tides" xmlUrl="https://a.example/rss"/>'
const tidesFeed = { title: 'Tides', feedUrl: 'https://a.example/rss' }

describe('parseOpml', () => {
  it.each([
    ['a flat list', wrapOutlines(TIDES_OUTLINE)],
    [
      'nested outlines',
      wrapOutlines(`<outline text="a"><outline>${TIDES_OUTLINE}</outline></outline>`)
    ],
    ['a byte order mark', `\uFEFF${wrapOutlines(TIDES_OUTLINE)}`],
    [
      'CRLF line ends',
      wrapOutlines('<outline\r\ntext="Tides"\r\nxmlUrl="https://a.example/rss"/>')
    ],
    ['uppercase names', wrapOutlines('<OUTLINE TEXT="Tides" XMLURL="https://a.example/rss"/>')],
    ['single quotes', wrapOutlines("<outline text='Tides' xmlurl='https://a.example/rss'/>")],
    ['a padded URL', wrapOutlines('<outline title="Tides" xmlUrl=" https://a.example/rss "/>')],
    ['a duplicate', wrapOutlines(TIDES_OUTLINE + TIDES_OUTLINE.replace('Tides', 'Copy'))],
    ['a comment', wrapOutlines(`<!-- <outline xmlUrl="https://b.example"/> -->${TIDES_OUTLINE}`)],
    [
      'episode outlines inside a feed outline',
      wrapOutlines(
        '<outline text="Tides" xmlUrl="https://a.example/rss"><outline type="podcast-episode" url="https://a.example/1"/></outline>'
      )
    ]
  ])('reads %s', (_name, text) => {
    expect(parseOpml(text)).toEqual([tidesFeed])
  })

  it('decodes named and numeric entities', () => {
    const text = wrapOutlines(
      '<outline text="Caf&#233; &amp; Th&#xE9;" xmlUrl="https://a.example/?a=1&amp;b=2"/>'
    )

    expect(parseOpml(text)).toEqual([
      { title: 'Café & Thé', feedUrl: 'https://a.example/?a=1&b=2' }
    ])
  })

  it('keeps unescaped ampersands', () => {
    const text = wrapOutlines('<outline text="Q & A" xmlUrl="https://a.example/?a=1&copy=2"/>')

    expect(parseOpml(text)).toEqual([{ title: 'Q & A', feedUrl: 'https://a.example/?a=1&copy=2' }])
  })

  it('accepts the maximum feed count', () => {
    expect(parseOpml(wrapOutlines(createOutlines(MAX_OPML_FEED_COUNT)))).toHaveLength(
      MAX_OPML_FEED_COUNT
    )
  })

  it.each([
    ['too_many_feeds', wrapOutlines(createOutlines(MAX_OPML_FEED_COUNT + 1))],
    ['no_feeds', wrapOutlines('<outline text="Empty folder"/>')],
    ['not_opml', '<rss><channel/></rss>'],
    ['no_feeds', ''],
    ['truncated', wrapOutlines(TIDES_OUTLINE).slice(0, -10)],
    ['not_utf8', [...wrapOutlines(TIDES_OUTLINE)].join('\0')]
  ])('rejects with the code %s', (expectedCode, text) => {
    expect(getErrorCode(text)).toBe(expectedCode)
  })
})

describe('formatOpml', () => {
  it('round-trips any titles and URLs', () => {
    const title = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: fc.constantFrom('&', '<', '>', '"', "'", 'amp;', '#38;', 'true', '1') })
    )
    const feed = fc.record({
      title: title.map((text) => text.trim()),
      feedUrl: fc.webUrl({ withQueryParameters: true })
    })
    const feedLists = fc.uniqueArray(feed, { minLength: 1, selector: ({ feedUrl }) => feedUrl })

    fc.assert(
      fc.property(feedLists, (feeds) => {
        expect(parseOpml(formatOpml({ title: 'Shows', feeds }))).toEqual(feeds)
      }),
      { seed: 1, numRuns: 100 }
    )
  })

  it('replaces control characters, which XML forbids', () => {
    const text = formatOpml({ title: 'Shows', feeds: [{ ...tidesFeed, title: 'Slow\u0008Tides' }] })

    expect(text).toContain('text="Slow Tides"')
  })
})
