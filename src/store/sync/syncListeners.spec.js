import { createTestApp } from '../../../test/createTestApp'
import { createSignedInApp } from '../../../test/factories/account'
import { buildFollow, buildPosition, buildPreset } from '../../../test/factories/records'
import { installAccountBackend } from '../../../test/handlers/account'
import { createFailingHandlers } from '../../../test/handlers/failures'
import { mswServer } from '../../../test/mswServer'
import { DEFAULT_TIMEOUT_MS } from '../apis/baseQuery'
import { saveRecord, selectPendingCount } from '../records'
import { toggleAirplaneMode } from '../settings'

import { requestSync } from './syncActions'
import {
  CHANGE_DELAY_MS,
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  POSITION_INTERVAL_MS,
  getRetryDelayMs
} from './syncListeners'
import { syncNow } from './syncNow'
import { selectSyncStatus } from './syncSlice'

let app, backend

const waitForStatus = (status) => app.waitForState((state) => selectSyncStatus(state) === status)
const savePosition = (positionSec) =>
  app.store.dispatch(saveRecord('positions', buildPosition('e1', positionSec)))

beforeEach(async () => {
  jest.useFakeTimers()
  backend = installAccountBackend()
  app = await createSignedInApp()
  backend.syncRequests.length = 0
})

afterEach(() => jest.useRealTimers())

it('syncs at launch', async () => {
  app = await app.restart()
  await waitForStatus('synced')

  expect(backend.syncRequests).toHaveLength(1)
})

it('syncs on foreground', async () => {
  app.device.appState.simulateForeground()
  await waitForStatus('syncing')
  await waitForStatus('synced')

  expect(backend.syncRequests).toHaveLength(1)
})

it('sends changes made in quick succession in one request', async () => {
  app.store.dispatch(saveRecord('follows', buildFollow('show')))
  app.store.dispatch(saveRecord('presets', buildPreset('jazz')))

  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS)
  await waitForStatus('synced')

  expect(backend.syncRequests).toMatchObject([{ follows: [{}], presets: [{}] }])
})

it('uploads a playing position once a minute', async () => {
  for (let positionSec = 0; positionSec < POSITION_INTERVAL_MS / 1000; positionSec += 10) {
    savePosition(positionSec)
    await jest.advanceTimersByTimeAsync(10_000)
  }
  await waitForStatus('synced')

  expect(backend.syncRequests).toMatchObject([{ positions: [{ positionSec: 50 }] }])
})

it.each([
  ['on request', () => app.store.dispatch(requestSync())],
  ['on background', () => app.device.appState.simulateBackground()]
])('uploads a position at once %s', async (name, triggerSync) => {
  savePosition(10)

  triggerSync()
  await waitForStatus('synced')

  expect(backend.syncRequests).toMatchObject([{ positions: [{ positionSec: 10 }] }])
})

it('holds changes in airplane mode and uploads them when it ends', async () => {
  app.store.dispatch(toggleAirplaneMode())
  savePosition(10)
  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS)
  expect(backend.syncRequests).toEqual([])

  app.store.dispatch(toggleAirplaneMode())
  await waitForStatus('synced')

  expect(backend.syncRequests).toHaveLength(1)
})

it('retries after a failure', async () => {
  mswServer.use(...createFailingHandlers(['/sync'], 500))
  savePosition(10)
  await app.store.dispatch(syncNow())
  backend.install()

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS)
  await waitForStatus('synced')

  expect(selectPendingCount(app.store.getState())).toBe(0)
})

it('gives up on a slow request at the timeout', async () => {
  mswServer.use(...createFailingHandlers(['/sync'], 'slow'))

  const sync = app.store.dispatch(syncNow())
  await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS)
  await sync

  expect(selectSyncStatus(app.store.getState())).toBe('failed')
})

it('doubles the retry delay up to a ceiling', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1)

  const delaysMs = [1, 2, 3, 2000].map(getRetryDelayMs)
  random.mockRestore()

  expect(delaysMs).toEqual([2000, 4000, 8000, MAX_RETRY_DELAY_MS])
})

it("never sends a guest's changes", async () => {
  const guest = await createTestApp({ records: { follows: [buildFollow('show')] } })

  guest.device.appState.simulateForeground()
  await guest.store.dispatch(syncNow())

  expect(backend.syncRequests).toEqual([])
})
