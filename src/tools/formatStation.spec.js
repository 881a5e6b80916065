import { formatDistance, shortenStationName } from './formatStation'

describe('shortenStationName', () => {
  it.each([
    ['Radio Nova', 'Radio Nova'],
    ['Radio Swiss Jazz', 'Swiss Jazz'],
    ['BBC Radio 6 Music', 'BBC 6'],
    ['Deutschlandfunk Kultur', 'Deutschlandfunk'],
    ['The Radio FM', 'The Radio FM']
  ])('shortens %p to %p', (name, expected) => {
    expect(shortenStationName(name)).toBe(expected)
  })
})

describe('formatDistance', () => {
  it.each([
    [1234.4, 'DE', '1,234 km'],
    [16.1, 'US', '10 mi'],
    [0.2, 'FR', '1 km']
  ])('formats %p km in %s as %p', (distanceKm, countryCode, expected) => {
    expect(formatDistance(distanceKm, countryCode)).toBe(expected)
  })
})
