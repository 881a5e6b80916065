import { i18n } from '../../i18n'
import { selectDownloadedEpisode, selectDownloadedEpisodes } from '../../store/downloads'
import { selectFollowedShowIds, selectLatestEpisodes } from '../../store/follows'
import {
  getEpisodeListKey,
  getShowListKey,
  loadMoreEpisodes,
  loadMoreShows,
  refreshEpisodeList,
  refreshFacets,
  refreshShowList,
  selectEpisode,
  selectFacets,
  selectShow
} from '../../store/podcasts'
import { selectIsNetworkAllowed } from '../../store/runtime'
import { selectUpNextEpisodeIds } from '../../store/upNext'

import {
  createEpisodeRow,
  createListRow,
  createMessageList,
  createMessageRow,
  createShowRow
} from './carRows'
import { loadServerPage, selectFailureKey } from './serverPage'

const MENU_LIST_NAMES = ['latest', 'upNext', 'downloads', 'categories', 'regions']
const FILTER_FIELD_BY_FACET_LIST = { categories: 'category', regions: 'region' }

function selectEpisodeWithShow(state, episodeId) {
  const episode = selectEpisode(state, episodeId)
  return (
    selectDownloadedEpisode(state, episodeId) ??
    (episode && { episode, show: selectShow(state, episode.showId) })
  )
}

/** A list of the episodes of several shows. `selectEntries` returns `{ episode, show }` entries. */
const loadEpisodes =
  ({ titleKey, emptyKey, selectEntries }) =>
  (dispatch, getState, { device: { fileSystem } }) => {
    const state = getState()
    const title = i18n.t(titleKey)
    const entries = selectEntries(state)
    if (entries.length === 0) return createMessageList(title, emptyKey)

    const toRow = (entry) =>
      createEpisodeRow(state, entry, {
        subtitlePrefix: entry.show?.title,
        artworkUri: entry.artworkPath && fileSystem.getUri(entry.artworkPath)
      })
    return { title, entries, toRow }
  }

const loadDownloads = () =>
  loadEpisodes({
    titleKey: 'integrations.car.downloads',
    emptyKey: 'integrations.car.noDownloads',
    selectEntries: selectDownloadedEpisodes
  })

/** In airplane mode, every podcast list is the list of downloads. */
const withAirplaneFallback = (loadContent) => (location) => (dispatch, getState) =>
  dispatch(selectIsNetworkAllowed(getState()) ? loadContent(location) : loadDownloads())

const loadPodcastMenu = () => (dispatch, getState) => {
  const state = getState()
  const menuRows = MENU_LIST_NAMES.map((name) =>
    createListRow({ name }, { title: i18n.t(`integrations.car.${name}`) })
  )
  const section = i18n.t('integrations.car.following')
  const showIds = selectFollowedShowIds(state).filter((showId) => selectShow(state, showId))
  const followingEntries =
    showIds.length > 0 ? showIds : [{ ...createMessageRow('integrations.car.noFollows'), section }]

  return {
    title: i18n.t('receiver.keys.podcasts'),
    entries: [...menuRows, ...followingEntries],
    toRow: (entry) =>
      typeof entry === 'string'
        ? { ...createShowRow(state, selectShow(state, entry)), section }
        : entry
  }
}

const loadLatest = () =>
  loadEpisodes({
    titleKey: 'integrations.car.latest',
    emptyKey: 'integrations.car.noFollows',
    selectEntries: (state) =>
      selectLatestEpisodes(state).map(({ id }) => selectEpisodeWithShow(state, id))
  })

const loadUpNext = () =>
  loadEpisodes({
    titleKey: 'integrations.car.upNext',
    emptyKey: 'integrations.car.noUpNext',
    selectEntries: (state) =>
      selectUpNextEpisodeIds(state).flatMap((id) => selectEpisodeWithShow(state, id) ?? [])
  })

/** The directory's categories or its regions. */
const loadFacets = (location) => async (dispatch, getState) => {
  await dispatch(refreshFacets())
  const title = i18n.t(`integrations.car.${location.name}`)
  const facets = selectFacets(getState())?.[location.name]
  if (!facets) return createMessageList(title, selectFailureKey(getState()))
  if (facets.length === 0) return createMessageList(title, 'integrations.car.empty')

  const filterField = FILTER_FIELD_BY_FACET_LIST[location.name]
  const toRow = ({ name }) =>
    createListRow({ name: 'shows', filter: { [filterField]: name } }, { title: name })
  return { title, entries: facets, toRow }
}

const loadShows = (location) => async (dispatch) => {
  const { filter } = location
  const entries = await dispatch(
    loadServerPage({
      location,
      listKey: getShowListKey(filter),
      refresh: refreshShowList(filter),
      loadMore: loadMoreShows(filter),
      selectEntry: selectShow,
      createRow: createShowRow
    })
  )
  return { title: filter.category ?? filter.region, entries }
}

const loadShow = (location) => async (dispatch, getState) => {
  const { showId } = location
  const entries = await dispatch(
    loadServerPage({
      location,
      listKey: getEpisodeListKey(showId),
      refresh: refreshEpisodeList(showId),
      loadMore: loadMoreEpisodes(showId),
      selectEntry: selectEpisodeWithShow,
      createRow: createEpisodeRow
    })
  )
  return {
    title: selectShow(getState(), showId)?.title ?? i18n.t('receiver.keys.podcasts'),
    entries
  }
}

export const podcastListLoaders = {
  podcasts: withAirplaneFallback(loadPodcastMenu),
  latest: withAirplaneFallback(loadLatest),
  upNext: withAirplaneFallback(loadUpNext),
  categories: withAirplaneFallback(loadFacets),
  regions: withAirplaneFallback(loadFacets),
  shows: withAirplaneFallback(loadShows),
  show: withAirplaneFallback(loadShow),
  downloads: loadDownloads
}
