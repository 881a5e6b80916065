import { createTestApp } from '../../../test/createTestApp'
import { TEST_EMAIL, createSignedInApp, signIn } from '../../../test/factories/account'
import {
  buildCustomStation,
  buildDownloadRule,
  buildFollow,
  buildPosition,
  buildPreset
} from '../../../test/factories/records'
import { installAccountBackend } from '../../../test/handlers/account'
import { createFailingHandlers } from '../../../test/handlers/failures'
import { mswServer } from '../../../test/mswServer'
import {
  deleteRecord,
  saveRecord,
  saveRecords,
  selectPendingCount,
  selectRecord,
  selectRecords
} from '../records'

import { MAX_BATCH_SIZE, syncNow } from './syncNow'
import { selectSyncStatus } from './syncSlice'

const HOUR_MS = 3_600_000

const syncApps = async (...apps) => {
  for (const { store } of apps) await store.dispatch(syncNow())
}

const listPresetIds = ({ store }) =>
  [...selectRecords(store.getState(), 'presets')]
    .sort((first, second) => first.position - second.position)
    .map((preset) => preset.stationId)

const getPositionSec = ({ store }) => selectRecord(store.getState(), 'positions', 'e1').positionSec

let backend

beforeEach(() => {
  jest.useFakeTimers()
  backend = installAccountBackend({ pageSize: 2 })
})

afterEach(() => jest.useRealTimers())

describe('between two devices', () => {
  let phone, tablet

  beforeEach(async () => {
    phone = await createSignedInApp()
    tablet = await createSignedInApp()
  })

  it.each([
    ['presets', buildPreset('id')],
    ['follows', buildFollow('id')],
    ['positions', buildPosition('id')],
    ['downloadRules', buildDownloadRule('id')],
    ['customStations', buildCustomStation('id')]
  ])('carries %s', async (type, record) => {
    phone.store.dispatch(saveRecord(type, record))

    await syncApps(phone, tablet)

    expect(selectRecord(tablet.store.getState(), type, 'id')).toMatchObject(record)
  })

  it('carries a deletion', async () => {
    phone.store.dispatch(saveRecord('presets', buildPreset('jazz')))
    await syncApps(phone, tablet)

    tablet.store.dispatch(deleteRecord('presets', 'jazz'))
    await syncApps(tablet, phone)

    expect(listPresetIds(phone)).toEqual([])
  })

  it('keeps progress made offline over an earlier position on the server', async () => {
    phone.device.networkMonitor.simulateChange({ isConnected: false })
    tablet.store.dispatch(saveRecord('positions', buildPosition('e1', 200)))
    await syncApps(tablet)
    jest.setSystemTime(Date.now() + HOUR_MS)
    phone.store.dispatch(saveRecord('positions', buildPosition('e1', 800)))

    phone.device.networkMonitor.simulateChange({ isConnected: true })
    await syncApps(phone, tablet)

    expect([phone, tablet].map(getPositionSec)).toEqual([800, 800])
  })

  it('does not let a long-idle device restore its old list', async () => {
    phone.store.dispatch(saveRecord('presets', buildPreset('old')))
    await syncApps(phone, tablet)
    phone.store.dispatch(deleteRecord('presets', 'old'))
    phone.store.dispatch(saveRecord('presets', buildPreset('new')))
    await syncApps(phone)
    jest.setSystemTime(Date.now() + 90 * 24 * HOUR_MS)

    await syncApps(tablet, phone)

    expect([phone, tablet].map(listPresetIds)).toEqual([['new'], ['new']])
  })
})

describe('at the first sign-in', () => {
  const createGuest = (stationIds) =>
    createTestApp({ records: { presets: stationIds.map((id, index) => buildPreset(id, index)) } })

  beforeEach(async () => {
    await signIn(await createGuest(['a', 'b', 'c']))
    jest.setSystemTime(Date.now() + HOUR_MS)
  })

  it("puts the guest's presets after the account's", async () => {
    const guest = await createGuest(['y', 'x'])

    await signIn(guest)

    expect(listPresetIds(guest)).toEqual(['a', 'b', 'c', 'y', 'x'])
  })

  it("keeps the account's position for a station that both saved", async () => {
    const guest = await createGuest(['c', 'x'])

    await signIn(guest)

    expect(listPresetIds(guest)).toEqual(['a', 'b', 'c', 'x'])
  })

  it('does not delete from the account what the guest had removed', async () => {
    const guest = await createGuest(['a'])
    guest.store.dispatch(deleteRecord('presets', 'a'))

    await signIn(guest)

    expect(listPresetIds(guest)).toEqual(['a', 'b', 'c'])
  })

  it('finishes the merge after a restart between two pages', async () => {
    const guest = await createGuest(['x'])
    backend.beforeSyncReply = () => {
      mswServer.use(...createFailingHandlers(['/sync'], 'unreachable'))
    }
    await signIn(guest)
    backend.beforeSyncReply = null
    backend.install()

    const restartedApp = await guest.restart()
    await syncApps(restartedApp)

    expect(listPresetIds(restartedApp)).toEqual(['a', 'b', 'c', 'x'])
  })
})

describe('the queue', () => {
  let app

  beforeEach(async () => {
    app = await createSignedInApp()
  })

  it('uploads a change made while a request is in flight', async () => {
    app.store.dispatch(saveRecord('positions', buildPosition('e1', 10)))
    backend.beforeSyncReply = () => {
      backend.beforeSyncReply = null
      app.store.dispatch(saveRecord('positions', buildPosition('e1', 20)))
    }

    await syncApps(app)

    expect(backend.getDatabase(TEST_EMAIL).listRecords('positions')).toMatchObject([
      { positionSec: 20 }
    ])
  })

  it('survives a restart', async () => {
    app.device.networkMonitor.simulateChange({ isConnected: false })
    app.store.dispatch(saveRecord('follows', buildFollow('show')))

    await syncApps(await app.restart())

    expect(backend.getDatabase(TEST_EMAIL).listRecords('follows')).toHaveLength(1)
  })

  it('uploads more records than fit in one request', async () => {
    const follows = Array.from({ length: MAX_BATCH_SIZE + 1 }, (_, index) =>
      buildFollow(`s${index}`)
    )
    backend = installAccountBackend()
    app = await createSignedInApp()
    app.store.dispatch(saveRecords('follows', follows))

    await syncApps(app)

    const batchSizes = backend.syncRequests.flatMap((request) => request.follows?.length ?? [])
    expect(batchSizes).toEqual([MAX_BATCH_SIZE, 1])
  })

  it('is not blocked by a record that the server rejects', async () => {
    app.store.dispatch(saveRecords('follows', [buildFollow('invalid id'), buildFollow('valid')]))

    await syncApps(app)

    expect(backend.getDatabase(TEST_EMAIL).listRecords('follows')).toMatchObject([
      { showId: 'valid' }
    ])
  })

  it('keeps and reports a record that the server rejects', async () => {
    app.store.dispatch(saveRecord('follows', buildFollow('invalid id')))

    await syncApps(app)

    expect(selectRecord(app.store.getState(), 'follows', 'invalid id')).toBeDefined()
    expect(selectSyncStatus(app.store.getState())).toBe('rejected')
  })

  it.each(['unreachable', 401, 403, 500])('keeps its changes when /sync is %s', async (mode) => {
    mswServer.use(...createFailingHandlers(['/sync'], mode))
    app.store.dispatch(saveRecord('follows', buildFollow('show')))

    await syncApps(app)

    expect(selectPendingCount(app.store.getState())).toBe(1)
    expect(selectSyncStatus(app.store.getState())).toBe(mode === 401 ? 'expired' : 'failed')
  })

  it('empties after the server clamps a stamp from a clock that jumped ahead', async () => {
    const trueTimeMs = Date.now()
    jest.setSystemTime(trueTimeMs + HOUR_MS)
    app.store.dispatch(saveRecord('follows', buildFollow('show')))
    jest.setSystemTime(trueTimeMs)

    await syncApps(app)

    expect(selectPendingCount(app.store.getState())).toBe(0)
  })
})
