import { describeEditionDate } from './describeEditionDate'

it.each([
  ['the same local day', new Date(2026, 2, 15, 23, 59), 'Sunday'],
  ['the local day before, west of UTC', new Date(2026, 2, 14, 22), 'Sunday'],
  ['the next local day', new Date(2026, 2, 16, 0, 1), 'Yesterday · Sunday'],
  ['a later day', new Date(2026, 2, 20), 'Earlier brief · Sunday']
])('shows the unconverted date on %s', (name, now, overline) => {
  expect(describeEditionDate('2026-03-15', now)).toMatchObject({ overline, title: 'March 15' })
})
