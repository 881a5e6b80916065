import { buildPosition, buildPreset } from '../../../test/factories/records'

import recordsReducer, {
  deleteRecord,
  recordsClaimed,
  saveRecord,
  selectPendingRecords,
  selectRecord,
  selectReplica,
  serverTimeReceived
} from '.'

const NOW = '2027-01-01T12:00:00.000Z'
const NOW_MS = Date.parse(NOW)
const claim = recordsClaimed({ userId: 'user' })

const reduceActions = (...actions) => ({ records: actions.reduce(recordsReducer, undefined) })

const receiveServerTime = ({ offsetMs, durationMs = 0 }) =>
  serverTimeReceived({
    serverTime: new Date(NOW_MS + offsetMs).toISOString(),
    sentAtMs: NOW_MS,
    receivedAtMs: NOW_MS + durationMs
  })

const getStampMs = (state) => Date.parse(selectRecord(state, 'positions', 'e1').updatedAt) - NOW_MS
const savePosition = () => saveRecord('positions', buildPosition('e1'))

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }))
afterEach(() => jest.useRealTimers())

it('stamps an edit later than the version that it replaces', () => {
  expect(getStampMs(reduceActions(savePosition(), savePosition()))).toBe(1)
})

it("stamps an edit with the server's time", () => {
  const state = reduceActions(claim, receiveServerTime({ offsetMs: -9000 }), savePosition())

  expect(getStampMs(state)).toBe(-9000)
})

it("corrects a guest's stamps when the server's time becomes known", () => {
  const state = reduceActions(savePosition(), receiveServerTime({ offsetMs: 9000 }))

  expect(getStampMs(state)).toBe(9000)
})

it('leaves a correct clock alone after a slow reply', () => {
  const state = reduceActions(receiveServerTime({ offsetMs: 100, durationMs: 14_000 }))

  expect(selectReplica(state).clockOffsetMs).toBe(0)
})

it('queues a tombstone and hides it from selectors', () => {
  const state = reduceActions(
    claim,
    saveRecord('presets', buildPreset('jazz')),
    deleteRecord('presets', 'jazz')
  )

  expect(selectRecord(state, 'presets', 'jazz')).toBeUndefined()
  expect(selectPendingRecords(state, 'presets')).toMatchObject([{ deleted: true }])
})

it.each(['constructor', '__proto__'])('stores the id "%s" like any other', (id) => {
  const state = reduceActions(saveRecord('presets', buildPreset(id)))

  expect(selectRecord(state, 'presets', id)).toMatchObject({ stationId: id })
})
