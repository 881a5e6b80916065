import { http, HttpResponse } from 'msw'

import { getApiUrl } from '../testConfig'

import { createFailingHandlers, sendError } from './failures'

// As on the server, punctuation separates words.
const toSearchText = (text) => text.toLowerCase().replace(/\p{P}/gu, ' ')

function sendPage(name, items, searchParams) {
  const start = Number(searchParams.get('cursor') ?? 0)
  const end = start + Number(searchParams.get('limit') ?? 50)
  const nextCursor = end < items.length ? String(end) : null
  return HttpResponse.json({ [name]: items.slice(start, end), nextCursor })
}

function listFacets(shows, field) {
  return [...new Set(shows.map((show) => show[field]))].sort().map((name) => {
    const matches = shows.filter((show) => show[field] === name)
    const artworkUrls = matches.slice(0, 4).map((show) => show.artworkUrl)
    return { name, showCount: matches.length, artworkUrls }
  })
}

/**
 * Fakes the podcast routes. The arrays are read on each request, so a test can change them.
 *
 * @param {object} [content]
 * @param {object[]} [content.shows] POST /shows knows these by feed URL, and no other feed.
 * @param {object[]} [content.episodes] Newest first.
 * @param {Record<string, object>} [content.detailsByEpisodeId] Notes and chapters.
 * @param {object[]} [content.externalShows] Turns the external directory on.
 */
export function createPodcastHandlers(content = {}) {
  const { shows = [], episodes = [], detailsByEpisodeId = {}, externalShows } = content
  const findShow = (id) => shows.find((show) => show.id === id)
  const listEpisodes = (showId) => episodes.filter((episode) => episode.showId === showId)
  const listDirectory = () => shows.filter((show) => show.isListed)

  return [
    http.get(getApiUrl('/shows'), ({ request }) => {
      const { searchParams } = new URL(request.url)
      const { category, region, query = '' } = Object.fromEntries(searchParams)
      const matches = listDirectory().filter(
        (show) =>
          show.category === (category ?? show.category) &&
          show.region === (region ?? show.region) &&
          toSearchText(show.title).includes(toSearchText(query))
      )
      return sendPage('shows', matches, searchParams)
    }),
    http.post(getApiUrl('/shows'), async ({ request }) => {
      const { feedUrl } = await request.json()
      const show = shows.find((candidate) => candidate.feedUrl === feedUrl)
      return show ? HttpResponse.json(show) : sendError(422, 'feed_not_found')
    }),
    http.post(getApiUrl('/shows/latest-episodes'), async ({ request }) => {
      const { showIds, episodesPerShow } = await request.json()
      return HttpResponse.json({
        shows: showIds.filter(findShow).map((showId) => ({
          show: findShow(showId),
          episodes: listEpisodes(showId).slice(0, episodesPerShow)
        })),
        unknownShowIds: showIds.filter((showId) => !findShow(showId))
      })
    }),
    http.get(getApiUrl('/shows/:id'), ({ params }) =>
      findShow(params.id) ? HttpResponse.json(findShow(params.id)) : sendError(404, 'not_found')
    ),
    http.get(getApiUrl('/shows/:id/episodes'), ({ params, request }) =>
      findShow(params.id)
        ? sendPage('episodes', listEpisodes(params.id), new URL(request.url).searchParams)
        : sendError(404, 'not_found')
    ),
    http.get(getApiUrl('/episodes/:id'), ({ params }) => {
      const episode = episodes.find(({ id }) => id === params.id)
      if (!episode) return sendError(404, 'not_found')
      return HttpResponse.json({
        episode,
        show: findShow(episode.showId),
        notes: [],
        chapters: [],
        areChaptersPending: false,
        ...detailsByEpisodeId[episode.id]
      })
    }),
    http.get(getApiUrl('/directory/facets'), () =>
      HttpResponse.json({
        categories: listFacets(listDirectory(), 'category'),
        regions: listFacets(listDirectory(), 'region')
      })
    ),
    http.get(getApiUrl('/directory/search'), () =>
      HttpResponse.json({ isEnabled: externalShows !== undefined, shows: externalShows ?? [] })
    )
  ]
}

/** Makes every podcast route fail in one of the modes of `createFailingHandlers`. */
export const createFailingPodcastHandlers = (mode) =>
  createFailingHandlers(['/shows*', '/episodes/*', '/directory/*'], mode)
