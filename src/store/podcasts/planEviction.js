import { getEpisodeListKey, LATEST_EPISODES_KEY } from './cacheKeys'

export const PAGE_SIZE = 50
export const MAX_LIST_COUNT = 24
export const MAX_DETAILS_COUNT = 30

function sortKeysByRecency(table) {
  return Object.keys(table).sort((a, b) => table[b].loadedAtMs - table[a].loadedAtMs)
}

function listKeysOutside(table, retainedKeys) {
  return Object.keys(table).filter((key) => !retainedKeys.has(key))
}

function truncateList(list) {
  return { ...list, ids: list.ids.slice(0, PAGE_SIZE), nextCursor: list.secondPageCursor }
}

/**
 * Bounds the cache to the pinned entities, the latest episodes of followed shows, the first page of
 * the MAX_LIST_COUNT most recently loaded lists, and the MAX_DETAILS_COUNT most recently opened
 * episodes. A retained episode retains its show.
 *
 * @param {object} cache The podcasts slice.
 * @param {object} options
 * @param {string[]} options.pinnedShowIds
 * @param {string[]} options.pinnedEpisodeIds
 * @param {number} options.activeListCount How many of the most recent lists keep all their pages.
 */
export function planEviction(cache, { pinnedShowIds, pinnedEpisodeIds, activeListCount }) {
  const { [LATEST_EPISODES_KEY]: latestList, ...pagedLists } = cache.lists
  const listKeys = sortKeysByRecency(pagedLists).slice(0, MAX_LIST_COUNT)
  const detailsKeys = sortKeysByRecency(cache.episodeDetails).slice(0, MAX_DETAILS_COUNT)

  const truncatedLists = {}
  for (const key of listKeys.slice(activeListCount)) {
    if (pagedLists[key].ids.length > PAGE_SIZE) truncatedLists[key] = truncateList(pagedLists[key])
  }

  const retainedIds = {
    shows: new Set(pinnedShowIds),
    episodes: new Set([...pinnedEpisodeIds, ...detailsKeys, ...(latestList?.ids ?? [])])
  }
  for (const key of listKeys) {
    const { entityType, ids } = truncatedLists[key] ?? pagedLists[key]
    for (const id of ids) retainedIds[entityType].add(id)
  }
  for (const episodeId of retainedIds.episodes) {
    retainedIds.shows.add(cache.episodes[episodeId]?.showId)
  }
  // A show without episodes is retained by its empty episode list.
  const isShowRetained = (showId) =>
    retainedIds.shows.has(showId) || listKeys.includes(getEpisodeListKey(showId))

  return {
    truncatedLists,
    evictedKeysByTable: {
      lists: listKeysOutside(pagedLists, new Set(listKeys)),
      episodeDetails: listKeysOutside(
        cache.episodeDetails,
        new Set([...pinnedEpisodeIds, ...detailsKeys])
      ),
      episodes: listKeysOutside(cache.episodes, retainedIds.episodes),
      shows: Object.keys(cache.shows).filter((showId) => !isShowRetained(showId))
    }
  }
}
