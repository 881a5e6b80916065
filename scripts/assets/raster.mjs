import { PNG } from 'pngjs'

export const TRANSPARENT = [0, 0, 0, 0]

/** Converts `#RRGGBB` to `[red, green, blue, alpha]`, each from 0 to 255. */
export function parseColor(hexColor, alpha = 255) {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16))
  return [...channels, alpha]
}

export function mixColors(fromColor, toColor, ratio) {
  const clampedRatio = Math.min(1, Math.max(0, ratio))
  return fromColor.map((channel, index) => channel + (toColor[index] - channel) * clampedRatio)
}

/** Deterministic noise from -1 to 1 for integer coordinates. */
export function getNoise(x, y = 0) {
  const value = Math.sin(x * 127.1 + y * 311.7) * 43758.5453
  return (value - Math.floor(value)) * 2 - 1
}

/** Noise that is interpolated along `x`, which gives streaks. */
export function getSmoothNoise(x, y = 0) {
  const index = Math.floor(x)
  const ratio = (1 - Math.cos((x - index) * Math.PI)) / 2
  return getNoise(index, y) * (1 - ratio) + getNoise(index + 1, y) * ratio
}

/** Encodes a PNG whose pixels average `sampleCount` x `sampleCount` calls of `getColor(x, y)`. */
export function renderImage({ width, height, sampleCount = 1, getColor }) {
  const image = new PNG({ width, height })

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      image.data.set(samplePixel({ x, y, sampleCount, getColor }), (y * width + x) * 4)
    }
  }
  return PNG.sync.write(image)
}

/** Renders a disc. `getColor` receives the radius (0 to 1) and the clockwise angle from the top. */
export function renderDisc({ size, getColor }) {
  return renderImage({
    width: size,
    height: size,
    sampleCount: 3,
    getColor(pixelX, pixelY) {
      const x = (pixelX / size) * 2 - 1
      const y = (pixelY / size) * 2 - 1
      const radius = Math.hypot(x, y)
      const angle = (Math.atan2(x, -y) + 2 * Math.PI) % (2 * Math.PI)
      return radius > 1 ? TRANSPARENT : getColor({ x, y, radius, angle })
    }
  })
}

function samplePixel({ x, y, sampleCount, getColor }) {
  const totals = [0, 0, 0]
  let alphaTotal = 0

  for (let index = 0; index < sampleCount ** 2; index++) {
    const offsetX = ((index % sampleCount) + 0.5) / sampleCount
    const offsetY = (Math.floor(index / sampleCount) + 0.5) / sampleCount
    const color = getColor(x + offsetX, y + offsetY)
    // Channels are weighted by alpha, so that transparent samples do not darken an edge.
    for (const channel of [0, 1, 2]) totals[channel] += color[channel] * color[3]
    alphaTotal += color[3]
  }

  const channels = totals.map((total) => (alphaTotal === 0 ? 0 : total / alphaTotal))
  return [...channels, alphaTotal / sampleCount ** 2].map(Math.round)
}
