// Writes the textures in assets/images, which would need SVG filters if drawn at run time.
import { mkdirSync, writeFileSync } from 'node:fs'

import {
  TRANSPARENT,
  getNoise,
  getSmoothNoise,
  mixColors,
  parseColor,
  renderDisc,
  renderImage
} from './raster.mjs'

const OUTPUT_DIRECTORY = new URL('../../assets/images/', import.meta.url)

const METAL_SHADOW = parseColor('#8F8773')
const METAL_HIGHLIGHT = parseColor('#FCF8EC')
const METAL_EDGE = parseColor('#37312A')
const AMBER = parseColor('#FFB648')

/** A translucent layer of light when `amount` is positive, of shadow when it is negative. */
function getShading(amount) {
  const alpha = Math.min(255, Math.abs(amount) * 255)
  return amount > 0 ? [255, 255, 255, alpha] : [40, 30, 15, alpha]
}

function getGrainColor(x, y) {
  const row = Math.floor(y)
  const streak = getSmoothNoise(x / 9 + getNoise(row) * 50, row) * 0.6 + getNoise(row, 7) * 0.4
  return getShading(streak * (streak > 0 ? 0.2 : 0.06))
}

function getWalnutColor(x, y) {
  const fiber = getSmoothNoise(y / 40 + getNoise(Math.floor(x)) * 50, Math.floor(x))
  const figure = getSmoothNoise(x / 4 + getSmoothNoise(y / 110) * 2)
  const curvature = Math.abs(x / 30 - 0.45) * 1.5
  const shade = curvature ** 2 + 0.16 + fiber * 0.16 + figure * 0.14
  return mixColors(parseColor('#6F4222'), parseColor('#2F1A0C'), shade)
}

function getSpunMetalColor({ radius, angle }, ringCount) {
  const majorLobes = ((Math.cos(2 * (angle + 0.6)) + 1) / 2) ** 3
  const minorLobes = ((Math.cos(4 * (angle + 0.6)) + 1) / 2) ** 4
  const fineLobes = Math.cos(7 * angle + 1) * 0.06
  const rings = getNoise(Math.floor(radius * ringCount)) * 0.05
  const brightness = 0.3 + majorLobes * 0.28 + minorLobes * 0.4 + fineLobes + rings
  return mixColors(METAL_SHADOW, METAL_HIGHLIGHT, brightness)
}

function getChamferColor({ angle }) {
  return mixColors(parseColor('#766E5C'), parseColor('#FFFDF5'), (Math.cos(angle + 0.4) + 1) / 2)
}

function getButtonColor(point) {
  if (point.radius > 0.945) return METAL_EDGE
  if (point.radius > 0.87) return getChamferColor(point)
  return getSpunMetalColor(point, 70)
}

function getKnobRimColor({ radius, angle }) {
  if (radius > 0.982) return METAL_EDGE
  if (radius < 0.84) return TRANSPARENT
  return mixColors(parseColor('#4E473A'), parseColor('#F3EDDD'), 0.58 + Math.sin(angle * 120) * 0.6)
}

// Drawn over the rim, so that the lighting stays still while the knurling rotates.
function getKnobFaceColor(point) {
  if (point.radius > 0.875) return getShading(Math.cos(point.angle + 0.4) * 0.3 - 0.12)
  if (point.radius > 0.865) return METAL_EDGE
  if (point.radius > 0.835) return getChamferColor(point)
  return getSpunMetalColor(point, 260)
}

function getPlateColor(point, { tickCount, majorTickInterval, tickWidth }) {
  const { x, y, radius, angle } = point
  if (radius > 0.93) return getChamferColor(point)
  if (radius < 0.68) return getShading(0.3 - Math.hypot(x + 0.22, y + 0.34) * 0.55)
  if (radius < 0.7) return parseColor('#D9C79C')

  const tickPosition = (angle / (2 * Math.PI)) * tickCount
  const tickIndex = Math.round(tickPosition)
  const tickDistance = (Math.abs(tickPosition - tickIndex) / tickCount) * 2 * Math.PI * radius
  const isMajor = tickIndex % majorTickInterval === 0
  const face = parseColor('#17100A')

  if (isMajor && tickDistance < tickWidth && radius > 0.76 && radius < 0.88) return AMBER
  if (tickDistance < tickWidth / 2 && radius > 0.81 && radius < 0.88) {
    return mixColors(face, AMBER, 0.6)
  }
  return face
}

const textures = {
  'grain.png': renderImage({ width: 48, height: 2800, getColor: getGrainColor }),
  'walnut.png': renderImage({ width: 30, height: 900, getColor: getWalnutColor }),
  'button.png': renderDisc({ size: 264, getColor: getButtonColor }),
  'knob-rim.png': renderDisc({ size: 600, getColor: getKnobRimColor }),
  'knob-face.png': renderDisc({ size: 600, getColor: getKnobFaceColor }),
  'plate-large.png': renderDisc({
    size: 480,
    getColor: (point) =>
      getPlateColor(point, { tickCount: 60, majorTickInterval: 5, tickWidth: 0.012 })
  }),
  'plate-small.png': renderDisc({
    size: 168,
    getColor: (point) =>
      getPlateColor(point, { tickCount: 24, majorTickInterval: 2, tickWidth: 0.02 })
  })
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [fileName, bytes] of Object.entries(textures)) {
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), bytes)
}
