import { nanoid } from '@reduxjs/toolkit'

import { sendMutation } from '../apis'
import { flushStorage } from '../persistence'
import { selectIsOnline } from '../runtime'

import { crashDequeued, crashQueued, selectCrashReportsById } from './crashesSlice'
import { scrubText } from './scrubText'

// The limits of CrashReport in the OpenAPI file.
const MAX_NAME_LENGTH = 200
const MAX_MESSAGE_LENGTH = 2000
const MAX_STACK_LENGTH = 16_000

const INVALID_REPORT_STATUSES = [400, 413]

// JavaScript can throw any value, including null.
const describeError = (error) => ({
  name: scrubText(String(error?.name ?? ''), MAX_NAME_LENGTH) || 'Error',
  message: scrubText(String(error?.message ?? error), MAX_MESSAGE_LENGTH),
  stack: scrubText(String(error?.stack ?? ''), MAX_STACK_LENGTH)
})

async function sendQueuedReports(dispatch, getState) {
  for (const [id, crashReport] of Object.entries(selectCrashReportsById(getState()))) {
    if (!selectIsOnline(getState())) return
    try {
      await dispatch(sendMutation('reportCrash', { crashReport }))
    } catch (error) {
      if (!INVALID_REPORT_STATUSES.includes(error.status)) return
    }
    dispatch(crashDequeued(id))
  }
}

/** Sends the queued reports. Those that cannot be delivered stay queued. */
export const uploadCrashReports =
  () =>
  (dispatch, getState, { enqueueCrashUpload }) =>
    enqueueCrashUpload(() => sendQueuedReports(dispatch, getState))

/** Queues a scrubbed report and resolves when it is on disk. A fatal one is sent at the next launch. */
export const reportCrash =
  (error, { componentStack, isFatal = false } = {}) =>
  async (dispatch, getState, { config, device, lifecycle }) => {
    const report = {
      ...describeError(error),
      ...(componentStack && { componentStack: scrubText(componentStack, MAX_STACK_LENGTH) }),
      ...device.errorMonitor.getPlatform(),
      appVersion: config.appVersion,
      isFatal,
      occurredAt: new Date().toISOString()
    }
    dispatch(crashQueued({ id: nanoid(), report }))

    // Storage is writable only after the start.
    await Promise.allSettled([lifecycle.startPromise])
    await dispatch(flushStorage())
    if (!isFatal) dispatch(uploadCrashReports())
  }
