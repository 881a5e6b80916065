import { getByteCount, loadStreamLoop, STREAM_BITRATE_KBPS } from '../audio/index.mjs'

import { createIcyInterleaver, ICY_INTERVAL_BYTES } from './createIcyInterleaver.mjs'

// Like Icecast, the server starts each connection with about 64 KiB of past audio.
const BURST_MS = 4200
const WRITE_INTERVAL_MS = 200

const getByteOffset = (timeMs) =>
  getByteCount({ durationMs: timeMs, bitrateKbps: STREAM_BITRATE_KBPS })

function sliceLoop(loop, startOffset, endOffset) {
  const startIndex = startOffset % loop.length
  const rotatedLoop = Buffer.concat([loop.subarray(startIndex), loop.subarray(0, startIndex)])
  return Buffer.alloc(endOffset - startOffset, rotatedLoop)
}

/** Writes the station's music in real time, from the live edge, until the connection closes. */
export async function sendLiveAudio(request, response, { stationId, getTitle, isStalled }) {
  const loop = await loadStreamLoop(stationId)
  if (response.destroyed) return

  const hasMetadata = request.get('Icy-MetaData') === '1'
  const encodeChunk = hasMetadata ? createIcyInterleaver(getTitle) : (audio) => audio
  response.set({
    'Content-Type': 'audio/mpeg',
    'icy-br': STREAM_BITRATE_KBPS,
    ...(hasMetadata && { 'icy-metaint': ICY_INTERVAL_BYTES })
  })

  let sentOffset = getByteOffset(Date.now() - BURST_MS)
  function writeElapsedAudio() {
    const liveOffset = getByteOffset(Date.now())
    if (isStalled() || response.writableEnded || liveOffset <= sentOffset) return
    response.write(encodeChunk(sliceLoop(loop, sentOffset, liveOffset)))
    sentOffset = liveOffset
  }

  const timer = setInterval(writeElapsedAudio, WRITE_INTERVAL_MS)
  response.on('close', () => clearInterval(timer))
  writeElapsedAudio()
}
