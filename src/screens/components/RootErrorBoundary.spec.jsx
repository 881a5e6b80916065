import { act, fireEvent, screen } from '@testing-library/react-native'

import { createTestApp } from '../../../test/createTestApp'
import { renderApp } from '../../../test/renderApp'
import { toggleAirplaneMode } from '../../store/settings'

async function renderFailingApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const app = await createTestApp()
  // The report is held in airplane mode, where the test can read it.
  app.store.dispatch(toggleAirplaneMode())
  const getRoute = jest.spyOn(app.device.audioRoute, 'getRoute').mockImplementation(() => {
    throw new Error('route unavailable')
  })
  await renderApp(app)
  return { app, getRoute }
}

describe('RootErrorBoundary', () => {
  it('reports a render error', async () => {
    const { app } = await renderFailingApp()

    expect(JSON.stringify(app.store.getState().crashes)).toContain('route unavailable')
  })

  it('returns to the receiver', async () => {
    const { getRoute } = await renderFailingApp()
    getRoute.mockRestore()

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Back to the receiver' }))
    )

    expect(screen.getByTestId('dial')).toBeOnTheScreen()
  })
})
