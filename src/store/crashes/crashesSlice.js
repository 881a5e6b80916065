import { createSlice } from '@reduxjs/toolkit'

import { zCrashReport } from '../apis/generated/schemas'

export const MAX_QUEUED_REPORT_COUNT = 20

const isSameCrash = (first, second) =>
  first.message === second.message && first.stack === second.stack

const crashesSlice = createSlice({
  name: 'crashes',
  initialState: { reportsById: {} },
  reducers: {
    crashQueued(state, { payload: { id, report } }) {
      const reports = Object.values(state.reportsById)
      if (reports.length >= MAX_QUEUED_REPORT_COUNT) return
      if (!reports.some((queued) => isSameCrash(queued, report))) state.reportsById[id] = report
    },
    crashDequeued(state, { payload: id }) {
      delete state.reportsById[id]
    }
  }
})

export const { crashQueued, crashDequeued } = crashesSlice.actions

export const crashesPersistence = {
  collections: { reportsById: { schema: zCrashReport, isCache: true } }
}

export const selectCrashReportsById = (state) => state.crashes.reportsById

export default crashesSlice.reducer
