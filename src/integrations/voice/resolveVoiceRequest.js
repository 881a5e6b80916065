import { i18n } from '../../i18n'
import { ERROR_KEYS, selectNowPlaying } from '../../store/player'
import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import { loadCatalog, selectCatalogStatus } from '../../store/stations'

import { findByName } from './findByName'
import { matchGenre } from './matchGenre'
import { extractRequestText } from './spokenForms'

/** @typedef {{ target: import('../../store/targets').PlaybackTarget, title: string, subtitle?: string }} Match */

const MAX_QUERY_LENGTH = 200

// A bare "news" is the genre.
const BRIEF_REQUEST =
  /^((the|my|todays|daily|morning|latest) )+news$|^((the|my|todays|daily|morning|latest|news) )*(brief|briefing|headlines)$/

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
    const boundedQuery = query.slice(0, MAX_QUERY_LENGTH)
    const text = extractRequestText(boundedQuery)

    // A podcast can have a name that otherwise means the brief.
    if (mediaType === 'show' && BRIEF_REQUEST.test(text)) {
      const showMatches = await dispatch(findByName(boundedQuery, mediaType))
      if (showMatches.length > 0) return showMatches
    }
    if (BRIEF_REQUEST.test(text) || (mediaType === 'news' && ['', 'news'].includes(text))) {
      const brief = { target: { type: 'latestBrief' }, title: i18n.t('player.briefTitle') }
      // Without a connection, the device speaks the stored edition.
      return selectIsNetworkAllowed(getState()) ? [brief] : []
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

    const nameMatches = await dispatch(findByName(boundedQuery, mediaType))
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
  if (selectCatalogStatus(getState()) === 'failed') {
    return describeOutcome('unavailable', 'radio.catalogFailed.title')
  }
  return describeOutcome('notFound', 'integrations.voice.notFound')
}
