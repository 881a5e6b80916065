import { KilocycleDevice } from 'kilocycle-device'

import { createAudioLevel } from './audioLevel'
import { createAudioRoute } from './audioRoute'
import { createFoldPosture } from './foldPosture'

jest.mock('kilocycle-device', () => ({
  KilocycleDevice: require('../../test/createFakeNativeModule').createFakeNativeModule({
    eventNames: ['onAudioLevel', 'onAudioRouteChange', 'onFoldsChange'],
    methodNames: ['setLevelMeterEnabled', 'observeAudioRoute', 'observeFolds']
  })
}))

afterEach(() => KilocycleDevice.reset())

describe('audioLevel', () => {
  it('reports a measured level unchanged', () => {
    const listener = jest.fn()
    createAudioLevel().subscribe(listener)

    KilocycleDevice.emit('onAudioLevel', { left: 0.1, right: 0.4, isMeasured: true })

    expect(listener).toHaveBeenCalledWith({ left: 0.1, right: 0.4 })
  })

  it('follows the output volume for a stream that gives no samples', () => {
    const listener = jest.fn()
    createAudioLevel().subscribe(listener)

    KilocycleDevice.emit('onAudioLevel', {
      left: 0,
      right: 0,
      isMeasured: false,
      outputVolume: 0.5
    })

    expect(listener).toHaveBeenCalledWith({ left: 0.125, right: 0.125 })
  })

  it('measures until the last subscriber has left', () => {
    const audioLevel = createAudioLevel()
    const unsubscribeFirst = audioLevel.subscribe(jest.fn())
    const unsubscribeSecond = audioLevel.subscribe(jest.fn())

    unsubscribeFirst()
    expect(KilocycleDevice.setLevelMeterEnabled).toHaveBeenLastCalledWith(true)

    unsubscribeSecond()
    expect(KilocycleDevice.setLevelMeterEnabled).toHaveBeenLastCalledWith(false)
  })
})

describe('audioRoute', () => {
  it.each([
    ['airPlay', true],
    ['bluetooth', true],
    ['local', false]
  ])('reports a route of type %s with isCasting=%s', (type, isCasting) => {
    const audioRoute = createAudioRoute()

    KilocycleDevice.emit('onAudioRouteChange', { type, name: 'Kitchen' })

    expect(audioRoute.getRoute()).toEqual({ type, name: 'Kitchen', isCasting })
  })
})

describe('foldPosture', () => {
  it('reports the hinge, and null once the device is closed', () => {
    const fold = { state: 'halfOpened', orientation: 'horizontal' }
    const listener = jest.fn()
    createFoldPosture().subscribe(listener)

    KilocycleDevice.emit('onFoldsChange', { folds: [fold] })
    KilocycleDevice.emit('onFoldsChange', { folds: [] })

    expect(listener.mock.calls).toEqual([[fold], [null]])
  })
})
