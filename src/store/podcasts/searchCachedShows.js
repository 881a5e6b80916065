import { normalizeSearchText } from '../../catalog'

/** The shows whose title or publisher contains every word of `query`. */
export function searchCachedShows(shows, query) {
  const words = normalizeSearchText(query).split(' ').filter(Boolean)
  if (words.length === 0) return []

  return shows.filter((show) => {
    const text = normalizeSearchText(`${show.title} ${show.publisher}`)
    return words.every((word) => text.includes(word))
  })
}
