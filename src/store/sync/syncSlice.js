import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

import { selectHasValidSession } from '../account/accountSlice'
import { profileCleared, selectPendingCount } from '../records'
import { selectIsOnline } from '../runtime'
import { selectIsAirplaneModeOn } from '../settings'

const initialState = { isSyncing: false, failureCount: 0, rejectedCount: 0, lastSyncedAtMs: null }

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true
    },
    syncSucceeded: (state, { payload: { rejectedCount, syncedAtMs } }) => ({
      ...initialState,
      rejectedCount,
      lastSyncedAtMs: syncedAtMs
    }),
    syncFailed(state) {
      state.isSyncing = false
      state.failureCount += 1
    },
    syncAbandoned(state) {
      state.isSyncing = false
    }
  },
  extraReducers: (builder) => builder.addCase(profileCleared, () => initialState)
})

export const { syncStarted, syncSucceeded, syncFailed, syncAbandoned } = syncSlice.actions

export const syncPersistence = { fields: { lastSyncedAtMs: z.number().nullable() } }

export const selectSyncFailureCount = (state) => state.sync.failureCount
export const selectLastSyncedAtMs = (state) => state.sync.lastSyncedAtMs

export const selectCanSync = (state) => selectHasValidSession(state) && selectIsOnline(state)

/** 'expired', 'airplane', 'offline', 'syncing', 'failed', 'synced', 'rejected' or 'pending'. */
export function selectSyncStatus(state) {
  if (!selectHasValidSession(state)) return 'expired'
  if (selectIsAirplaneModeOn(state)) return 'airplane'
  if (!selectIsOnline(state)) return 'offline'
  if (state.sync.isSyncing) return 'syncing'
  if (selectSyncFailureCount(state) > 0) return 'failed'
  if (selectPendingCount(state) === 0) return 'synced'
  return state.sync.rejectedCount > 0 ? 'rejected' : 'pending'
}

export default syncSlice.reducer
