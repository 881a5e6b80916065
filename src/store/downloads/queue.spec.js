import {
  buildAudio,
  createDownloadsApp,
  episodeDetails,
  flushPromises,
  installDownloadServers
} from '../../../test/factories/downloads'
import { scienceShow } from '../../../test/factories/podcasts'
import { createFailingPodcastHandlers } from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { deleteAccount, signOut } from '../account'
import { pausePlayback, playItem } from '../player'
import { selectEpisodeDetails } from '../podcasts'
import { toggleAirplaneMode } from '../settings'
import { syncNow } from '../sync'

import {
  downloadsQueued,
  downloadsRemoved,
  getDownloadedFiles,
  selectDownloadedEpisodes,
  selectDownloads,
  selectStoredEpisodeDetails
} from '.'

let episodes, episode, publisher, app

afterEach(() => jest.useRealTimers())

beforeEach(async () => {
  jest.useFakeTimers()
  const servers = installDownloadServers()
  episodes = servers.episodes
  publisher = servers.publisher
  episode = episodes[0]
  app = await createDownloadsApp(publisher)
})

const listStates = () => episodes.slice(0, 3).map((item) => app.getDownload(item)?.state)

async function startStalledDownload() {
  publisher.setFault('stall')
  app.queueEpisode(episode)
  await app.waitForStall(episode)
  publisher.setFault(undefined)
}

describe('a finished download', () => {
  it('holds the audio and the artwork, under names made from ids', async () => {
    await app.downloadEpisode(episode)

    expect(app.listFileNames()).toEqual(['tides-1.mp3', 'tides.artwork.jpg'])
    expect(app.readAudio(episode)).toEqual(buildAudio(episode.audioUrl))
  })

  it('plays from its file', async () => {
    await app.downloadEpisode(episode)

    await app.store.dispatch(playItem({ type: 'episode', id: episode.id }))
    await flushPromises()

    expect(app.device.audioPlayer.loadedUrl).toBe('file:///downloads/tides-1.mp3')
  })

  it('keeps its notes and chapters when the podcast cache has lost them', async () => {
    await app.downloadEpisode(episode)
    const { values } = app.device.storage
    app.store.dispatch(toggleAirplaneMode())
    ;[...values.keys()]
      .filter((key) => key.startsWith('cache:'))
      .forEach((key) => values.delete(key))

    const state = (await app.restart()).store.getState()

    expect(selectEpisodeDetails(state, episode.id)).toBeUndefined()
    expect(selectStoredEpisodeDetails(state, episode.id)).toEqual(episodeDetails)
  })

  it('gets missing notes and artwork at the next foreground', async () => {
    publisher.hasImages = false
    mswServer.use(...createFailingPodcastHandlers('unreachable'))
    await app.downloadEpisode(episode)
    mswServer.resetHandlers()
    installDownloadServers()
    publisher.hasImages = true

    app.device.appState.simulateBackground()
    app.device.appState.simulateForeground()
    await app.waitForState(() => app.getDownload(episode).artworkPath)

    expect(app.store.getState().downloads.details[episode.id]).toEqual(episodeDetails)
  })

  it('fails when its file has disappeared', async () => {
    await app.downloadEpisode(episode)
    app.fileSystem.files.delete('tides-1.mp3')

    expect(await app.store.dispatch(getDownloadedFiles(episode.id))).toBeNull()
    expect(app.getDownload(episode)).toMatchObject({ state: 'failed', error: 'file_missing' })
  })
})

describe('the queue', () => {
  it('does not accept a guest’s request', async () => {
    const guestApp = await createDownloadsApp(publisher, { isGuest: true })

    guestApp.queueEpisode(episode)

    expect(guestApp.getDownload(episode)).toBeUndefined()
  })

  it('runs two downloads at a time, in order', () => {
    episodes.slice(0, 3).forEach(app.queueEpisode)

    expect(listStates()).toEqual(['downloading', 'downloading', 'queued'])
  })

  it('starts the next download when one is cancelled', () => {
    episodes.slice(0, 3).forEach(app.queueEpisode)

    app.store.dispatch(downloadsRemoved([episode.id]))

    expect(listStates()).toEqual([undefined, 'downloading', 'downloading'])
  })

  it('ends the request and removes the partial file on cancel', async () => {
    await startStalledDownload()

    app.store.dispatch(downloadsRemoved([episode.id]))
    await flushPromises()

    expect(app.fileSystem.requests.at(-1).signal.aborted).toBe(true)
    expect(app.listFileNames()).toEqual([])
  })

  it('ends the request at once when the airplane switch is turned on', async () => {
    await startStalledDownload()

    app.store.dispatch(toggleAirplaneMode())

    expect(app.fileSystem.requests.at(-1).signal.aborted).toBe(true)
    expect(app.getDownload(episode).state).toBe('queued')
  })

  it('continues when the airplane switch is turned off', async () => {
    await startStalledDownload()
    app.store.dispatch(toggleAirplaneMode())

    app.store.dispatch(toggleAirplaneMode())
    await app.waitForDownload(episode, 'done')

    expect(publisher.audioRequests.map(({ headers }) => headers.Range)).toEqual([
      undefined,
      'bytes=20000-'
    ])
  })

  it('uses no retry while the network comes and goes', async () => {
    await startStalledDownload()

    for (let dropCount = 0; dropCount < 6; dropCount++) {
      app.device.networkMonitor.simulateChange({ isConnected: false })
      app.device.networkMonitor.simulateChange({ isConnected: true })
    }
    await app.waitForDownload(episode, 'done')

    expect(app.readAudio(episode)).toEqual(buildAudio(episode.audioUrl))
  })

  it('holds a Wi-Fi only download on mobile data, and runs it on Wi-Fi', async () => {
    app.device.networkMonitor.simulateChange({ isConnected: true, type: 'cellular' })
    app.store.dispatch(downloadsQueued({ episodes: [episode], show: scienceShow, wifiOnly: true }))
    await app.downloadEpisode(episodes[1])
    expect(app.getDownload(episode).state).toBe('queued')

    app.device.networkMonitor.simulateChange({ isConnected: true, type: 'wifi' })

    expect(app.getDownload(episode).state).toBe('downloading')
  })

  it('keeps the identity of the finished list while another download runs', async () => {
    await app.downloadEpisode(episodes[1])
    const expected = selectDownloadedEpisodes(app.store.getState())

    await startStalledDownload()

    expect(selectDownloadedEpisodes(app.store.getState())).toBe(expected)
  })
})

describe('deleting', () => {
  it('keeps artwork that another download shares', async () => {
    await app.downloadEpisode(episode)
    await app.downloadEpisode(episodes[1])

    app.store.dispatch(downloadsRemoved([episode.id]))
    await flushPromises()

    expect(app.listFileNames()).toEqual(['tides-2.mp3', 'tides.artwork.jpg'])
  })

  it('removes the file of a playing episode only when it stops', async () => {
    await app.downloadEpisode(episode)
    await app.store.dispatch(playItem({ type: 'episode', id: episode.id }))

    app.store.dispatch(downloadsRemoved([episode.id]))
    await flushPromises()
    expect(app.listFileNames()).toContain('tides-1.mp3')

    app.store.dispatch(pausePlayback())
    await flushPromises()
    expect(app.listFileNames()).toEqual([])
  })

  it.each([
    ['signing out', signOut],
    ['deleting the account', deleteAccount]
  ])('%s clears finished and running downloads', async (name, leaveAccount) => {
    await app.downloadEpisode(episodes[1])
    await startStalledDownload()

    await app.store.dispatch(leaveAccount())
    await flushPromises()

    expect(selectDownloads(app.store.getState())).toEqual([])
    expect(app.listFileNames()).toEqual([])
  })

  it('the account on another device clears this one at its next sync', async () => {
    await app.downloadEpisode(episode)
    const otherApp = await createDownloadsApp(publisher)

    await otherApp.store.dispatch(deleteAccount())
    await app.store.dispatch(syncNow())
    await flushPromises()

    expect(app.listFileNames()).toEqual([])
  })
})
