import fc from 'fast-check'
import { HttpResponse, http } from 'msw'

import { createTestApp } from '../../../test/createTestApp'
import { TEST_EMAIL, signIn } from '../../../test/factories/account'
import {
  buildCustomStation,
  buildDownloadRule,
  buildPosition,
  buildPreset
} from '../../../test/factories/records'
import { installAccountBackend } from '../../../test/handlers/account'
import { mswServer } from '../../../test/mswServer'
import { getApiUrl } from '../../../test/testConfig'
import { deleteRecord, saveRecord, selectPendingCount, selectRecord } from '../records'
import { stopApp } from '../startup'

import { syncNow } from './syncNow'

const DEVICE_COUNT = 3
const MAX_SKEW_MS = 400 * 24 * 3_600_000
const RECORD_IDS = ['a', 'b']
const RECORD_BUILDERS = {
  presets: buildPreset,
  positions: buildPosition,
  downloadRules: (id, value) => buildDownloadRule(id, 1 + (value % 10)),
  customStations: (id, value) => buildCustomStation(id, `Station ${value}`)
}

const deviceIndex = fc.nat({ max: DEVICE_COUNT - 1 })
const edit = fc.record({
  type: fc.constantFrom(...Object.keys(RECORD_BUILDERS)),
  id: fc.constantFrom(...RECORD_IDS),
  value: fc.nat({ max: 1000 }),
  isDeletion: fc.boolean()
})
const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ kind: fc.constant('edit'), deviceIndex, edit }) },
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      deviceIndex,
      fault: fc.constantFrom('none', 'dropRequest', 'dropReply'),
      editInFlight: fc.option(edit, { freq: 2 })
    })
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('replay'), requestIndex: fc.nat() }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart'), deviceIndex }) }
)

/** Real stores on one account. Steps run one at a time, each under its device's clock. */
async function createSimulation(skewsMs) {
  let trueTimeMs = Date.parse('2027-01-01T00:00:00Z')
  const backend = installAccountBackend({ getTimeMs: () => trueTimeMs, pageSize: 3 })
  const apps = []
  const capturedRequests = []
  const expectedRecords = new Map()

  function advanceClock(index) {
    trueTimeMs += 1000
    jest.setSystemTime(trueTimeMs + skewsMs[index])
  }

  function applyEdit(index, { type, id, value, isDeletion }) {
    const { store } = apps[index]
    if (isDeletion && type !== 'positions' && selectRecord(store.getState(), type, id)) {
      store.dispatch(deleteRecord(type, id))
      expectedRecords.set(`${type}:${id}`, undefined)
    } else {
      const record = RECORD_BUILDERS[type](id, value)
      store.dispatch(saveRecord(type, record))
      expectedRecords.set(`${type}:${id}`, expect.objectContaining(record))
    }
  }

  async function syncWithFault({ deviceIndex: index, fault, editInFlight }) {
    async function interceptRequest({ request }) {
      const syncRequest = await request.clone().json()
      capturedRequests.push(syncRequest)
      if (editInFlight) applyEdit(index, editInFlight)
      if (fault === 'dropReply') backend.getDatabase(TEST_EMAIL).sync(syncRequest, trueTimeMs)
      return fault === 'none' ? undefined : HttpResponse.error()
    }

    mswServer.use(http.post(getApiUrl('/sync'), interceptRequest, { once: true }))
    await apps[index].store.dispatch(syncNow())
  }

  const stepRunners = {
    edit: (options) => applyEdit(options.deviceIndex, options.edit),
    sync: syncWithFault,
    // A request that the network delayed or duplicated arrives after later ones.
    replay({ requestIndex }) {
      const request = capturedRequests[requestIndex % capturedRequests.length]
      if (request) backend.getDatabase(TEST_EMAIL).sync(request, trueTimeMs)
    },
    async restart({ deviceIndex: index }) {
      apps[index] = await apps[index].restart()
      await apps[index].store.dispatch(syncNow())
    }
  }

  for (let index = 0; index < DEVICE_COUNT; index++) {
    advanceClock(index)
    apps.push(await createTestApp())
    await signIn(apps[index])
  }

  async function runStep(options) {
    advanceClock(options.deviceIndex ?? 0)
    await stepRunners[options.kind](options)
  }

  return { apps, expectedRecords, runStep }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('converges three devices on the latest edit of each record, despite clocks and network', async () => {
  const skew = fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS })
  const skews = fc.array(skew, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT })
  const steps = fc.array(step, { minLength: 10, maxLength: 40, size: 'max' })

  const property = fc.asyncProperty(skews, steps, async (skewsMs, stepList) => {
    mswServer.resetHandlers()
    const { apps, expectedRecords, runStep } = await createSimulation(skewsMs)

    for (const options of stepList) await runStep(options)
    for (const index of [0, 1, 2, 0, 1]) {
      await runStep({ kind: 'sync', deviceIndex: index, fault: 'none' })
    }

    for (const { store } of apps) {
      await store.dispatch(stopApp())
      expect(selectPendingCount(store.getState())).toBe(0)
      for (const [key, expected] of expectedRecords) {
        expect(selectRecord(store.getState(), ...key.split(':'))).toEqual(expected)
      }
    }
  })

  await fc.assert(property, { seed: 20270110, numRuns: 20 })
}, 120_000)
