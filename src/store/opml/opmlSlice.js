import { createSlice } from '@reduxjs/toolkit'

import { profileCleared } from '../records'

/**
 * @typedef {object} OpmlImport
 * @property {string} id
 * @property {'running' | 'finished' | 'stopped'} status
 * @property {number} feedCount
 * @property {number} followedCount Feeds that resolved to a show, which is now followed.
 * @property {{ title: string, feedUrl: string, errorCode: string }[]} failures
 */

const initialState = { currentImport: null, fileErrorCode: null }

const opmlSlice = createSlice({
  name: 'opml',
  initialState,
  reducers: {
    fileRejected: (state, { payload: fileErrorCode }) => ({ ...initialState, fileErrorCode }),
    importStarted: (state, { payload: { id, feedCount, followedCount } }) => ({
      ...initialState,
      currentImport: { id, status: 'running', feedCount, followedCount, failures: [] }
    }),
    feedImported(state) {
      state.currentImport.followedCount += 1
    },
    feedFailed(state, { payload: failure }) {
      state.currentImport.failures.push(failure)
    },
    importFinished(state) {
      state.currentImport.status = 'finished'
    },
    /** Shows that are already followed stay followed. */
    stopOpmlImport(state) {
      if (state.currentImport?.status === 'running') state.currentImport.status = 'stopped'
    }
  },
  extraReducers(builder) {
    builder.addCase(profileCleared, () => initialState)
  }
})

export const {
  feedFailed,
  feedImported,
  fileRejected,
  importFinished,
  importStarted,
  stopOpmlImport
} = opmlSlice.actions

/** @returns {OpmlImport | null} */
export const selectOpmlImport = (state) => state.opml.currentImport
export const selectOpmlFileErrorCode = (state) => state.opml.fileErrorCode

export default opmlSlice.reducer
