import {
  AUDIO_BYTES,
  buildAudio,
  createDownloadsApp,
  flushPromises,
  installDownloadServers
} from '../../../test/factories/downloads'
import { i18n } from '../../i18n'
import { selectNotice } from '../ui'

import { RESERVED_BYTES, downloadsRetried } from '.'
import { RETRY_DELAYS_MS } from './transfer/runDownload'
import { STALL_TIMEOUT_MS } from './transfer/transferFile'

const LOGIN_PAGE = {
  status: 200,
  headers: { 'content-type': 'text/html; charset=utf-8' },
  body: Buffer.alloc(9000, '<p>Sign in')
}
const ALL_RETRIES_MS = RETRY_DELAYS_MS.reduce((sum, delayMs) => sum + delayMs)

let episode, publisher, app

beforeEach(async () => {
  jest.useFakeTimers()
  const servers = installDownloadServers()
  episode = servers.episodes[0]
  publisher = servers.publisher
  app = await createDownloadsApp(publisher)
})

afterEach(() => jest.useRealTimers())

const withHeaders = (response, headers) => ({
  ...response,
  headers: { ...response.headers, ...headers }
})

const truncate = (response) => ({ ...response, fault: 'truncate' })

/** Changes the responses in turn; later ones are served normally. */
function planResponses(...changes) {
  publisher.changeAudioResponse = (response, headers) =>
    changes.length > 0 ? changes.shift()(response, headers) : response
}

/** Returns once the first attempt is over or has stalled. */
async function startDownload() {
  app.queueEpisode(episode)
  await app.waitForState((state) => state.downloads.details[episode.id])
  await jest.advanceTimersByTimeAsync(0)
  await flushPromises()
}

async function runAllAttempts() {
  await startDownload()
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS)
  await flushPromises()
  return app.getDownload(episode)
}

const listRanges = () => publisher.audioRequests.map(({ headers }) => headers.Range)

describe('a response that is not the episode', () => {
  it.each([
    ['a Wi-Fi login page', () => LOGIN_PAGE, 'not_audio'],
    [
      'an empty body',
      (response) => withHeaders({ ...response, body: Buffer.alloc(0) }, { 'content-length': '0' }),
      'not_audio'
    ],
    [
      'a short message without a type',
      () => ({ status: 200, headers: {}, body: Buffer.from('Access denied') }),
      'not_audio'
    ],
    [
      'a compressed body',
      (response) => withHeaders(response, { 'content-encoding': 'gzip' }),
      'not_audio'
    ],
    ['status 404', (response) => ({ ...response, status: 404 }), 'refused'],
    [
      'a body that ends early without an error',
      (response) => ({ ...response, body: response.body.subarray(0, 5000) }),
      'incomplete'
    ],
    ['a cut transfer', truncate, 'connection'],
    ['no connection to the publisher', () => null, 'connection']
  ])('%s fails after three retries', async (name, changeResponse, error) => {
    publisher.changeAudioResponse = changeResponse

    expect(await runAllAttempts()).toMatchObject({ state: 'failed', error, localPath: null })
    expect(publisher.audioRequests).toHaveLength(4)
  })

  it('can be retried by the listener', async () => {
    publisher.changeAudioResponse = () => LOGIN_PAGE
    await runAllAttempts()
    planResponses()

    app.store.dispatch(downloadsRetried([episode.id]))
    await app.waitForDownload(episode, 'done')

    expect(app.readAudio(episode)).toEqual(buildAudio(episode.audioUrl))
  })
})

it.each([
  ['without a length', { 'content-length': undefined }],
  ['labelled as binary data', { 'content-type': 'application/octet-stream' }],
  ['labelled as plain text', { 'content-type': 'text/plain' }]
])('accepts audio %s', async (name, headers) => {
  planResponses((response) => withHeaders(response, headers))

  expect(await runAllAttempts()).toMatchObject({ state: 'done', bytes: AUDIO_BYTES })
})

it('identifies the app and asks for no compression', async () => {
  await runAllAttempts()

  expect(publisher.audioRequests[0].headers).toEqual({
    'User-Agent': `Kilocycle/${app.config.appVersion}`,
    'Accept-Encoding': 'identity'
  })
})

it('gives up a stalled connection and continues', async () => {
  planResponses((response) => ({ ...response, fault: 'stall' }))
  await startDownload()

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + RETRY_DELAYS_MS[0])

  expect(app.getDownload(episode).state).toBe('done')
})

it('counts retries anew after the app was in the background', async () => {
  planResponses(truncate, truncate, truncate, truncate)
  await startDownload()

  app.device.appState.simulateBackground()
  await jest.advanceTimersByTimeAsync(2 * ALL_RETRIES_MS)

  expect(app.getDownload(episode).state).toBe('done')
})

describe('after a cut transfer', () => {
  const expectAudio = (version) =>
    expect(app.readAudio(episode)).toEqual(buildAudio(episode.audioUrl, version))

  it('only the rest is requested', async () => {
    planResponses(truncate, truncate)

    await runAllAttempts()

    expect(listRanges()).toEqual([undefined, 'bytes=20000-', 'bytes=30000-'])
    expectAudio(1)
  })

  it('no segment file is left', async () => {
    planResponses(truncate, truncate)

    await runAllAttempts()

    expect(app.listFileNames()).toEqual(['tides-1.mp3', 'tides.artwork.jpg'])
  })

  it('a file with other ads replaces the partial one', async () => {
    planResponses((response) => {
      publisher.version = 2
      return truncate(response)
    })

    await runAllAttempts()

    expectAudio(2)
  })

  it('a login page neither damages nor discards the partial file', async () => {
    planResponses(truncate, () => LOGIN_PAGE)

    await runAllAttempts()

    expect(listRanges().at(-1)).toBe('bytes=20000-')
    expectAudio(1)
  })

  it.each([
    ['another offset', { 'content-range': 'bytes 0-39999/40000' }],
    ['another length', { 'content-range': 'bytes 20000-40999/41000' }],
    ['another ETag, from a server that ignores If-Range', { etag: '"2"' }]
  ])('a range with %s restarts the download', async (name, headers) => {
    planResponses(truncate, (response) => withHeaders(response, headers))

    await runAllAttempts()

    expect(listRanges()).toEqual([undefined, 'bytes=20000-', undefined])
    expectAudio(1)
  })

  it('status 416 restarts the download', async () => {
    planResponses(truncate, (response) => ({ ...response, status: 416 }))

    await runAllAttempts()

    expect(listRanges()).toEqual([undefined, 'bytes=20000-', undefined])
  })

  it('a file with only a weak ETag is not resumed', async () => {
    planResponses((response) => truncate(withHeaders(response, { etag: 'W/"1"' })))

    await runAllAttempts()

    expect(listRanges()).toEqual([undefined, undefined])
  })
})

describe('low storage', () => {
  const NO_SPACE = { state: 'failed', error: 'no_space' }

  it('fails before any request, with a notice', async () => {
    app.fileSystem.capacityBytes = RESERVED_BYTES - 1

    expect(await runAllAttempts()).toMatchObject(NO_SPACE)
    expect(app.fileSystem.requests).toEqual([])
    expect(i18n.t(selectNotice(app.store.getState()).messageKey)).toBe('Not enough space.')
  })

  it('fails without a retry when the response is too large', async () => {
    app.fileSystem.capacityBytes = RESERVED_BYTES + AUDIO_BYTES / 2

    expect(await runAllAttempts()).toMatchObject(NO_SPACE)
    expect(publisher.audioRequests).toHaveLength(1)
  })

  it('fails and frees the partial file when the disk fills during the transfer', async () => {
    app.fileSystem.onChange = () => {
      const hasAudio = [...app.fileSystem.files.values()].some((file) => file.length >= 10_000)
      if (hasAudio) app.fileSystem.capacityBytes = 15_000
    }

    expect(await runAllAttempts()).toMatchObject(NO_SPACE)
    expect(app.listFileNames()).toEqual(['tides.artwork.jpg'])
  })
})
