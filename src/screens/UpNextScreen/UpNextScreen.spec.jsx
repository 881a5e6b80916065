import { act, fireEvent, screen } from '@testing-library/react-native'

import { createDownloadsApp, installDownloadServers } from '../../../test/factories/downloads'
import { renderApp } from '../../../test/renderApp'
import { toggleAirplaneMode } from '../../store/settings'
import { addToUpNext, selectUpNextEpisodeIds } from '../../store/upNext'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function renderInAirplaneMode({ downloadedIndexes }) {
  const { episodes, publisher } = installDownloadServers()
  const queuedEpisodes = episodes.slice(0, 3)
  const app = await createDownloadsApp(publisher)
  for (const index of downloadedIndexes) await app.downloadEpisode(queuedEpisodes[index])
  for (const { id } of queuedEpisodes) app.store.dispatch(addToUpNext(id))
  await app.store.dispatch(toggleAirplaneMode())
  await renderApp(app, { name: 'UpNext' })

  return {
    episodeIds: queuedEpisodes.map(({ id }) => id),
    listQueuedIds: () => selectUpNextEpisodeIds(app.store.getState())
  }
}

describe('Up Next in airplane mode', () => {
  it('lists only downloaded episodes, and keeps the others queued', async () => {
    const { episodeIds, listQueuedIds } = await renderInAirplaneMode({ downloadedIndexes: [0, 2] })

    expect(screen.getAllByRole('adjustable')).toHaveLength(2)
    expect(listQueuedIds()).toEqual(episodeIds)
  })

  it('moves an episode past the next listed one', async () => {
    const { episodeIds, listQueuedIds } = await renderInAirplaneMode({ downloadedIndexes: [0, 2] })

    await act(async () =>
      fireEvent(screen.getAllByRole('adjustable')[0], 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' }
      })
    )

    expect(listQueuedIds()).toEqual([episodeIds[1], episodeIds[2], episodeIds[0]])
  })

  it('says why it lists nothing when no queued episode is downloaded', async () => {
    await renderInAirplaneMode({ downloadedIndexes: [] })

    expect(screen.getByText('Airplane mode is on.')).toBeOnTheScreen()
  })
})
