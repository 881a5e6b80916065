import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { createTestApp } from '../../../test/createTestApp'
import { historyShow, scienceShow } from '../../../test/factories/podcasts'
import { createFailingHandlers } from '../../../test/handlers/failures'
import {
  createFailingPodcastHandlers,
  createPodcastHandlers
} from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { renderApp } from '../../../test/renderApp'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function renderBrowser() {
  mswServer.use(...createPodcastHandlers({ shows: [scienceShow, historyShow] }))
  await renderApp(await createTestApp(), { name: 'Podcasts' })
  await screen.findByRole('button', { name: /^Slow Tides, / })
}

async function searchShows(query) {
  fireEvent.changeText(screen.getByPlaceholderText('Show or publisher'), query)
  await act(() => jest.advanceTimersByTimeAsync(1000))
  return within(screen.getByTestId('search-results'))
}

describe('PodcastsScreen', () => {
  it('keeps the local results when the external directory fails', async () => {
    await renderBrowser()
    mswServer.use(...createFailingHandlers(['/directory/search'], 500))

    const results = await searchShows('atlas')

    expect(await results.findByText("The wider directory isn't answering.")).toBeOnTheScreen()
    expect(results.getByRole('button', { name: /^Paper Atlas, / })).toBeOnTheScreen()
  })

  it('searches the cached shows when the server cannot be reached', async () => {
    await renderBrowser()
    mswServer.use(...createFailingPodcastHandlers('unreachable'))

    const results = await searchShows('TIDES slow')

    expect(await results.findByRole('button', { name: /^Slow Tides, / })).toBeOnTheScreen()
    expect(results.queryByRole('button', { name: /^Paper Atlas, / })).toBeNull()
  })
})
