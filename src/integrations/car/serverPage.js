import { i18n } from '../../i18n'
import { ERROR_KEYS } from '../../store/player'
import { PAGE_SIZE, selectList } from '../../store/podcasts'
import { selectIsOnline } from '../../store/runtime'

import { createMessageRow, encodeId } from './carRows'

const MAX_LIST_AGE_MS = 5 * 60_000

export const selectFailureKey = (state) =>
  selectIsOnline(state) ? 'integrations.car.loadFailed' : ERROR_KEYS.noConnection

/**
 * Resolves the rows of one page of a list that the server pages, with rows to the neighboring pages.
 * `refresh` and `loadMore` are the thunks that load the cached list `listKey`.
 */
export const loadServerPage =
  ({ location, listKey, refresh, loadMore, selectEntry, createRow }) =>
  async (dispatch, getState) => {
    const { pageIndex = 0 } = location
    const start = pageIndex * PAGE_SIZE
    const getList = () => selectList(getState(), listKey)

    // A refresh discards the later pages, so only the first page causes one.
    const isStale = () => pageIndex === 0 && Date.now() - getList().loadedAtMs > MAX_LIST_AGE_MS
    if (!getList() || isStale()) await dispatch(refresh)
    for (let loadCount = 0; loadCount < pageIndex && getList()?.ids.length <= start; loadCount++) {
      await dispatch(loadMore)
    }

    const state = getState()
    const { ids, nextCursor } = getList() ?? { ids: [] }
    // Storage can lose a cache entry and keep the list that refers to it.
    const rows = ids
      .slice(start, start + PAGE_SIZE)
      .flatMap((id) => selectEntry(state, id) ?? [])
      .map((entry) => createRow(state, entry))
    if (rows.length === 0) {
      const isComplete = getList() && !nextCursor
      return [createMessageRow(isComplete ? 'integrations.car.empty' : selectFailureKey(state))]
    }

    const createPageRow = (offset, titleKey) => ({
      kind: 'page',
      id: encodeId({ ...location, ranges: [], pageIndex: pageIndex + offset }),
      title: i18n.t(titleKey)
    })
    if (pageIndex > 0) rows.unshift(createPageRow(-1, 'integrations.car.previousPage'))
    if (nextCursor || ids.length > start + PAGE_SIZE) {
      rows.push(createPageRow(1, 'integrations.car.nextPage'))
    }
    return rows
  }
