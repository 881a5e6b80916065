import express from 'express'

import { createMusicFile } from '../audio/index.mjs'

import { renderCover } from './renderCover.mjs'
import { listChapters, renderFeed } from './renderFeed.mjs'
import { sendAudio } from './sendAudio.mjs'

const WEB_PAGE = '<!doctype html><html><title>Sample website</title><h1>Sample website</h1></html>'
const TEXT_ONLY_FEED =
  '<rss version="2.0"><channel><title>A blog</title><item><title>A post</title></item></channel></rss>'
// The server waits for max-age between checks of a feed, whatever its refresh interval.
const UNPOLLED_MAX_AGE_SEC = 3600

function getShowUrl(request, show) {
  return `${request.protocol}://${request.host}/shows/${show.slug}`
}

function listSearchResults(request, shows) {
  const term = String(request.query.term).toLowerCase()
  const results = [...shows.values()]
    .filter((show) => show.title.toLowerCase().includes(term))
    .map((show) => ({
      collectionName: show.title,
      artistName: show.publisher,
      feedUrl: `${getShowUrl(request, show)}/feed.xml`,
      artworkUrl600: `${getShowUrl(request, show)}/cover.png`
    }))
  // Apple omits feedUrl for subscriber-only shows.
  return [{ collectionName: 'Subscribers Only', artistName: 'Sample Audio' }, ...results]
}

/** The routes of the publishers and of the directory provider, over the mutable `state`. */
export function createPublisherApp(state) {
  const coverBySlug = new Map()
  const app = express()

  app.use((request, response, next) => {
    // The preview measures the level through Web Audio and downloads with fetch, which need CORS.
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': '*',
      'Access-Control-Expose-Headers': '*'
    })
    next()
  })
  app.param('slug', (request, response, next, slug) => {
    response.locals.show = state.shows.get(slug)
    return response.locals.show ? next() : response.sendStatus(404)
  })
  app.param('number', (request, response, next, number) => {
    response.locals.episode = response.locals.show.episodes.find(
      (episode) => episode.number === Number(number)
    )
    return response.locals.episode ? next() : response.sendStatus(404)
  })

  app.get('/shows/:slug/feed.xml', (request, response) => {
    const { show } = response.locals
    response.set('Cache-Control', `max-age=${show.isPolled ? 0 : UNPOLLED_MAX_AGE_SEC}`)
    response.type('application/rss+xml').send(renderFeed(show, getShowUrl(request, show)))
  })
  app.get('/shows/:slug/cover.png', async (request, response) => {
    const { slug } = request.params
    if (!coverBySlug.has(slug)) coverBySlug.set(slug, renderCover(slug))
    response.set('Cache-Control', 'max-age=86400')
    response.type('png').send(await coverBySlug.get(slug))
  })
  app.get('/shows/:slug/episodes/:number/chapters.json', (request, response) => {
    response.json({ version: '1.2.0', chapters: listChapters(response.locals.episode) })
  })
  app.get('/shows/:slug/episodes/:number/audio.mp3', async (request, response) => {
    const { show, episode } = response.locals
    state.audioRequests.push({ slug: show.slug, number: episode.number, headers: request.headers })
    const seed = `${show.slug}-${episode.number}-${state.audioVersion}`
    const audio = await createMusicFile({ seed, durationSec: episode.durationSec })
    sendAudio(request, response, { audio, etag: `"${seed}"`, behavior: state.audioBehavior })
  })
  app.get('/shows/:slug/website{/:page}', (request, response) => response.send(WEB_PAGE))

  app.get('/faults/web-page', (request, response) => response.send(WEB_PAGE))
  app.get('/faults/no-audio.xml', (request, response) => response.type('xml').send(TEXT_ONLY_FEED))
  app.get('/faults/unavailable.xml', (request, response) => response.sendStatus(503))

  app.get('/search', (request, response) => {
    const results = listSearchResults(request, state.shows)
    response.json({ resultCount: results.length, results })
  })
  return app
}
