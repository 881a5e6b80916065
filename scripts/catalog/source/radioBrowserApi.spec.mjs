import express from 'express'

import { listenOnLoopback } from '../../../dev/mocks/listenOnLoopback.mjs'
import { buildRadioBrowserRows } from '../../../test/factories/radioBrowserRows.js'

import { downloadRows } from './radioBrowserApi.mjs'

const rows = buildRadioBrowserRows(4500)
const servers = []

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())))

async function startServer(app) {
  const server = await listenOnLoopback(app)
  servers.push(server)
  return server.url
}

/** `getPage` returns the rows for `{ offset, limit }`, or null for a 503 response. */
async function startMirror(getPage = ({ offset, limit }) => rows.slice(offset, offset + limit)) {
  const requests = []
  const app = express()
  app.get('/json/stats', (_, response) =>
    response.json({ stations: rows.length + 900, stations_broken: 900 })
  )
  app.get('/json/stations', (request, response) => {
    requests.push(request)
    const page = getPage({
      offset: Number(request.query.offset),
      limit: Number(request.query.limit)
    })
    if (page) response.json(page)
    else response.sendStatus(503)
  })
  return { host: new URL(await startServer(app)).host, requests }
}

async function downloadFrom(mirrors, onProgress = () => {}) {
  const directory = express().get('/json/servers', (_, response) =>
    response.json(mirrors.map(({ host }) => ({ name: host })))
  )
  return downloadRows({ directoryUrl: await startServer(directory), retryDelayMs: 0, onProgress })
}

it('downloads every page', async () => {
  await expect(downloadFrom([await startMirror()])).resolves.toEqual(rows)
})

it('names the project and asks for working stations', async () => {
  const mirror = await startMirror()

  await downloadFrom([mirror])

  expect(mirror.requests[0].get('User-Agent')).toMatch(/^Kilocycle/)
  expect(mirror.requests[0].query).toEqual({ offset: '0', limit: '2000', hidebroken: 'true' })
})

it('reports progress after each page', async () => {
  const messages = []

  await downloadFrom([await startMirror()], (message) => messages.push(message))

  expect(messages).toEqual([2000, 4000, 4500].map((count) => `Downloaded ${count} of 4500 rows`))
})

it('continues when a mirror returns shorter pages than requested', async () => {
  const mirror = await startMirror(({ offset }) => rows.slice(offset, offset + 1000))

  await expect(downloadFrom([mirror])).resolves.toHaveLength(rows.length)
})

it('keeps one copy of a row that two pages contain', async () => {
  const shiftedRows = [...rows.slice(0, 2000), rows[1999], ...rows.slice(2000)]
  const mirror = await startMirror(({ offset, limit }) => shiftedRows.slice(offset, offset + limit))

  await expect(downloadFrom([mirror])).resolves.toHaveLength(rows.length)
})

it('retries a page that failed', async () => {
  const getPage = jest
    .fn(({ offset, limit }) => rows.slice(offset, offset + limit))
    .mockReturnValueOnce(null)

  await expect(downloadFrom([await startMirror(getPage)])).resolves.toHaveLength(rows.length)
})

it('fails over to another mirror', async () => {
  // The order of mirrors is random, so whichever is asked first fails for good.
  let failingIndex
  const mirrors = await Promise.all(
    [0, 1].map((mirrorIndex) =>
      startMirror(({ offset, limit }) => {
        failingIndex ??= mirrorIndex
        return mirrorIndex === failingIndex ? null : rows.slice(offset, offset + limit)
      })
    )
  )

  await expect(downloadFrom(mirrors)).resolves.toHaveLength(rows.length)
})

it('rejects a download that is shorter than the reported total', async () => {
  const mirrorIgnoringOffset = await startMirror(({ limit }) => rows.slice(0, limit))

  await expect(downloadFrom([mirrorIgnoringOffset])).rejects.toThrow(
    'rowCount=2000 of expectedCount=4500'
  )
})

it('names the status when every mirror fails', async () => {
  await expect(downloadFrom([await startMirror(() => null)])).rejects.toThrow(
    /every Radio Browser mirror failed.*status=503/
  )
})
