import { createMusicFile } from './index.mjs'

const FRAME_BYTES = 192

it('builds a file of the requested duration from whole frames', async () => {
  const file = await createMusicFile({ seed: 'episode-1', durationSec: 120 })

  const frameHeaders = Array.from({ length: file.length / FRAME_BYTES }, (_, frameIndex) =>
    file.readUInt16BE(frameIndex * FRAME_BYTES)
  )
  expect(file).toHaveLength(120 * 8000)
  expect(new Set(frameHeaders)).toEqual(new Set([0xfffb]))
})
