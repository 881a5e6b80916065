import { XMLBuilder, XMLParser } from 'fast-xml-parser'

export const MAX_OPML_BYTES = 2 * 1024 * 1024
export const MAX_OPML_FEED_COUNT = 2000

/**
 * @typedef {object} OpmlFeed
 * @property {string} title The outline's title, or an empty string.
 * @property {string} feedUrl As written in the file. The server normalizes and validates it.
 */

class OpmlError extends Error {
  /** @param {'not_utf8' | 'not_opml' | 'truncated' | 'no_feeds' | 'too_many_feeds'} code */
  constructor(code, detail, options) {
    super(`parse OPML: ${detail}`, options)
    this.name = 'OpmlError'
    this.code = code
  }
}

const ATTRIBUTES_KEY = ':@'

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  htmlEntities: true,
  parseTagValue: false,
  transformTagName: (name) => name.toLowerCase(),
  transformAttributeName: (name) => name.toLowerCase()
})

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
  format: true
})

/**
 * Lists the feeds of an OPML document in document order, at any depth, each URL once.
 *
 * @param {string} text
 * @returns {OpmlFeed[]}
 * @throws {OpmlError}
 */
export function parseOpml(text) {
  const feedsByUrl = new Map()
  for (const attributes of listOutlineAttributes(parseDocument(text))) {
    const feedUrl = attributes.xmlurl?.trim()
    if (feedUrl && !feedsByUrl.has(feedUrl)) {
      feedsByUrl.set(feedUrl, { title: attributes.title || attributes.text || '', feedUrl })
    }
  }

  if (feedsByUrl.size === 0) throw new OpmlError('no_feeds', 'no outline has an xmlUrl attribute')
  if (feedsByUrl.size > MAX_OPML_FEED_COUNT) {
    throw new OpmlError(
      'too_many_feeds',
      `feedCount=${feedsByUrl.size} exceeds MAX_OPML_FEED_COUNT=${MAX_OPML_FEED_COUNT}`
    )
  }
  return [...feedsByUrl.values()]
}

/**
 * @param {{ title: string, feeds: OpmlFeed[] }} document
 * @returns {string} An OPML 2.0 subscription list.
 */
export function formatOpml({ title, feeds }) {
  const outlines = feeds.map((feed) => ({
    '@type': 'rss',
    '@text': replaceControlCharacters(feed.title),
    '@title': replaceControlCharacters(feed.title),
    '@xmlUrl': feed.feedUrl
  }))
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    opml: { '@version': '2.0', head: { title }, body: { outline: outlines } }
  })
}

// The document is not validated, because several apps export unescaped ampersands.
function parseDocument(text) {
  if (text.trim() === '') throw new OpmlError('no_feeds', 'text is empty')
  if (text.includes('\0')) throw new OpmlError('not_utf8', 'text contains NUL characters')
  if (!/<opml[\s>]/i.test(text)) throw new OpmlError('not_opml', 'text has no <opml> start tag')
  if (!/<\/opml\s*>/i.test(text)) throw new OpmlError('truncated', 'text has no </opml> end tag')
  try {
    return parser.parse(text)
  } catch (error) {
    throw new OpmlError('not_opml', 'text is not XML', { cause: error })
  }
}

function listOutlineAttributes(nodes) {
  return nodes.flatMap((node) => {
    const children = node.outline ?? node.body ?? node.opml ?? []
    const attributes = node.outline && node[ATTRIBUTES_KEY]
    return [...(attributes ? [attributes] : []), ...listOutlineAttributes(children)]
  })
}

// XML 1.0 has no representation for most control characters, and strict parsers reject the file.
function replaceControlCharacters(text) {
  return text.replace(/\p{Cc}/gu, ' ')
}
