import { XMLBuilder } from 'fast-xml-parser'

import { getByteCount } from '../audio/index.mjs'

const AUDIO_BITRATE_KBPS = 64
const CHAPTERS = [
  { startTime: 0, title: 'Introduction' },
  { startTime: 150, title: 'Where it began' },
  { startTime: 600, title: 'In the field' },
  { startTime: 1275, title: 'What we know now' },
  { startTime: 1740, title: 'Your questions' }
]
const SUMMARIES = [
  'We went looking for a simple answer and came back with a much better story.',
  'It began with a note from a listener, and took us three months to get to the end of.',
  'Everyone who was there remembers it differently. We put their accounts side by side.',
  'A small detail that most people walk past turns out to explain almost everything.'
]

const xmlBuilder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true
})

function formatTimestamp(totalSec) {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`
}

/** The chapters of an episode in the Podcasting 2.0 shape. A short episode has none. */
export function listChapters(episode) {
  return episode.durationSec > CHAPTERS.at(-1).startTime ? CHAPTERS : []
}

function renderNotes(summary, chapters, websiteUrl) {
  const chapterItems = chapters.map(
    ({ startTime, title }) => `<li>${formatTimestamp(startTime)} ${title}</li>`
  )
  return `
    <p>${summary} This one is <em>best with headphones</em>.</p>
    ${chapters.length > 0 ? `<h3>In this episode</h3><ul>${chapterItems.join('')}</ul>` : ''}
    <p><strong>Go further:</strong> read the <a href="${websiteUrl}/transcript">full transcript</a>
    or browse <a href="${websiteUrl}/sources">our sources</a>.</p>`
}

function buildChapterElement(show, chapters, episodeUrl) {
  if (chapters.length === 0) return {}
  if (show.chapterFormat === 'json') {
    return {
      'podcast:chapters': {
        '@url': `${episodeUrl}/chapters.json`,
        '@type': 'application/json+chapters'
      }
    }
  }
  const elements = chapters.map(({ startTime, title }) => ({
    '@start': formatTimestamp(startTime),
    '@title': title
  }))
  return { 'psc:chapters': { 'psc:chapter': elements } }
}

function buildItem(show, episode, showUrl) {
  const episodeUrl = `${showUrl}/episodes/${episode.number}`
  const summary = SUMMARIES[episode.number % SUMMARIES.length]
  const chapters = listChapters(episode)
  return {
    guid: { '@isPermaLink': 'false', '#text': `${show.slug}-${episode.number}` },
    title: episode.title,
    pubDate: new Date(episode.publishedAtMs).toUTCString(),
    description: summary,
    'content:encoded': renderNotes(summary, chapters, `${showUrl}/website`),
    'itunes:duration': episode.durationSec,
    enclosure: {
      '@url': `${episodeUrl}/audio.mp3`,
      '@type': 'audio/mpeg',
      '@length': getByteCount({
        durationMs: episode.durationSec * 1000,
        bitrateKbps: AUDIO_BITRATE_KBPS
      })
    },
    ...buildChapterElement(show, chapters, episodeUrl)
  }
}

/** The RSS document of `show`, whose resources are under `showUrl`. */
export function renderFeed(show, showUrl) {
  return xmlBuilder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    rss: {
      '@version': '2.0',
      '@xmlns:content': 'http://purl.org/rss/1.0/modules/content/',
      '@xmlns:itunes': 'http://www.itunes.com/dtds/podcast-1.0.dtd',
      '@xmlns:podcast': 'https://podcastindex.org/namespace/1.0',
      '@xmlns:psc': 'http://podlove.org/simple-chapters',
      channel: {
        title: show.title,
        link: `${showUrl}/website`,
        description: show.description,
        'itunes:author': show.publisher,
        'itunes:image': { '@href': `${showUrl}/cover.png` },
        'itunes:category': { '@text': show.category },
        item: show.episodes.map((episode) => buildItem(show, episode, showUrl))
      }
    }
  })
}
