import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..')
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache')
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server')
export const CATALOG_PATH = path.join(ROOT_DIRECTORY, 'src/data/stations.json')
// Outside src/, so that no phone build can bundle the sample.
export const SAMPLE_CATALOG_PATH = path.join(CACHE_DIRECTORY, 'sample-stations.json')
