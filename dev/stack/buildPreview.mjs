import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { build } from 'vite'

import { ROOT_DIRECTORY } from '../paths.mjs'

import {
  PREVIEW_BASE_PATH,
  PREVIEW_BUILD_DIRECTORY,
  PREVIEW_CONFIG_PATH
} from './previewServer.mjs'

const SOURCE_DIRECTORIES = ['assets', 'dev/preview', 'src']
const SOURCE_FILES = ['global.css', 'package-lock.json', 'tailwind.config.js']
const UNBUNDLED_PATH_PATTERN = /\.spec\.jsx?$|[\\/]src[\\/]data[\\/]/

async function listSourcePaths() {
  const sourcePaths = SOURCE_FILES.map((name) => path.join(ROOT_DIRECTORY, name))
  for (const directory of SOURCE_DIRECTORIES) {
    const options = { recursive: true, withFileTypes: true }
    for (const entry of await readdir(path.join(ROOT_DIRECTORY, directory), options)) {
      if (entry.isFile()) sourcePaths.push(path.join(entry.parentPath, entry.name))
    }
  }
  return sourcePaths.filter((sourcePath) => !UNBUNDLED_PATH_PATTERN.test(sourcePath)).sort()
}

async function hashSources() {
  const hash = createHash('sha256')
  for (const sourcePath of await listSourcePaths()) {
    hash.update(sourcePath).update(await readFile(sourcePath))
  }
  return hash.digest('hex')
}

/** Builds the browser preview, unless the last build had the same sources. */
export async function buildPreview() {
  const markerPath = path.join(PREVIEW_BUILD_DIRECTORY, `sources-${await hashSources()}`)
  if (existsSync(markerPath)) return

  await build({
    configFile: PREVIEW_CONFIG_PATH,
    base: PREVIEW_BASE_PATH,
    build: { outDir: PREVIEW_BUILD_DIRECTORY, emptyOutDir: true }
  })
  await writeFile(markerPath, '')
}
