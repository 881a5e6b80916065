import { XMLBuilder } from 'fast-xml-parser'

import { STORY_SETS } from './sampleStories.mjs'

const HOUR_MS = 60 * 60 * 1000
const DAY_MS = 24 * HOUR_MS

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@' })

/**
 * The newsroom repeats neither a link nor yesterday's events. So that a development database gets
 * an edition every day, the links contain the date and the sets of stories alternate.
 */
export function renderNewsFeed(sourceName, now) {
  const date = now.toISOString().slice(0, 10)
  const stories = STORY_SETS[Math.floor(now.getTime() / DAY_MS) % STORY_SETS.length]

  const items = stories
    .map((story, index) => ({
      title: story.title,
      link: `https://news.example/${date}/${index + 1}`,
      pubDate: new Date(now.getTime() - (index + 1) * HOUR_MS).toUTCString(),
      description: `<p>${story.text}</p>`
    }))
    .filter((item, index) => stories[index].sourceName === sourceName)

  return xmlBuilder.build({
    rss: { '@version': '2.0', channel: { title: sourceName, item: items } }
  })
}
