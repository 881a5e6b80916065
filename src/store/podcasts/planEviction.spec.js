import fc from 'fast-check'

import { getEpisodeListKey } from './cacheKeys'
import { MAX_DETAILS_COUNT, MAX_LIST_COUNT, PAGE_SIZE } from './planEviction'
import reducer, { cachePruned } from './podcastsSlice'

const NOTHING_PINNED = { pinnedShowIds: [], pinnedEpisodeIds: [], activeListCount: 0 }

/** One show for each entry of `episodeCounts`, the most recently loaded first. */
function buildCache(episodeCounts) {
  const cache = { shows: {}, episodes: {}, episodeDetails: {}, lists: {} }
  episodeCounts.forEach((episodeCount, showIndex) => {
    const showId = `s${showIndex}`
    const ids = Array.from({ length: episodeCount }, (_, index) => `${showId}e${index}`)
    cache.shows[showId] = { id: showId }
    for (const id of ids) cache.episodes[id] = { id, showId }
    cache.lists[getEpisodeListKey(showId)] = {
      entityType: 'episodes',
      ids,
      nextCursor: null,
      secondPageCursor: 'page-2',
      loadedAtMs: -showIndex
    }
  })
  return cache
}

const pruneCache = (cache, options) =>
  reducer(cache, cachePruned({ ...NOTHING_PINNED, ...options }))

describe('cache eviction', () => {
  const oldestShowId = `s${MAX_LIST_COUNT}`
  const buildOverfullCache = () => buildCache(Array(MAX_LIST_COUNT + 1).fill(2))

  it('evicts the least recently loaded list with its entities', () => {
    const cache = pruneCache(buildOverfullCache())

    expect(cache).toEqual(buildCache(Array(MAX_LIST_COUNT).fill(2)))
  })

  it('keeps a pinned episode with its show', () => {
    const cache = pruneCache(buildOverfullCache(), { pinnedEpisodeIds: [`${oldestShowId}e1`] })

    expect(cache.episodes).toHaveProperty(`${oldestShowId}e1`)
    expect(cache.shows).toHaveProperty(oldestShowId)
  })

  it('keeps a show that has no episodes', () => {
    expect(pruneCache(buildCache([0])).shows).toHaveProperty('s0')
  })

  it('keeps every page of an active list', () => {
    const cache = pruneCache(buildCache([120]), { activeListCount: 1 })

    expect(cache.lists[getEpisodeListKey('s0')].ids).toHaveLength(120)
  })

  it('cuts an inactive list to a first page that can be continued', () => {
    const list = pruneCache(buildCache([120])).lists[getEpisodeListKey('s0')]

    expect(list.ids).toHaveLength(PAGE_SIZE)
    expect(list.nextCursor).toBe('page-2')
  })

  it('keeps the notes of the most recently opened episodes only', () => {
    const cache = buildCache([MAX_DETAILS_COUNT + 1])
    Object.keys(cache.episodes).forEach((id, index) => {
      cache.episodeDetails[id] = { loadedAtMs: index }
    })

    expect(Object.keys(pruneCache(cache).episodeDetails)).toEqual(
      Object.keys(cache.episodes).slice(1)
    )
  })

  it('stays within its bound and leaves no dangling id', () => {
    const episodeCountLists = fc.array(fc.nat(80), { maxLength: 35, size: 'max' })

    fc.assert(
      fc.property(episodeCountLists, (episodeCounts) => {
        const { episodes, lists, shows } = pruneCache(buildCache(episodeCounts))
        const listedIds = Object.values(lists).flatMap((list) => list.ids)

        expect(Object.keys(episodes).length).toBeLessThanOrEqual(MAX_LIST_COUNT * PAGE_SIZE)
        expect(listedIds.filter((id) => !shows[episodes[id]?.showId])).toEqual([])
      }),
      { seed: 1, numRuns: 20 }
    )
  })
})
