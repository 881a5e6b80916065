import { nanoid } from '@reduxjs/toolkit'

import { MAX_OPML_BYTES, parseOpml } from '../../tools/opml'
import { followShow } from '../follows'
import { addShowByFeedUrl } from '../podcasts'
import { requestNavigation, showNotice } from '../ui'

import {
  feedFailed,
  feedImported,
  fileRejected,
  importFinished,
  importStarted,
  selectOpmlImport
} from './opmlSlice'

// OkHttp runs five requests to a host at a time, and browsing needs one of them.
const CONCURRENT_REQUEST_COUNT = 4

const importFeeds = (feeds, previousFollowedCount) => async (dispatch, getState) => {
  const id = nanoid()
  const feedCount = previousFollowedCount + feeds.length
  dispatch(importStarted({ id, feedCount, followedCount: previousFollowedCount }))

  function isRunning() {
    const currentImport = selectOpmlImport(getState())
    return currentImport?.id === id && currentImport.status === 'running'
  }

  async function importFeed(feed) {
    try {
      const show = await dispatch(addShowByFeedUrl(feed.feedUrl))
      if (!isRunning()) return
      dispatch(followShow(show.id))
      dispatch(feedImported())
    } catch (error) {
      if (isRunning()) dispatch(feedFailed({ ...feed, errorCode: error.code ?? 'unknown' }))
    }
  }

  const queue = [...feeds]
  async function drainQueue() {
    while (queue.length > 0 && isRunning()) await importFeed(queue.shift())
  }
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue))
  if (!isRunning()) return

  dispatch(importFinished())
  const { followedCount } = selectOpmlImport(getState())
  const values = { count: feedCount, followedCount }
  dispatch(showNotice({ messageKey: 'podcasts.opml.finishedNotice', values }))
}

/** Asks for an OPML file and follows each of its feeds. Progress is in `selectOpmlImport`. */
export const importOpmlFile =
  () =>
  async (dispatch, getState, { device }) => {
    let feeds
    try {
      const file = await device.documents.pickTextFile({ maxBytes: MAX_OPML_BYTES })
      if (!file) return
      feeds = parseOpml(file.text)
    } catch (error) {
      dispatch(fileRejected(error.code ?? 'unreadable'))
      return
    }
    dispatch(requestNavigation({ name: 'OpmlImport' }))
    await dispatch(importFeeds(feeds, 0))
  }

export const retryFailedFeeds = () => (dispatch, getState) => {
  const { failures, followedCount } = selectOpmlImport(getState())
  return dispatch(importFeeds(failures, followedCount))
}
