import fc from 'fast-check'

import { getDistanceKm } from './distance'

const options = { seed: 1974 }
const positionArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true })
})

it('measures London to Paris as 344 km', () => {
  expect(getDistanceKm({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 })).toBeCloseTo(
    343.6,
    1
  )
})

it('takes the short way across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1)
})

it('is symmetric', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (from, to) => {
      expect(getDistanceKm(from, to)).toBeCloseTo(getDistanceKm(to, from))
    }),
    options
  )
})

it('is half the circumference between antipodes', () => {
  fc.assert(
    fc.property(positionArbitrary, ({ lat, lon }) => {
      expect(getDistanceKm({ lat, lon }, { lat: -lat, lon: lon + 180 })).toBeCloseTo(20_015.1, 1)
    }),
    options
  )
})
