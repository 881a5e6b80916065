import { createTestApp } from '../../../test/createTestApp'
import { buildFollow, buildShow, historyShow, scienceShow } from '../../../test/factories/podcasts'
import {
  createFailingPodcastHandlers,
  createPodcastHandlers
} from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { formatOpml, MAX_OPML_BYTES, parseOpml } from '../../tools/opml'
import { selectFollowedShowIds } from '../follows'
import { profileCleared, selectRecord } from '../records'
import { selectNotice } from '../ui'

import {
  exportOpmlFile,
  importOpmlFile,
  retryFailedFeeds,
  selectOpmlFileErrorCode,
  selectOpmlImport,
  stopOpmlImport
} from '.'

const shows = [historyShow, scienceShow]
const deadFeed = { title: 'Gone', feedUrl: 'https://feeds.example/gone.xml' }

const serveShows = (servedShows) => mswServer.use(...createPodcastHandlers({ shows: servedShows }))

function importText({ store, device }, text) {
  device.documents.pickedFile = { name: 'shows.opml', text }
  return store.dispatch(importOpmlFile())
}

const importFeeds = (app, feeds) => importText(app, formatOpml({ title: 'Shows', feeds }))

beforeEach(() => serveShows(shows))

describe('OPML import', () => {
  it('follows the working feeds and names the others', async () => {
    const app = await createTestApp()

    await importFeeds(app, [historyShow, deadFeed, scienceShow])

    expect(selectFollowedShowIds(app.store.getState())).toEqual([historyShow.id, scienceShow.id])
    expect(selectOpmlImport(app.store.getState())).toMatchObject({
      status: 'finished',
      feedCount: 3,
      followedCount: 2,
      failures: [{ ...deadFeed, errorCode: 'feed_not_found' }]
    })
  })

  it('leaves an existing follow unchanged', async () => {
    const app = await createTestApp({ records: { follows: [buildFollow(scienceShow)] } })
    const expectedFollow = selectRecord(app.store.getState(), 'follows', scienceShow.id)

    await importFeeds(app, [scienceShow])

    expect(selectRecord(app.store.getState(), 'follows', scienceShow.id)).toBe(expectedFollow)
  })

  it('retries the failed feeds and keeps the count', async () => {
    serveShows([historyShow])
    const app = await createTestApp()
    await importFeeds(app, shows)
    serveShows(shows)

    await app.store.dispatch(retryFailedFeeds())

    expect(selectOpmlImport(app.store.getState())).toMatchObject({
      feedCount: 2,
      followedCount: 2,
      failures: []
    })
  })

  it.each([
    ['it is stopped', stopOpmlImport()],
    ['the listener signs out', profileCleared()]
  ])('follows nothing more after %s', async (_name, action) => {
    const app = await createTestApp()
    const importPromise = importFeeds(app, shows)
    await app.waitForState(selectOpmlImport)

    app.store.dispatch(action)
    await importPromise

    expect(selectFollowedShowIds(app.store.getState())).toEqual([])
  })

  it.each([
    ['not_opml', '<html></html>'],
    ['file_too_large', 'x'.repeat(MAX_OPML_BYTES + 1)]
  ])('rejects a file with the code %s', async (expectedCode, text) => {
    const app = await createTestApp()

    await importText(app, text)

    expect(selectOpmlFileErrorCode(app.store.getState())).toBe(expectedCode)
  })

  it('does nothing when the picker is canceled', async () => {
    const { store } = await createTestApp()
    const expectedState = store.getState().opml

    await store.dispatch(importOpmlFile())

    expect(store.getState().opml).toBe(expectedState)
  })
})

describe('OPML export', () => {
  const createAppFollowing = (followedShows) =>
    createTestApp({ records: { follows: followedShows.map(buildFollow) } })

  it('restores the same follows on another device', async () => {
    const firstApp = await createAppFollowing(shows)
    const secondApp = await createTestApp()

    await firstApp.store.dispatch(exportOpmlFile())
    await importText(secondApp, firstApp.device.documents.exportedFiles[0].text)

    expect(selectFollowedShowIds(secondApp.store.getState())).toEqual(shows.map(({ id }) => id))
  })

  it('writes no incomplete file when a feed URL cannot be loaded', async () => {
    mswServer.use(...createFailingPodcastHandlers('unreachable'))
    const { store, device } = await createAppFollowing(shows)

    await store.dispatch(exportOpmlFile())

    expect(device.documents.exportedFiles).toEqual([])
    expect(selectNotice(store.getState()).messageKey).toBe('podcasts.opml.exportNeedsConnection')
  })

  it('reports a show that the server no longer knows', async () => {
    const { store, device } = await createAppFollowing([scienceShow, buildShow({ id: 'removed' })])

    await store.dispatch(exportOpmlFile())

    expect(parseOpml(device.documents.exportedFiles[0].text)).toHaveLength(1)
    expect(selectNotice(store.getState()).values).toEqual({ count: 1, omittedCount: 1 })
  })
})
