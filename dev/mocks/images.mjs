import { Resvg } from '@resvg/resvg-js'

import { hashSeed } from './hashSeed.mjs'

const PALETTES = [
  ['#12343B', '#E1B382', '#2D8C8C'],
  ['#C8402B', '#FFF1D6', '#2B1B17'],
  ['#F4E9D2', '#1F3A5F', '#E0742B'],
  ['#22254B', '#F2C14E', '#E4572E'],
  ['#2F5233', '#F1E8B8', '#D98E32'],
  ['#5B2F4F', '#FFD9C0', '#F07167'],
  ['#F2B632', '#1D1D1B', '#FFFFFF'],
  ['#0F6E8C', '#FFFFFF', '#FFC857']
]

const SHAPES = [
  (primary, accent) => `
    <g fill="none" stroke="${primary}" stroke-width="6">
      <circle cx="50" cy="50" r="30"/><circle cx="50" cy="50" r="18"/>
    </g>
    <circle cx="50" cy="50" r="8" fill="${accent}"/>`,
  (primary, accent) => `
    <g stroke-width="8" stroke-linecap="round">
      <path d="M24 44v12M37 34v32M63 36v28M76 45v10" stroke="${primary}"/>
      <path d="M50 24v52" stroke="${accent}"/>
    </g>`,
  (primary, accent) => `
    <path d="M26 54a24 24 0 0 1 48 0z" fill="${accent}"/>
    <path d="M20 61h60M30 70h40M41 79h18" stroke="${primary}" stroke-width="5"/>`,
  (primary, accent) => `
    <g fill="none" stroke-width="6" stroke-linecap="round">
      <path d="M20 36q15-14 30 0t30 0M20 66q15-14 30 0t30 0" stroke="${primary}"/>
      <path d="M20 51q15-14 30 0t30 0" stroke="${accent}"/>
    </g>`,
  (primary, accent) => `
    <path d="M50 44 36 80h28z" fill="${primary}"/><circle cx="50" cy="38" r="6" fill="${accent}"/>
    <path d="M38 28a16 16 0 0 0 0 20M62 28a16 16 0 0 1 0 20M30 21a27 27 0 0 0 0 34M70 21a27 27 0 0 1 0 34"
      fill="none" stroke="${accent}" stroke-width="4" stroke-linecap="round"/>`,
  (primary, accent) => `
    <circle cx="64" cy="34" r="11" fill="${accent}"/>
    <path d="M16 72 40 34l15 23 9-10 20 25z" fill="${primary}"/>`
]

/** Draws a square abstract logo as a PNG. The same `seed` gives the same picture. */
export function createLogoImage(seed, { sizePx = 256 } = {}) {
  const hash = hashSeed(seed)
  const [background, primary, accent] = PALETTES[hash % PALETTES.length]
  const drawShape = SHAPES[Math.floor(hash / PALETTES.length) % SHAPES.length]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${drawShape(primary, accent)}</svg>`

  return new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false }
  })
    .render()
    .asPng()
}
