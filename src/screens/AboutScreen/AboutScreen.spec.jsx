import { fireEvent, screen } from '@testing-library/react-native'

import { createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { renderApp } from '../../../test/renderApp'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('AboutScreen', () => {
  it.each([
    ['Privacy policy', '/privacy'],
    ['Daily Brief on the web', '']
  ])('opens "%s" on the public website', async (title, expectedPath) => {
    const app = await createPlayerTestApp()
    await renderApp(app, { name: 'About' })

    fireEvent.press(screen.getByRole('link', { name: new RegExp(`^${title}`) }))

    expect(app.device.linking.openedUrls).toEqual([app.config.publicUrl + expectedPath])
  })
})
