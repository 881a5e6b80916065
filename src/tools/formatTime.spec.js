import { formatClockTime, formatRecentTime, formatTimeOfDay } from './formatTime'

describe('formatClockTime', () => {
  it.each([
    [0, '0:00'],
    [750.9, '12:30'],
    [3725, '1:02:05'],
    [-4, '0:00']
  ])('formats %p seconds as %p', (durationSec, expected) => {
    expect(formatClockTime(durationSec)).toBe(expected)
  })
})

describe('formatRecentTime', () => {
  const now = new Date(2027, 0, 10, 18)

  it('gives the time of day for today', () => {
    const morning = new Date(2027, 0, 10, 9, 41)

    expect(formatRecentTime(morning, now)).toBe(formatTimeOfDay(morning))
  })

  it('gives the date for an earlier day', () => {
    expect(formatRecentTime(new Date(2027, 0, 9, 23), now)).toBe('Jan 9')
  })
})
