import { createSlice, original } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { z } from 'zod'

import { zDirectoryFacets, zEpisode, zEpisodeDetails, zShow } from '../apis/generated/schemas'
import { profileCleared } from '../records'

import { FACETS_KEY } from './cacheKeys'
import { planEviction } from './planEviction'

/**
 * @typedef {object} CachedList
 * @property {'shows' | 'episodes'} entityType The table that `ids` refer to.
 * @property {string[]} ids
 * @property {string | null} nextCursor
 * @property {string | null} secondPageCursor Becomes `nextCursor` when later pages are evicted.
 * @property {number} loadedAtMs
 *
 * @typedef {{ status: 'loading' } | { status: 'failed', errorCode: string }} RequestState
 *   A request that succeeded has no state.
 */

const listSchema = z.object({
  entityType: z.enum(['shows', 'episodes']),
  ids: z.array(z.string()),
  nextCursor: z.string().nullable(),
  secondPageCursor: z.string().nullable(),
  loadedAtMs: z.number()
})

const detailsSchema = zEpisodeDetails
  .pick({ notes: true, chapters: true })
  .extend({ loadedAtMs: z.number() })

export const podcastsPersistence = {
  collections: {
    shows: { schema: zShow, isCache: true },
    episodes: { schema: zEpisode, isCache: true },
    episodeDetails: { schema: detailsSchema, isCache: true },
    lists: { schema: listSchema, isCache: true },
    directory: { schema: zDirectoryFacets, isCache: true }
  }
}

const initialState = {
  shows: {},
  episodes: {},
  episodeDetails: {},
  lists: {},
  directory: {},
  requests: {}
}

// An unchanged entity keeps its identity, so it is neither rendered nor written to storage again.
function upsertEntities(table, entities) {
  const previousTable = original(table)
  for (const entity of entities) {
    if (!shallowEqual(previousTable[entity.id], entity)) table[entity.id] = entity
  }
}

const addLoadTime = (payload) => ({ payload: { ...payload, loadedAtMs: Date.now() } })

const podcastsSlice = createSlice({
  name: 'podcasts',
  initialState,
  reducers: {
    requestStarted(state, { payload: key }) {
      state.requests[key] = { status: 'loading' }
    },
    requestSucceeded(state, { payload: key }) {
      delete state.requests[key]
    },
    requestFailed(state, { payload: { key, errorCode } }) {
      state.requests[key] = { status: 'failed', errorCode }
    },
    showsReceived(state, { payload: shows }) {
      upsertEntities(state.shows, shows)
    },
    facetsLoaded(state, { payload: facets }) {
      state.directory[FACETS_KEY] = facets
    },
    firstPageLoaded: {
      prepare: addLoadTime,
      reducer(state, { payload }) {
        const { key, entityType, entities, relatedShows = [], nextCursor, loadedAtMs } = payload
        upsertEntities(state[entityType], entities)
        upsertEntities(state.shows, relatedShows)
        const ids = entities.map((entity) => entity.id)
        state.lists[key] = { entityType, ids, nextCursor, secondPageCursor: nextCursor, loadedAtMs }
      }
    },
    nextPageLoaded(state, { payload: { key, cursor, entities, nextCursor } }) {
      const list = state.lists[key]
      // The list was refreshed or evicted during the request, so the page no longer continues it.
      if (list?.nextCursor !== cursor) return

      upsertEntities(state[list.entityType], entities)
      list.ids = [...new Set([...original(list).ids, ...entities.map((entity) => entity.id)])]
      list.nextCursor = nextCursor
    },
    episodeDetailsLoaded: {
      prepare: addLoadTime,
      reducer(state, { payload: { episode, show, notes, chapters, loadedAtMs } }) {
        upsertEntities(state.episodes, [episode])
        upsertEntities(state.shows, [show])
        state.episodeDetails[episode.id] = { notes, chapters, loadedAtMs }
      }
    },
    /** Takes the options of `planEviction`. */
    cachePruned(state, { payload: options }) {
      const { truncatedLists, evictedKeysByTable } = planEviction(original(state), options)
      Object.assign(state.lists, truncatedLists)
      for (const [table, keys] of Object.entries(evictedKeysByTable)) {
        for (const key of keys) delete state[table][key]
      }
    }
  },
  extraReducers(builder) {
    // The next pruning then evicts the entities, which can hold the account's private feed URLs.
    builder.addCase(profileCleared, (state) => {
      state.lists = {}
      state.episodeDetails = {}
    })
  }
})

export const {
  cachePruned,
  episodeDetailsLoaded,
  facetsLoaded,
  firstPageLoaded,
  nextPageLoaded,
  requestFailed,
  requestStarted,
  requestSucceeded,
  showsReceived
} = podcastsSlice.actions

export const selectShows = (state) => state.podcasts.shows
export const selectEpisodes = (state) => state.podcasts.episodes
export const selectShow = (state, showId) => state.podcasts.shows[showId]
export const selectEpisode = (state, episodeId) => state.podcasts.episodes[episodeId]
export const selectEpisodeDetails = (state, episodeId) => state.podcasts.episodeDetails[episodeId]
export const selectFacets = (state) => state.podcasts.directory[FACETS_KEY]

/** A link to an episode of an unlisted show would give away its feed URL, which can be private. */
export const selectIsShowShareable = (state, showId) => selectShow(state, showId)?.isListed === true

/** @returns {CachedList | undefined} */
export const selectList = (state, key) => state.podcasts.lists[key]

/** @returns {RequestState | undefined} */
export const selectRequest = (state, key) => state.podcasts.requests[key]

export default podcastsSlice.reducer
