import { existsSync } from 'node:fs'
import path from 'node:path'

import { startPodcastServer } from './index.mjs'
import { SAMPLE_SHOWS } from './sampleShows.mjs'

let server
let audioUrl

beforeEach(async () => {
  server = await startPodcastServer()
  audioUrl = `${server.url}/shows/minute-almanac/episodes/1/audio.mp3`
})

afterEach(() => server.close())

async function fetchText(url) {
  return (await fetch(url)).text()
}

it.each(SAMPLE_SHOWS)('has a drawn cover for $slug', ({ slug }) => {
  expect(existsSync(path.join(import.meta.dirname, 'covers', `${slug}.svg`))).toBe(true)
})

it('puts a published episode into the feed', async () => {
  const { slug, feedUrl } = server.createFeed()

  server.publishEpisode(slug, { title: 'Just in' })

  expect(await fetchText(feedUrl)).toContain('<title>Just in</title>')
})

it('declares the true size of the audio in the feed', async () => {
  const response = await fetch(audioUrl, { method: 'HEAD' })

  const feed = await fetchText(server.getFeedUrl('minute-almanac'))
  expect(feed).toContain(`length="${response.headers.get('Content-Length')}"`)
})

it('serves a range while the audio is unchanged', async () => {
  const { headers } = await fetch(audioUrl, { method: 'HEAD' })

  const response = await fetch(audioUrl, {
    headers: { Range: 'bytes=100-199', 'If-Range': headers.get('ETag') }
  })

  expect(response.status).toBe(206)
  expect((await response.arrayBuffer()).byteLength).toBe(100)
})

it('serves the whole file when If-Range names replaced audio', async () => {
  const { headers } = await fetch(audioUrl, { method: 'HEAD' })
  server.replaceAudio()

  const response = await fetch(audioUrl, {
    headers: { Range: 'bytes=100-199', 'If-Range': headers.get('ETag') }
  })

  expect(response.status).toBe(200)
})

it('cuts the transfer in truncate mode', async () => {
  server.setAudioBehavior({ mode: 'truncate' })

  await expect(fetchText(audioUrl)).rejects.toThrow()
})
