import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { renderAsync } from '@resvg/resvg-js'

import { ROOT_DIRECTORY } from '../../paths.mjs'
import { createLogoImage } from '../images.mjs'

const COVER_SIZE_PX = 600

/** The PNG of covers/<slug>.svg, or an abstract logo for a show without such a file. */
export async function renderCover(slug) {
  const svgPath = path.join(import.meta.dirname, 'covers', `${slug}.svg`)
  if (!existsSync(svgPath)) return createLogoImage(slug)

  const image = await renderAsync(await readFile(svgPath), {
    fitTo: { mode: 'width', value: COVER_SIZE_PX },
    font: { loadSystemFonts: false, fontDirs: [path.join(ROOT_DIRECTORY, 'assets/fonts')] }
  })
  return image.asPng()
}
