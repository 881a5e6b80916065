import fc from 'fast-check'

import { createPlayerTestApp } from '../../../test/createPlayerTestApp'
import {
  jazzStation,
  newsStation,
  rockStation,
  testStations
} from '../../../test/factories/stations'
import { selectRecords } from '../records'
import { selectNotice } from '../ui'

import { movePreset, selectIsPreset, selectPresetStationIds, togglePreset } from '.'

const presets = [rockStation, jazzStation, newsStation]
const presetIds = presets.map(({ id }) => id)

beforeEach(() => jest.useFakeTimers())

describe('togglePreset', () => {
  it('appends each station', async () => {
    const app = await createPlayerTestApp({ presets })

    expect(app.select(selectPresetStationIds)).toEqual(presetIds)
  })

  it('removes a station that is a preset', async () => {
    const app = await createPlayerTestApp({ presets })

    await app.dispatch(togglePreset(jazzStation.id))

    expect(app.select(selectIsPreset, jazzStation.id)).toBe(false)
  })

  it('offers an Undo that restores the order', async () => {
    const app = await createPlayerTestApp({ presets })
    await app.dispatch(togglePreset(jazzStation.id))

    await app.dispatch(app.select(selectNotice).action.action)

    expect(app.select(selectPresetStationIds)).toEqual(presetIds)
  })
})

describe('the order of presets', () => {
  it('survives a restart', async () => {
    const app = await (await createPlayerTestApp({ presets })).restart()

    expect(app.select(selectPresetStationIds)).toEqual(presetIds)
  })

  it('follows position, then addedAt, then id', async () => {
    const records = [
      { stationId: 'd', position: 2, addedAt: '2026-01-01T00:00:00Z' },
      { stationId: 'c', position: 1, addedAt: '2026-01-03T00:00:00Z' },
      { stationId: 'b', position: 1, addedAt: '2026-01-03T00:00:00Z' },
      { stationId: 'e', position: 1, addedAt: '2026-01-02T00:00:00Z' }
    ]

    const app = await createPlayerTestApp({ records: { presets: records } })

    expect(app.select(selectPresetStationIds)).toEqual(['e', 'b', 'c', 'd'])
  })
})

describe('movePreset', () => {
  it('rewrites only the preset that moved', async () => {
    const app = await createPlayerTestApp({ presets })
    const previousRecords = app.select(selectRecords, 'presets')

    await app.dispatch(movePreset({ stationId: rockStation.id, toIndex: 1 }))

    const changedRecords = app
      .select(selectRecords, 'presets')
      .filter((record) => !previousRecords.includes(record))
    expect(changedRecords).toMatchObject([{ stationId: rockStation.id }])
  })

  it('agrees with moving an array element, from any positions', async () => {
    const positionLists = fc.array(fc.nat(3), { minLength: 4, maxLength: 4 })
    const moveLists = fc.array(fc.tuple(fc.constantFrom(...testStations), fc.nat(3)))

    const property = fc.asyncProperty(positionLists, moveLists, async (positions, moves) => {
      const records = testStations.map(({ id }, index) => ({
        stationId: id,
        position: positions[index],
        addedAt: '2026-01-01T00:00:00Z'
      }))
      const app = await createPlayerTestApp({ records: { presets: records } })
      const expectedIds = [...app.select(selectPresetStationIds)]

      for (const [{ id: stationId }, toIndex] of moves) {
        app.store.dispatch(movePreset({ stationId, toIndex }))
        expectedIds.splice(expectedIds.indexOf(stationId), 1)
        expectedIds.splice(toIndex, 0, stationId)
      }

      expect(app.select(selectPresetStationIds)).toEqual(expectedIds)
    })
    await fc.assert(property, { seed: 9, numRuns: 30 })
  })
})
