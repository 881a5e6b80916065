import { normalizeSearchText } from '../../catalog'

const FILLER_WORDS = /^((some|a|an|the) )+|( (music|songs|station|radio station))+$/g

const GENRE_IDS_BY_ALIAS = {
  sixties: '60s',
  seventies: '70s',
  eighties: '80s',
  nineties: '90s',
  childrens: 'kids',
  chill: 'chillout',
  christmas: 'holiday',
  edm: 'electronic',
  gospel: 'christian',
  heavymetal: 'metal',
  kpop: 'asian-pop',
  rap: 'hip-hop',
  randb: 'rnb',
  rocknroll: 'rock',
  rockandroll: 'rock',
  sport: 'sports'
}

const toKey = (text) => normalizeSearchText(text).replaceAll(' ', '')

/** The genre group that `text` names and nothing else, such as "jazz" or "some jazz music". */
export function matchGenre(text, genres) {
  const key = toKey(normalizeSearchText(text).replace(FILLER_WORDS, ''))

  return genres.find(
    ({ id, title }) => id === GENRE_IDS_BY_ALIAS[key] || toKey(id) === key || toKey(title) === key
  )
}
