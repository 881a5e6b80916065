import { hashSeed } from '../hashSeed.mjs'

const DAY_MS = 24 * 60 * 60 * 1000
const NEWEST_EPISODE_AGE_MS = 60 * 60 * 1000
const MIN_DURATION_SEC = 31 * 60
const DURATION_RANGE_SEC = 24 * 60

function getEpisodeTitle(episodeTitles, index, number) {
  if (!episodeTitles) return `Episode ${number}`

  const title = episodeTitles[index % episodeTitles.length]
  return index < episodeTitles.length ? title : `From the archive, no. ${number}: ${title}`
}

export function buildEpisode(show, { number, title, publishedAtMs, durationSec }) {
  return {
    number,
    title: title ?? `Episode ${number}`,
    publishedAtMs,
    durationSec:
      durationSec ??
      show.durationSec ??
      MIN_DURATION_SEC + (hashSeed(`${show.slug}/${number}`) % DURATION_RANGE_SEC)
  }
}

/** Completes a show definition with defaults and with `episodes`, newest first. */
export function buildShow(definition) {
  const show = {
    publisher: 'Sample Audio',
    category: 'Technology',
    description: 'A generated show.',
    chapterFormat: 'podlove',
    intervalDays: 7,
    episodeCount: definition.episodeTitles?.length ?? 3,
    ...definition
  }
  // The hash spreads the shows over their interval, so that they do not all publish on one day.
  const offsetDays = show.isPolled ? 0 : hashSeed(show.slug) % show.intervalDays
  const newestTimeMs = Date.now() - NEWEST_EPISODE_AGE_MS - offsetDays * DAY_MS

  const episodes = Array.from({ length: show.episodeCount }, (_, index) => {
    const number = show.episodeCount - index
    return buildEpisode(show, {
      number,
      title: getEpisodeTitle(show.episodeTitles, index, number),
      publishedAtMs: newestTimeMs - index * show.intervalDays * DAY_MS
    })
  })
  return { ...show, episodes }
}
