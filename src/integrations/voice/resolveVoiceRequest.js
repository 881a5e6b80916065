import { i18n } from '../../i18n'
import { selectDownloadedEpisodes } from '../../store/downloads'
import { selectFollowedShowIds, selectIsFollowing } from '../../store/follows'
import { ERROR_KEYS, createStationMedia, selectNowPlaying } from '../../store/player'
import { searchShows, selectShow } from '../../store/podcasts'
import { selectPresetStationIds } from '../../store/presets'
import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import { loadCatalog, selectCustomStations } from '../../store/stations'
import { withTimeout } from '../../tools/withTimeout'

import { matchGenre } from './matchGenre'
import { matchMisheardNames, matchNames } from './matchNames'
import { extractRequestText, listSpellings } from './spokenForms'

/** @typedef {{ target: import('../../store/targets').PlaybackTarget, title: string, subtitle?: string }} Match */

const MAX_CHOICE_COUNT = 5
const MAX_QUERY_LENGTH = 200
// Search ranks exact names first, so the rest holds only weaker partial matches.
const MAX_SEARCH_RESULT_COUNT = 300
// A misheard name is compared with the presets and this many of the most popular stations.
const MISHEARING_STATION_COUNT = 10_000
const SHOW_SEARCH_TIMEOUT_MS = 2500

// A bare "news" is the genre.
const BRIEF_REQUEST =
  /^((the|my|todays|daily|morning|latest) )+news$|^((the|my|todays|daily|morning|latest|news) )*(brief|briefing|headlines)$/

const isShow = (candidate) => 'show' in candidate

function describeCandidate(candidate) {
  if (isShow(candidate)) {
    const { id, title, publisher } = candidate.show
    return { target: { type: 'show', id }, title, subtitle: publisher }
  }
  const { item, title, subtitle } = createStationMedia(candidate)
  return { target: item, title, subtitle }
}

const listShowCandidates = (name) => async (dispatch, getState) => {
  const state = getState()
  const shows = selectDownloadedEpisodes(state).map(({ show }) => show)

  if (selectIsOnline(state)) {
    shows.push(...selectFollowedShowIds(state).flatMap((showId) => selectShow(state, showId) ?? []))
    // The library and the stations can still answer when the server does not.
    shows.push(
      ...(await withTimeout(dispatch(searchShows(name)), SHOW_SEARCH_TIMEOUT_MS).catch(() => []))
    )
  }
  const showsById = new Map(shows.map((show) => [show.id, show]))
  return [...showsById.values()].map((show) => ({ name: show.title, show }))
}

const findByName =
  (text, mediaType) =>
  async (dispatch, getState, { catalog }) => {
    const spellings = listSpellings(text)
    const shows =
      mediaType === 'station' ? [] : await dispatch(listShowCandidates(spellings.at(-1)))
    const state = getState()
    const presetIds = new Set(selectPresetStationIds(state))
    const includesStations = mediaType !== 'show' && selectIsOnline(state)

    const addLibrary = (listStations) =>
      includesStations ? [...selectCustomStations(state), ...listStations(), ...shows] : shows
    const searchCatalog = () =>
      new Set(
        spellings.flatMap((spelling) =>
          catalog.searchStations(spelling).slice(0, MAX_SEARCH_RESULT_COUNT)
        )
      )
    const listLikelyStations = () =>
      catalog
        .listStations()
        .filter(({ id }, rank) => rank < MISHEARING_STATION_COUNT || presetIds.has(id))

    let matches = matchNames(addLibrary(searchCatalog), spellings)
    if (matches.length === 0)
      matches = matchMisheardNames(addLibrary(listLikelyStations), spellings)

    const isSaved = (match) =>
      isShow(match) ? selectIsFollowing(state, match.show.id) : presetIds.has(match.id)
    // A show has no popularity. The directory is small, so a match in it ranks high.
    const getRank = (match) => (isSaved(match) ? 1000 : 0) + (match.popularity ?? 100)

    return matches
      .sort((first, second) => getRank(second) - getRank(first))
      .slice(0, MAX_CHOICE_COUNT)
      .map(describeCandidate)
  }

const findGenre =
  (names) =>
  (dispatch, getState, { catalog }) => {
    const genres = catalog.listGroups('genre')
    const genre = names.map((name) => matchGenre(name, genres)).find(Boolean)
    if (!genre || !selectIsOnline(getState())) return []

    const [topStation] = catalog.listGroupStations('genre', genre.id)
    return [
      { target: { type: 'genre', id: genre.id }, title: topStation.name, subtitle: genre.title }
    ]
  }

/** @returns {Promise<Match[]>} */
const findMatches =
  ({ query, genreNames, mediaType }) =>
  async (dispatch, getState) => {
    const text = extractRequestText(query.slice(0, MAX_QUERY_LENGTH))

    if (BRIEF_REQUEST.test(text) || (mediaType === 'news' && ['', 'news'].includes(text))) {
      const brief = { target: { type: 'latestBrief' }, title: i18n.t('player.briefTitle') }
      return selectIsOnline(getState()) ? [brief] : []
    }
    if (text === '' && genreNames.length === 0) {
      return [
        {
          target: { type: 'lastItem' },
          title: selectNowPlaying(getState())?.title ?? i18n.t('general.appName')
        }
      ]
    }

    await dispatch(loadCatalog())
    if (text === '') return dispatch(findGenre(genreNames))

    const bareGenre = mediaType === 'show' ? [] : dispatch(findGenre([text]))
    if (bareGenre.length > 0) return bareGenre

    const nameMatches = await dispatch(findByName(text, mediaType))
    return nameMatches.length > 0
      ? nameMatches
      : dispatch(findGenre([text.replace(/ radio$/, ''), ...genreNames]))
  }

/**
 * Decides what a spoken request means, and starts nothing.
 *
 * @param {import('../../device/voiceAssistant').VoiceRequest} request
 * @returns {Promise<{ outcome: string, matches: Match[], message?: string }>}
 */
export const resolveVoiceRequest = (request) => async (dispatch, getState) => {
  const matches = await dispatch(findMatches(request))
  const describeOutcome = (outcome, messageKey) => ({
    outcome,
    matches,
    message: i18n.t(messageKey, { name: request.query || request.genreNames[0] })
  })

  if (matches.length === 1) return { outcome: 'play', matches }
  if (matches.length > 1) return describeOutcome('choice', 'integrations.voice.chooseOnScreen')
  if (!selectIsNetworkAllowed(getState()))
    return describeOutcome('unavailable', ERROR_KEYS.airplaneMode)
  if (!selectIsOnline(getState())) return describeOutcome('unavailable', ERROR_KEYS.noConnection)
  return describeOutcome('notFound', 'integrations.voice.notFound')
}
