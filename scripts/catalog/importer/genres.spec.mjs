import { normalizeSearchText } from '../../../src/catalog/searchText.js'
import resources from '../../../src/i18n/resources/en/catalog.json'

import { classifyGenres, GENRE_IDS, getGenreKeywords } from './genres.mjs'

it.each([
  ['Noticias', 'news'],
  ['классическая музыка', 'classical'],
  ['Hip-Hop', 'hip-hop'],
  ['R&B', 'rnb'],
  ['deep house', 'house'],
  ['classic rock', 'classic-rock'],
  ['1980s', '80s'],
  ["80's", '80s'],
  ['80er', '80s']
])('maps the tag %j to %j', (tag, expected) => {
  expect(classifyGenres('Lantern', [tag])).toEqual([expected])
})

it('gives no genre for unknown tags', () => {
  expect(classifyGenres('Lantern', ['', 'webradio', 'constructor'])).toEqual([])
})

it('puts the genre in the name first', () => {
  expect(classifyGenres('Lantern Jazz', ['soul'])).toEqual(['jazz', 'soul'])
})

it('finds a genre in a Chinese name', () => {
  expect(classifyGenres('北京新闻广播', [])).toEqual(['news'])
})

it('ignores a genre word that is ordinary in a name', () => {
  expect(classifyGenres('Rádio Cultura', [])).toEqual([])
})

it('does not list a pop station under news', () => {
  expect(classifyGenres('Lantern', ['news', 'pop', 'rock'])).toEqual(['pop', 'rock'])
})

it('calls a station with many unrelated tags eclectic', () => {
  const tags = ['ambient', 'blues', 'country', 'hip hop', 'jazz', 'metal', 'reggae', 'soul']

  expect(classifyGenres('Lantern', tags)).toEqual(['eclectic'])
})

it('has a title in the app for every genre', () => {
  expect(GENRE_IDS.toSorted()).toEqual(Object.keys(resources.genres).sort())
})

it('stores keywords in normalized form', () => {
  const keywords = GENRE_IDS.flatMap(getGenreKeywords)

  expect(keywords.filter((keyword) => normalizeSearchText(keyword) !== keyword)).toEqual([])
})
