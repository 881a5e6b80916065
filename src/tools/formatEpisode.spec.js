import { describeProgress, formatDuration, formatPublicationDate } from './formatEpisode'

describe('formatPublicationDate', () => {
  const now = new Date(2027, 0, 1, 0, 30)

  it.each([
    [new Date(2027, 0, 1, 0, 5), 'Today'],
    [new Date(2026, 11, 31, 23, 55), 'Yesterday'],
    [new Date(2026, 11, 27), 'Dec 27'],
    [new Date(2026, 0, 3), 'Jan 3, 2026']
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(formatPublicationDate(date.toISOString(), now)).toBe(expectedText)
  })
})

describe('formatDuration', () => {
  it.each([
    [10, '1 min'],
    [2640, '44 min'],
    [3590, '1 hr'],
    [3900, '1 hr 5 min']
  ])('formats %d s as "%s"', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText)
  })
})

describe('describeProgress', () => {
  it.each([
    [2400, undefined, { text: '40 min', ratio: null }],
    [0, undefined, { text: '', ratio: null }],
    [2400, { positionSec: 600, completed: false }, { text: '30 min left', ratio: 0.25 }],
    [2400, { positionSec: 2390, completed: true }, { text: 'Played', ratio: null }],
    [0, { positionSec: 600, completed: false }, { text: '10 min played', ratio: null }],
    [2400, { positionSec: 2460, completed: false }, { text: '41 min played', ratio: null }]
  ])('describes durationSec=%d at %j', (durationSec, position, expectedProgress) => {
    expect(describeProgress(durationSec, position)).toEqual(expectedProgress)
  })
})
