import { createAction } from '@reduxjs/toolkit'

/** Payload: `{ collectionsByDomain, damagedDomains, readOnlyDomains }`. */
export const storageLoaded = createAction('persistence/storageLoaded')

export const storageWriteFailed = createAction('persistence/storageWriteFailed')

/** Writes all changed state now. Resolves to whether all user data is on disk. */
export const flushStorage =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.flush()
