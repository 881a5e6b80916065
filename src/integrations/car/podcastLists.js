import { i18n } from '../../i18n'
import { selectDownloadedEpisode, selectDownloadedEpisodes } from '../../store/downloads'
import { selectFollowedShowIds, selectLatestEpisodes } from '../../store/follows'
import { ERROR_KEYS } from '../../store/player'
import {
  PAGE_SIZE,
  getEpisodeListKey,
  getShowListKey,
  loadMoreEpisodes,
  loadMoreShows,
  refreshEpisodeList,
  refreshFacets,
  refreshShowList,
  selectEpisode,
  selectFacets,
  selectList,
  selectShow
} from '../../store/podcasts'
import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import { selectUpNextEpisodeIds } from '../../store/upNext'

import {
  createEpisodeRow,
  createListRow,
  createMessageList,
  createMessageRow,
  createShowRow,
  encodeId
} from './carRows'

const MAX_LIST_AGE_MS = 5 * 60_000

const getFailureKey = (state) =>
  selectIsOnline(state) ? 'integrations.car.loadFailed' : ERROR_KEYS.noConnection

function selectEpisodeWithShow(state, episodeId) {
  const episode = selectEpisode(state, episodeId)
  return (
    selectDownloadedEpisode(state, episodeId) ??
    (episode && { episode, show: selectShow(state, episode.showId) })
  )
}

function describeEpisodes(state, { titleKey, emptyKey, entries }) {
  const title = i18n.t(titleKey)
  if (entries.length === 0) return createMessageList(title, emptyKey)
  return { title, entries, toRow: (entry) => createEpisodeRow(state, entry) }
}

const loadDownloads = () => (dispatch, getState) =>
  describeEpisodes(getState(), {
    titleKey: 'integrations.car.downloads',
    emptyKey: 'integrations.car.noDownloads',
    entries: selectDownloadedEpisodes(getState())
  })

/** In airplane mode, every podcast list is the list of downloads. */
const withAirplaneFallback = (loadContent) => (location) => (dispatch, getState) =>
  dispatch(selectIsNetworkAllowed(getState()) ? loadContent(location) : loadDownloads())

const loadPodcastMenu = () => (dispatch, getState) => {
  const state = getState()
  const menuRows = ['latest', 'upNext', 'downloads', 'categories'].map((name) =>
    createListRow({ name }, { title: i18n.t(`integrations.car.${name}`) })
  )
  const showRows = selectFollowedShowIds(state)
    .flatMap((showId) => selectShow(state, showId) ?? [])
    .map((show) => createShowRow(state, show))
  const section = i18n.t('integrations.car.following')
  const followingRows =
    showRows.length > 0 ? showRows : [createMessageRow('integrations.car.noFollows')]

  return {
    title: i18n.t('receiver.keys.podcasts'),
    entries: [...menuRows, ...followingRows.map((row) => ({ ...row, section }))]
  }
}

const loadLatest = () => (dispatch, getState) =>
  describeEpisodes(getState(), {
    titleKey: 'integrations.car.latest',
    emptyKey: 'integrations.car.noFollows',
    entries: selectLatestEpisodes(getState()).map(({ id }) => selectEpisodeWithShow(getState(), id))
  })

const loadUpNext = () => (dispatch, getState) =>
  describeEpisodes(getState(), {
    titleKey: 'integrations.car.upNext',
    emptyKey: 'integrations.car.noUpNext',
    entries: selectUpNextEpisodeIds(getState()).flatMap(
      (id) => selectEpisodeWithShow(getState(), id) ?? []
    )
  })

const loadCategories = () => async (dispatch, getState) => {
  await dispatch(refreshFacets())
  const title = i18n.t('integrations.car.categories')
  const categories = selectFacets(getState())?.categories
  if (!categories) return createMessageList(title, getFailureKey(getState()))
  if (categories.length === 0) return createMessageList(title, 'integrations.car.empty')

  return {
    title,
    entries: categories.map(({ name }) =>
      createListRow({ name: 'category', category: name }, { title: name })
    )
  }
}

/** The rows of one page of a list that the server pages, with rows to the neighboring pages. */
const loadServerPage =
  ({ location, listKey, refresh, loadMore, toRow }) =>
  async (dispatch, getState) => {
    const { pageIndex = 0 } = location
    const start = pageIndex * PAGE_SIZE
    const getList = () => selectList(getState(), listKey)

    if (!getList() || Date.now() - getList().loadedAtMs > MAX_LIST_AGE_MS) await dispatch(refresh)
    for (let loadCount = 0; loadCount < pageIndex && getList()?.ids.length <= start; loadCount++)
      await dispatch(loadMore)

    const { ids, nextCursor } = getList() ?? { ids: [] }
    const rows = ids.slice(start, start + PAGE_SIZE).map((id) => toRow(getState(), id))
    if (rows.length === 0)
      return [
        createMessageRow(
          getList() && !nextCursor ? 'integrations.car.empty' : getFailureKey(getState())
        )
      ]

    const createPageRow = (offset, titleKey) => ({
      kind: 'page',
      id: encodeId({ ...location, ranges: [], pageIndex: pageIndex + offset }),
      title: i18n.t(titleKey)
    })
    if (pageIndex > 0) rows.unshift(createPageRow(-1, 'integrations.car.previousPage'))
    if (nextCursor || ids.length > start + PAGE_SIZE)
      rows.push(createPageRow(1, 'integrations.car.nextPage'))
    return rows
  }

const loadCategory = (location) => async (dispatch) => {
  const filter = { category: location.category }
  const entries = await dispatch(
    loadServerPage({
      location,
      listKey: getShowListKey(filter),
      refresh: refreshShowList(filter),
      loadMore: loadMoreShows(filter),
      toRow: (state, showId) => createShowRow(state, selectShow(state, showId))
    })
  )
  return { title: location.category, entries }
}

const loadShow = (location) => async (dispatch, getState) => {
  const { showId } = location
  const entries = await dispatch(
    loadServerPage({
      location,
      listKey: getEpisodeListKey(showId),
      refresh: refreshEpisodeList(showId),
      loadMore: loadMoreEpisodes(showId),
      toRow: (state, episodeId) => createEpisodeRow(state, selectEpisodeWithShow(state, episodeId))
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
  categories: withAirplaneFallback(loadCategories),
  category: withAirplaneFallback(loadCategory),
  show: withAirplaneFallback(loadShow),
  downloads: loadDownloads
}
