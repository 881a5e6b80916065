// The chunks are consecutive slices of stations.json, written by `npm run catalog:build`. Metro
// evaluates a module on its first require, so none is evaluated at launch, and each is small enough
// for one slice of loading. Metro resolves only literal paths, hence the list.
const CHUNK_LOADERS = [
  () => require('./chunks/0.json'),
  () => require('./chunks/1.json'),
  () => require('./chunks/2.json'),
  () => require('./chunks/3.json'),
  () => require('./chunks/4.json'),
  () => require('./chunks/5.json'),
  () => require('./chunks/6.json'),
  () => require('./chunks/7.json'),
  () => require('./chunks/8.json'),
  () => require('./chunks/9.json'),
  () => require('./chunks/10.json'),
  () => require('./chunks/11.json'),
  () => require('./chunks/12.json'),
  () => require('./chunks/13.json'),
  () => require('./chunks/14.json'),
  () => require('./chunks/15.json'),
  () => require('./chunks/16.json'),
  () => require('./chunks/17.json'),
  () => require('./chunks/18.json'),
  () => require('./chunks/19.json')
]

/** Yields the bundled station records, evaluating each chunk only when iteration reaches it. */
export function* loadBundledStations() {
  for (const loadChunk of CHUNK_LOADERS) yield* loadChunk()
}
