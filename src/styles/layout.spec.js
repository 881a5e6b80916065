import { computeLayout } from './layout'

const createFold = (orientation, bounds, isSeparating = false) => ({
  orientation,
  isSeparating,
  bounds: { x: 0, y: 0, width: 0, height: 0, ...bounds }
})

describe('computeLayout', () => {
  it.each([
    ['a phone', 390, 844],
    ['a phone in landscape', 844, 390],
    ['a narrow multitasking window', 320, 1180]
  ])('gives %s one pane', (_, width, height) => {
    expect(computeLayout({ width, height, fold: null }).mode).toBe('single')
  })

  it.each([
    [600, 960, 320],
    [820, 1180, 361],
    [1180, 820, 440]
  ])('puts the receiver beside the list at %i x %i', (width, height, receiverLength) => {
    expect(computeLayout({ width, height, fold: null })).toMatchObject({
      mode: 'sideBySide',
      receiverLength
    })
  })

  it('splits at a vertical hinge and leaves its width empty', () => {
    const fold = createFold('vertical', { x: 540, width: 34 }, true)

    expect(computeLayout({ width: 1114, height: 720, fold })).toEqual({
      mode: 'sideBySide',
      receiverLength: 540,
      hingeLength: 34
    })
  })

  it('stacks the receiver above the list on a foldable that is open upright', () => {
    const fold = createFold('horizontal', { y: 420 })

    expect(computeLayout({ width: 701, height: 841, fold })).toMatchObject({
      mode: 'stacked',
      receiverLength: 420
    })
  })

  it('separates the display from the controls when half-folded', () => {
    const fold = createFold('horizontal', { y: 502 }, true)

    expect(computeLayout({ width: 412, height: 1004, fold })).toMatchObject({
      mode: 'tabletop',
      receiverLength: 502
    })
  })

  it('treats an open flip phone as a phone', () => {
    const fold = createFold('horizontal', { y: 502 })

    expect(computeLayout({ width: 412, height: 1004, fold }).mode).toBe('single')
  })

  it('ignores a fold that leaves no room for a pane', () => {
    const fold = createFold('vertical', { x: 20 })

    expect(computeLayout({ width: 440, height: 701, fold }).mode).toBe('single')
  })
})
