import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { listenOnLoopback } from '../listenOnLoopback.mjs'

import { buildEpisode, buildShow } from './buildShow.mjs'
import { createPublisherApp } from './createPublisherApp.mjs'
import { SAMPLE_SHOWS } from './sampleShows.mjs'

const LISTED_SHOWS = SAMPLE_SHOWS.filter((show) => show.region)

/** The number of shows that GET /shows returns once the server has read every sample feed. */
export const LISTED_SHOW_COUNT = LISTED_SHOWS.length

/** Podcast publishers with RSS feeds, covers and audio, and a directory provider at /search. */
export async function startPodcastServer({ port } = {}) {
  const state = {
    shows: new Map(SAMPLE_SHOWS.map((definition) => [definition.slug, buildShow(definition)])),
    audioBehavior: { mode: 'serve' },
    audioVersion: 1,
    audioRequests: []
  }
  const server = await listenOnLoopback(createPublisherApp(state), port)
  const getFeedUrl = (slug) => `${server.url}/shows/${slug}/feed.xml`

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kilocycle-podcasts-'))
  const directoryPath = path.join(temporaryDirectory, 'directory.txt')
  await writeFile(
    directoryPath,
    LISTED_SHOWS.map(({ slug, region }) => `${getFeedUrl(slug)} ${region}\n`).join('')
  )

  /** Adds a feed that is not in the directory. `definition` has the fields of a sample show. */
  function createFeed(definition = {}) {
    const slug = `generated-${state.shows.size}`
    const show = buildShow({
      slug,
      title: `Generated Show ${state.shows.size}`,
      isPolled: true,
      ...definition
    })
    state.shows.set(show.slug, show)
    return { slug: show.slug, title: show.title, feedUrl: getFeedUrl(show.slug) }
  }

  /** Adds a newest episode. The server lists it within a few seconds. */
  function publishEpisode(slug, { title, durationSec } = {}) {
    const show = state.shows.get(slug)
    if (!show?.isPolled)
      throw new Error(`publishEpisode needs a show with isPolled=true: slug=${slug}`)

    const number = show.episodes.length + 1
    show.episodes.unshift(
      buildEpisode(show, { number, title, durationSec, publishedAtMs: Date.now() })
    )
    return show.episodes[0]
  }

  return {
    url: server.url,
    serverEnvironment: {
      FETCH_ALLOWED_NETWORKS: '127.0.0.1/32',
      PODCAST_DIRECTORY_FILE: directoryPath,
      PODCAST_REFRESH_INTERVAL: '2s',
      PODCAST_SEARCH_URL: `${server.url}/search`
    },
    async close() {
      await server.close()
      await rm(temporaryDirectory, { recursive: true })
    },

    getFeedUrl,
    createFeed,
    createFeeds: (feedCount) =>
      Array.from({ length: feedCount }, () => createFeed({ isPolled: false })),
    publishEpisode,
    /** A URL that answers 404. Each `name` gives another one. */
    getDeadFeedUrl: (name = 'feed') => `${server.url}/faults/missing/${name}.xml`,
    webPageUrl: `${server.url}/faults/web-page`,
    noAudioFeedUrl: `${server.url}/faults/no-audio.xml`,
    unavailableFeedUrl: `${server.url}/faults/unavailable.xml`,

    /** @param {import('./sendAudio.mjs').AudioBehavior} behavior */
    setAudioBehavior(behavior) {
      state.audioBehavior = behavior
    },
    /** Gives every audio file another ETag and tune, as dynamic ad insertion does. */
    replaceAudio() {
      state.audioVersion += 1
    },
    /** Every audio request so far, oldest first: `{ slug, number, headers }`. */
    listAudioRequests: () => [...state.audioRequests]
  }
}
