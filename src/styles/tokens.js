import colors from './colors.json'
import fonts from './fonts.json'

export { colors, fonts }

export const MIN_TOUCH_SIZE = 44

/** Text printed on a part of fixed size follows the system text size up to this factor. */
export const MAX_HARDWARE_FONT_SCALE = 1.2

/** Stops are `[offset, color]` or `[offset, color, opacity]`. */
export const gradients = {
  faceplate: [
    [0, '#B3AB98'],
    [0.22, '#DCD5C3'],
    [0.42, '#EFE9DA'],
    [0.68, '#CFC7B4'],
    [1, '#B5AD9A']
  ],
  bezel: [
    [0, '#5F5849'],
    [0.12, '#A59D89'],
    [0.88, '#C9C1AD'],
    [1, '#FFFAF0']
  ],
  glass: [
    [0, '#0C0805'],
    [1, '#1C1107']
  ],
  glassGlow: [
    [0, '#B8620F', 0.8],
    [0.45, '#5E2F08', 0.7],
    [1, '#5E2F08', 0]
  ],
  meterFace: [
    [0, '#FFF3C9'],
    [0.58, '#FBD07E'],
    [1, '#C67F28']
  ],
  key: [
    [0, '#CFC5AC'],
    [0.18, '#F7F0DE'],
    [1, '#FBF6E8']
  ],
  keyEdge: [
    [0, '#D2C8AF'],
    [1, '#8E8369']
  ],
  pressedKey: [
    [0, '#877D66'],
    [0.2, '#C9BEA2'],
    [1, '#DFD4B9']
  ],
  pill: [
    [0, '#FBF7EA'],
    [0.5, '#D9D2BF'],
    [1, '#A9A08B']
  ],
  dimple: [
    [0, '#8F8773'],
    [1, '#F6F1E3']
  ],
  primaryButton: [
    [0, '#FFC96E'],
    [1, '#F2A431']
  ],
  secondaryButton: [
    [0, '#33291F'],
    [1, '#261E17']
  ],
  activeRow: [
    [0, '#FFB648', 0.14],
    [1, '#FFB648', 0.01]
  ],
  artworkShade: [
    [0, '#000000', 0],
    [1, '#000000', 0.45]
  ],
  cardShade: [
    [0, '#0C0805', 0.62],
    [1, '#0C0805', 0.1]
  ],
  pageHeader: [
    [0, '#2B2016'],
    [1, '#16120E']
  ]
}

export const shadows = {
  control: '0 3px 6px rgba(40, 30, 15, 0.45)',
  pressedControl: '0 1px 2px rgba(40, 30, 15, 0.45)',
  knob: '0 8px 14px rgba(40, 30, 15, 0.5)',
  lowerHighlight: '0 1px 0 rgba(255, 255, 255, 0.75)',
  recess: 'inset 0 2px 8px rgba(0, 0, 0, 0.55)',
  pressedKey: 'inset 0 3px 7px rgba(40, 30, 15, 0.5)',
  amberGlow: '0 2px 14px rgba(255, 174, 46, 0.3)',
  led: '0 0 8px 1px rgba(255, 160, 30, 0.85)',
  needle: '0 0 8px 1px rgba(255, 82, 48, 0.7)',
  floating: '0 0 18px rgba(0, 0, 0, 0.65)'
}

/** The `hitSlop` that extends a control of `size` points to the minimum touch size. */
export function getHitSlop(size) {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2)
}
