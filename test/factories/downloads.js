import { downloadEpisode, selectDownload } from '../../src/store/downloads'
import { createTestApp } from '../createTestApp'
import { createFakeFileSystem } from '../device/fileSystem'
import { installAccountBackend } from '../handlers/account'
import { createPodcastHandlers } from '../handlers/podcasts'
import { mswServer } from '../mswServer'

import { signIn } from './account'
import { buildEpisodes, scienceShow } from './podcasts'

export const AUDIO_BYTES = 40_000
export const episodeDetails = {
  notes: [{ kind: 'paragraph', spans: [{ text: 'Recorded at low tide.' }] }],
  chapters: [{ startSec: 0, title: 'The harbour wall' }]
}

/** Content that differs by URL, version and offset. Jest compares text much faster than Buffers. */
export const buildAudio = (url, version = 1) => ''.padEnd(AUDIO_BYTES, `${version}:${url}|`)

/**
 * Serves audio and images to a fake file system, with support for Range and If-Range.
 * `changeAudioResponse(response, requestHeaders)` can return another response, or null for none.
 */
function createFakePublisher() {
  function createAudioResponse({ url, headers }) {
    const audio = Buffer.from(buildAudio(url, publisher.version))
    const etag = `"${publisher.version}"`
    const offset = headers['If-Range'] === etag ? Number(/\d+/.exec(headers.Range)[0]) : 0
    const range = `bytes ${offset}-${AUDIO_BYTES - 1}/${AUDIO_BYTES}`
    return {
      status: offset > 0 ? 206 : 200,
      headers: {
        'content-type': 'audio/mpeg',
        'content-length': `${AUDIO_BYTES - offset}`,
        etag,
        ...(offset > 0 && { 'content-range': range })
      },
      body: audio.subarray(offset)
    }
  }

  const publisher = {
    version: 1,
    audioRequests: [],
    hasImages: true,
    changeAudioResponse: (response) => response,
    /** Applies `fault`, 'truncate' or 'stall', to every later response; undefined ends that. */
    setFault(fault) {
      publisher.changeAudioResponse = (response) => ({ ...response, fault })
    },
    handleRequest(request) {
      if (request.url.endsWith('.png')) {
        const headers = { 'content-type': 'image/png' }
        return publisher.hasImages ? { status: 200, headers, body: Buffer.from('image') } : null
      }
      publisher.audioRequests.push(request)
      return publisher.changeAudioResponse(createAudioResponse(request), request.headers)
    }
  }
  return publisher
}

/** The backend, the publisher and five episodes, newest first, in an array that a test can change. */
export function installDownloadServers() {
  const episodes = buildEpisodes(scienceShow, 5)
  const detailsByEpisodeId = Object.fromEntries(episodes.map(({ id }) => [id, episodeDetails]))
  installAccountBackend()
  mswServer.use(...createPodcastHandlers({ shows: [scienceShow], episodes, detailsByEpisodeId }))
  return { episodes, publisher: createFakePublisher() }
}

/** createTestApp with shorthands for downloads. `options.files` is the downloads directory. */
export async function createDownloadsApp(publisher, { files, device, isGuest = false } = {}) {
  const fileSystem = connectFileSystem(publisher, files)
  const app = await createTestApp({ device: { ...device, fileSystem } })
  if (!isGuest && !device?.storage) await signIn(app)
  return addShorthands(app, publisher)
}

function connectFileSystem(publisher, files) {
  return Object.assign(createFakeFileSystem(new Map(files)), {
    handleRequest: publisher.handleRequest
  })
}

function addShorthands(app, publisher) {
  const { store, waitForState } = app
  const { fileSystem } = app.device
  const getDownload = ({ id }) => selectDownload(store.getState(), id)
  const queueEpisode = (episode) => store.dispatch(downloadEpisode({ episode, show: scienceShow }))

  async function waitForDownload(episode, expectedState) {
    await waitForState(() => getDownload(episode)?.state === expectedState)
    await flushPromises()
    return getDownload(episode)
  }

  return {
    ...app,
    fileSystem,
    getDownload,
    queueEpisode,
    waitForDownload,
    listFileNames: () => [...fileSystem.files.keys()].sort(),
    readAudio: (episode) => fileSystem.files.get(getDownload(episode).localPath).toString(),
    downloadEpisode(episode) {
      queueEpisode(episode)
      return waitForDownload(episode, 'done')
    },
    /** Resolves when a response with the fault 'stall' has delivered its half. */
    async waitForStall({ id }) {
      await waitForState((state) => state.downloads.progress[id]?.receivedBytes >= AUDIO_BYTES / 2)
      await flushPromises()
    },
    async restart(device) {
      const nextFileSystem = connectFileSystem(publisher, fileSystem.files)
      const nextApp = await app.restart({ device: { ...device, fileSystem: nextFileSystem } })
      await nextApp.waitForState((state) => state.downloads.isReconciled)
      return addShorthands(nextApp, publisher)
    }
  }
}

const { setImmediate: setRealImmediate } = jest.requireActual('node:timers')

/** Lets the work finish that needs neither a timer nor a request. */
export const flushPromises = () => new Promise((resolve) => setRealImmediate(resolve))
