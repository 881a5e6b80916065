const NEWEST_PUBLISHED_AT_MS = Date.parse('2026-03-15T06:00:00Z')
const WEEK_MS = 7 * 24 * 60 * 60 * 1000

export function buildShow(overrides = {}) {
  const id = overrides.id ?? 'show-1'
  return {
    id,
    title: `Show ${id}`,
    publisher: 'Harbour Audio',
    category: 'Science',
    region: 'Europe',
    feedUrl: `https://feeds.example/${id}.xml`,
    artworkUrl: `https://feeds.example/${id}.png`,
    description: 'Weekly stories from the edge of the sea.',
    websiteUrl: '',
    episodeCount: 3,
    isListed: true,
    ...overrides
  }
}

export function buildEpisode(overrides = {}) {
  const id = overrides.id ?? 'episode-1'
  return {
    id,
    showId: 'show-1',
    title: `Episode ${id}`,
    summary: 'A short summary.',
    audioUrl: `https://audio.example/${id}.mp3`,
    audioType: 'audio/mpeg',
    audioBytes: 1000,
    artworkUrl: '',
    durationSec: 2400,
    publishedAt: new Date(NEWEST_PUBLISHED_AT_MS).toISOString(),
    ...overrides
  }
}

/** Weekly episodes, newest first, with the ids `<show id>-1`, `<show id>-2` and so on. */
export function buildEpisodes(show, count) {
  return Array.from({ length: count }, (_, index) =>
    buildEpisode({
      id: `${show.id}-${index + 1}`,
      showId: show.id,
      publishedAt: new Date(NEWEST_PUBLISHED_AT_MS - index * WEEK_MS).toISOString()
    })
  )
}

export const buildFollow = (show) => ({ showId: show.id, followedAt: '2026-01-01T00:00:00.000Z' })

export const scienceShow = buildShow({ id: 'tides', title: 'Slow Tides' })
export const historyShow = buildShow({
  id: 'atlas',
  title: 'Paper Atlas',
  category: 'History',
  region: 'Asia'
})
export const scienceEpisodes = buildEpisodes(scienceShow, 3)
