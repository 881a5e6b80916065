import {
  createDownloadsApp,
  flushPromises,
  installDownloadServers
} from '../../../test/factories/downloads'
import { buildEpisode, scienceShow } from '../../../test/factories/podcasts'
import { createFailingPodcastHandlers } from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import {
  downloadsRemoved,
  selectDownloadedEpisodes,
  selectDownloads,
  selectUnfinishedDownloads
} from '../downloads'
import { pausePlayback, playItem } from '../player'
import { selectEpisodePosition } from '../positions'
import { syncNow } from '../sync'

import {
  answerDownloadRule,
  checkDownloadRules,
  saveDownloadRule,
  selectRuleEntry,
  stopDownloadRule
} from '.'

let episodes, publisher, app

afterEach(() => jest.useRealTimers())

beforeEach(async () => {
  jest.useFakeTimers()
  const servers = installDownloadServers()
  episodes = servers.episodes
  publisher = servers.publisher
  app = await createDownloadsApp(publisher)
})

const listDownloadedIds = ({ store } = app) =>
  selectDownloadedEpisodes(store.getState()).map(({ episode }) => episode.id)

const getEntry = ({ store }) => selectRuleEntry(store.getState(), scienceShow.id)

async function waitForEmptyQueue({ waitForState } = app) {
  await waitForState((state) => selectUnfinishedDownloads(state).length === 0)
  await flushPromises()
}

async function saveRule(fields) {
  const rule = { count: 3, mode: 'keepUpdated', wifiOnly: false, ...fields }
  app.store.dispatch(saveDownloadRule({ show: scienceShow, episodes, ...rule }))
  await waitForEmptyQueue()
}

function publishEpisode(id = 'new', publishedAt = '2026-04-01T00:00:00.000Z') {
  episodes.unshift(buildEpisode({ id, showId: scienceShow.id, publishedAt }))
  return episodes[0]
}

async function checkRules() {
  await app.store.dispatch(checkDownloadRules())
  await waitForEmptyQueue()
}

it('downloads the latest episodes once, and no later ones', async () => {
  await saveRule({ mode: 'once' })
  publishEpisode()

  await checkRules()

  expect(listDownloadedIds()).toEqual(['tides-1', 'tides-2', 'tides-3'])
})

describe('keeping a show up to date', () => {
  beforeEach(() => saveRule())

  it('replaces the oldest episode on foreground', async () => {
    const episode = publishEpisode()

    app.device.appState.simulateForeground()
    await app.waitForDownload(episode, 'done')

    expect(listDownloadedIds()).toEqual(['new', 'tides-1', 'tides-2'])
    expect(app.listFileNames()).not.toContain('tides-3.mp3')
  })

  it('runs at launch', async () => {
    const episode = publishEpisode()

    const nextApp = await app.restart()
    await nextApp.waitForDownload(episode, 'done')

    expect(listDownloadedIds(nextApp)).toEqual(['new', 'tides-1', 'tides-2'])
  })

  it('keeps the oldest until its replacement is complete', async () => {
    publisher.setFault('stall')
    const episode = publishEpisode()

    await app.store.dispatch(checkDownloadRules())
    await app.waitForStall(episode)

    expect(listDownloadedIds()).toEqual(['tides-1', 'tides-2', 'tides-3'])
  })

  it('removes a playing episode only when it stops, and keeps its position', async () => {
    await app.store.dispatch(playItem({ type: 'episode', id: 'tides-3' }))
    await flushPromises()
    app.device.audioPlayer.simulateProgress(432, 2400)
    publishEpisode()
    await checkRules()
    expect(listDownloadedIds()).toContain('tides-3')

    app.store.dispatch(pausePlayback())
    await flushPromises()

    expect(listDownloadedIds()).not.toContain('tides-3')
    expect(selectEpisodePosition(app.store.getState(), 'tides-3').positionSec).toBe(432)
  })

  it('neither counts nor removes an episode that was downloaded individually', async () => {
    await app.downloadEpisode(episodes[4])
    publishEpisode()

    await checkRules()

    expect(listDownloadedIds()).toEqual(['new', 'tides-1', 'tides-2', 'tides-5'])
  })

  it('does not fetch a deleted episode again', async () => {
    app.store.dispatch(downloadsRemoved(['tides-1']))

    await checkRules()

    expect(listDownloadedIds()).toEqual(['tides-2', 'tides-3'])
  })

  it('settles when the publisher withdraws the newest episode', async () => {
    episodes.shift()

    await checkRules()
    await checkRules()

    expect(listDownloadedIds()).toEqual(['tides-2', 'tides-3', 'tides-4'])
    expect(publisher.audioRequests).toHaveLength(4)
  })

  it('drops a queued episode that newer ones have superseded', async () => {
    app.device.networkMonitor.simulateChange({ isConnected: true, type: 'cellular' })
    await saveRule({ count: 1, wifiOnly: true })
    publishEpisode('first')
    await app.store.dispatch(checkDownloadRules())

    publishEpisode('second', '2026-04-02T00:00:00.000Z')
    await app.store.dispatch(checkDownloadRules())

    const queuedDownloads = selectUnfinishedDownloads(app.store.getState())
    expect(queuedDownloads.map(({ episode }) => episode.id)).toEqual(['second'])
  })

  it('removes nothing when the feed is empty', async () => {
    episodes.length = 0

    await checkRules()

    expect(listDownloadedIds()).toHaveLength(3)
  })

  it('removes nothing when the server is unreachable', async () => {
    mswServer.use(...createFailingPodcastHandlers('unreachable'))

    await checkRules()

    expect(listDownloadedIds()).toHaveLength(3)
  })

  it('applies a lower count at once', async () => {
    await saveRule({ count: 1 })

    expect(listDownloadedIds()).toEqual(['tides-1'])
  })

  it('keeps the downloads and fetches no more once it is stopped', async () => {
    app.store.dispatch(stopDownloadRule(scienceShow.id))
    publishEpisode()

    await checkRules()

    expect(listDownloadedIds()).toEqual(['tides-1', 'tides-2', 'tides-3'])
  })

  it('stays active after its own sync', async () => {
    await app.store.dispatch(syncNow())

    expect(getEntry(app).status).toBe('active')
  })
})

describe('a rule from another device', () => {
  let otherApp

  const answerRule = (isAccepted) =>
    otherApp.store.dispatch(answerDownloadRule({ rule: getEntry(otherApp).rule, isAccepted }))

  beforeEach(async () => {
    await saveRule({ count: 1 })
    await app.store.dispatch(syncNow())
    otherApp = await createDownloadsApp(publisher)
    await otherApp.waitForState(() => getEntry(otherApp)?.show)
  })

  it('waits for confirmation', () => {
    expect(getEntry(otherApp)).toMatchObject({ status: 'pending', show: scienceShow })
    expect(selectDownloads(otherApp.store.getState())).toEqual([])
  })

  it('runs once it is accepted', async () => {
    await answerRule(true)
    await waitForEmptyQueue(otherApp)

    expect(listDownloadedIds(otherApp)).toEqual(['tides-1'])
  })

  it('can be declined on this device alone', async () => {
    await answerRule(false)
    await otherApp.store.dispatch(syncNow())
    await otherApp.store.dispatch(checkDownloadRules())
    await app.store.dispatch(syncNow())

    expect(selectDownloads(otherApp.store.getState())).toEqual([])
    expect(getEntry(app).status).toBe('active')
  })

  it('waits again after it was changed elsewhere', async () => {
    await answerRule(true)
    await jest.advanceTimersByTimeAsync(1)
    await saveRule({ count: 5 })
    await app.store.dispatch(syncNow())

    await otherApp.store.dispatch(syncNow())

    expect(getEntry(otherApp).status).toBe('pending')
  })
})
