import { randomInt } from 'node:crypto'

import pRetry from 'p-retry'
import { z } from 'zod'

const DIRECTORY_URL = 'https://all.api.radio-browser.info'
const USER_AGENT = 'Kilocycle-catalog-build/1.0'
const PAGE_SIZE = 2000
const DIRECTORY_TIMEOUT_MS = 10_000
const PAGE_TIMEOUT_MS = 60_000
const RETRY_COUNT = 2
// Stations are added and marked as broken during a download, so the totals never agree exactly.
const MIN_COMPLETENESS_RATIO = 0.95

const serversSchema = z.array(z.object({ name: z.string() })).min(1)
const statsSchema = z.object({ stations: z.number(), stations_broken: z.number() })
const pageSchema = z.array(z.looseObject({ stationuuid: z.string() }))

/** Downloads every working station from Radio Browser, from the first mirror that delivers them. */
export async function downloadRows({
  directoryUrl = DIRECTORY_URL,
  retryDelayMs = 1000,
  onProgress
}) {
  const errors = []

  for (const mirrorUrl of await listMirrorUrls(directoryUrl)) {
    try {
      return await downloadFromMirror({ mirrorUrl, retryDelayMs, onProgress })
    } catch (error) {
      errors.push(error)
      onProgress(`Mirror failed: ${error.message}`)
    }
  }

  throw new AggregateError(
    errors,
    `every Radio Browser mirror failed; last: ${errors.at(-1).message}`
  )
}

async function listMirrorUrls(directoryUrl) {
  const servers = await fetchJson(
    `${directoryUrl}/json/servers`,
    serversSchema,
    DIRECTORY_TIMEOUT_MS
  )
  const { protocol } = new URL(directoryUrl)
  // A mirror is listed once per IP address.
  const urls = [...new Set(servers.map(({ name }) => `${protocol}//${name}`))]

  // Radio Browser asks clients to spread their load over the mirrors.
  const startIndex = randomInt(urls.length)
  return [...urls.slice(startIndex), ...urls.slice(0, startIndex)]
}

// All pages come from one mirror, because mirrors can order their rows differently.
async function downloadFromMirror({ mirrorUrl, retryDelayMs, onProgress }) {
  const fetchWithRetry = (path, schema) =>
    pRetry(() => fetchJson(`${mirrorUrl}${path}`, schema, PAGE_TIMEOUT_MS), {
      retries: RETRY_COUNT,
      minTimeout: retryDelayMs
    })

  const stats = await fetchWithRetry('/json/stats', statsSchema)
  const expectedCount = stats.stations - stats.stations_broken
  const rowsById = new Map()

  for (let offset = 0; ; ) {
    const query = new URLSearchParams({ offset, limit: PAGE_SIZE, hidebroken: true })
    const page = await fetchWithRetry(`/json/stations?${query}`, pageSchema)
    const previousCount = rowsById.size
    for (const row of page) rowsById.set(row.stationuuid, row)

    // This also ends the loop on a mirror that ignores offset.
    if (rowsById.size === previousCount) break
    offset += page.length
    onProgress(`Downloaded ${rowsById.size} of ${expectedCount} rows`)
  }

  if (rowsById.size < expectedCount * MIN_COMPLETENESS_RATIO) {
    throw new Error(
      `${mirrorUrl} returned rowCount=${rowsById.size} of expectedCount=${expectedCount}`
    )
  }
  return [...rowsById.values()]
}

async function fetchJson(url, schema, timeoutMs) {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': USER_AGENT },
      signal: AbortSignal.timeout(timeoutMs)
    })
    if (!response.ok) throw new Error(`status=${response.status}`)

    const result = schema.safeParse(await response.json())
    if (!result.success) throw new Error(result.error.issues[0].message)
    return result.data
  } catch (error) {
    throw new Error(`GET ${url}: ${error.cause?.code ?? error.message}`, { cause: error })
  }
}
