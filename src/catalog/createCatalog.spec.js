import {
  ambientStation,
  buildStation,
  buildStations,
  jazzStation,
  newsStation,
  rockStation,
  testStations
} from '../../test/factories/stations'

import { createCatalog } from './createCatalog'

async function loadCatalog(stations) {
  const catalog = createCatalog(() => stations)
  await catalog.load()
  return catalog
}

describe('load', () => {
  afterEach(() => jest.restoreAllMocks())

  it('answers as an empty catalog before it has loaded', () => {
    const catalog = createCatalog(() => testStations)

    expect(catalog.isLoaded).toBe(false)
    expect(catalog.getStation(jazzStation.id)).toBeUndefined()
    expect(catalog.searchStations('jazz')).toEqual([])
    expect(catalog.listGroups('country')).toEqual([])
  })

  it('finds a station by id once loaded', async () => {
    const catalog = await loadCatalog(testStations)

    expect(catalog.isLoaded).toBe(true)
    expect(catalog.getStation(jazzStation.id)).toEqual(jazzStation)
  })

  it.each([
    ['null', null],
    ['a blank name', buildStation({ name: ' ' })],
    ['a latitude out of range', buildStation({ lat: 91, lon: 0 })],
    ['a stream URL that is not http', buildStation({ streamUrl: 'file:///music.mp3' })],
    ['a repeated id', buildStation({ id: jazzStation.id })]
  ])('skips a record with %s', async (_, record) => {
    const catalog = createCatalog(() => [jazzStation, record, newsStation])

    await expect(catalog.load()).resolves.toEqual({ stationCount: 2, skippedCount: 1 })
    expect(catalog.listPopularStations()).toEqual([jazzStation, newsStation])
  })

  it('reads the stations once for concurrent calls', async () => {
    const loadStations = jest.fn(() => testStations)
    const catalog = createCatalog(loadStations)

    await Promise.all([catalog.load(), catalog.load()])

    expect(loadStations).toHaveBeenCalledTimes(1)
  })

  it('retries after a failure', async () => {
    const loadStations = jest
      .fn()
      .mockRejectedValueOnce(new Error('read failed'))
      .mockResolvedValue(testStations)
    const catalog = createCatalog(loadStations)

    await expect(catalog.load()).rejects.toThrow('read failed')
    await catalog.load()

    expect(catalog.isLoaded).toBe(true)
  })

  it('lets timers run while it loads', async () => {
    let nowMs = 0
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1))
    const catalog = createCatalog(() => buildStations(50))

    const loadPromise = catalog.load()
    await new Promise((resolve) => setTimeout(resolve, 0))

    expect(catalog.isLoaded).toBe(false)
    await loadPromise
  })
})

describe('listStations', () => {
  it('lists more stations than Popular does', async () => {
    const catalog = await loadCatalog(buildStations(501))

    expect(catalog.listStations()).toHaveLength(501)
    expect(catalog.listPopularStations()).toHaveLength(500)
  })
})

describe('listPopularStations', () => {
  it('orders by popularity, whatever the order of the records', async () => {
    const catalog = await loadCatalog([rockStation, jazzStation, ambientStation, newsStation])

    expect(catalog.listPopularStations()).toEqual(testStations)
  })
})

describe('listNearbyStations', () => {
  const brighton = { lat: 50.822, lon: -0.137 }

  it('lists the stations that have coordinates, nearest first', async () => {
    const catalog = await loadCatalog(testStations)

    const stations = catalog.listNearbyStations(brighton).map((entry) => entry.station)

    expect(stations).toEqual([newsStation, jazzStation, rockStation])
  })

  it('gives the distance in kilometers', async () => {
    const catalog = await loadCatalog([newsStation])

    expect(catalog.listNearbyStations(brighton)[0].distanceKm).toBeCloseTo(76.4, 1)
  })

  it('includes a station on the equator', async () => {
    const catalog = await loadCatalog([buildStation({ lat: 0, lon: 32.5 })])

    expect(catalog.listNearbyStations(brighton)).toHaveLength(1)
  })
})

describe('listGroups', () => {
  it('lists countries alphabetically, with counts', async () => {
    const catalog = await loadCatalog([
      newsStation,
      buildStation({ countryCode: 'AX' }),
      buildStation({ id: 'second-british' })
    ])

    expect(catalog.listGroups('country')).toEqual([
      { kind: 'country', id: 'AX', title: 'Åland Islands', countryCode: 'AX', stationCount: 1 },
      { kind: 'country', id: 'GB', title: 'United Kingdom', countryCode: 'GB', stationCount: 2 }
    ])
  })

  it('titles a capital with its city and describes it with its country', async () => {
    const catalog = await loadCatalog(testStations)

    expect(catalog.listGroups('capital')).toMatchObject([
      { id: 'GB', title: 'London', description: 'United Kingdom' },
      { id: 'FR', title: 'Paris', description: 'France' }
    ])
  })

  it('counts a station under each of its genres', async () => {
    const catalog = await loadCatalog([jazzStation])

    expect(catalog.listGroups('genre')).toMatchObject([
      { title: 'Jazz', icon: 'saxophone', stationCount: 1 },
      { title: 'Soul', stationCount: 1 }
    ])
  })

  it('titles an unknown genre with its id', async () => {
    const catalog = await loadCatalog([buildStation({ genres: ['polka'] })])

    expect(catalog.listGroups('genre')).toMatchObject([{ title: 'polka', icon: 'radio' }])
  })

  it('omits collections that match no station', async () => {
    const catalog = await loadCatalog([jazzStation])

    const titles = catalog.listGroups('collection').map((group) => group.title)

    expect(titles).toEqual(['Around the World', 'After Hours'])
  })

  it('rejects an unknown kind', async () => {
    const catalog = await loadCatalog(testStations)

    expect(() => catalog.listGroups('countries')).toThrow('kind=countries is not one of')
  })
})

describe('listGroupStations', () => {
  it("lists a region's stations by popularity", async () => {
    const catalog = await loadCatalog([newsStation, rockStation, jazzStation])

    expect(catalog.listGroupStations('region', 'Europe')).toEqual([jazzStation, newsStation])
  })

  it('limits the stations that one country contributes to a collection', async () => {
    const catalog = await loadCatalog([newsStation, buildStation({ popularity: 10 }), rockStation])

    expect(catalog.listGroupStations('collection', 'aroundTheWorld')).toEqual([
      newsStation,
      rockStation
    ])
  })

  it('is empty for an unknown id', async () => {
    const catalog = await loadCatalog(testStations)

    expect(catalog.listGroupStations('country', 'ZZ')).toEqual([])
  })
})
