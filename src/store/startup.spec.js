import { createTestApp } from '../../test/createTestApp'
import { createFakeLinking } from '../../test/device/linking'

import { selectRecord } from './records'
import { selectIsNetworkAllowed, selectIsStarted } from './runtime'
import { toggleAirplaneMode } from './settings'
import { startApp } from './startup'

it('restores the airplane switch', async () => {
  const app = await createTestApp()
  app.store.dispatch(toggleAirplaneMode())

  const { store } = await app.restart()

  expect(selectIsNetworkAllowed(store.getState())).toBe(false)
})

it('restores records', async () => {
  const app = await createTestApp({ records: { follows: [{ showId: 'show-1' }] } })

  const { store } = await app.restart()

  expect(selectRecord(store.getState(), 'follows', 'show-1')).toMatchObject({ deleted: false })
})

it('reads storage once when several entry points start the app', async () => {
  const { store, device } = await createTestApp()
  jest.spyOn(device.storage, 'getAllKeys')

  await store.dispatch(startApp())

  expect(device.storage.getAllKeys).not.toHaveBeenCalled()
})

it('starts while the initial URL is pending, as on Android with no activity', async () => {
  const linking = { ...createFakeLinking(), getInitialUrl: () => new Promise(() => {}) }

  const { store } = await createTestApp({ device: { linking } })

  expect(selectIsStarted(store.getState())).toBe(true)
})
