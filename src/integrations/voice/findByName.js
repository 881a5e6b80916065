import { normalizeSearchText } from '../../catalog'
import { selectDownloadedEpisodes } from '../../store/downloads'
import { selectFollowedShowIds, selectIsFollowing } from '../../store/follows'
import { createStationMedia } from '../../store/player'
import { searchShows, selectShow } from '../../store/podcasts'
import { selectIsPreset, selectPresetStations } from '../../store/presets'
import { selectIsOnline } from '../../store/runtime'
import { selectCustomStations } from '../../store/stations'
import { withTimeout } from '../../tools/withTimeout'

import { matchMisheardNames, matchNames } from './matchNames'
import { extractRequestText, listSpellings } from './spokenForms'

const MAX_CHOICE_COUNT = 5
// Search ranks exact names first, so the rest holds only weaker partial matches.
const MAX_SEARCH_RESULT_COUNT = 300
// A misheard name is compared with the library and this many of the most popular stations.
const MISHEARING_STATION_COUNT = 10_000
const SHOW_SEARCH_TIMEOUT_MS = 2500
// Shows and custom stations have no popularity. There are few of them, so a match ranks high.
const DEFAULT_POPULARITY = 100

const isShow = (candidate) => 'show' in candidate
const removeDuplicates = (items) => [...new Map(items.map((item) => [item.id, item])).values()]

function describeCandidate(candidate) {
  if (isShow(candidate)) {
    const { id, title, publisher } = candidate.show
    return { target: { type: 'show', id }, title, subtitle: publisher }
  }
  const { item, title, subtitle } = createStationMedia(candidate)
  return { target: item, title, subtitle }
}

/** Never rejects: the library and the stations can still answer when the server does not. */
const searchDirectory = (query) => async (dispatch) => {
  // The server splits a word at an apostrophe, where normalizeSearchText joins its parts.
  const spellings = listSpellings(extractRequestText(query.replace(/['’]/g, ' ')))
  const showLists = await Promise.all(
    spellings.map((spelling) =>
      withTimeout(dispatch(searchShows(spelling)), SHOW_SEARCH_TIMEOUT_MS).catch(() => [])
    )
  )
  return showLists.flat()
}

const listShowCandidates = (query) => async (dispatch, getState) => {
  const state = getState()
  const shows = selectDownloadedEpisodes(state).map(({ show }) => show)

  if (selectIsOnline(state)) {
    shows.push(...selectFollowedShowIds(state).flatMap((showId) => selectShow(state, showId) ?? []))
    shows.push(...(await dispatch(searchDirectory(query))))
  }
  return removeDuplicates(shows).map((show) => ({ name: show.title, show }))
}

function rankCandidates(state, candidates) {
  const isSaved = (candidate) =>
    isShow(candidate)
      ? selectIsFollowing(state, candidate.show.id)
      : selectIsPreset(state, candidate.id)
  const getPopularity = (candidate) => candidate.popularity ?? DEFAULT_POPULARITY

  return candidates.sort(
    (first, second) =>
      isSaved(second) - isSaved(first) || getPopularity(second) - getPopularity(first)
  )
}

/**
 * Resolves the best stations and shows for a spoken name, saved ones first. Stations need a loaded
 * catalog.
 *
 * @returns {Promise<import('./resolveVoiceRequest').Match[]>}
 */
export const findByName =
  (query, mediaType) =>
  async (dispatch, getState, { catalog }) => {
    const shows = mediaType === 'station' ? [] : await dispatch(listShowCandidates(query))
    const state = getState()
    // A name can begin with a command word, as "Play FM" does, so the whole query is a spelling too.
    const spellings = [
      ...new Set([normalizeSearchText(query), ...listSpellings(extractRequestText(query))])
    ]

    function listCandidates(listCatalogStations) {
      if (mediaType === 'show' || !selectIsOnline(state)) return shows
      const libraryStations = [...selectCustomStations(state), ...selectPresetStations(state)]
      return [...removeDuplicates([...libraryStations, ...listCatalogStations()]), ...shows]
    }
    const searchCatalog = () =>
      spellings.flatMap((spelling) =>
        catalog.searchStations(spelling).slice(0, MAX_SEARCH_RESULT_COUNT)
      )
    const listPopularStations = () => catalog.listStations().slice(0, MISHEARING_STATION_COUNT)

    let matches = matchNames(listCandidates(searchCatalog), spellings)
    if (matches.length === 0) {
      matches = matchMisheardNames(listCandidates(listPopularStations), spellings)
    }
    return rankCandidates(state, matches).slice(0, MAX_CHOICE_COUNT).map(describeCandidate)
  }
