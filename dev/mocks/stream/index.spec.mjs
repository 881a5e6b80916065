import { ICY_INTERVAL_BYTES } from './createIcyInterleaver.mjs'
import { startStreamServer } from './index.mjs'

let server

beforeEach(async () => {
  server = await startStreamServer()
})

afterEach(() => server.close())

async function readBytes(response, byteCount) {
  let bytes = Buffer.alloc(0)
  for await (const chunk of response.body) {
    bytes = Buffer.concat([bytes, chunk])
    if (bytes.length >= byteCount) break
  }
  return bytes
}

it('starts a stream at an MP3 frame header', async () => {
  const bytes = await readBytes(await fetch(server.getStreamUrl('jazz')), 2)

  expect(bytes.readUInt16BE()).toBe(0xfffb)
})

it('inserts the song title when the client asks for ICY metadata', async () => {
  server.setTitle('jazz', 'Trio - Song')

  const response = await fetch(server.getStreamUrl('jazz'), { headers: { 'Icy-MetaData': '1' } })
  const bytes = await readBytes(response, ICY_INTERVAL_BYTES + 64)

  const metadata = bytes.subarray(ICY_INTERVAL_BYTES + 1, ICY_INTERVAL_BYTES + 33)
  expect(bytes[ICY_INTERVAL_BYTES]).toBe(2)
  expect(metadata.toString()).toBe("StreamTitle='Trio - Song';".padEnd(32, '\0'))
})

it('closes an open connection when the stream drops', async () => {
  const response = await fetch(server.getStreamUrl('jazz'))

  server.setBehavior('jazz', { mode: 'drop' })

  await expect(response.arrayBuffer()).rejects.toThrow('terminated')
  expect(server.listConnections('jazz')).toMatchObject([{ isOpen: false }])
})

it('refuses only the selected stream', async () => {
  server.setBehavior('jazz', { mode: 'refuse', status: 451 })

  const jazzResponse = await fetch(server.getStreamUrl('jazz'))
  const newsResponse = await fetch(server.getStreamUrl('news'))

  expect([jazzResponse.status, newsResponse.status]).toEqual([451, 200])
})

it('serves a playlist with the given content type', async () => {
  const playlist = { contentType: 'Audio/X-SCPLS', body: '[playlist]\r\n' }
  server.setBehavior('jazz.pls', { mode: 'document', ...playlist })

  const response = await fetch(server.getStreamUrl('jazz.pls'))

  expect(response.headers.get('Content-Type')).toBe(playlist.contentType)
  expect(await response.text()).toBe(playlist.body)
})
