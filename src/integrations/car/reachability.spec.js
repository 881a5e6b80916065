import { existsSync, readFileSync } from 'node:fs'

import { createTestApp } from '../../../test/createTestApp'
import { buildStations } from '../../../test/factories/stations'

import { encodeId } from './carRows'
import { loadCarList } from './loadCarList'

const CATALOG_PATH = 'src/data/stations.json'
const ANDROID_REPLY_LIMIT_BYTES = 256 * 1024

// CI builds the real catalog first. A fresh clone has none, and uses one very long list instead.
const stations = existsSync(CATALOG_PATH)
  ? JSON.parse(readFileSync(CATALOG_PATH, 'utf8'))
  : buildStations(12_000)

/** Opens every row below Radio > Countries, the branch that holds each station once. */
async function traverseCountries(limits) {
  const { store } = await createTestApp({ stations })
  const result = { stationIds: new Set(), maxRowCount: 0, maxDepth: 0, maxReplyBytes: 0 }
  const depthsByListId = new Map([[encodeId({ name: 'groups', kind: 'country' }), 2]])

  for (const [listId, depth] of depthsByListId) {
    const list = await store.dispatch(loadCarList(JSON.parse(listId), limits, {}))
    const rows = list.sections.flatMap((section) => section.rows)
    result.maxRowCount = Math.max(result.maxRowCount, rows.length)
    result.maxDepth = Math.max(result.maxDepth, depth)
    // A parcel holds strings as UTF-16.
    result.maxReplyBytes = Math.max(result.maxReplyBytes, JSON.stringify(list).length * 2)

    for (const { kind, id } of rows) {
      if (kind === 'item') result.stationIds.add(JSON.parse(id).id)
      else if (!depthsByListId.has(id)) depthsByListId.set(id, kind === 'list' ? depth + 1 : depth)
    }
  }
  return result
}

describe('the car tree', () => {
  it.each([12, 500])(
    "reaches every station within %i rows and CarPlay's templates",
    async (maxRowCount) => {
      const result = await traverseCountries({ maxRowCount, maxDepth: 4 })

      expect(result.stationIds.size).toBe(stations.length)
      expect(result.maxRowCount).toBeLessThanOrEqual(maxRowCount)
      expect(result.maxDepth).toBeLessThanOrEqual(4)
    }
  )

  it("reaches every station within Android Auto's reply size", async () => {
    const result = await traverseCountries({ maxRowCount: 100, maxDepth: null })

    expect(result.stationIds.size).toBe(stations.length)
    expect(result.maxReplyBytes).toBeLessThan(ANDROID_REPLY_LIMIT_BYTES)
  })
})
