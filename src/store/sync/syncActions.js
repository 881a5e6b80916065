import { createAction } from '@reduxjs/toolkit'

/** Asks for a sync without the delay that position changes have. Does nothing for a guest. */
export const requestSync = createAction('sync/requested')
