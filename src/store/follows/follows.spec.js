import { createTestApp } from '../../../test/createTestApp'
import {
  buildEpisode,
  buildEpisodes,
  buildFollow,
  buildShow,
  historyShow,
  scienceShow
} from '../../../test/factories/podcasts'
import {
  createFailingPodcastHandlers,
  createPodcastHandlers
} from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { selectShow } from '../podcasts'
import { saveRecord } from '../records'
import { appBackgrounded, appForegrounded } from '../runtime'
import { selectNotice } from '../ui'

import {
  refreshFollowedShows,
  selectFollowedShowIds,
  selectIsFollowing,
  selectLatestEpisodes,
  toggleFollow
} from '.'
import { MAX_LATEST_EPISODE_COUNT } from './followActions'

const olderEpisode = buildEpisode({
  id: 'older',
  showId: scienceShow.id,
  publishedAt: '2026-03-01T23:00:00+09:00'
})
const newerEpisode = buildEpisode({
  id: 'newer',
  showId: historyShow.id,
  publishedAt: '2026-03-01T18:00:00Z'
})

async function createAppFollowing(shows, episodes = [olderEpisode, newerEpisode]) {
  mswServer.use(...createPodcastHandlers({ shows, episodes }))
  const app = await createTestApp({ records: { follows: shows.map(buildFollow) } })
  await app.store.dispatch(refreshFollowedShows())
  return app
}

describe('toggleFollow', () => {
  it('follows a show', async () => {
    const { store } = await createTestApp()

    store.dispatch(toggleFollow(scienceShow.id))

    expect(selectIsFollowing(store.getState(), scienceShow.id)).toBe(true)
  })

  it('unfollows a followed show and drops its latest episodes', async () => {
    const { store } = await createAppFollowing([scienceShow, historyShow])

    store.dispatch(toggleFollow(scienceShow.id))

    expect(selectFollowedShowIds(store.getState())).toEqual([historyShow.id])
    expect(selectLatestEpisodes(store.getState())).toEqual([newerEpisode])
  })

  it('offers to undo an unfollow', async () => {
    const { store } = await createAppFollowing([scienceShow])
    store.dispatch(toggleFollow(scienceShow.id))

    store.dispatch(selectNotice(store.getState()).action.action)

    expect(selectIsFollowing(store.getState(), scienceShow.id)).toBe(true)
  })
})

describe('followed shows', () => {
  it('are sorted by title, ignoring case and accents', async () => {
    const shows = ['zebra', 'Écho', 'Atlas'].map((title) => buildShow({ id: title, title }))
    const { store } = await createAppFollowing(shows)

    expect(selectFollowedShowIds(store.getState())).toEqual(['Atlas', 'Écho', 'zebra'])
  })

  it('list their latest episodes newest first across time zones', async () => {
    const { store } = await createAppFollowing([scienceShow, historyShow])

    expect(selectLatestEpisodes(store.getState())).toEqual([newerEpisode, olderEpisode])
  })

  it('all load when there are more than one request holds', async () => {
    const shows = Array.from({ length: 150 }, (_, index) => buildShow({ id: `show-${index}` }))
    const { store } = await createAppFollowing(
      shows,
      shows.flatMap((show) => buildEpisodes(show, 1))
    )

    expect(shows.filter((show) => !selectShow(store.getState(), show.id))).toEqual([])
    expect(selectLatestEpisodes(store.getState())).toHaveLength(MAX_LATEST_EPISODE_COUNT)
  })

  it('keep their titles and episodes after an offline restart', async () => {
    const app = await createAppFollowing([scienceShow])
    mswServer.use(...createFailingPodcastHandlers('unreachable'))

    const { store } = await app.restart()
    await store.dispatch(refreshFollowedShows())

    expect(selectShow(store.getState(), scienceShow.id)).toEqual(scienceShow)
    expect(selectLatestEpisodes(store.getState())).toEqual([olderEpisode])
  })

  it('load when a follow arrives with only its id', async () => {
    mswServer.use(...createPodcastHandlers({ shows: [scienceShow], episodes: [olderEpisode] }))
    const { store, waitForState } = await createTestApp()

    store.dispatch(saveRecord('follows', buildFollow(scienceShow)))

    const state = await waitForState((nextState) => selectShow(nextState, scienceShow.id))
    expect(selectLatestEpisodes(state)).toEqual([olderEpisode])
  })

  it('refresh when the app returns to the foreground', async () => {
    const app = await createAppFollowing([historyShow], [])
    const { store, waitForState } = await app.restart()
    store.dispatch(appBackgrounded())
    await store.dispatch(refreshFollowedShows())
    mswServer.use(...createPodcastHandlers({ shows: [historyShow], episodes: [newerEpisode] }))

    store.dispatch(appForegrounded())

    const state = await waitForState((nextState) => selectLatestEpisodes(nextState).length > 0)
    expect(selectLatestEpisodes(state)).toEqual([newerEpisode])
  })
})
