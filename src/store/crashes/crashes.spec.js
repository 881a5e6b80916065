import { createTestApp } from '../../../test/createTestApp'
import { TEST_EMAIL, createSignedInApp } from '../../../test/factories/account'
import { installAccountBackend } from '../../../test/handlers/account'
import { createFailingHandlers } from '../../../test/handlers/failures'
import { mswServer } from '../../../test/mswServer'
import { selectAccount } from '../account'
import { toggleAirplaneMode } from '../settings'

import { reportCrash, uploadCrashReports } from './crashActions'
import { MAX_QUEUED_REPORT_COUNT, selectCrashReportsById } from './crashesSlice'

const countQueuedReports = (state) => Object.keys(selectCrashReportsById(state)).length
const waitForUpload = (app) => app.waitForState((state) => countQueuedReports(state) === 0)

let backend

beforeEach(() => {
  backend = installAccountBackend()
})

it('sends a caught error with its component stack', async () => {
  const app = await createTestApp()

  await app.store.dispatch(reportCrash(new TypeError('Failed'), { componentStack: 'at Dial' }))
  await waitForUpload(app)

  expect(backend.crashReports).toMatchObject([
    { name: 'TypeError', message: 'Failed', componentStack: 'at Dial', isFatal: false }
  ])
})

it('sends a fatal error at the next launch', async () => {
  const app = await createTestApp()
  await app.device.errorMonitor.simulateError(new Error('Fatal'))

  await waitForUpload(await app.restart())

  expect(backend.crashReports).toMatchObject([{ message: 'Fatal', isFatal: true }])
})

it('sends nothing that identifies the listener', async () => {
  const app = await createSignedInApp()
  const { userId } = selectAccount(app.store.getState())

  await app.store.dispatch(reportCrash(new Error(`No profile for ${TEST_EMAIL}`)))
  await waitForUpload(app)

  expect(JSON.stringify(backend.crashReports)).not.toMatch(new RegExp(`${userId}|${TEST_EMAIL}`))
})

it('holds reports until airplane mode ends', async () => {
  const app = await createTestApp()
  app.store.dispatch(toggleAirplaneMode())
  await app.store.dispatch(reportCrash(new Error('Failed')))
  await app.store.dispatch(uploadCrashReports())
  expect(backend.crashReports).toEqual([])

  app.store.dispatch(toggleAirplaneMode())
  await waitForUpload(app)

  expect(backend.crashReports).toHaveLength(1)
})

it('keeps a report while the server fails', async () => {
  mswServer.use(...createFailingHandlers(['/crashes'], 500))
  const { store } = await createTestApp()

  await store.dispatch(reportCrash(new Error('Failed')))
  await store.dispatch(uploadCrashReports())

  expect(countQueuedReports(store.getState())).toBe(1)
})

it.each([null, 'text', { name: '', message: 'word '.repeat(9000) }])(
  'builds a valid report from a thrown value that is no Error (%#)',
  async (value) => {
    const app = await createTestApp()

    await app.store.dispatch(reportCrash(value))
    await waitForUpload(app)

    expect(backend.crashReports).toMatchObject([{ name: 'Error' }])
  }
)

it.each([
  ['one report of a repeated error', () => 'same', 1],
  ['a bounded number of reports', (index) => `error ${index}`, MAX_QUEUED_REPORT_COUNT]
])('queues %s', async (name, createError, expectedCount) => {
  const { store } = await createTestApp()
  store.dispatch(toggleAirplaneMode())

  for (let index = 0; index < 30; index++) await store.dispatch(reportCrash(createError(index)))

  expect(countQueuedReports(store.getState())).toBe(expectedCount)
})
