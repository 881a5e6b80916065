import { readFileSync } from 'node:fs'
import path from 'node:path'

import { Resvg } from '@resvg/resvg-js'
import { PNG } from 'pngjs'

import { ROOT_DIRECTORY } from '../../../dev/paths.mjs'

const RGB_COLOR_TYPE = 2

/** Renders SVG elements, drawn in a viewport of `width` by `height`, at `scale` pixels a unit. */
export function renderPng(elements, { width, height = width, scale = 1, isOpaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`
  const png = new Resvg(svg, {
    fitTo: { mode: 'width', value: Math.round(width * scale) },
    font: { fontDirs: [path.join(ROOT_DIRECTORY, 'assets/fonts')], loadSystemFonts: false }
  })
    .render()
    .asPng()

  // The App Store refuses an icon with an alpha channel.
  return isOpaque ? PNG.sync.write(PNG.sync.read(png), { colorType: RGB_COLOR_TYPE }) : png
}

/** Draws one of the app's textures from assets/images. */
export function drawTexture(fileName, { x, y, width, height = width }) {
  const data = readFileSync(path.join(ROOT_DIRECTORY, 'assets/images', fileName), 'base64')
  return `<image x="${x}" y="${y}" width="${width}" height="${height}" preserveAspectRatio="none" href="data:image/png;base64,${data}"/>`
}

/** @param {Record<string, string>} colorsByOffset Keyed by percentages, such as '22%'. */
export function drawStops(colorsByOffset) {
  return Object.entries(colorsByOffset)
    .map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`)
    .join('')
}

export function drawGlowFilter(id, radius) {
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="-1000" y="-1000" width="3000" height="3000">
    <feGaussianBlur stdDeviation="${radius}"/>
    <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge>
  </filter>`
}
