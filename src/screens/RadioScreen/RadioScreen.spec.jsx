import { act, fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { jazzStation, newsStation } from '../../../test/factories/stations'
import { renderApp } from '../../../test/renderApp'
import { flushStorage } from '../../store/persistence'
import { selectPresetStationIds } from '../../store/presets'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function openRadioScreen(options) {
  const app = await createPlayerTestApp(options)
  await renderApp(app, { name: 'Radio' })
  return app
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await act(() => advanceTime(100))
}

describe('Near me', () => {
  it('asks for no location while a neighboring tab is open', async () => {
    const { device } = await openRadioScreen()

    await press('tab', 'Countries')

    expect(device.locationProvider.permissionRequestCount).toBe(0)
  })

  it('takes one fix for one tap', async () => {
    const { device } = await openRadioScreen()

    await press('tab', 'Near me')

    expect(device.locationProvider.readCount).toBe(1)
  })

  it('stores no coordinates', async () => {
    const { device, store } = await openRadioScreen()
    device.locationProvider.coordinates = { lat: 12.3456, lon: 65.4321 }

    await press('tab', 'Near me')
    await act(() => store.dispatch(flushStorage()))

    expect(JSON.stringify([store.getState(), [...device.storage.values]])).not.toContain('12.3456')
  })

  it('continues when the user returns from Settings with permission', async () => {
    const { device } = await openRadioScreen()
    device.locationProvider.isGranted = false
    await press('tab', 'Near me')

    device.locationProvider.isGranted = true
    await act(async () => device.appState.simulateForeground())

    expect(screen.getByTestId('nearby-list')).toBeOnTheScreen()
  })

  it('offers Retry when no fix arrives', async () => {
    const { device } = await openRadioScreen()
    device.locationProvider.getCoordinates = () => Promise.reject(new Error('timeout'))

    await press('tab', 'Near me')

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  })
})

describe('Presets', () => {
  it('lets a screen reader move a preset', async () => {
    const app = await openRadioScreen({ presets: [jazzStation, newsStation] })
    await press('button', 'Reorder')

    fireEvent(
      screen.getByRole('adjustable', { name: `Reorder ${newsStation.name}` }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } }
    )
    await act(() => advanceTime(100))

    expect(app.select(selectPresetStationIds)).toEqual([newsStation.id, jazzStation.id])
  })
})

describe("A station's actions", () => {
  async function openActionsWithScreenReader() {
    await openRadioScreen({ presets: [jazzStation] })
    const row = screen.getByRole('button', { name: new RegExp(`^${jazzStation.name}, `) })
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } })
    await act(() => advanceTime(100))
  }

  it('open through a screen reader action', async () => {
    await openActionsWithScreenReader()

    expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen()
  })

  it('hide the screen behind them from screen readers', async () => {
    await openActionsWithScreenReader()

    expect(screen.queryByRole('tab', { name: 'Presets' })).toBeNull()
  })

  it('give the screen back to screen readers when they close', async () => {
    await openActionsWithScreenReader()

    await press('button', 'Close')

    expect(screen.getByRole('tab', { name: 'Presets' })).toBeOnTheScreen()
  })
})
