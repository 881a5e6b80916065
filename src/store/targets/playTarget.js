import { loadBrief, selectBriefDate } from '../brief'
import { selectDownloadedEpisodes } from '../downloads'
import { selectRecentItems } from '../history'
import { ERROR_KEYS, playAfterLookup, playItem, resumePlayback } from '../player'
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
    const stations = catalog.listGroupStations('genre', genreId).slice(0, MAX_GENRE_ATTEMPT_COUNT)
    let outcome = createFailure(ERROR_KEYS.itemMissing)
    for (const { id } of stations) {
      outcome = await dispatch(playItem({ type: 'station', id }))
      if (outcome.status !== 'error' || !selectIsOnline(getState())) break
    }
    return outcome
  }

/** The ids of the episodes that can play now, the newest first. */
const listPlayableEpisodeIds = (showId) => async (dispatch, getState) => {
  const downloadedIds = selectDownloadedEpisodes(getState())
    .filter(({ show }) => show.id === showId)
    .map(({ episode }) => episode.id)
  if (!selectIsOnline(getState())) return downloadedIds

  const listedIds = await dispatch(loadShowEpisodes(showId)).then(
    ({ episodes }) => episodes.map(({ id }) => id),
    () => []
  )
  // Only the first page is listed, and a serial is heard from its oldest episode.
  const recentIds = selectRecentItems(getState())
    .filter((item) => item.showId === showId)
    .map(({ id }) => id)
  return [...listedIds, ...downloadedIds, ...recentIds]
}

/** Finds the unfinished episode that was heard last, and otherwise the newest. */
const lookUpEpisode = (showId) => async (dispatch, getState) => {
  const episodeIds = await dispatch(listPlayableEpisodeIds(showId))
  if (episodeIds.length === 0) return describeLoadFailure(getState(), ERROR_KEYS.episodeUnavailable)

  const [unfinishedPosition] = episodeIds
    .map((episodeId) => selectEpisodePosition(getState(), episodeId))
    .filter((position) => position && position.positionSec > 0 && !position.completed)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))

  return { item: { type: 'episode', id: unfinishedPosition?.episodeId ?? episodeIds[0] } }
}

const lookUpLatestBrief = () => async (dispatch, getState) => {
  await dispatch(loadBrief())
  const date = selectBriefDate(getState())
  if (!date) return describeLoadFailure(getState(), 'integrations.noBrief')

  return { item: { type: 'brief', id: date } }
}

const playLastItem = () => async (dispatch) =>
  (await dispatch(resumePlayback())) ?? createFailure('integrations.nothingToResume')

const THUNK_CREATORS = {
  genre: playGenre,
  show: (showId) => playAfterLookup(lookUpEpisode(showId)),
  latestBrief: () => playAfterLookup(lookUpLatestBrief()),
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
