import { KilocycleDevice } from 'kilocycle-device'
import { Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'

import { createLocationProvider } from './locationProvider'

jest.mock('kilocycle-device', () => ({ KilocycleDevice: { hasLocationPermission: jest.fn() } }))
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn()
}))

afterEach(() => jest.restoreAllMocks())

it('reads the permission without requesting it', async () => {
  KilocycleDevice.hasLocationPermission.mockResolvedValue(false)

  expect(await createLocationProvider().hasPermission()).toBe(false)
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled()
})

it.each([
  ['android', 'location_off'],
  ['ios', undefined]
])('rejects POSITION_UNAVAILABLE on %s with code=%s', async (platform, expectedCode) => {
  jest.replaceProperty(Platform, 'OS', platform)
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) => onError({ code: 2 }))

  const error = await createLocationProvider()
    .getCoordinates()
    .catch((rejection) => rejection)

  expect(error.message).toContain('code=2')
  expect(error.code).toBe(expectedCode)
})
