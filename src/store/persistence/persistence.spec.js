import fc from 'fast-check'

import { createTestApp } from '../../../test/createTestApp'
import { createFakeStorage } from '../../../test/device/storage'
import { createSignedInApp } from '../../../test/factories/account'
import { buildPosition, buildPreset } from '../../../test/factories/records'
import { installAccountBackend } from '../../../test/handlers/account'
import { profileCleared, saveRecord, selectRecord, selectRecords } from '../records'
import { selectIsStarted } from '../runtime'
import { selectSpeed, speedChanged } from '../settings'
import { syncNow } from '../sync'
import { selectNotice } from '../ui'

import { READ_TIMEOUT_MS } from './loadStoredState'
import { flushStorage } from './persistenceActions'
import { WRITE_RETRY_DELAY_MS } from './storageWriter'

const SETTINGS_KEY = 'state:settings'

const startOn = (storage) => createTestApp({ device: { storage } })
const findPresetKey = ({ values }) =>
  [...values.keys()].find((key) => key.startsWith('state:records:presets:'))

/** A copy of the storage of an app with one preset and a speed of 2. */
async function createUsedStorage() {
  const { store, device } = await createTestApp({ records: { presets: [buildPreset('jazz')] } })
  store.dispatch(speedChanged(2))
  await store.dispatch(flushStorage())
  return createFakeStorage(new Map(device.storage.values))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('writes one small value for a position, among 50,000', async () => {
  const positions = Array.from({ length: 50_000 }, (_, index) => buildPosition(`episode-${index}`))
  const { store, device } = await createTestApp({ records: { positions } })
  await store.dispatch(flushStorage())
  const setMany = jest.spyOn(device.storage, 'setMany')

  store.dispatch(saveRecord('positions', buildPosition('episode-7', 70)))
  await store.dispatch(flushStorage())

  const writtenValues = setMany.mock.calls.flatMap(([entries]) => Object.values(entries))
  expect(writtenValues).toHaveLength(1)
  expect(writtenValues[0].length).toBeLessThan(8000)
}, 60_000)

it('writes nothing at a start that changes nothing', async () => {
  const storage = await createUsedStorage()
  const setMany = jest.spyOn(storage, 'setMany')

  await (await startOn(storage)).store.dispatch(flushStorage())

  expect(setMany).not.toHaveBeenCalled()
})

describe('a corrupt value', () => {
  it.each(['{"speed":', 'null', '{"speed":"\\"fast\\"","_persist":"{\\"version\\":1}"}'])(
    '%s is quarantined, and other data is restored',
    async (value) => {
      const storage = await createUsedStorage()
      storage.values.set(SETTINGS_KEY, value)

      const state = (await startOn(storage)).store.getState()

      expect(storage.values.get(`quarantine:${SETTINGS_KEY}`)).toBe(value)
      expect(selectSpeed(state)).toBe(1)
      expect(selectRecords(state, 'presets')).toHaveLength(1)
      expect(selectNotice(state).messageKey).toBe('account.storage.damaged')
    }
  )

  it('is removed from quarantine with the profile', async () => {
    const storage = createFakeStorage(new Map([[SETTINGS_KEY, '{']]))
    const { store } = await startOn(storage)

    store.dispatch(profileCleared())
    await store.dispatch(flushStorage())

    expect(storage.values.has(`quarantine:${SETTINGS_KEY}`)).toBe(false)
  })

  it('is pulled from the server again if it held synced records', async () => {
    installAccountBackend()
    const app = await createSignedInApp({ records: { presets: [buildPreset('jazz')] } })
    await app.store.dispatch(flushStorage())
    app.device.storage.values.set(findPresetKey(app.device.storage), '{')

    const { store } = await app.restart()
    await store.dispatch(syncNow())

    expect(selectRecord(store.getState(), 'presets', 'jazz')).toBeDefined()
  })

  it('never stops the start, under any key', async () => {
    const { values } = await createUsedStorage()
    const envelope = fc.jsonValue().map((value) => JSON.stringify({ version: 1, value }))
    const corruptValue = fc.oneof(fc.string(), fc.json(), envelope)

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...values.keys()), corruptValue, async (key, value) => {
        const { store } = await startOn(createFakeStorage(new Map(values).set(key, value)))
        expect(selectIsStarted(store.getState())).toBe(true)
      }),
      { seed: 1, numRuns: 40 }
    )
  }, 60_000)
})

describe('unreadable storage', () => {
  async function changeAndFlush({ store }) {
    store.dispatch(speedChanged(1.5))
    store.dispatch(saveRecord('presets', buildPreset('jazz', 9)))
    await store.dispatch(flushStorage())
  }

  it.each(['getAllKeys', 'getMany'])('is not overwritten when %s fails', async (method) => {
    const storage = await createUsedStorage()
    const expectedValues = new Map(storage.values)
    jest.spyOn(storage, method).mockRejectedValue(new Error('I/O error'))

    const app = await startOn(storage)
    await changeAndFlush(app)

    expect(storage.values).toEqual(expectedValues)
    expect(selectNotice(app.store.getState()).messageKey).toBe('account.storage.unreadable')
  })

  it('affects only the domain of an unreadable key', async () => {
    const storage = await createUsedStorage()
    const { getMany } = storage
    storage.getMany = (keys) =>
      keys.includes(SETTINGS_KEY) ? Promise.reject(new Error('Row too big')) : getMany(keys)

    const { store } = await startOn(storage)

    expect(selectRecords(store.getState(), 'presets')).toHaveLength(1)
  })

  it('does not delay the start beyond the read timeout', async () => {
    const storage = { ...createFakeStorage(), getAllKeys: () => new Promise(() => {}) }

    const starting = startOn(storage)
    await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS)

    expect(selectIsStarted((await starting).store.getState())).toBe(true)
  })

  it('includes a value from a later release, which is left as it is', async () => {
    const storage = await createUsedStorage()
    const key = findPresetKey(storage)
    const laterValue = JSON.stringify({ version: 99, value: [] })
    storage.values.set(key, laterValue)

    await changeAndFlush(await startOn(storage))

    expect(storage.values.get(key)).toBe(laterValue)
  })
})

describe('full storage', () => {
  let app, storage, setMany

  beforeEach(async () => {
    storage = await createUsedStorage()
    setMany = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'))
    app = await startOn(storage)
    app.store.dispatch(saveRecord('presets', buildPreset('news')))
    await app.store.dispatch(flushStorage())
  })

  it('is reported', () => {
    expect(selectNotice(app.store.getState()).messageKey).toBe('account.storage.saveFailed')
  })

  it('keeps what was stored before', async () => {
    const { store } = await app.restart()

    expect(selectRecords(store.getState(), 'presets')).toMatchObject([{ stationId: 'jazz' }])
  })

  it('receives the change once there is space', async () => {
    setMany.mockRestore()

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS)

    const { store } = await startOn(createFakeStorage(new Map(storage.values)))
    expect(selectRecords(store.getState(), 'presets')).toHaveLength(2)
  })
})
