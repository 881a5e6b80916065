import { i18n } from '../../../i18n'
import { loadBrief, loadStoryAudio, selectBriefStories } from '../../brief'
import { getDownloadedFiles, selectDownloadedEpisode } from '../../downloads'
import { loadEpisode } from '../../podcasts'
import { selectIsNetworkAllowed } from '../../runtime'
import { loadStation } from '../../stations'
import { createStationMedia } from '../nowPlaying'
import { isSameItem, selectPlayer } from '../playerSlice'

const createCodedError = (code, { type, id }) =>
  Object.assign(new Error(`Cannot resolve item type=${type} id=${id}: ${code}`), { code })

/**
 * Resolves `{ media, source, durationSec }`. Rejects with the code `not_found` for a definite miss,
 * and `airplane_mode` for anything but a download while the airplane switch is on.
 */
export const resolveItem = (item, options) => async (dispatch, getState) => {
  const downloadedEpisode = await dispatch(resolveDownloadedEpisode(item))
  if (downloadedEpisode) return downloadedEpisode

  function assertNetworkAllowed() {
    if (!selectIsNetworkAllowed(getState())) throw createCodedError('airplane_mode', item)
  }

  assertNetworkAllowed()
  const resolvedItem = await dispatch(RESOLVERS_BY_ITEM_TYPE[item.type](item, options))
  // The switch may have been turned on meanwhile.
  assertNetworkAllowed()
  return resolvedItem
}

const resolveStation = (item) => async (dispatch) => {
  const station = await dispatch(loadStation(item.id))
  if (!station) throw createCodedError('not_found', item)

  const source = { url: station.streamUrl, isDownload: false }
  return { media: createStationMedia(station), source, durationSec: 0 }
}

const resolveDownloadedEpisode = (item) => async (dispatch, getState) => {
  const download = item.type === 'episode' && selectDownloadedEpisode(getState(), item.id)
  const files = download && (await dispatch(getDownloadedFiles(item.id)))
  if (!files) return null

  const source = { url: files.audioUri, isDownload: true, artworkUri: files.artworkUri }
  return describeEpisode(download, source)
}

const resolveStreamedEpisode = (item) => async (dispatch) => {
  const details = await dispatch(loadEpisode(item.id))
  return describeEpisode(details, { url: details.episode.audioUrl, isDownload: false })
}

function describeEpisode({ episode, show }, source) {
  const media = {
    item: { type: 'episode', id: episode.id },
    title: episode.title,
    subtitle: show.title,
    artworkUrl: episode.artworkUrl || show.artworkUrl || null,
    showId: show.id
  }
  return { media, source, durationSec: episode.durationSec }
}

const resolveStory =
  (item, { storyId }) =>
  async (dispatch, getState) => {
    if (selectBriefStories(getState()).length === 0) await dispatch(loadBrief())

    const resolvedStoryId = storyId ?? selectStartStoryId(getState(), item)
    // An empty list can also mean a timeout, so it is not a definite miss.
    if (!resolvedStoryId) throw createCodedError('brief_unavailable', item)

    const { story, audioUri } = await dispatch(loadStoryAudio(resolvedStoryId))
    const media = {
      item,
      title: story.headline,
      subtitle: i18n.t('player.storySubtitle', { sourceName: story.sourceName }),
      artworkUrl: null,
      storyId: story.id,
      storyOrder: story.order
    }
    return { media, source: { url: audioUri, isDownload: false }, durationSec: story.durationSec }
  }

/** The whole brief continues with the story that it stopped at, and otherwise starts over. */
function selectStartStoryId(state, item) {
  if (item.type === 'briefStory') return item.id

  const stories = selectBriefStories(state)
  const { media, hasEnded } = selectPlayer(state)
  const storyIndex = isSameItem(media?.item, item)
    ? stories.findIndex((story) => story.id === media.storyId)
    : -1

  return (stories[hasEnded ? storyIndex + 1 : storyIndex] ?? stories[0])?.id
}

const RESOLVERS_BY_ITEM_TYPE = {
  station: resolveStation,
  episode: resolveStreamedEpisode,
  brief: resolveStory,
  briefStory: resolveStory
}
