import path from 'node:path'

import express from 'express'

import { createLogoImage } from '../images.mjs'
import { listenOnLoopback } from '../listenOnLoopback.mjs'

import { sendLiveAudio } from './sendLiveAudio.mjs'
import { getScheduledSongTitle } from './songTitles.mjs'

/**
 * How a stream answers. `stall` and `drop` also apply to the connections that are open.
 * @typedef {{ mode: 'play', closeAfterMs?: number }
 *   | { mode: 'stall' }
 *   | { mode: 'drop' }
 *   | { mode: 'refuse', status: number }
 *   | { mode: 'redirect', location: string }
 *   | { mode: 'document', contentType: string, body: string }} StreamBehavior
 */

/** As a station id, selects every stream. */
const ALL_STREAMS = '*'

const isSelected = (stationId, selector) => selector === ALL_STREAMS || selector === stationId

/** An Icecast-style server with a stream at /streams/<id> and a logo at /logos/<id> for any id. */
export async function startStreamServer({ port } = {}) {
  const behaviors = new Map()
  const titles = new Map()
  const connections = []
  const startTimeMs = Date.now()

  const getBehavior = (stationId) =>
    behaviors.get(stationId) ?? behaviors.get(ALL_STREAMS) ?? { mode: 'play' }

  const getTitle = (stationId) =>
    titles.get(stationId) ?? getScheduledSongTitle(stationId, Date.now() - startTimeMs)

  const selectConnections = (selector) =>
    connections.filter(({ stationId }) => isSelected(stationId, selector))

  /** @param {StreamBehavior} behavior */
  function setBehavior(stationId, behavior) {
    if (stationId === ALL_STREAMS) behaviors.clear()
    behaviors.set(stationId, behavior)
    if (behavior.mode === 'drop') {
      for (const { response } of selectConnections(stationId)) response.destroy()
    }
  }

  function setTitle(stationId, title) {
    titles.set(stationId, title)
  }

  /** Every request for the stream so far, oldest first. */
  function listConnections(stationId = ALL_STREAMS) {
    return selectConnections(stationId).map(({ response, ...connection }) => ({
      ...connection,
      isOpen: !response.destroyed && !response.writableEnded
    }))
  }

  async function handleStreamRequest(request, response) {
    const { stationId } = request.params
    const behavior = getBehavior(stationId)
    connections.push({ stationId, timeMs: Date.now(), headers: request.headers, response })

    switch (behavior.mode) {
      case 'drop':
        return response.destroy()
      case 'refuse':
        return response.sendStatus(behavior.status)
      case 'redirect':
        return response.redirect(behavior.location)
      case 'document':
        return response.setHeader('Content-Type', behavior.contentType).end(behavior.body)
      default:
        await sendLiveAudio(request, response, {
          stationId,
          getTitle: () => getTitle(stationId),
          isStalled: () => getBehavior(stationId).mode === 'stall'
        })
        if (behavior.closeAfterMs) setTimeout(() => response.end(), behavior.closeAfterMs).unref()
    }
  }

  const app = express()
  app.use((request, response, next) => {
    // The preview measures the level through Web Audio, which needs CORS.
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': '*',
      'Access-Control-Expose-Headers': '*',
      'Cache-Control': 'no-store'
    })
    next()
  })
  app.get('/streams/:stationId', handleStreamRequest)
  app.get('/logos/:stationId', (request, response) => {
    response.set('Cache-Control', 'max-age=86400')
    response.type('png').send(createLogoImage(request.params.stationId))
  })
  // A browser cannot read ICY metadata, so the preview polls Icecast's status document.
  app.get('/status-json.xsl', (request, response) => {
    const stationId = path.posix.basename(String(request.query.mount))
    response.json({ icestats: { source: { title: getTitle(stationId) } } })
  })
  app.put('/control/streams/:stationId/behavior', express.json(), (request, response) => {
    setBehavior(request.params.stationId, request.body)
    response.sendStatus(204)
  })

  const { url, close } = await listenOnLoopback(app, port)
  return {
    url,
    serverEnvironment: {},
    close,
    getStreamUrl: (stationId) => `${url}/streams/${stationId}`,
    setBehavior,
    setTitle,
    listConnections
  }
}
