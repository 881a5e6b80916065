import { advanceTime } from '../../../test/createPlayerTestApp'
import { createTestApp } from '../../../test/createTestApp'
import { scienceEpisodes, scienceShow } from '../../../test/factories/podcasts'
import { createPodcastHandlers } from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { playItem } from '../player'
import { refreshEpisodeDetails, refreshEpisodeList, selectEpisodeDetails } from '../podcasts'
import { PENDING_CHAPTERS_DELAYS_MS } from '../podcasts/podcastsListeners'

import { selectChapters, selectCurrentChapter } from '.'

const [episode] = scienceEpisodes
const chapters = [
  { startSec: 0, title: 'Introduction' },
  { startSec: 600, title: 'Rails on the dune' }
]

function serveDetails(details) {
  const detailsByEpisodeId = { [episode.id]: details }
  mswServer.use(
    ...createPodcastHandlers({ shows: [scienceShow], episodes: [episode], detailsByEpisodeId })
  )
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('chapters', () => {
  it('load when an episode of a list starts', async () => {
    serveDetails({ chapters })
    const { store, waitForState } = await createTestApp()
    await store.dispatch(refreshEpisodeList(scienceShow.id))

    await store.dispatch(playItem({ type: 'episode', id: episode.id }, { startSec: 700 }))

    expect(selectCurrentChapter(await waitForState(selectCurrentChapter))).toEqual(chapters[1])
  })

  it('are requested again while the server says that they are pending', async () => {
    serveDetails({ areChaptersPending: true })
    const { store } = await createTestApp()
    await store.dispatch(refreshEpisodeDetails(episode.id))
    serveDetails({ chapters })

    await advanceTime(PENDING_CHAPTERS_DELAYS_MS[0])

    expect(selectChapters(store.getState(), episode.id)).toEqual(chapters)
  })

  it('are not requested forever', async () => {
    serveDetails({ areChaptersPending: true })
    const { store } = await createTestApp()
    await store.dispatch(refreshEpisodeDetails(episode.id))
    await advanceTime(60_000)
    const expectedDetails = selectEpisodeDetails(store.getState(), episode.id)

    await advanceTime(60_000)

    expect(selectEpisodeDetails(store.getState(), episode.id)).toBe(expectedDetails)
  })
})
