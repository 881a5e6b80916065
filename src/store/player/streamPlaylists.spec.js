import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { buildStation, jazzStation } from '../../../test/factories/stations'

import { selectNowPlaying } from '.'

const PLS_URL = 'https://radio.example/listen.pls'
const M3U_URL = 'https://radio.example/listen.m3u'
const M3U8_URL = 'https://radio.example/listen.m3u8'
const PLAIN_URL = 'https://radio.example/listen'
const WORKING_URL = 'https://mirror.example/live'
const DEAD_URL = 'https://dead.example/live'
const HANGING_URL = 'https://hanging.example/live'
const HLS_MANIFEST = '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\nsegment1.aac\n'

beforeEach(() => jest.useFakeTimers())

function getLoadResult({ url, isHls }) {
  if (url === HANGING_URL) return 'pending'
  return isHls || url.startsWith(WORKING_URL) ? 'playing' : 'failed'
}

async function playStreamUrl(streamUrl, probeResponses) {
  const station = buildStation({ streamUrl })
  const app = await createPlayerTestApp({ stations: [station, jazzStation] })
  app.audioPlayer.getLoadResult = getLoadResult
  app.device.streamProbe.responses = probeResponses
  await app.playStation(station)
  return app
}

describe('a playlist URL', () => {
  it('plays a PLS with a BOM and CRLF that is served as binary data', async () => {
    const text = `\uFEFF[playlist]\r\nNumberOfEntries=1\r\nFile1=${WORKING_URL}\r\n`

    const app = await playStreamUrl(PLS_URL, {
      [PLS_URL]: { contentType: 'application/octet-stream', text }
    })

    expect(app.listLoadedUrls()).toEqual([WORKING_URL])
  })

  it('resolves a playlist without an extension after the player fails', async () => {
    const app = await playStreamUrl(PLAIN_URL, {
      [PLAIN_URL]: { contentType: 'audio/mpeg', text: `[playlist]\nFile1=${WORKING_URL}` }
    })

    expect(app.listLoadedUrls()).toEqual([PLAIN_URL, WORKING_URL])
  })

  it('plays audio that is served under a playlist name', async () => {
    const url = `${WORKING_URL}.pls`

    const app = await playStreamUrl(url, {
      [url]: { contentType: 'audio/mpeg', isComplete: false }
    })

    expect(app.getStatus()).toBe('playing')
  })

  it('tries the entries in order within one attempt', async () => {
    const text = `#EXTM3U\n${DEAD_URL}\n# backup\n${WORKING_URL}\n`

    const app = await playStreamUrl(M3U_URL, { [M3U_URL]: { text } })

    expect(app.listLoadedUrls()).toEqual([DEAD_URL, WORKING_URL])
    expect(app.getStatus()).toBe('playing')
  })

  it('leaves an entry that hangs after 5 s', async () => {
    const app = await playStreamUrl(M3U_URL, {
      [M3U_URL]: { text: `${HANGING_URL}\n${WORKING_URL}` }
    })

    await advanceTime(5000)

    expect(app.audioPlayer.loadedUrl).toBe(WORKING_URL)
  })

  it('reports the refusal of an entry', async () => {
    const app = await playStreamUrl(M3U_URL, {
      [M3U_URL]: { text: DEAD_URL },
      [DEAD_URL]: { status: 451 }
    })

    expect(app.getErrorMessage()).toBe('Not available in your country.')
  })

  it('reads a playlist that points to itself once', async () => {
    const app = await playStreamUrl(M3U_URL, { [M3U_URL]: { text: M3U_URL } })

    expect(app.getStatus()).toBe('error')
    expect(app.device.streamProbe.requests).toHaveLength(1)
  })

  it.each([
    [3, 'playing'],
    [4, 'error']
  ])('with %i nested playlists ends in the state %s', async (depth, expectedStatus) => {
    const getUrl = (index) => (index < depth ? `https://radio.example/${index}.m3u` : WORKING_URL)
    const responses = Object.fromEntries(
      Array.from({ length: depth }, (_, index) => [getUrl(index), { text: getUrl(index + 1) }])
    )

    const app = await playStreamUrl(getUrl(0), responses)

    expect(app.getStatus()).toBe(expectedStatus)
  })

  it('refuses a playlist past the size limit', async () => {
    const app = await playStreamUrl(M3U_URL, {
      [M3U_URL]: { text: WORKING_URL, isComplete: false }
    })

    expect(app.getStatus()).toBe('error')
  })

  it('never opens a local file that a playlist names', async () => {
    const app = await playStreamUrl(M3U_URL, { [M3U_URL]: { text: '#EXTM3U\nfile:///a.mp3' } })

    expect(app.listLoadedUrls()).toEqual([])
  })

  it('is resolved again on a reconnect, and never replaced by its entry', async () => {
    const app = await playStreamUrl(M3U_URL, { [M3U_URL]: { text: WORKING_URL } })
    app.device.streamProbe.responses[M3U_URL] = { text: `${WORKING_URL}-2` }

    app.audioPlayer.simulateFailure()
    await advanceTime(2000)

    expect(app.audioPlayer.loadedUrl).toBe(`${WORKING_URL}-2`)
    expect(app.select(selectNowPlaying).station.streamUrl).toBe(M3U_URL)
  })

  it('silences the previous station while it is probed', async () => {
    const station = buildStation({ streamUrl: M3U_URL })
    const streamProbe = { probeUrl: () => new Promise(() => {}) }
    const app = await createPlayerTestApp({
      stations: [station, jazzStation],
      device: { streamProbe }
    })
    await app.playStation(jazzStation)

    await app.playStation(station)

    expect(app.audioPlayer.loadedUrl).toBeNull()
  })
})

describe('HLS', () => {
  it.each([
    ['without an extension', PLAIN_URL, 'Application/X-MpegURL; charset=UTF-8'],
    ['labelled as a plain list', M3U_URL, 'audio/x-mpegurl'],
    ['with the wrong content type', M3U8_URL, 'text/html']
  ])('gives a manifest %s to the player as HLS', async (_, url, contentType) => {
    const app = await playStreamUrl(url, { [url]: { contentType, text: HLS_MANIFEST } })

    expect(app.audioPlayer.loadedSources.at(-1)).toMatchObject({ url, isHls: true })
  })

  it('treats a plain list named .m3u8 as a list', async () => {
    const app = await playStreamUrl(M3U8_URL, {
      [M3U8_URL]: { text: `#EXTM3U\n#EXTINF:-1,Radio\n${WORKING_URL}` }
    })

    expect(app.audioPlayer.loadedSources).toMatchObject([{ url: WORKING_URL, isHls: false }])
  })
})
