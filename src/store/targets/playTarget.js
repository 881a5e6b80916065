import { loadBrief, selectBriefDate } from '../brief'
import { selectDownloadedEpisodes } from '../downloads'
import { ERROR_KEYS, playItem, resumePlayback } from '../player'
import { loadShowEpisodes } from '../podcasts'
import { selectEpisodePosition } from '../positions'
import { selectIsNetworkAllowed, selectIsOnline } from '../runtime'

/**
 * What the car or a voice request asks for: a player item, or one of these, which resolve to one.
 *
 * @typedef {import('../player/playerActions').Item
 *   | { type: 'show' | 'genre', id: string }
 *   | { type: 'latestBrief' | 'lastItem' }} PlaybackTarget
 */

const MAX_GENRE_ATTEMPT_COUNT = 3

const createFailure = (errorKey) => ({ status: 'error', errorKey })

function describeLoadFailure(state, fallbackKey) {
  if (!selectIsNetworkAllowed(state)) return createFailure(ERROR_KEYS.airplaneMode)
  return createFailure(selectIsOnline(state) ? fallbackKey : ERROR_KEYS.noConnection)
}

/** Plays the most popular station of the genre that works. The catalog must be loaded. */
const playGenre =
  (genreId) =>
  async (dispatch, getState, { catalog }) => {
    let outcome = createFailure(ERROR_KEYS.itemMissing)
    for (const { id } of catalog
      .listGroupStations('genre', genreId)
      .slice(0, MAX_GENRE_ATTEMPT_COUNT)) {
      outcome = await dispatch(playItem({ type: 'station', id }))
      if (outcome.status !== 'error' || !selectIsOnline(getState())) break
    }
    return outcome
  }

/** The episodes that can play now, newest first. */
const listPlayableEpisodes = (showId) => async (dispatch, getState) => {
  const downloadedEpisodes = selectDownloadedEpisodes(getState())
    .map(({ episode }) => episode)
    .filter((episode) => episode.showId === showId)
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt))
  if (!selectIsOnline(getState())) return downloadedEpisodes

  return dispatch(loadShowEpisodes(showId)).then(
    ({ episodes }) => episodes,
    () => downloadedEpisodes
  )
}

/** Resumes the unfinished episode that was heard last, and otherwise plays the newest. */
const playShow = (showId) => async (dispatch, getState) => {
  const episodes = await dispatch(listPlayableEpisodes(showId))
  if (episodes.length === 0) return describeLoadFailure(getState(), ERROR_KEYS.episodeUnavailable)

  const [unfinishedPosition] = episodes
    .map(({ id }) => selectEpisodePosition(getState(), id))
    .filter((position) => position && position.positionSec > 0 && !position.completed)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))

  return dispatch(
    playItem({ type: 'episode', id: unfinishedPosition?.episodeId ?? episodes[0].id })
  )
}

const playLatestBrief = () => async (dispatch, getState) => {
  await dispatch(loadBrief())
  const date = selectBriefDate(getState())
  if (!date) return describeLoadFailure(getState(), 'integrations.noBrief')

  return dispatch(playItem({ type: 'brief', id: date }))
}

const playLastItem = () => async (dispatch) =>
  (await dispatch(resumePlayback())) ?? createFailure('integrations.nothingToResume')

const THUNK_CREATORS = {
  genre: playGenre,
  show: playShow,
  latestBrief: playLatestBrief,
  lastItem: playLastItem
}

/**
 * Resolves the PlaybackOutcome, as `playItem` does.
 *
 * @param {PlaybackTarget} target
 */
export function playTarget(target) {
  return THUNK_CREATORS[target.type]?.(target.id) ?? playItem(target)
}
