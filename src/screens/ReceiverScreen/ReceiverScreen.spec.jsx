import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'

import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { jazzStation, newsStation } from '../../../test/factories/stations'
import { renderApp } from '../../../test/renderApp'
import App from '../../App'
import { selectCurrentItem } from '../../store/player'
import { selectIsPreset } from '../../store/presets'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const layOutTuningControls = () =>
  fireEvent(screen.getByTestId('tuning-controls'), 'layout', {
    nativeEvent: { layout: { width: 340, height: 180 } }
  })

describe('ReceiverScreen', () => {
  it('asks for a preset on first launch', async () => {
    await renderApp(await createPlayerTestApp())

    expect(screen.getByText('Heart a station to add a preset.')).toBeOnTheScreen()
  })

  it('saves the current station with the heart', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)
    await renderApp(app)

    await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Preset' })))

    expect(app.select(selectIsPreset, jazzStation.id)).toBe(true)
  })

  it('lets a screen reader turn the wheel', async () => {
    const app = await createPlayerTestApp({ presets: [jazzStation, newsStation] })
    await app.playStation(jazzStation)
    await renderApp(app)
    layOutTuningControls()

    fireEvent(screen.getByRole('adjustable', { name: 'Tuning wheel' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' }
    })
    await act(() => advanceTime(400))

    expect(app.select(selectCurrentItem).id).toBe(newsStation.id)
  })

  it('shows the last station before the catalog has loaded', async () => {
    const app = await createPlayerTestApp()
    await app.playStation(jazzStation)

    await renderApp(await app.restart({ loadStations: () => new Promise(() => {}) }))

    expect(screen.getByRole('heading', { name: jazzStation.name })).toBeOnTheScreen()
  })

  it('renders nothing during a minute of live radio', async () => {
    const app = await createPlayerTestApp({ presets: [jazzStation] })
    await app.playStation(jazzStation)
    const handleRender = jest.fn()
    render(
      <Profiler id="app" onRender={handleRender}>
        <App store={app.store} />
      </Profiler>
    )
    await act(() => advanceTime(1000))
    handleRender.mockClear()

    for (let positionSec = 1; positionSec <= 60; positionSec++) {
      await act(() => {
        app.audioPlayer.simulateProgress(positionSec)
        app.audioPlayer.simulateLevel({ left: 0.2, right: positionSec / 100 })
        return advanceTime(1000)
      })
    }

    expect(handleRender).not.toHaveBeenCalled()
  })

  it('stops measuring the level in the background', async () => {
    const app = await createPlayerTestApp()
    const unsubscribe = jest.fn()
    app.audioPlayer.subscribeToLevel = () => unsubscribe
    await app.playStation(jazzStation)
    await renderApp(app)

    await act(async () => app.device.appState.simulateBackground())

    expect(unsubscribe).toHaveBeenCalledTimes(1)
  })
})
