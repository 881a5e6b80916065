import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'

const BUILD_DIRECTORY_NAMES = new Set(['.cxx', '.gradle', 'Pods', 'build', 'node_modules'])

/** Lists the files under `directory` by extension. All paths are relative to the repository. */
export function listFiles(directory, extension) {
  const entries = readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })

  return entries.flatMap((entry) => {
    const entryPath = path.posix.join(directory, entry.name)
    if (!entry.isDirectory()) return entry.name.endsWith(extension) ? [entryPath] : []

    return BUILD_DIRECTORY_NAMES.has(entry.name) ? [] : listFiles(entryPath, extension)
  })
}

export function listNativeFiles(extension) {
  return ['android', 'ios', 'modules'].flatMap((directory) => listFiles(directory, extension))
}

export function readText(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')
}
