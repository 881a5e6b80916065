import { XMLParser } from 'fast-xml-parser'

import { renderNewsFeed } from './renderNewsFeed.mjs'
import { SOURCE_NAMES } from './sampleStories.mjs'

const listItems = (date) =>
  SOURCE_NAMES.flatMap(
    (name) => new XMLParser().parse(renderNewsFeed(name, new Date(date))).rss.channel.item
  )

it.each([
  ['headline on the next day', 'title', '2026-03-16'],
  ['link on a later day', 'link', '2026-03-17']
])('repeats no %s', (name, field, laterDate) => {
  const values = [...listItems('2026-03-15'), ...listItems(laterDate)].map((item) => item[field])

  expect(new Set(values).size).toBe(14)
})
