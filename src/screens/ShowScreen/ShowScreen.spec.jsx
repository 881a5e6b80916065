import { act, fireEvent, screen } from '@testing-library/react-native'

import { createTestApp } from '../../../test/createTestApp'
import { buildFollow, scienceEpisodes, scienceShow } from '../../../test/factories/podcasts'
import {
  createFailingPodcastHandlers,
  createPodcastHandlers
} from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { renderApp } from '../../../test/renderApp'
import { trackRenders } from '../../../test/trackRenders'
import { selectIsFollowing } from '../../store/follows'
import { playItem } from '../../store/player'

const [episode, otherEpisode] = scienceEpisodes
const route = { name: 'Show', params: { showId: scienceShow.id } }

const serveShow = () =>
  mswServer.use(...createPodcastHandlers({ shows: [scienceShow], episodes: scienceEpisodes }))

const findRow = ({ title }) => screen.findByRole('button', { name: new RegExp(`^${title}, `) })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function renderPlayingShow() {
  serveShow()
  const app = await createTestApp()
  await app.store.dispatch(playItem({ type: 'episode', id: episode.id }))
  await renderApp(app, route)
  await findRow(episode)

  const playTo = (positionSec) =>
    act(async () => app.device.audioPlayer.simulateProgress(positionSec, episode.durationSec))
  await playTo(601)
  return { playTo }
}

describe('ShowScreen', () => {
  it('renders no row for position updates within a step of 10 s', async () => {
    const { playTo } = await renderPlayingShow()
    const listRenderedElements = trackRenders(await findRow(episode))

    for (let positionSec = 602; positionSec < 610; positionSec++) await playTo(positionSec)

    expect(listRenderedElements()).toHaveLength(0)
  })

  it("updates the playing episode's row and no other", async () => {
    const { playTo } = await renderPlayingShow()
    const listRenderedElements = trackRenders(await findRow(otherEpisode))

    await playTo(1200)

    expect(await findRow(episode)).toHaveTextContent(/20 min left/)
    expect(listRenderedElements()).toHaveLength(0)
  })

  it('loads on Retry after a failure', async () => {
    mswServer.use(...createFailingPodcastHandlers(500))
    await renderApp(await createTestApp(), route)
    const retryButton = await screen.findByRole('button', { name: 'Retry' })

    serveShow()
    fireEvent.press(retryButton)

    expect(await findRow(episode)).toBeOnTheScreen()
  })

  it('offers to unfollow a show that no longer exists', async () => {
    const app = await createTestApp({ records: { follows: [buildFollow(scienceShow)] } })
    await renderApp(app, route)

    const unfollowButton = await screen.findByRole('button', { name: 'Unfollow' })
    await act(async () => fireEvent.press(unfollowButton))

    expect(selectIsFollowing(app.store.getState(), scienceShow.id)).toBe(false)
  })
})
